// Every write is stored first, and then sent by the one sender.

import { DAILY_LIMITS } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';

import { showToast } from './toast';
import { writeText } from '../../data/contributionWords';
import { t } from '../../data/translate';
import { isOnlineState, OUTBOX_KEY, outboxState } from '../atoms';
import { hasRested, withDue, withRetry, withWrite, without } from '../outbox/queue';
import { Refusal } from '../utilities/network/errors';
import { save } from '../utilities/storage/saved';

/** How long a screen waits for the server before it leaves its write to the outbox. */
const PATIENCE_MS = 3000;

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

export const noteAttempt = (write, outcome) => watchers.forEach((watch) => watch(write, outcome));

/** Resolves to { reply } once all these writes are sent, to the first { error }, or in time to {}. */
const firstAttempt = (ids) =>
  new Promise((resolve) => {
    const finish = (outcome) => {
      clearTimeout(timer);
      watchers.delete(watch);
      resolve(outcome);
    };
    const watch = ({ id }, { reply, error }) => {
      if (error && ids.includes(id)) finish({ error });
      else if (id === ids.at(-1)) finish({ reply });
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
  if (ids.length === 0) return { reply: {} };
  return get(isOnlineState) ? firstAttempt(ids) : {};
};

/** A repeat of an edit, or one that changes nothing, is told of the votes that the last cleared. */
export const votesClearedBy = ({ revision = 1 }, { route, clearedVotes = 0 }) =>
  route?.revision > revision ? clearedVotes : 0;

export const describeSent = (write, reply) => {
  const count = votesClearedBy(write, reply);
  return count > 0 ? t('contributions.votesCleared', { count }) : writeText(write, 'sent');
};

const describeWaiting = (outbox, write, error) => {
  const adds = outbox.filter(({ action, refusal }) => action === 'add' && !refusal);
  const waiting =
    write.action === 'add' && adds.length > DAILY_LIMITS.route
      ? t('contributions.overLimit')
      : writeText(write, 'waiting');
  return error?.status ? t('contributions.serverProblem', { waiting }) : waiting;
};

/** Waits a moment for a write that is due, and says what became of it. Gives any refusal. */
const followWrite = async (store, write) => {
  const { reply, error } = await outcomeOf(store, write);
  if (error instanceof Refusal) return error;
  const outbox = store.get(outboxState);
  showToast(store, reply ? describeSent(write, reply) : describeWaiting(outbox, write, error));
  return undefined;
};

/**
 * Stores a write, and tells the rider what became of it. Resolves to { isStored, problem }: with a
 * `problem`, it is not on its way, and the screen keeps its input.
 */
export const queueWrite = async (store, fields) => {
  const write = { id: randomUUID(), createdAt: new Date(Date.now()).toISOString(), ...fields };
  try {
    await changeOutbox(store, (outbox) => withWrite(outbox, write), { mustBeStored: true });
  } catch {
    const problem = t('contributions.noRoom');
    showToast(store, problem);
    return { isStored: false, problem };
  }
  const refusal = await followWrite(store, write);
  return refusal ? { isStored: true, problem: refusal.message } : { isStored: true };
};

/** At a launch or on reconnecting every write is sent, and on a return those that have rested. */
export const hurryWrites = (store, moment) =>
  changeOutbox(store, (outbox) =>
    withDue(outbox, (write) => moment !== 'return' || hasRested(write, Date.now()))
  );

export const retryWrite = (store, id) => changeOutbox(store, (outbox) => withRetry(outbox, id));

export const sendNow = async (store, write) => {
  await retryWrite(store, write.id);
  await followWrite(store, write);
};

export const dropWrite = (store, id) => changeOutbox(store, (outbox) => without(outbox, id));
