// The list from which the phone works out journeys with one change: just the routes of those that
// are worth taking on some day, found by the phone's own rules.

import { connectionSteps } from '@local-bus-timetable/rules';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import { inPieces, withDocuments } from './documents.js';
import { findEntriesAt, findEntriesVia } from './entries.js';
import { joinDocuments } from './replyTexts.js';
import { findEnds } from './search.js';
import { createCache } from '../cache.js';
import { reusable } from '../database/reusable.js';
import { runGivingWay } from '../giveWay.js';
import { shortHash } from '../hash.js';

const CACHED_BYTES = 8 * 1024 * 1024;

/** The buses of each end are read as far as so many stops, which is several thousand real buses. */
const MOST_STOPS = 150_000;

const selectPlaces = reusable(
  (itemsOf) => sql`
    select "id", "places"."number", "cityNumber", "townNumber"
    from "places" join "cities" on "cities"."number" = "cityNumber"
    where "id" in (${itemsOf('ids', 'text')})`
);

/** The entries' routes. Adds their places to `placesById`. */
const readRoutes = async (db, entries, placesById) => {
  let stops = 0;
  const affordable = entries.filter(({ stopCount }) => (stops += stopCount) <= MOST_STOPS);
  const routes = [];
  for await (const piece of inPieces(db, affordable)) {
    const read = piece.map(({ document, ...entry }) =>
      Object.assign(JSON.parse(document), { entry })
    );
    const ids = new Set(read.flatMap((route) => route.stops.map(({ placeId }) => placeId)));
    const unknown = JSON.stringify([...ids].filter((id) => !placesById.has(id)));
    for (const place of await selectPlaces(db, { ids: unknown })) placesById.set(place.id, place);
    routes.push(...read);
  }
  return routes;
};

/** As the rules' `journeyEnds`, by the numbers in `column`, and for places as they come to be read. */
const endsFor = (from, to, placesById, column) => {
  const townOf = (id) => placesById.get(id)?.[column];
  const idsOf = ({ placeNumbers, cities: [city] }) => ({
    has: (id) =>
      placeNumbers
        ? placeNumbers.includes(placesById.get(id)?.number)
        : townOf(id) === city[column],
  });
  return {
    fromIds: idsOf(from),
    toIds: idsOf(to),
    towns: [from, to].map(({ cities }) => cities[0][column]),
    townOf,
  };
};

/** Reads all the buses of the quieter end, and of the other only those that can meet them. */
const findEntries = async (db, from, to, { spellings }) => {
  const placesById = new Map();
  const ends = endsFor(from, to, placesById, spellings ? 'townNumber' : 'cityNumber');
  if (ends.towns[0] === ends.towns[1]) return [];
  const [quiet, busy] = from.routeCount <= to.routeCount ? ['from', 'to'] : ['to', 'from'];
  const quietRoutes = await readRoutes(
    db,
    await findEntriesAt(db, quiet, { from, to }),
    placesById
  );

  const between = [...placesById.values()].filter(
    ({ id }) => !ends.towns.includes(ends.townOf(id))
  );
  const towns = new Set(between.map(({ townNumber }) => townNumber));
  const read = new Set(quietRoutes.map(({ entry }) => entry.number));
  const meeting = await findEntriesVia(db, busy, { from, to }, [...towns]);
  const busyRoutes = await readRoutes(
    db,
    meeting.filter(({ number }) => !read.has(number)),
    placesById
  );

  const connections = await runGivingWay(connectionSteps([...quietRoutes, ...busyRoutes], ends));
  const entries = new Set(
    connections.flatMap(({ first, second }) => [first.route.entry, second.route.entry])
  );
  return [...entries].sort((a, b) => a.number - b.number);
};

/** Its version is a hash of its content, since most writes at either end leave that as it was. */
const buildList = async (db, replyTexts, fields, found) => {
  const entries = await withDocuments(db, found);
  const text = await replyTexts.list({ ...fields, documents: joinDocuments(entries) });
  return {
    version: shortHash(text, 16),
    fields,
    findEntries: async () => entries,
    bytes: text.length,
  };
};

export const createJourneyFinder = (db, replyTexts) => {
  const cached = createCache(CACHED_BYTES, (value) => 1024 + (value.bytes ?? value.length * 64));
  // Each search holds its ends' routes in memory.
  const inTurn = pLimit(3);

  return async (query) => {
    const { from, to, fields } = await findEnds(db, query);
    if (!from || !to) return buildList(db, replyTexts, fields, []);
    const keyBy = (fromColumn, toColumn) =>
      JSON.stringify([
        fields,
        query.spellings,
        from.cities.map((city) => city[fromColumn]),
        to.cities.map((city) => city[toColumn]),
      ]);
    // A vote changes the routes' documents, but not which routes they are.
    return cached(keyBy('version', 'arrivalVersion'), async () => {
      const entries = await cached(keyBy('editNumber', 'editNumber'), () =>
        inTurn(findEntries, db, from, to, query)
      );
      return buildList(db, replyTexts, fields, entries);
    });
  };
};
