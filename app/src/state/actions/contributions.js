import { byId, withTheirPlaces } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';

import { describeRoute, subjectOf } from '@/data/contributionWords';
import { t } from '@/data/translate';
import {
  nowState,
  outboxState,
  ownReportsState,
  ownRoutesState,
  routeDraftsState,
  routesLeftState,
  savedTimetableState,
} from '@/state/atoms';
import { outcomeOfAll } from '@/state/outbox/outcomes';
import { canSendAgain, routeWrites, withWrite } from '@/state/outbox/queue';
import { withGoneRoutes } from '@/state/timetable/routes';
import { thisMoment } from '@/state/timetable/timetable';
import { Refusal } from '@/state/utilities/network/errors';
import { urgently } from '@/state/utilities/network/priority';
import fetchContributions from '@/state/utilities/request/fetchContributions';
import { withoutDraft } from '@/state/utilities/routeDrafts';

import { routesLeftAt } from './limits';
import { changeOutbox, dropWrite, queueWrite } from './outbox';
import { showToast } from './toast';

const routeWrite = (action, routeId, payload) => {
  const places = payload.stops.map(({ place }) => place);
  return { kind: 'route', action, routeId, subject: subjectOf(payload.stops, places), payload };
};

/** `action` is 'add' or 'edit'. Resolves as `queueWrite` does, and says if a refusal may pass. */
export const saveRoute = async (store, action, routeId, payload) => {
  const { revision } =
    store.get(ownRoutesState).find(({ route }) => route.id === routeId)?.route ?? {};
  const outcome = await queueWrite(store, { ...routeWrite(action, routeId, payload), revision });
  return {
    ...outcome,
    canSendAgain: routeWrites(store.get(outboxState), routeId).some(canSendAgain),
  };
};

/** Queues as many as today's limit allows, in one step, and gives back the rest as `overLimit`. */
export const saveTrips = async (store, bodies) => {
  const { get } = store;
  const left = routesLeftAt(get(routesLeftState), get(nowState), get(outboxState));
  const createdAt = new Date(Date.now()).toISOString();
  const writes = bodies
    .slice(0, left)
    .map((body) => ({ id: randomUUID(), createdAt, ...routeWrite('add', randomUUID(), body) }));
  try {
    await changeOutbox(store, (outbox) => writes.reduce(withWrite, outbox), { mustBeStored: true });
  } catch {
    return { isStored: false, problem: t('contributions.noRoom') };
  }

  const overLimit = bodies.slice(left);
  const { reply, error } = await outcomeOfAll(store, writes);
  if (error instanceof Refusal) return { isStored: true, problem: error.message, overLimit };
  const say = (name, { length: count }) =>
    count > 0 ? t(`contributions.trips.${name}`, { count }) : [];
  const words = [say(reply ? 'sent' : 'waiting', writes), say('overLimit', overLimit)].flat();
  if (words.length > 0) showToast(store, words.join(' '));
  return { isStored: true, overLimit };
};

export const discardDraft = ({ set }, draft) =>
  set(routeDraftsState, (drafts) => withoutDraft(drafts, draft));

export const removeRoute = (store, { routeId, subject }) =>
  queueWrite(store, { kind: 'route', action: 'delete', routeId, subject });

export const castVote = (store, { route, places }, value) => {
  const payload = { value, revision: route.revision };
  return queueWrite(store, { kind: 'vote', ...describeRoute({ route, places }), payload });
};

/** Without a route, it is feedback about the app. */
export const sendReport = (store, id, payload, subject) =>
  queueWrite(store, { id, kind: 'report', routeId: payload.routeId, subject, payload });

/** An add that is given up may have landed all the same, so it is deleted rather than dropped. */
export const discardWrite = (store, write) =>
  write.action === 'add'
    ? removeRoute(store, write)
    : dropWrite(store, write.discardId ?? write.id);

export const refreshContributions = async (store) => {
  const moment = thisMoment();
  const before = [ownRoutesState, ownReportsState].map((state) => [state, store.get(state)]);
  const { reply } = await urgently(fetchContributions());
  // The reply may be from before a write that has landed meanwhile.
  if (before.some(([state, value]) => store.get(state) !== value))
    return refreshContributions(store);

  const known = byId(store.get(ownReportsState));
  store.set(
    ownReportsState,
    reply.reports.map((report) => ({ ...report, subject: known.get(report.id)?.subject }))
  );
  store.set(ownRoutesState, withTheirPlaces(reply.routes, reply.places));
  const hidden = reply.routes.flatMap(({ id, status }) => (status === 'hidden' ? { id } : []));
  store.set(savedTimetableState, (timetable) => withGoneRoutes(timetable, hidden, moment));
};
