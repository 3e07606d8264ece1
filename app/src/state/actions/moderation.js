// A moderator's decisions skip the outbox: sent hours later, one could undo another moderator's.

import { asSeen } from '@local-bus-timetable/rules';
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
import { refreshRoute } from './routes';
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

/** Resolves to whether it changed anything. */
const decide = async (store, { paths, body, isDone, done }) => {
  const replies = Promise.all(paths.map((path) => postDecision(path, body)));
  const { outcome, problem } = await outcomeOf(
    replies.then((all) => all.some(({ reply }) => reply.changed)),
    isDone
  );
  showToast(store, problem ?? (outcome ? done : t('moderation.unchanged')));
  return Boolean(outcome);
};

/** The moderator's own searches follow at once. */
const refreshSaved = async (store, id) => {
  const { route } = await refreshRoute(store, id).catch(() => ({}));
  if (route?.replacedBy) await refreshSaved(store, route.replacedBy);
};

const decideOnRoute = async (store, route, { path, body, isDone, done }) => {
  const hasChanged = await decide(store, {
    paths: [path],
    body: { ...asSeen(route), ...body },
    isDone: async () => isDone((await fetchRoute(route.id)).reply.route),
    done,
  });
  refreshSaved(store, route.id);
  return hasChanged;
};

const findBlock = async (id) => (await fetchBlocks()).reply.blocks.find((each) => each.id === id);

export const hideRoute = (store, route) =>
  decideOnRoute(store, route, {
    path: `routes/${route.id}/hide`,
    body: { resolvesReports: true },
    isDone: ({ hiddenBy }) => hiddenBy === 'moderator',
    done: t('moderation.done.hide'),
  });

export const restoreRoute = (store, route) =>
  decideOnRoute(store, route, {
    path: `routes/${route.id}/restore`,
    isDone: ({ status }) => status !== 'hidden',
    done: t('moderation.done.restore'),
  });

export const acceptReport = (store, route, report) =>
  decideOnRoute(store, route, {
    path: `reports/${report.id}/accept`,
    isDone: ({ replacedBy }) => replacedBy,
    done: t('moderation.done.accept'),
  });

/** `how` is 'resolve' or 'dismiss'. */
export const closeReports = async (store, reports, how) => {
  const ids = reports.map(({ id }) => id);
  await decide(store, {
    paths: ids.map((id) => `reports/${id}/${how}`),
    isDone: async () => (await fetchQueue()).reply.reports.every(({ id }) => !ids.includes(id)),
    done: t(`moderation.done.${how}`),
  });
  if (reports[0].routeId) refreshSaved(store, reports[0].routeId);
};

/** `who` is a route's 'author', 'hiders' or 'voters', or a report's 'reporter'. */
export const block = async (store, routeOrReport, who) => {
  const id = randomUUID();
  const [subject, seen] = who === 'reporter' ? ['reports'] : ['routes', asSeen(routeOrReport)];
  const path = `${subject}/${routeOrReport.id}/block`;
  const { outcome, problem } = await outcomeOf(
    postDecision(path, { ...seen, id, who }).then(({ reply }) => reply.block),
    () => findBlock(id)
  );
  const done = outcome && t('moderation.done.block', { replace: outcome, count: outcome.installs });
  showToast(store, problem ?? done ?? t('moderation.nobodyToBlock'));
  if (outcome?.routeId) refreshSaved(store, outcome.routeId);
};

export const liftBlock = (store, { id }) =>
  decide(store, {
    paths: [`blocks/${id}/lift`],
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
