// Which spelling of a name is shown: the gazetteer's for one of its towns, else the first, until
// its author or a moderator respells it. Respelling keeps the normalized name, and so the id.

import { cityKey, isNamedAsCity, oncePerObject } from '@local-bus-timetable/rules';

import { readGazetteer } from '../suggestions/gazetteer.js';

const spellingsByKey = oncePerObject(
  (towns) => new Map(towns.map((town) => [cityKey(town), town.city]))
);

/** A place, { name, city, state }, with the gazetteer's spelling of its town. */
export const spelledAsUsual = (place) => {
  const city = spellingsByKey(readGazetteer()).get(cityKey(place));
  return city ? { ...place, city, name: isNamedAsCity(place) ? city : place.name } : place;
};
