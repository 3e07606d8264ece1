// Writes routes, so that a route's row, its document, its stops, the counts and the lists' change log
// always agree.
// Here a route is its row, with `stops` as replies give them.

import { logEdits, logVotes } from './cityCalls.js';
import { updateCounts } from './counts.js';
import { findPlaces } from './places.js';
import { insertRows } from '../database/chunks.js';
import { nextNumber } from '../database/write.js';

export const publicStops = (stops) =>
  stops.map(({ placeId, time, dayOffset, isUntimed }) => ({
    placeId,
    time,
    dayOffset,
    ...(isUntimed && { isUntimed }),
  }));

export const publicTrust = ({ confirmedOn, doubts }) => ({
  confirmedOn: confirmedOn ?? undefined,
  doubts: doubts ? JSON.parse(doubts) : undefined,
});

/** The route with all that follows from its other fields. */
export const completed = (route) => {
  const { id, operatorName, daysOfService, status, upVotes, downVotes, revision } = route;
  const score = upVotes - downVotes;
  const document = JSON.stringify({
    id,
    operatorName,
    daysOfService,
    status,
    score,
    upVotes,
    downVotes,
    revision,
    updatedAt: route.updatedAt,
    ...publicTrust(route),
    originalId: route.originalId ?? undefined,
    stops: publicStops(route.stops),
  });
  return { ...route, score, stopCount: route.stops.length, document };
};

export const withStops = (row) => ({ ...row, stops: JSON.parse(row.document).stops });

/** Doubts travel as votes do. Hiding and restoring don't, since they take a route off its lists and put it back. */
const differOnlyInVotes = (before, after) => {
  const { status, upVotes, downVotes, confirmedOn, doubts } = before;
  return (
    (status === 'hidden') === (after.status === 'hidden') &&
    completed({ ...after, status, upVotes, downVotes, confirmedOn, doubts }).document ===
      before.document
  );
};

const rowOf = ({ stops, ...row }) => row;

const stopRowsOf = (route, placesById) =>
  route.stops.map(({ placeId, time, dayOffset }, sequence) => {
    const { number: placeNumber, cityNumber } = placesById.get(placeId);
    return { cityNumber, routeNumber: route.number, sequence, placeNumber, time, dayOffset };
  });

/** Finds hidden and deleted routes too. */
export const findRoute = async (db, id) => {
  const row = await db.selectFrom('routes').selectAll().where('id', '=', id).executeTakeFirst();
  return row && withStops(row);
};

export const insertRoutes = async (change, drafts, placesById) => {
  const firstNumber = await nextNumber(change, 'routes');
  const routes = drafts.map((draft, index) =>
    completed({
      number: firstNumber + index,
      status: 'pending',
      hiddenBy: null,
      upVotes: 0,
      downVotes: 0,
      revision: 1,
      createdAt: change.time,
      updatedAt: change.time,
      ...draft,
    })
  );
  await insertRows(change.db, 'routes', routes.map(rowOf));
  const stopRows = routes.flatMap((route) => stopRowsOf(route, placesById));
  await insertRows(change.db, 'routeStops', stopRows);
  await updateCounts(change, { added: routes }, placesById);
  await logEdits(
    change,
    routes.map((after) => ({ after })),
    placesById
  );
  return routes;
};

export const updateRoute = async (change, before, changes) => {
  const { db } = change;
  if (Object.entries(changes).every(([name, value]) => before[name] === value)) return before;
  const listedAs = before.status === 'hidden' ? before.listedAs : before.status;
  const doubts = changes.revision ? null : before.doubts;
  const after = completed({ ...before, listedAs, doubts, ...changes });
  if (changes.hiddenBy) after.hiddenAt = change.time;
  const placesById = await findPlaces(db, [...before.stops, ...after.stops]);
  const { number, id, ...columns } = rowOf(after);
  await db.updateTable('routes').set(columns).where('number', '=', number).execute();

  if (changes.stops || changes.deletedAt) {
    const cityNumbers = stopRowsOf(before, placesById).map(({ cityNumber }) => cityNumber);
    await db
      .deleteFrom('routeStops')
      .where('cityNumber', 'in', cityNumbers)
      .where('routeNumber', '=', number)
      .execute();
  }
  if (changes.stops) await insertRows(db, 'routeStops', stopRowsOf(after, placesById));
  await updateCounts(change, { removed: [before], added: [after] }, placesById);
  if (differOnlyInVotes(before, after)) await logVotes(change, after, placesById);
  else await logEdits(change, [{ before, after }], placesById);
  return after;
};

/** Its row stays, so that a late repeat of its POST can't bring it back. */
export const removeRoute = async (change, route) => {
  const { db } = change;
  await db.deleteFrom('votes').where('routeNumber', '=', route.number).execute();
  await db
    .updateTable('reports')
    .set({ status: 'resolved' })
    .where('routeId', '=', route.id)
    .where('status', '=', 'open')
    .execute();
  await updateRoute(change, route, {
    upVotes: 0,
    downVotes: 0,
    confirmedOn: null,
    doubts: null,
    status: 'hidden',
    hiddenBy: null,
    deletedAt: change.time,
  });
};
