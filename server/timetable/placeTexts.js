import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { findPublicPlaces } from './publicPlaces.js';
import { reusable } from '../database/reusable.js';
import { lastChangeNumber } from '../database/write.js';

/** After more changes than this, it's quicker to start again. */
const MAX_CHANGED_PLACES = 2000;

const selectChanged = reusable(sql`
  select "id" from "places" where "changeNumber" > ${'after'} limit ${sql.lit(MAX_CHANGED_PLACES)}`);

const codeOf = ({ id }) => id.slice('p_'.length);

/**
 * Gives places as JSON, by their codes, mostly from memory. Any process may rename a place, and
 * leaves its write's number on it, by which the others know to read it again.
 */
export const createPlaceTexts = (db) => {
  const remembered = new LRUCache({ max: 50_000 });
  let seen = Infinity;

  const forgetChanged = async () => {
    const changeNumber = await lastChangeNumber(db);
    if (changeNumber === seen) return;
    const changed = changeNumber > seen && (await selectChanged(db, { after: seen }));
    if (!changed || changed.length === MAX_CHANGED_PLACES) remembered.clear();
    else changed.forEach((place) => remembered.delete(codeOf(place)));
    seen = changeNumber;
  };

  return async (codes) => {
    await forgetChanged();
    const readAt = seen;
    const texts = new Map();
    const missingIds = [];
    for (const code of codes) {
      const text = remembered.get(code);
      texts.set(code, text);
      if (!text) missingIds.push(`p_${code}`);
    }
    const rows = missingIds.length > 0 ? await findPublicPlaces(db, missingIds) : [];
    for (const { place } of rows) {
      const text = JSON.stringify(place);
      texts.set(codeOf(place), text);
      // If another request has seen a later write, this name may be the old one.
      if (seen === readAt) remembered.set(codeOf(place), text);
    }
    // A place can be removed after its route was read. That list is out of date already.
    return [...texts.values()].filter(Boolean);
  };
};
