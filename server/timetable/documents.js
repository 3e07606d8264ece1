// Reads the routes that trips stand for.

import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';

import { fitInto, PAGE_BYTES } from './pages.js';
import { reusable } from '../database/reusable.js';

const selectRoutes = (columns) => {
  const select = reusable(
    (itemsOf) => sql`
      select "number", ${columns} from "routes" where "number" in (${itemsOf('numbers', 'integer')})`
  );
  return (db, trips) => select(db, { numbers: JSON.stringify(trips.map(({ number }) => number)) });
};

const selectDocuments = selectRoutes(sql`"status", "document"`);

export const findVotes = selectRoutes(sql`"id", "status", "upVotes", "downVotes"`);

export const isListed = ({ status }) => status !== 'hidden';

/** Gives the trips their documents, and leaves out any that has been hidden since it was found. */
export const withDocuments = async (db, trips) => {
  const unread = new Map(trips.filter((trip) => !trip.document).map((trip) => [trip.number, trip]));
  if (unread.size === 0) return trips;
  for (const row of await selectDocuments(db, [...unread.values()])) {
    if (isListed(row)) unread.get(row.number).document = row.document;
  }
  return trips.filter(({ document }) => document);
};

/** The same, a page's worth at a time, keeping none. Other requests get a turn in between. */
export async function* inPieces(db, trips) {
  for (let rest = trips; rest.length > 0;) {
    const piece = fitInto(rest, PAGE_BYTES.later);
    yield await withDocuments(
      db,
      piece.map((trip) => ({ ...trip }))
    );
    rest = rest.slice(piece.length);
    if (rest.length > 0) await setImmediate();
  }
}
