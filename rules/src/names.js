/** A name as it is stored and shown. */
export const tidyName = (text) => text.replace(/\s+/g, ' ').trim();

/**
 * A name as it is compared. Only Latin accents are dropped: Devanagari's vowel signs are marks too,
 * and they tell रामपुर from रामपुरा.
 */
export const normalizeName = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');

// Normalizing is slow on a phone, and a board asks about the same places thousands of times.
const oncePerPlace = (makeKey) => {
  const keys = new WeakMap();
  return (place) => {
    if (!keys.has(place)) keys.set(place, makeKey(place));
    return keys.get(place);
  };
};

/** The same for every place of one city. */
export const cityKey = oncePerPlace(({ city, state }) => `${normalizeName(city)}|${state}`);

/** The same for every spelling of one stop. */
export const placeKey = oncePerPlace((place) => `${normalizeName(place.name)}|${cityKey(place)}`);

/** No name is mistaken for a place's id, which lets one parameter take either. */
export const isPlaceId = (text) => /^p_[\w-]{12}$/.test(text);
