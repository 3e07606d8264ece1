// Every write is stored first, and then sent by the one sender.

import { DAILY_LIMITS } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';

import { showToast } from './toast';
import { writeName } from '../../data/contributionWords';
import { isOnlineState, OUTBOX_KEY, outboxState } from '../atoms';
import { Refusal } from '../utilities/network/errors';
import { withAllDue, withRetry, withWrite, without } from '../utilities/outbox/queue';
import { save } from '../utilities/storage/saved';

/** How long a screen waits for the server before it leaves its write to the outbox. */
const PATIENCE_MS = 3000;

const NO_ROOM =
  "This phone's storage is full, so nothing was saved. Free some space and try again.";

let lastChange = Promise.resolve();

/**
 * Changes the outbox on the disk, and then in memory. The sender goes on even if its notes can't be
 * stored, since sending is then the only way to keep a write safe.
 */
export const changeOutbox = ({ get, set }, change, { mustBeStored = false } = {}) => {
  const turn = lastChange.then(async () => {
    const outbox = change(get(outboxState));
    if (outbox === get(outboxState)) return;
    await save(OUTBOX_KEY, outbox).catch((error) => {
      if (mustBeStored) throw error;
    });
    set(outboxState, outbox);
  });
  lastChange = turn.catch(() => {});
  return turn;
};

const watchers = new Set();

export const noteAttempt = (write, error) => watchers.forEach((watch) => watch(write, error));

/** Resolves to { isSent } once all of these writes are, to the first { error }, or in time to {}. */
const firstAttempt = (ids) =>
  new Promise((resolve) => {
    const finish = (outcome) => {
      clearTimeout(timer);
      watchers.delete(watch);
      resolve(outcome);
    };
    const watch = ({ id }, error) => {
      if (error && ids.includes(id)) finish({ error });
      else if (id === ids.at(-1)) finish({ isSent: true });
    };
    const timer = setTimeout(finish, PATIENCE_MS, {});
    watchers.add(watch);
  });

const outcomeOf = ({ get }, { id, kind, routeId }) => {
  const ids = get(outboxState)
    .filter((other) =>
      kind === 'route' ? other.kind === kind && other.routeId === routeId : other.id === id
    )
    .map((other) => other.id);
  // A route that is deleted before it was ever sent leaves nothing to send.
  if (ids.length === 0) return { isSent: true };
  return get(isOnlineState) ? firstAttempt(ids) : {};
};

const describeWaiting = (outbox, write) => {
  const adds = outbox.filter(({ action, refusal }) => action === 'add' && !refusal);
  return write.action === 'add' && adds.length > DAILY_LIMITS.route
    ? `Your route is saved on this phone. The limit is ${DAILY_LIMITS.route} a day, so send it from My contributions on another day.`
    : `Your ${writeName(write)} is saved on this phone, and will upload by itself.`;
};

/**
 * Stores a write, and tells the rider what became of it. Resolves to { isStored, problem }: with a
 * `problem`, it is not on its way, and the screen keeps its input.
 */
export const queueWrite = async (store, fields, thanks) => {
  const write = { id: randomUUID(), createdAt: new Date(Date.now()).toISOString(), ...fields };
  try {
    await changeOutbox(store, (outbox) => withWrite(outbox, write), { mustBeStored: true });
  } catch {
    showToast(store, NO_ROOM);
    return { isStored: false, problem: NO_ROOM };
  }

  const { isSent, error } = await outcomeOf(store, write);
  if (error instanceof Refusal) return { isStored: true, problem: error.message };
  const waiting = describeWaiting(store.get(outboxState), write);
  if (isSent) showToast(store, thanks);
  else showToast(store, error?.status ? `The server has a problem. ${waiting}` : waiting);
  return { isStored: true };
};

export const makeAllDue = (store) => changeOutbox(store, withAllDue);

export const retryWrite = (store, id) => changeOutbox(store, (outbox) => withRetry(outbox, id));

export const dropWrite = (store, id) => changeOutbox(store, (outbox) => without(outbox, id));
