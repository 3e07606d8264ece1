// A target is what From or To means: { kind: 'city' | 'stop', id?, name, city, state }.
// Suggestions have the same shape, with a count of buses.

import { distinctBy } from './lookups.js';
import { cityKey, isPlaceId, normalizeName, placeKey } from './names.js';
import { oncePerObject } from './once.js';

export const cityTarget = ({ city, state }) => ({ kind: 'city', name: city, city, state });

export const stopTarget = ({ id, name, city, state }) => ({ kind: 'stop', id, name, city, state });

export const targetKey = (target) => (target.kind === 'city' ? cityKey(target) : placeKey(target));

const byFirstLetter = oncePerObject((places) => {
  const groups = {};
  places.forEach((place) => (groups[place.city.charAt(0)] ??= []).push(place));
  return Object.entries(groups).map(([letter, group]) => ({ start: normalizeName(letter), group }));
});

/** Those whose city may have this key. Normalizing every saved name would be slow. */
const mayBeIn = (key, places) =>
  byFirstLetter(places).flatMap(({ start, group }) => (key.startsWith(start) ? group : []));

/** The ids of those places that the target stands for. */
export const placeIdsOf = (target, places) => {
  const keyOf = target.kind === 'city' ? cityKey : placeKey;
  const meant = mayBeIn(cityKey(target), places).filter((place) => keyOf(place) === keyOf(target));
  return new Set(meant.map(({ id }) => id));
};

/**
 * What an id or a typed name can mean among places that have buses: the cities of that name, else
 * the stops of that name. With more than one meaning, the rider has to choose.
 */
export const meaningsOf = (text, state, places) => {
  if (isPlaceId(text)) return places.filter((place) => place.id === text).map(stopTarget);
  const prefix = `${normalizeName(text)}|`;
  const named = (keyOf, among) =>
    among.filter((place) => keyOf(place).startsWith(prefix) && (!state || place.state === state));
  const cities = named(cityKey, mayBeIn(prefix, places)).map(cityTarget);
  return distinctBy(
    cities.length > 0 ? cities : named(placeKey, places).map(stopTarget),
    targetKey
  );
};
