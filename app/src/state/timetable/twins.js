// A search's twins are the same search under other spellings of its names. The server names them in
// its list, and the phone saves each as a list of its own.

import {
  cityTarget,
  distinctBy,
  oncePerObject,
  stopTarget,
  targetKey,
  twinsOf,
} from '@local-bus-timetable/rules';

import { asMeant, isForJourneys, listKey, listsFor } from './lists';
import readAnswer from './readAnswer';

/** The twins that the server named when it last answered this search. */
export const namedTwins = (timetable, search) => listsFor(timetable, search)[0]?.fields.twins ?? [];

const targetsAmong = oncePerObject((places) => ({
  city: places.map(cityTarget),
  stop: places.map(stopTarget),
}));

/** Sounding out every saved place would be slow, so To's twins are sought only on From's boards. */
const guessTwins = (timetable, { from, to }) => {
  const ends = timetable.lists
    .flatMap(({ fields }) => [fields, ...(fields.twins ?? [])])
    .flatMap((search) => [search.from, search.to])
    .filter(Boolean);
  const namesOf = (place, among) =>
    distinctBy([place, ...twinsOf(place, among)], (each) => listKey({ from: each }));
  const froms = namesOf(from, ends);
  if (!to) return froms.slice(1).map((city) => ({ from: cityTarget(city), to: null }));

  const reached = froms
    .flatMap((place) => listsFor(timetable, { from: place.city ? cityTarget(place) : place }))
    .flatMap(({ places }) => targetsAmong(places)[to.kind === 'stop' ? 'stop' : 'city']);
  const tos = namesOf(to, ends.concat(reached));
  return froms.flatMap((start) => tos.map((end) => ({ from: start, to: end }))).slice(1);
};

/**
 * The answers, each with its `search`, that have buses under another spelling. One that the server
 * named may have no legs yet. Until it has answered this very search, the saved lists are asked.
 */
export const readTwins = (timetable, search, answer) => {
  const read = (twin) => ({ ...readAnswer(timetable, twin), search: twin });
  if (answer.choices || isForJourneys(search)) return [];
  if (answer.twins) return answer.twins.map(read);

  const found = guessTwins(timetable, asMeant(search, answer))
    .map(read)
    .filter(({ legs, from, to }) => legs.length > 0 && (!to || targetKey(from) !== targetKey(to)));
  return distinctBy(found, listKey);
};
