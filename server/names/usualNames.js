// A town of the gazetteer is stored under the gazetteer's name, however it was typed.

import {
  cityKey,
  groupBy,
  inCity,
  isInHindi,
  oncePerObject,
  seatInHindi,
  soundKey,
  townSound,
} from '@local-bus-timetable/rules';

import { readGazetteer } from '../suggestions/gazetteer.js';

const townsByKey = oncePerObject((towns) => new Map(towns.map((town) => [cityKey(town), town])));

const townsByState = oncePerObject((towns) => groupBy(towns, ({ state }) => state));

const townsBySound = oncePerObject((towns) => groupBy(towns, townSound));

/** The gazetteer's town that a name in Hindi means: by the app's own names, else the one that sounds so. */
const fromHindi = (name, state) => {
  if (!isInHindi(name)) return undefined;
  const inState = townsByState(readGazetteer()).get(state) ?? [];
  const [town, another] = townsBySound(inState).get(soundKey(name)) ?? [];
  return seatInHindi(name, state) ?? (another ? undefined : town);
};

/** The gazetteer's { city, state } for a place's city, if it has that town. */
export const gazetteerTown = ({ city, state }) =>
  fromHindi(city, state) ?? townsByKey(readGazetteer()).get(cityKey({ city, state }));

/** A place, { name, city, state }, with the gazetteer's name for its town. */
export const namedAsUsual = oncePerObject((place) => {
  const town = gazetteerTown(place);
  if (!town) return place;
  const isTheTown = fromHindi(place.name, place.state)?.city === town.city;
  return inCity(isTheTown ? { ...place, name: place.city } : place, town);
});
