import { oncePerObject } from './once.js';

/** A name as it is stored and shown. */
export const tidyName = (text) => text.replace(/\s+/g, ' ').trim();

/**
 * A name as it is compared. Only Latin accents are dropped: Devanagari's vowel signs are marks too,
 * and they tell रामपुर from रामपुरा.
 */
export const normalizeName = (text) =>
  // Most names are plain ASCII, which is several times quicker, and a launch has thousands.
  /^[ -~]*$/.test(text)
    ? text.toLowerCase().replace(/[^a-z\d]/g, '')
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');

// Keys are remembered, as a board asks about the same places thousands of times.

/** The same for every place of one city. */
export const cityKey = oncePerObject(({ city, state }) => `${normalizeName(city)}|${state}`);

/** The same for every spelling of one stop. */
export const placeKey = oncePerObject((place) => `${normalizeName(place.name)}|${cityKey(place)}`);

/** No name is mistaken for a place's id, which lets one parameter take either. */
export const isPlaceId = (text) => /^p_[\w-]{12}$/.test(text);
