// Keeps what places and cities say about their routes in step with the routes.

import { sql } from 'kysely';

import { inChunks } from '../database/chunks.js';

const tally = (steps, numbers, step) =>
  numbers.forEach((number) => steps.set(number, (steps.get(number) ?? 0) + step));

const addToColumn = async (change, table, column, steps) => {
  const numbersByStep = new Map();
  for (const [number, step] of steps) {
    if (!numbersByStep.has(step)) numbersByStep.set(step, []);
    numbersByStep.get(step).push(number);
  }
  numbersByStep.delete(0);
  for (const [step, numbers] of numbersByStep) {
    await inChunks(numbers, (chunk) =>
      change.db
        .updateTable(table)
        .set({ [column]: sql`${sql.ref(column)} + ${step}`, changeNumber: change.number })
        .where('number', 'in', chunk)
    );
  }
};

/** `removed` and `added` are routes as they were before this write, and as they are after it. */
export const updateCounts = async (change, { removed = [], added }, placesById) => {
  const placeRoutes = new Map();
  const cityRoutes = new Map();
  const cityDepartures = new Map();
  const count = ({ status, stops }, step) => {
    if (status === 'hidden') return;
    const places = stops.map(({ placeId }) => placesById.get(placeId));
    const placeNumbers = places.map(({ number }) => number);
    const cityNumbers = places.map(({ cityNumber }) => cityNumber);
    tally(placeRoutes, placeNumbers, step);
    tally(cityRoutes, new Set(cityNumbers), step);
    tally(cityDepartures, new Set(cityNumbers.slice(0, -1)), step);
  };
  removed.forEach((route) => count(route, -1));
  added.forEach((route) => count(route, 1));

  await addToColumn(change, 'places', 'routeCount', placeRoutes);
  await addToColumn(change, 'cities', 'routeCount', cityRoutes);
  await addToColumn(change, 'cities', 'departureCount', cityDepartures);
};
