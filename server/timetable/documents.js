// Reads the routes that entries stand for.

import { sql } from 'kysely';

import { BYTES, fitInto, PAGE_BYTES } from './pages.js';
import { publicTrust } from './routeStore.js';
import { reusable } from '../database/reusable.js';
import { giveWay } from '../giveWay.js';

const USUAL_DOCUMENT_BYTES = 1000;
const LONG_DOCUMENT_BYTES = 5000;

const selectRoutes = (columns) => {
  const select = reusable(
    (itemsOf) => sql`
      select "number", ${columns} from "routes" where "number" in (${itemsOf('numbers', 'integer')})`
  );
  return (db, entries) =>
    select(db, { numbers: JSON.stringify(entries.map(({ number }) => number)) });
};

const selectDocuments = selectRoutes(sql`"status", "document"`);

const selectVotes = selectRoutes(
  sql`"id", "status", "upVotes", "downVotes", "confirmedOn", "doubts"`
);

export const findVotes = async (db, entries) =>
  (await selectVotes(db, entries)).map((row) => ({ ...row, ...publicTrust(row) }));

export const isListed = ({ status }) => status !== 'hidden';

/** The entries with their documents, but for any that has been hidden since it was found. */
export const withDocuments = async (db, entries) => {
  if (entries.every(({ document }) => document)) return entries;
  const rows = (await selectDocuments(db, entries)).filter(isListed);
  const documents = new Map(rows.map(({ number, document }) => [number, document]));
  return entries
    .filter(({ number }) => documents.has(number))
    .map((entry) => ({ ...entry, document: documents.get(entry.number) }));
};

/** The same, so many gzipped `bytes` at a time. Other requests get a turn in between. */
export async function* inPieces(db, entries, bytes = PAGE_BYTES.later) {
  for (let at = 0; at < entries.length;) {
    if (at > 0) await giveWay();
    const piece = fitInto(entries.slice(at, at + Math.ceil(bytes / BYTES.route)), bytes);
    yield await withDocuments(db, piece);
    at += piece.length;
  }
}

const selectBoardPiece = reusable(sql`
  select max("number") as "last",
    string_agg("document", ',') filter (where "status" <> 'hidden') as "documents"
  from (
    select "routeNumber" from "cityCalls"
    where "cityNumber" = ${'cityNumber'} and "routeNumber" > ${'after'} and "firstStop" < "stopCount" - 1
    order by "routeNumber" limit ${'limit'}
  ) calls cross join "routes" where "number" = "routeNumber"`);

/**
 * A whole board's documents, in pieces of about so many `bytes`. It promises no order, so they are
 * read as they lie.
 */
export async function* boardInPieces(db, { cityNumber }, bytes) {
  const [fewest, most] = [LONG_DOCUMENT_BYTES, USUAL_DOCUMENT_BYTES].map((each) =>
    Math.ceil(bytes / each)
  );
  for (let after = 0, limit = fewest; after !== null; await giveWay()) {
    const [{ last, documents }] = await selectBoardPiece(db, { cityNumber, after, limit });
    if (documents) yield documents;
    after = last;
    limit = Math.min(Math.ceil((limit * bytes) / (documents?.length ?? bytes)), most);
  }
}
