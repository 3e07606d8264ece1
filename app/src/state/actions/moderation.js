// A moderator's decisions skip the outbox: sent hours later, one could undo another moderator's.

import { randomUUID } from 'expo-crypto';

import { t } from '@/data/translate';
import { noticesState } from '@/state/atoms';
import { Refusal } from '@/state/utilities/network/errors';
import fetchBlocks from '@/state/utilities/request/fetchBlocks';
import fetchQueue from '@/state/utilities/request/fetchQueue';
import fetchRoute from '@/state/utilities/request/fetchRoute';
import postAnnouncement from '@/state/utilities/request/postAnnouncement';
import postDecision from '@/state/utilities/request/postDecision';

import { receiveNotice, refreshNotices } from './notices';
import { showToast } from './toast';

/**
 * Resolves to { outcome } or { problem }. A request with no answer may have landed all the same, so
 * `findOutcome` then looks, and gives nothing if it had not.
 */
const outcomeOf = async (request, findOutcome) => {
  try {
    return { outcome: await request };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    return findOutcome().then(
      (outcome) =>
        outcome ? { outcome } : { problem: t('moderation.notDone', { reason: error.message }) },
      () => ({ problem: t('moderation.notKnown', { reason: error.message }) })
    );
  }
};

const decide = async (store, { path, body, isDone, done }) => {
  const { outcome, problem } = await outcomeOf(
    postDecision(path, body).then(({ reply }) => reply.changed),
    isDone
  );
  showToast(store, problem ?? (outcome ? done : t('moderation.unchanged')));
};

const routeNow = async (id) => (await fetchRoute(id)).reply.route;

const findBlock = async (id) => (await fetchBlocks()).reply.blocks.find((each) => each.id === id);

export const hideRoute = (store, { id, status }) =>
  decide(store, {
    path: `routes/${id}/hide`,
    body: { status },
    isDone: async () => (await routeNow(id)).hiddenBy === 'moderator',
    done: t('moderation.done.hide'),
  });

export const restoreRoute = (store, { id }) =>
  decide(store, {
    path: `routes/${id}/restore`,
    isDone: async () => (await routeNow(id)).status !== 'hidden',
    done: t('moderation.done.restore'),
  });

/** `how` is 'resolve' or 'dismiss'. */
export const closeReport = (store, { id }, how) =>
  decide(store, {
    path: `reports/${id}/${how}`,
    isDone: async () => (await fetchQueue()).reply.reports.every((report) => report.id !== id),
    done: t(`moderation.done.${how}`),
  });

/** `who` is a route's 'author' or 'hiders', or a report's 'reporter'. */
export const block = async (store, routeOrReport, who) => {
  const id = randomUUID();
  const path = `${who === 'reporter' ? 'reports' : 'routes'}/${routeOrReport.id}/block`;
  const { outcome, problem } = await outcomeOf(
    postDecision(path, { id, who }).then(({ reply }) => reply.block),
    () => findBlock(id)
  );
  const done = outcome && t('moderation.done.block', { ...outcome, count: outcome.installs });
  showToast(store, problem ?? done ?? t('moderation.nobodyToBlock'));
};

export const liftBlock = (store, { id }) =>
  decide(store, {
    path: `blocks/${id}/lift`,
    isDone: async () => !(await findBlock(id)),
    done: t('moderation.done.lift'),
  });

/** Resolves to { problem }, or to { posted }: the notice with this id, perhaps an earlier try's. */
export const announce = async (store, id, notice) => {
  const { outcome: posted, problem } = await outcomeOf(
    postAnnouncement(id, notice).then(({ reply }) => reply.announcement),
    async () => {
      await refreshNotices(store);
      return store.get(noticesState).find((each) => each.id === id);
    }
  );
  if (posted) receiveNotice(store, posted);
  else showToast(store, problem);
  return { posted, problem };
};
