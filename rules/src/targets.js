// A target is what From or To means: { kind: 'city' | 'stop', id?, name, city, state, spellings? }.
// Suggestions have the same shape, with a count of buses.

import { groupBy, oncePerObject } from './lookups.js';
import { asShown, cityKey, normalizeName, placeKey } from './names.js';

const townFields = ({ city, state, spellings }) =>
  spellings ? { city: spellings[0], state, spellings } : { city, state };

export const cityTarget = (place) => ({
  kind: 'city',
  name: townFields(place).city,
  ...townFields(place),
});

export const stopTarget = (place) => ({
  kind: 'stop',
  id: place.id,
  name: asShown(place).name,
  ...townFields(place),
});

export const targetKey = (target) => (target.kind === 'city' ? cityKey(target) : placeKey(target));

const byFirstLetter = oncePerObject((places) =>
  [...groupBy(places, ({ city, spellings }) => (spellings?.[0] ?? city).charAt(0))].map(
    ([letter, group]) => ({ start: normalizeName(letter), group })
  )
);

/** Those whose town may have this key. Normalizing every saved name would be slow. */
const mayBeIn = (key, places) =>
  byFirstLetter(places).flatMap(({ start, group }) => (key.startsWith(start) ? group : []));

/** The ids of those places that the target stands for. */
export const placeIdsOf = (target, places) => {
  const keyOf = target.kind === 'city' ? cityKey : placeKey;
  const meant = mayBeIn(cityKey(target), places).filter((place) => keyOf(place) === keyOf(target));
  return new Set(meant.map(({ id }) => id));
};
