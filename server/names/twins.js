// The other spellings under which a list has more buses.

import {
  cityTarget,
  isPlaceId,
  isTwin,
  namesOfTown,
  soundsOf,
  targetKey,
  typedPlace,
} from '@local-bus-timetable/rules';

import { findCitiesBySound, findStopsBySound } from '../timetable/meanings.js';
import { countTripsBetween } from '../timetable/trips.js';

/** Each pair of names costs a query here, and each pointer a download on the phone. */
const MAX_NAMES = 4;
const MAX_POINTERS = 3;

const byKey = (a, b) => (targetKey(a.target) < targetKey(b.target) ? -1 : 1);

/** The meanings that have buses and are twins of a target, or of a typed name, busiest first. */
const findTwins = async (db, place) => {
  const found = [];
  for (const citySound of soundsOf(place.kind === 'stop' ? cityTarget(place) : place)) {
    const alike = await (place.kind === 'stop'
      ? findStopsBySound(db, citySound, soundsOf(place)[0])
      : findCitiesBySound(db, citySound));
    found.push(...alike.filter(({ target }) => isTwin(place, target)));
  }
  return found.sort((a, b) => b.routeCount - a.routeCount || byKey(a, b)).slice(0, MAX_NAMES);
};

/** In a fixed order and without counts, as any change to them makes a phone fetch the list again. */
const asField = (pointers) => {
  const busiest = pointers
    .filter(({ buses }) => buses > 0)
    .sort((a, b) => b.buses - a.buses)
    .slice(0, MAX_POINTERS)
    .sort((a, b) => byKey(a.from, b.from) || byKey(a.to, b.to));
  const twins = busiest.map(({ from, to }) => ({ from: from.target, to: to?.target ?? null }));
  return twins.length > 0 ? { twins } : {};
};

const mayHaveTwins = (meaning) =>
  meaning.citiesAlike > 0 || meaning.stopsAlike > 0 || namesOfTown(meaning).length > 0;

/** A side is { text, state, meaning }: a name as it was given, and what it means, if anything. */
const findTwinsOfSide = async (db, { text, state, meaning }) => {
  if (meaning) return mayHaveTwins(meaning) ? findTwins(db, meaning.target) : [];
  return isPlaceId(text) ? [] : findTwins(db, typedPlace(text, state));
};

const namesOf = async (db, side) =>
  [side.meaning, ...(await findTwinsOfSide(db, side))].filter(Boolean);

/** A reply's `twins`: the searches that have buses and differ from this one only in spelling. */
export const findTwinSearches = async (db, fromSide, toSide) => {
  const [froms, tos] = [await namesOf(db, fromSide), await namesOf(db, toSide)];
  const pointers = [];
  for (const from of froms) {
    for (const to of tos) {
      if (from === fromSide.meaning && to === toSide.meaning) continue;
      if (targetKey(from.target) === targetKey(to.target)) continue;
      pointers.push({ from, to, buses: await countTripsBetween(db, from, to) });
    }
  }
  return asField(pointers);
};

export const findTwinBoards = async (db, side) =>
  asField((await findTwinsOfSide(db, side)).map((from) => ({ from, buses: from.departureCount })));
