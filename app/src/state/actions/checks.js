// A check brings one query's list up to date. A failure changes nothing that is saved.

import { AppState } from 'react-native';

import { checksState, isOnlineState, savedTimetableState } from '@/state/atoms';
import { keptQueriesState } from '@/state/selectors';
import downloadList from '@/state/timetable/download';
import { listKey, listsFor } from '@/state/timetable/lists';
import { newestFirst, thisMoment } from '@/state/timetable/timetable';
import { Refusal } from '@/state/utilities/network/errors';
import { inItsTurn, startWaitingRequests } from '@/state/utilities/network/priority';

import { orderLists, settleRecent } from './recents';
import { noteSightings } from './sightings';

/** Lists are looked over each minute, so none goes five minutes unchecked. */
const DUE_AFTER_MS = 3.5 * 60_000;

/** The latest check of a query's list since launch, however the query was spelled. */
export const lastCheckOf = (timetable, checks, query) => {
  const keys = [listKey(query), ...listsFor(timetable, query).flatMap((list) => list.keys)];
  return newestFirst(keys.flatMap((key) => checks[key] ?? []))[0];
};

const lastCheck = ({ get }, query) =>
  lastCheckOf(get(savedTimetableState), get(checksState), query);

const startCheck = (store, query, { isUrgent, error }) => {
  const turn = { isUrgent };
  const check = { ...thisMoment(), uptime: globalThis.performance.now(), turn };
  const note = (status) =>
    store.set(checksState, (checks) => ({ ...checks, [listKey(query)]: { ...check, ...status } }));
  // A check that failed may have been crowded out, so it now gets more of the line.
  const send = (request, isLarge) => inItsTurn(turn, request, isLarge || Boolean(error));
  const running = downloadList(store, query, { send, isWatched: () => turn.isUrgent }).then(
    () => {
      note({});
      settleRecent(store, query);
      noteSightings(store);
    },
    (failure) => note({ error: failure })
  );
  note({ running, error });
  return running;
};

/** Says whether the rider is waiting for a check that is under way. Resolves when that ends. */
export const hurryCheck = (store, query, isUrgent = true) => {
  const { turn, running } = lastCheck(store, query) ?? {};
  if (running) turn.isUrgent = isUrgent;
  startWaitingRequests();
  return running;
};

/** The rider asked for it, so it goes first. */
export const refreshList = (store, query) =>
  hurryCheck(store, query) ?? startCheck(store, query, { isUrgent: true });

export const refreshKeptLists = (store) =>
  Promise.all(store.get(keptQueriesState).map((query) => refreshList(store, query)));

// The phone's clock can be put back, and its uptime stands still while it sleeps.
const ageOf = ({ fetchedAt, uptime }) =>
  Math.max(Math.abs(Date.now() - fetchedAt), globalThis.performance.now() - uptime);

/** Checks a query that is due, or that failed last time. `isUrgent` if the rider is looking at it. */
export const checkIfDue = (store, query, { isUrgent = false } = {}) => {
  const last = lastCheck(store, query);
  if (last?.running) return isUrgent ? hurryCheck(store, query) : last.running;
  if (!store.get(isOnlineState) || AppState.currentState === 'background') return undefined;
  const lists = listsFor(store.get(savedTimetableState), query);
  const isLacking =
    last?.error || !lists.some(({ isWhole, next }) => isWhole || (next && !isUrgent));
  const isDue = !last || ageOf(last) >= DUE_AFTER_MS;
  return isDue || (isLacking && !(last.error instanceof Refusal))
    ? startCheck(store, query, { isUrgent, error: last?.error })
    : undefined;
};

export const checkKeptLists = (store) => {
  orderLists(store);
  noteSightings(store);
  return Promise.all(store.get(keptQueriesState).map((query) => checkIfDue(store, query)));
};
