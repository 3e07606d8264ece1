// What needs a moderator. It counts the installs behind each case, and names none.

import { distinctBy, groupBy } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { findBlockable } from './blocks.js';
import { withRightTimes } from './doubts.js';
import { REPORT_COLUMNS } from './reports.js';
import { MODERATOR_CAUSES, withWhyHidden } from './whyHidden.js';
import { inChunks } from '../database/chunks.js';

/** Of each kind: the oldest reported, the lowest scores, the latest hidden, the oldest feedback. */
const QUEUE_LENGTH = 300;

/** A function that gives the rows which have a value in this column. */
const rowsBy = (column, rows) => {
  const groups = groupBy(rows, (row) => row[column]);
  return (value) => groups.get(value) ?? [];
};

const openReports = (db) => db.selectFrom('reports').where('reports.status', '=', 'open');

/** Routes that riders hid, then reported ones, then low scores, then those that a moderator hid. */
const findRoutes = async (db) => {
  const routes = db
    .selectFrom('routes')
    .select(['routes.number', 'id', 'originalId', 'hiddenBy', 'createdBy', 'revision', 'document']);
  const first = (query) => query.orderBy('routes.number', 'desc').limit(QUEUE_LENGTH).execute();
  const hiddenBy = (cause) =>
    first(routes.where('hiddenBy', '=', cause).orderBy('hiddenAt', 'desc'));
  const reported = openReports(db)
    .select((eb) => ['routeId', eb.fn.min('number').as('firstReport')])
    .groupBy('routeId')
    .as('reported');

  const kinds = await Promise.all([
    hiddenBy('reports'),
    hiddenBy('votes'),
    first(routes.innerJoin(reported, 'routeId', 'id').orderBy('firstReport')),
    first(routes.where('score', '<', sql.lit(0)).where('status', '<>', 'hidden').orderBy('score')),
    ...Object.keys(MODERATOR_CAUSES).map(hiddenBy),
  ]);
  return distinctBy(kinds.flat(), ({ id }) => id);
};

/** Every open report on these routes, and the feedback, oldest first. */
const findReports = async (db, routes) => {
  const reports = openReports(db).select([...REPORT_COLUMNS, 'number', 'installId', 'revision']);
  const routeIds = routes.map(({ id }) => id);
  const found = [
    ...(await inChunks(routeIds, (chunk) => reports.where('routeId', 'in', chunk))),
    ...(await reports.where('routeId', 'is', null).orderBy('number').limit(QUEUE_LENGTH).execute()),
  ];
  return withRightTimes(
    db,
    found.sort((a, b) => a.number - b.number)
  );
};

/** By install, the blocks that the reports' senders are under. Such a report is an appeal. */
const findSendersBlocks = async (db, reports) => {
  const rows = await inChunks(
    reports.map(({ installId }) => installId),
    (chunk) =>
      db
        .selectFrom('blockedInstalls')
        .innerJoin('blocks', 'blocks.number', 'blockNumber')
        .select(['installId', 'id', 'number'])
        .where('installId', 'in', chunk)
  );
  return new Map(rows.map(({ installId, ...block }) => [installId, block]));
};

/** For each route: whoever hid it or, if no riders did, whoever reports it or votes it down. */
const findInstallsBehind = async (db, routes, reports) => {
  const numbers = routes.map(({ number }) => number);
  const ofRoutes = async (query) =>
    rowsBy(
      'routeNumber',
      await inChunks(numbers, (chunk) =>
        query.select(['routeNumber', 'installId']).where('routeNumber', 'in', chunk)
      )
    );
  const hidersOf = await ofRoutes(db.selectFrom('hiders').where('mutedUntil', 'is', null));
  const downVotesOf = await ofRoutes(db.selectFrom('votes').where('value', '=', -1));
  const reportsOf = rowsBy('routeId', reports);
  return routes.map(({ number, id }) => {
    const hiders = hidersOf(number);
    const rows = hiders.length > 0 ? hiders : [...reportsOf(id), ...downVotesOf(number)];
    return { hidIt: hiders.length > 0, installIds: [...new Set(rows.map((row) => row.installId))] };
  });
};

const describeBehind = async (db, routes, reports) => {
  const behind = await findInstallsBehind(db, routes, reports);
  const everyone = new Set(behind.flatMap(({ installIds }) => installIds));
  const hidingsOf = rowsBy(
    'installId',
    await inChunks([...everyone], (chunk) =>
      db.selectFrom('hiders').select(['routeNumber', 'installId']).where('installId', 'in', chunk)
    )
  );
  return behind.map(({ hidIt, installIds }, index) => {
    const hid = new Set(installIds.flatMap(hidingsOf).map(({ routeNumber }) => routeNumber));
    hid.delete(routes[index].number);
    return { installs: installIds.length, hidIt, otherRoutesHidden: hid.size };
  });
};

export const findQueue = async (db) => {
  const routes = await withWhyHidden(db, await findRoutes(db));
  const reports = await findReports(db, routes);
  const behind = await describeBehind(db, routes, reports);
  const blockable = await findBlockable(db, routes);
  const blocks = await findSendersBlocks(db, reports);
  const revisions = new Map(routes.map(({ id, revision }) => [id, revision]));
  const documents = routes.map(({ document, createdBy }, index) =>
    JSON.stringify({
      hiddenBy: null,
      ...JSON.parse(document),
      hasAuthor: createdBy !== null,
      behind: behind[index],
      blockable: blockable[index],
    })
  );
  return {
    documents: documents.join(','),
    reports: reports.map(({ number, installId, revision, ...report }) => ({
      ...report,
      isBeforeEdit: revision < revisions.get(report.routeId),
      block: blocks.get(installId),
    })),
  };
};
