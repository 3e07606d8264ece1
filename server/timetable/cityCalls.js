// Keeps the cityCalls table, and the cities' versions, in step with the routes.

import { stopMinute } from '@local-bus-timetable/rules';

import { renewEditVersion, renewVersions } from './versions.js';
import { inChunks, insertRows } from '../database/chunks.js';

const NOT_LISTED = {
  firstStop: null,
  lastStop: null,
  stopCount: null,
  firstMinute: null,
  lastMinute: null,
};

/** By city number. A hidden route calls nowhere. */
const callsOf = ({ status, stops }, placesById) => {
  const calls = new Map();
  if (status === 'hidden') return calls;
  stops.forEach((stop, index) => {
    const { cityNumber } = placesById.get(stop.placeId);
    const minute = stopMinute(stop);
    if (!calls.has(cityNumber)) {
      const stopCount = stops.length;
      calls.set(cityNumber, { ...NOT_LISTED, firstStop: index, stopCount, firstMinute: minute });
    }
    const call = calls.get(cityNumber);
    call.lastStop = index;
    if (index < stops.length - 1) call.lastMinute = minute;
  });
  return calls;
};

const renewCities = async (change, callsOfRoutes, columns) => {
  const [left, reached] = [new Set(), new Set()];
  for (const calls of callsOfRoutes) {
    for (const [cityNumber, { firstStop, lastStop, stopCount }] of calls) {
      if (firstStop < stopCount - 1) left.add(cityNumber);
      if (lastStop > 0) reached.add(cityNumber);
    }
  }
  await renewVersions(change, left, reached, columns);
};

/** Each edit is { before, after }: a route as it was, unless it is new, and as it is now. */
export const logEdits = async (change, edits, placesById) => {
  if (edits.length === 0) return;
  const stamp = { changeNumber: change.number, editNumber: change.number };
  const callsOfRoutes = [];
  const rows = [];
  for (const { before, after } of edits) {
    const old = before ? callsOf(before, placesById) : new Map();
    const current = callsOf(after, placesById);
    callsOfRoutes.push(old, current);
    for (const cityNumber of new Set([...old.keys(), ...current.keys()])) {
      const call = current.get(cityNumber) ?? NOT_LISTED;
      rows.push({ cityNumber, routeNumber: after.number, ...call, ...stamp });
    }
  }
  await insertRows(change.db, 'cityCalls', rows, ['cityNumber', 'routeNumber']);
  await renewCities(change, callsOfRoutes, { editNumber: change.number });
  await renewEditVersion(change);
};

/** For a route of which nothing has changed but its votes, and the status that they give it. */
export const logVotes = async (change, route, placesById) => {
  const calls = callsOf(route, placesById);
  await inChunks([...calls.keys()], (chunk) =>
    change.db
      .updateTable('cityCalls')
      .set({ changeNumber: change.number })
      .where('cityNumber', 'in', chunk)
      .where('routeNumber', '=', route.number)
  );
  await renewCities(change, [calls]);
};

/** Tells every process to read the places with these numbers in a column again. */
export const markPlaces = ({ db, number: changeNumber }, column, numbers) =>
  inChunks(numbers, (chunk) =>
    db.updateTable('places').set({ changeNumber }).where(column, 'in', chunk)
  );

/**
 * After names change: sends the routes that call there, and so their places, to every saved list.
 * `column` is "cityNumber" or "placeNumber".
 */
export const logRespelling = async (change, column, numbers) => {
  if (numbers.length === 0) return;
  const { db, number } = change;
  const routesAt = (chunk) =>
    db.selectFrom('routeStops').select('routeNumber').where(column, 'in', chunk);
  await inChunks(numbers, (chunk) =>
    db
      .updateTable('cityCalls')
      .set({ changeNumber: number, editNumber: number })
      .where('routeNumber', 'in', routesAt(chunk))
  );
  const calls = await inChunks(numbers, (chunk) =>
    db
      .selectFrom('cityCalls')
      .select('cityNumber')
      .distinct()
      .where('routeNumber', 'in', routesAt(chunk))
  );
  const cities = new Set(calls.map(({ cityNumber }) => cityNumber));
  await renewVersions(change, cities, cities, { editNumber: number });
  await markPlaces(change, column === 'placeNumber' ? 'number' : column, numbers);
  await renewEditVersion(change);
};
