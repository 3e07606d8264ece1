// When two searches are the same. A typed name could be any place of that name.

import { isNamedAsCity, isTyped, normalizeName, targetKey } from '@local-bus-timetable/rules';

const isStopNamedAsCity = (place) => place.kind === 'stop' && isNamedAsCity(place);

export const couldBeSamePlace = (a, b) => {
  if (!a || !b) return a === b;
  if (!isTyped(a) && !isTyped(b)) return targetKey(a) === targetKey(b);
  // Typed, that name means the city and not the stop.
  if (isStopNamedAsCity(a) || isStopNamedAsCity(b)) return false;
  return (
    normalizeName(a.name) === normalizeName(b.name) && (!a.state || !b.state || a.state === b.state)
  );
};

export const couldBeSame = (a, b) =>
  couldBeSamePlace(a.from, b.from) && couldBeSamePlace(a.to, b.to);

/** Whether `search` says all that `other` says, so that nothing is lost by keeping it alone. */
export const covers = (search, other) =>
  couldBeSame(search, other) &&
  ['from', 'to'].every((side) => !search[side] || !isTyped(search[side]) || isTyped(other[side]));

export const reversed = ({ from, to }) => (to ? { from: to, to: from } : { from, to });

/** The same trip in either direction. */
export const isSameTrip = (a, b) => couldBeSame(a, b) || couldBeSame(reversed(a), b);

export const goesNowhere = ({ from, to }) => couldBeSamePlace(from, to);
