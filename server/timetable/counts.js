// Keeps what places and cities say about their routes in step with the routes.

import { sql } from 'kysely';

import { inChunks } from '../database/chunks.js';

const addSteps = (steps, numbers, step) =>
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

/** Gathers what a write does to the counts, so that each row is updated once. */
export const createTally = () => {
  const [placeRoutes, cityRoutes, cityDepartures] = [new Map(), new Map(), new Map()];
  const count = ({ status, stops }, placesById, step) => {
    if (status === 'hidden') return;
    const places = stops.map(({ placeId }) => placesById.get(placeId));
    const placeNumbers = places.map(({ number }) => number);
    const cityNumbers = places.map(({ cityNumber }) => cityNumber);
    addSteps(placeRoutes, placeNumbers, step);
    addSteps(cityRoutes, new Set(cityNumbers), step);
    addSteps(cityDepartures, new Set(cityNumbers.slice(0, -1)), step);
  };
  return {
    /** `removed` and `added` are routes as they were before this write, and as they are after it. */
    add: ({ removed = [], added }, placesById) => {
      removed.forEach((route) => count(route, placesById, -1));
      added.forEach((route) => count(route, placesById, 1));
    },
    store: async (change) => {
      await addToColumn(change, 'places', 'routeCount', placeRoutes);
      await addToColumn(change, 'cities', 'routeCount', cityRoutes);
      await addToColumn(change, 'cities', 'departureCount', cityDepartures);
    },
  };
};

export const updateCounts = (change, routes, placesById) => {
  const tally = createTally();
  tally.add(routes, placesById);
  return tally.store(change);
};
