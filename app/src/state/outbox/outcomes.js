// What became of a write, for the screen that is waiting to say so.

import { writeText } from '@/data/contributionWords';
import { t } from '@/data/translate';
import { showToast } from '@/state/actions/toast';
import { isOnlineState, outboxState } from '@/state/atoms';
import { Refusal } from '@/state/utilities/network/errors';

/** How long a screen waits for the server before it leaves its write to the outbox. */
const PATIENCE_MS = 3000;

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

export const outcomeOfAll = ({ get }, writes) => {
  // A route that is deleted before it was ever sent leaves nothing to send.
  if (writes.length === 0) return { reply: {} };
  return get(isOnlineState) ? firstAttempt(writes.map(({ id }) => id)) : {};
};

const outcomeOf = (store, { id, kind, routeId }) => {
  const isPartOfIt = (other) =>
    kind === 'route' ? other.kind === kind && other.routeId === routeId : other.id === id;
  return outcomeOfAll(store, store.get(outboxState).filter(isPartOfIt));
};

/** A repeat of an edit, or one that changes nothing, is told of the votes that the last cleared. */
export const votesClearedBy = ({ revision = 1 }, { route, clearedVotes = 0 }) =>
  route?.revision > revision ? clearedVotes : 0;

export const describeSent = (write, reply) => {
  const count = votesClearedBy(write, reply);
  return count > 0 ? t('contributions.votesCleared', { count }) : writeText(write, 'sent');
};

const describeWaiting = (write, error) => {
  const waiting = writeText(write, 'waiting');
  return error?.status ? t('contributions.serverProblem', { waiting }) : waiting;
};

/** Waits a moment for a write that is due, and says what became of it. Gives any refusal. */
export const followWrite = async (store, write) => {
  const { reply, error } = await outcomeOf(store, write);
  if (error instanceof Refusal) return error;
  showToast(store, reply ? describeSent(write, reply) : describeWaiting(write, error));
  return undefined;
};
