// The one place where stored routes become replies. Their documents are joined as text, because
// parsing and rewriting them would be most of the cost of a search.

import { LRUCache } from 'lru-cache';

import { inChunks } from '../database/chunks.js';

const PLACE_ID_MARK = '"placeId":"';
const PLACE_ID_LENGTH = 14;

/** Quotes in riders' text are escaped, so only a real field can match the mark. */
export const addPlaceIds = (ids, document) => {
  let mark = document.indexOf(PLACE_ID_MARK);
  while (mark >= 0) {
    const start = mark + PLACE_ID_MARK.length;
    ids.add(document.slice(start, start + PLACE_ID_LENGTH));
    mark = document.indexOf(PLACE_ID_MARK, start + PLACE_ID_LENGTH);
  }
  return ids;
};

export const createLists = (db) => {
  // A stored place never changes, so its text is good for ever.
  const placeTexts = new LRUCache({ max: 50_000 });

  const placesOf = async (documents) => {
    const texts = new Map();
    const missing = [];
    for (const id of documents.reduce(addPlaceIds, new Set())) {
      const text = placeTexts.get(id);
      texts.set(id, text);
      if (!text) missing.push(id);
    }
    const places = await inChunks(missing, (chunk) =>
      db.selectFrom('places').select(['id', 'name', 'city', 'state']).where('id', 'in', chunk)
    );
    for (const place of places) {
      texts.set(place.id, JSON.stringify(place));
      placeTexts.set(place.id, texts.get(place.id));
    }
    return `"places":[${[...texts.values()].join(',')}]`;
  };

  const objectOf = (members, fields) => `{${members},${JSON.stringify(fields).slice(1)}`;

  return {
    /** { routes, places, ...fields } as JSON. There must be at least one other field. */
    list: async ({ documents, ...fields }) =>
      objectOf(`"routes":[${documents.join(',')}],${await placesOf(documents)}`, fields),

    /** { route, places, ...fields } as JSON. */
    detail: async ({ document, ...fields }) =>
      objectOf(`"route":${document},${await placesOf([document])}`, fields),
  };
};
