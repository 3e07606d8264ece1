// A check brings one search's list up to date. A failure changes nothing that is saved.

import { AppState } from 'react-native';

import { checksState, isOnlineState, savedTimetableState } from '@/state/atoms';
import { homeSearchesState, keptSearchesState } from '@/state/selectors';
import downloadList from '@/state/timetable/download';
import { inOrderOf, listKey, listsFor } from '@/state/timetable/lists';
import { newestFirst, thisMoment } from '@/state/timetable/timetable';
import { Refusal } from '@/state/utilities/network/errors';
import { inItsTurn, startWaitingRequests } from '@/state/utilities/network/priority';

import { settleRecent } from './recents';

/** Lists are looked over each minute, so none goes five minutes unchecked. */
const DUE_AFTER_MS = 3.5 * 60_000;

/** The latest check of a search's list since launch, however the search was spelled. */
export const lastCheckOf = (timetable, checks, search) => {
  const keys = [listKey(search), ...listsFor(timetable, search).flatMap((list) => list.keys)];
  return newestFirst(keys.flatMap((key) => checks[key] ?? []))[0];
};

const lastCheck = ({ get }, search) =>
  lastCheckOf(get(savedTimetableState), get(checksState), search);

const startCheck = (store, search, { isUrgent, error }) => {
  const turn = { isUrgent };
  const check = { ...thisMoment(), uptime: globalThis.performance.now(), turn };
  const note = (status) =>
    store.set(checksState, (checks) => ({ ...checks, [listKey(search)]: { ...check, ...status } }));
  // A check that failed may have been crowded out, so it now gets more of the line.
  const send = (request, isLarge) => inItsTurn(turn, request, isLarge || Boolean(error));
  const running = downloadList(store, search, { send, isWatched: () => turn.isUrgent }).then(
    () => {
      note({});
      settleRecent(store, search);
    },
    (failure) => note({ error: failure })
  );
  note({ running, error });
  return running;
};

/** Says whether the rider is waiting for a check that is under way. Resolves when that ends. */
export const hurryCheck = (store, search, isUrgent = true) => {
  const { turn, running } = lastCheck(store, search) ?? {};
  if (running) turn.isUrgent = isUrgent;
  startWaitingRequests();
  return running;
};

/** The rider asked for it, so it goes first. */
export const refreshSearch = (store, search) =>
  hurryCheck(store, search) ?? startCheck(store, search, { isUrgent: true });

export const checkHomeSearches = (store) =>
  Promise.all(store.get(homeSearchesState).map((search) => refreshSearch(store, search)));

// The phone's clock can be put back, and its uptime stands still while it sleeps.
const ageOf = ({ fetchedAt, uptime }) =>
  Math.max(Math.abs(Date.now() - fetchedAt), globalThis.performance.now() - uptime);

/** Checks a search that is due, or that failed last time. `isUrgent` if the rider is looking at it. */
export const checkIfDue = (store, search, { isUrgent = false } = {}) => {
  const last = lastCheck(store, search);
  if (last?.running) return isUrgent ? hurryCheck(store, search) : last.running;
  if (!store.get(isOnlineState) || AppState.currentState === 'background') return undefined;
  const lists = listsFor(store.get(savedTimetableState), search);
  const isLacking = last?.error || !lists.some(({ isWhole }) => isWhole || !isUrgent);
  const isDue = !last || ageOf(last) >= DUE_AFTER_MS;
  return isDue || (isLacking && !(last.error instanceof Refusal))
    ? startCheck(store, search, { isUrgent, error: last?.error })
    : undefined;
};

export const checkKeptSearches = (store) => {
  const kept = store.get(keptSearchesState);
  store.set(savedTimetableState, (timetable) => inOrderOf(timetable, kept));
  return Promise.all(kept.map((search) => checkIfDue(store, search)));
};
