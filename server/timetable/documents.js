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

/** The trips with their documents, but for any that has been hidden since it was found. */
export const withDocuments = async (db, trips) => {
  if (trips.every(({ document }) => document)) return trips;
  const rows = (await selectDocuments(db, trips)).filter(isListed);
  const documents = new Map(rows.map(({ number, document }) => [number, document]));
  return trips
    .filter(({ number }) => documents.has(number))
    .map((trip) => ({ ...trip, document: documents.get(trip.number) }));
};

/** The same, a page's worth at a time. Other requests get a turn in between. */
export async function* inPieces(db, trips) {
  for (let rest = trips; rest.length > 0;) {
    const piece = fitInto(rest, PAGE_BYTES.later);
    yield await withDocuments(db, piece);
    rest = rest.slice(piece.length);
    if (rest.length > 0) await setImmediate();
  }
}
