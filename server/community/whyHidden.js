// What a hidden route's author, and moderators, are told of the cause.

import { inChunks } from '../database/chunks.js';

/** Stored causes that are a moderator's doing, and what replies add about each. */
export const MODERATOR_CAUSES = { moderator: [], copy: ['replaced'], block: ['blocked'] };

/** Adds `hiddenBy` and `hiddenFor` to the documents of the hidden ones among these rows. */
export const withWhyHidden = async (db, rows) => {
  const hiddenIds = rows.filter(({ hiddenBy }) => hiddenBy).map(({ id }) => id);
  const reasons = await inChunks(hiddenIds, (chunk) =>
    db
      .selectFrom('reports')
      .select(['routeId', 'reason'])
      .distinct()
      .where('routeId', 'in', chunk)
      .where('status', '<>', 'dismissed')
      .orderBy('reason')
  );
  return rows.map((row) => {
    if (!row.hiddenBy) return row;
    const more = MODERATOR_CAUSES[row.hiddenBy];
    const reported = reasons.filter(({ routeId }) => routeId === row.id);
    const document = JSON.stringify({
      ...JSON.parse(row.document),
      hiddenBy: more ? 'moderator' : row.hiddenBy,
      hiddenFor: [...(more ?? []), ...reported.map(({ reason }) => reason)],
    });
    return { ...row, document };
  });
};
