import { byId, withTheirPlaces } from '@local-bus-timetable/rules';

import { describeRoute, subjectOf } from '@/data/contributionWords';
import { ownReportsState, ownRoutesState, savedTimetableState } from '@/state/atoms';
import { withGoneRoutes } from '@/state/timetable/routes';
import { thisMoment } from '@/state/timetable/timetable';
import { urgently } from '@/state/utilities/network/priority';
import fetchContributions from '@/state/utilities/request/fetchContributions';

import { dropWrite, queueWrite } from './outbox';

/** `action` is 'add' or 'edit'. */
export const saveRoute = (store, action, routeId, payload) => {
  const subject = subjectOf(
    payload.stops,
    payload.stops.map(({ place }) => place)
  );
  const { revision } =
    store.get(ownRoutesState).find(({ route }) => route.id === routeId)?.route ?? {};
  return queueWrite(store, { kind: 'route', action, routeId, revision, subject, payload });
};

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
