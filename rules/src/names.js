import { oncePerObject } from './lookups.js';

// Format characters, some of which reverse a line, and the blanks that pass for letters or marks.
const INVISIBLE =
  /(?![\u200c\u200d])\p{Cf}|[\u115f\u1160\u2800\u3164\uffa0]|\u034f|\u17b4|\u17b5|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

/** Joiners shape the letters of Indian scripts, and mean nothing after a space or a Latin letter. */
const STRAY_JOINERS = /(^|[\s!-~])[\u200c\u200d]+/g;

/** One line of text as it is stored and shown. */
export const tidyName = (text) =>
  text.replace(INVISIBLE, '').replace(STRAY_JOINERS, '$1').replace(/\s+/g, ' ').trim();

/** A place's name, which may have been cut from an address, commas and all. */
export const tidyPlaceName = (text) => tidyName(text).match(/[^, ](.*[^, ])?/)?.[0] ?? '';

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

export const isInHindi = (text) => /[\u0900-\u097f]/.test(text);

/** "Gobindpur (Dhanbad)" is also known as "Gobindpur". */
export const withoutDistrict = (name) => name.replace(/(\S) ?\(.*\)$/, '$1');

/** The place that is a town itself, rather than one of its stands. */
export const isNamedAsCity = ({ name, city }) =>
  name === city || normalizeName(name) === normalizeName(city);

/** A place as it is named when its city becomes another. */
export const inCity = (place, { city, state }) => ({
  name: isNamedAsCity(place) ? city : place.name,
  city,
  state,
});

/** A place under the spelling by which its town is shown, which is the first of its `spellings`. */
export const asShown = (place) =>
  place.spellings
    ? { ...place, ...inCity(place, { city: place.spellings[0], state: place.state }) }
    : place;

// Keys are remembered, as a board asks about the same places thousands of times.

/** The same for every place of one town. */
export const cityKey = oncePerObject(
  ({ city, state, spellings }) => `${normalizeName(spellings?.[0] ?? city)}|${state}`
);

/** The same for every spelling of one stop. */
export const placeKey = oncePerObject(
  (place) => `${normalizeName(asShown(place).name)}|${cityKey(place)}`
);

/** No name is mistaken for a place's id, which lets one parameter take either. */
export const isPlaceId = (text) => /^p_[\w-]{12}$/.test(text);
