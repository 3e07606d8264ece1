import { parseTime } from '@local-bus-timetable/rules';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';

import { cutIntoParts, fitFirstReply, isSmallBoard, nextTrips, tagOf } from './boardParts.js';
import { joinDocuments } from './lists.js';
import { createCache } from '../cache.js';
import { inChunks } from '../database/chunks.js';
import { reusable } from '../database/reusable.js';

const CACHED_TRIPS = 30_000;
const PAGE_ROUTES = 500;

/** Every bus that can be boarded in a city, by the time of its first boarding there. */
const findTrips = async (db, cityNumber) => {
  const { rows } = await sql`
    select "number", "digest", "stopCount", "time"
    from "routeStops" cross join "routes"
    where "cityNumber" = ${cityNumber} and "number" = "routeNumber"
      and "sequence" < "stopCount" - 1 and "status" <> 'hidden'
    order by "routeNumber", "sequence"`.execute(db);
  const trips = [];
  for (const { number, digest, stopCount, time } of rows) {
    if (trips.at(-1)?.number !== number) trips.push({ number, digest, stopCount, minutes: [] });
    trips.at(-1).minutes.push(parseTime(time));
  }
  return trips.sort((a, b) => a.minutes[0] - b.minutes[0]);
};

/** The trips' routes as they are now, in the same order. */
const findRoutes = async (db, trips) => {
  const numbers = trips.map(({ number }) => number);
  const rows = await inChunks(numbers, (chunk) =>
    db
      .selectFrom('routes')
      .select(['number', 'digest', 'stopCount', 'document'])
      .where('number', 'in', chunk)
      .where('status', '<>', 'hidden')
  );
  const rowsByNumber = new Map(rows.map((row) => [row.number, row]));
  return numbers.flatMap((number) => rowsByNumber.get(number) ?? []);
};

const findPage = reusable(sql`
  select max("number") as "last", string_agg("document", ',')
    filter (where "first" < "stopCount" - 1 and "status" <> 'hidden') as "documents"
  from (
    select "routeNumber", min("sequence") as "first" from "routeStops"
    where "cityNumber" = ${'cityNumber'} and "routeNumber" > ${'after'}
    group by "routeNumber" order by "routeNumber" limit ${sql.lit(PAGE_ROUTES)}
  ) calls cross join "routes" where "number" = "routeNumber"`);

/** A whole board's documents, a page at a time. Other requests get a turn between pages. */
export async function* pagesOfBoard(db, { cityNumber }) {
  let after = 0;
  while (after !== null) {
    await setImmediate();
    const [{ last, documents }] = await findPage(db, { cityNumber, after });
    if (documents) yield documents;
    after = last;
  }
}

/**
 * A city's board as the app asks for it. The city's version is read before its routes, so an answer
 * is never older than its version says. If it's newer, the next request finds a new version.
 */
export const createBoards = (db) => {
  const cached = createCache(CACHED_TRIPS, ({ trips }) => trips.length + 10);

  const layoutOf = ({ cityNumber, version }) =>
    cached(`${cityNumber} ${version}`, async () => {
      const trips = await findTrips(db, cityNumber);
      const parts = isSmallBoard(trips) ? [] : cutIntoParts(trips);
      return { trips, parts: parts.map((part) => ({ ...part, tag: tagOf(part.trips) })) };
    });

  const startingAt = async (city, time) => {
    const { trips, parts } = await layoutOf(city);
    if (parts.length === 0) return { documents: joinDocuments(await findRoutes(db, trips)) };
    const routes = await findRoutes(db, nextTrips(trips, parseTime(time)));
    return {
      documents: joinDocuments(fitFirstReply(routes)),
      parts: parts.map(({ name, tag, trips: inPart }) => ({ name, tag, buses: inPart.length })),
    };
  };

  /** A part that the board no longer has is empty. */
  const part = async (city, partName) => {
    const { parts } = await layoutOf(city);
    const routes = await findRoutes(db, parts.find(({ name }) => name === partName)?.trips ?? []);
    return { documents: joinDocuments(routes), tag: tagOf(routes) };
  };

  return { startingAt, part };
};
