// A target is what From or To means: { kind: 'city' | 'stop', id?, name, city, state }.
// Suggestions have the same shape, with a count of buses.

import { cityKey, isPlaceId, normalizeName, placeKey } from './names.js';
import { oncePerObject } from './once.js';

export const cityTarget = ({ city, state }) => ({ kind: 'city', name: city, city, state });

export const stopTarget = ({ id, name, city, state }) => ({ kind: 'stop', id, name, city, state });

export const targetKey = (target) => (target.kind === 'city' ? cityKey(target) : placeKey(target));

const byCity = oncePerObject((places) => {
  const cities = new Map();
  for (const place of places) {
    const key = cityKey(place);
    if (cities.has(key)) cities.get(key).push(place);
    else cities.set(key, [place]);
  }
  return cities;
});

/** The ids of those places that the target stands for. */
export const placeIdsOf = (target, places) => {
  const inCity = byCity(places).get(cityKey(target)) ?? [];
  const isMeant = (place) => target.kind === 'city' || placeKey(place) === placeKey(target);
  return new Set(inCity.filter(isMeant).map((place) => place.id));
};

const distinct = (targets) => [...new Map(targets.map((t) => [targetKey(t), t])).values()];

/**
 * What an id or a typed name can mean among places that have buses: the cities of that name, else
 * the stops of that name. With more than one meaning, the rider has to choose.
 */
export const meaningsOf = (text, state, places) => {
  if (isPlaceId(text)) return places.filter((place) => place.id === text).map(stopTarget);
  const prefix = `${normalizeName(text)}|`;
  const named = (keyOf) =>
    places.filter((place) => keyOf(place).startsWith(prefix) && (!state || place.state === state));
  const cities = named(cityKey).map(cityTarget);
  return distinct(cities.length > 0 ? cities : named(placeKey).map(stopTarget));
};
