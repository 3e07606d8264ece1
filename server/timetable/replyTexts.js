// The one place where stored routes become replies. Their documents are joined as text, because
// parsing and rewriting them would be most of the cost of a search.

import { createPlaceTexts } from './placeTexts.js';
import { unavailable } from '../refusal.js';

/** Quotes in riders' text are escaped, so only a real stop can match. */
const STOP_START = '{"placeId":"p_';
const CODE_LENGTH = 12;
const STOP_LENGTH = '{"placeId":"p_123456789012","time":"07:00","dayOffset":0},'.length;

/**
 * Adds each stop's place code, which is its id without "p_". V8 would keep a whole id as a view
 * into the documents, which is slow to hash and keeps them in memory.
 */
export const placeCodesIn = (documents, codes = new Set()) => {
  let stop = documents.indexOf(STOP_START);
  while (stop >= 0) {
    const start = stop + STOP_START.length;
    codes.add(documents.slice(start, start + CODE_LENGTH));
    stop += STOP_LENGTH;
    if (documents[stop - 1] !== ',') stop = documents.indexOf(STOP_START, stop);
  }
  return codes;
};

export const joinDocuments = (rows) => rows.map(({ document }) => document).join(',');

/** What follows the routes. There must be at least one field. */
const endOf = (places, fields) =>
  `,"places":[${places.join(',')}],${JSON.stringify(fields).slice(1)}`;

export const createReplyTexts = (db) => {
  const textsOf = createPlaceTexts(db);

  /** A phone would save a list that lacks a place, and could not draw it. */
  const everyPlace = async (codes) => {
    const places = await textsOf(codes);
    if (places.length < codes.size) throw unavailable();
    return places;
  };

  return {
    /** { routes, places, ...fields } as JSON, from `documents` that are joined by commas. */
    list: async ({ documents = '', ...fields }) =>
      `{"routes":[${documents}]${endOf(await everyPlace(placeCodesIn(documents)), fields)}`,

    /** The same in pieces, from pages of documents, so that it is never all in memory as text. */
    async *listInPieces(pages, fields) {
      const codes = new Set();
      yield '{"routes":[';
      for await (const documents of pages) {
        yield codes.size > 0 ? `,${documents}` : documents;
        placeCodesIn(documents, codes);
      }
      yield `]${endOf(await everyPlace(codes), fields)}`;
    },

    /** { route, places, ...fields } as JSON. */
    detail: async ({ document, ...fields }) =>
      `{"route":${document}${endOf(await textsOf(placeCodesIn(document)), fields)}`,
  };
};
