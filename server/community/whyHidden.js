// What a hidden route's author, and moderators, are told of the cause.

import { groupBy } from '@local-bus-timetable/rules';

import { findReplacements } from './copies.js';
import { inChunks } from '../database/chunks.js';

/** Stored causes that are a moderator's doing, and what replies add about each. */
export const MODERATOR_CAUSES = { moderator: [], copy: ['replaced'], block: ['blocked'] };

const publicCause = ({ hiddenBy }) => (MODERATOR_CAUSES[hiddenBy] ? 'moderator' : hiddenBy);

/** Whether a stored route still has those of these fields that a moderator says she saw. */
export const isAsSeen = (route, { status, revision, hiddenBy, hiddenFor }) => {
  const causes = Object.values(MODERATOR_CAUSES).flat();
  return [
    [status, route.status],
    [revision, route.revision],
    [hiddenBy, publicCause(route)],
    [
      hiddenFor?.filter((each) => causes.includes(each)).join(),
      (MODERATOR_CAUSES[route.hiddenBy] ?? []).join(),
    ],
  ].every(([seen, stored]) => seen === undefined || seen === stored);
};

/** Adds `hiddenBy`, `hiddenFor` and `replacedBy` to the documents of the hidden ones among these rows. */
export const withWhyHidden = async (db, rows) => {
  const hidden = rows.filter(({ hiddenBy }) => hiddenBy);
  const reports = await inChunks(
    hidden.map(({ id }) => id),
    (chunk) =>
      db
        .selectFrom('reports')
        .select(['routeId', 'reason'])
        .distinct()
        .where('routeId', 'in', chunk)
        .where('status', '<>', 'dismissed')
        .orderBy('reason')
  );
  const reportsByRoute = groupBy(reports, ({ routeId }) => routeId);
  const replacements = await findReplacements(db, hidden);
  return rows.map((row) => {
    if (!row.hiddenBy) return row;
    const reasons = reportsByRoute.get(row.id)?.map(({ reason }) => reason) ?? [];
    const document = JSON.stringify({
      ...JSON.parse(row.document),
      hiddenBy: publicCause(row),
      hiddenFor: [...(MODERATOR_CAUSES[row.hiddenBy] ?? []), ...reasons],
      replacedBy: replacements.shift(),
    });
    return { ...row, document };
  });
};
