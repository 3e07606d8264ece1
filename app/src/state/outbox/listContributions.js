import { byId } from '@local-bus-timetable/rules';

import { routeWrites } from './queue';
import { unsentRouteOf } from './unsentRoutes';

const writesOf = (outbox, kind) => outbox.filter((write) => write.kind === kind).reverse();

/** Each is { id, route, places, write? }, or has no route while it is being deleted. */
const listRoutes = (ownRoutes, outbox, timetable) => {
  const confirmed = new Map(ownRoutes.map((own) => [own.route.id, own]));
  const unsentIds = writesOf(outbox, 'route').map(({ routeId }) => routeId);
  return [...new Set([...unsentIds, ...confirmed.keys()])].map((id) => {
    const writes = routeWrites(outbox, id);
    const [write] = writes;
    const isDeleted = writes.at(-1)?.action === 'delete' && !write.refusal;
    const showsUnsent = write?.payload && !(write.refusal && confirmed.has(id));
    const entry = showsUnsent ? unsentRouteOf(write, timetable) : confirmed.get(id);
    if (entry && !isDeleted) return { id, ...entry, write };

    // An add may still be ahead of the delete. To the rider, both are the delete.
    const { id: discardId, subject, createdAt } = writes.at(-1);
    return { id, subject, createdAt, write: { ...write, action: 'delete', discardId } };
  });
};

const listReports = (ownReports, outbox) => {
  const unsent = byId(writesOf(outbox, 'report'));
  return [
    ...[...unsent.values()].map((write) => ({ ...write, ...write.payload, write })),
    ...ownReports.filter(({ id }) => !unsent.has(id)),
  ];
};

/** The rider's routes, reports and unsent votes. What has an unsent `write` comes first in each. */
const listContributions = ({ ownRoutes, ownReports, outbox, timetable }) => ({
  routes: listRoutes(ownRoutes, outbox, timetable),
  reports: listReports(ownReports, outbox),
  votes: writesOf(outbox, 'vote').map((write) => ({ ...write, write })),
});

export default listContributions;
