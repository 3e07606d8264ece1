// What a typed name means.

import { seatInHindi, townInHindi } from './districtSeats.js';
import { distinctBy, oncePerObject } from './lookups.js';
import { soundKey, townSound } from './matching/sound.js';
import { isPlaceId, normalizeName, withoutDistrict } from './names.js';
import { cityTarget, stopTarget, targetKey } from './targets.js';

/** The names of the towns that became this target, which is the town or the stop of `place`. */
export const formerNames = ({ kind }, { movedFrom = [], cityMovedFrom = [] }) =>
  (kind === 'city' ? cityMovedFrom : movedFrom).flatMap(({ city }) => city ?? []);

/** Every name that means a target or a suggestion, and does not merely suggest it. */
const namesOf = (target) => {
  const { kind, name, spellings = [], otherNames = [] } = target;
  const ofTown = kind === 'city' ? [...spellings, townInHindi(target) ?? name] : [];
  return [name, ...ofTown, ...otherNames];
};

export const isNameOf = (text, target) =>
  [...namesOf(target), withoutDistrict(target.name)]
    .map(normalizeName)
    .includes(normalizeName(text));

const reading = (toTarget) =>
  oncePerObject((place) => {
    const target = toTarget(place);
    const names = new Set(namesOf({ ...target, otherNames: formerNames(target, place) }));
    return { target, keys: [...names].map(normalizeName) };
  });

const [asTown, asStop] = [reading(cityTarget), reading(stopTarget)];

const firstSounds = new Map();

const firstSound = (name) => {
  const start = name.slice(0, 2);
  if (!firstSounds.has(start)) firstSounds.set(start, soundKey(start)[0]);
  return firstSounds.get(start);
};

/** Sounding out every saved place would be slow, and most have only the names that they show. */
const mayBeCalled = (text, { name, city, spellings, movedFrom, cityMovedFrom }) =>
  Boolean(spellings ?? movedFrom ?? cityMovedFrom) ||
  [name, city].map(firstSound).includes(firstSound(text));

const distinctTargets = (readings) =>
  distinctBy(
    readings.map(({ target }) => target),
    targetKey
  );

/**
 * What an id or a typed name can mean among places that have buses: the towns of that name, else the
 * stops, else the one town that sounds so. With more than one meaning, the rider has to choose.
 */
export const meaningsOf = (text, state, places) => {
  if (isPlaceId(text)) {
    const hasId = (place) => [place, ...(place.movedFrom ?? [])].some(({ id }) => id === text);
    return distinctTargets(places.filter(hasId).map(asStop));
  }
  const name = seatInHindi(text, state)?.name ?? text;
  const [key, sound] = [normalizeName(name), soundKey(name)];
  const likely = places.filter(
    (place) => (!state || place.state === state) && mayBeCalled(name, place)
  );
  const towns = likely.map(asTown);
  const hasName = ({ keys }) => keys.includes(key);
  const named = [
    towns.filter(hasName),
    towns.filter(({ target }) => normalizeName(withoutDistrict(target.name)) === key),
    likely.map(asStop).filter(hasName),
  ].find(({ length }) => length > 0);
  if (named) return distinctTargets(named);
  const alike = distinctTargets(towns.filter(({ target }) => townSound(target) === sound));
  return alike.length === 1 ? alike : [];
};
