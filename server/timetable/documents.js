// Reads the routes that trips stand for.

import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';

import { fitInto, PAGE_BYTES } from './pages.js';
import { reusable } from '../database/reusable.js';

const BOARD_PIECE_ROUTES = 400;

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

const selectBoardPiece = reusable(sql`
  select max("number") as "last",
    string_agg("document", ',') filter (where "status" <> 'hidden') as "documents"
  from (
    select "routeNumber" from "cityCalls"
    where "cityNumber" = ${'cityNumber'} and "routeNumber" > ${'after'} and "firstStop" < "stopCount" - 1
    order by "routeNumber" limit ${sql.lit(BOARD_PIECE_ROUTES)}
  ) calls cross join "routes" where "number" = "routeNumber"`);

/** A whole board's documents, in pieces. It promises no order, so they are read as they lie. */
export async function* boardInPieces(db, { cityNumber }) {
  for (let after = 0; after !== null; await setImmediate()) {
    const [{ last, documents }] = await selectBoardPiece(db, { cityNumber, after });
    if (documents) yield documents;
    after = last;
  }
}
