// A search is { from, to }, where `to` is null for a city's board. Each side is a target, or
// { kind: 'typed', name, state? } for text whose meaning is not known yet.

import { seatInHindi } from './districtSeats.js';
import { isPlaceId, normalizeName, tidyName } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

/** The app's own Hindi name for a town needs no looking up. */
export const typedPlace = (text, state) =>
  seatInHindi(text, state) ?? { kind: 'typed', name: tidyName(text), state };

export const isTyped = (place) => place.kind === 'typed';

/** From alone means the whole city of the place. */
export const createSearch = (from, to) => ({
  from: to || isTyped(from) ? from : cityTarget(from),
  to: to ?? null,
});

/**
 * How links and the API name a place: a stop by its id, and anything else by name and state. A
 * picked city says so, or a stop of that name would answer for a town that has no buses.
 */
const placeQuery = ({ id = '', kind, name, state }) =>
  isPlaceId(id) ? { text: id } : { text: name, state, kind: kind === 'city' ? kind : undefined };

const given = (params) => Object.fromEntries(Object.entries(params).filter(([, value]) => value));

export const searchParams = ({ from, to }) => {
  const [start, end] = [placeQuery(from), placeQuery(to)];
  return {
    from: start.text,
    to: end.text,
    ...given({
      fromState: start.state,
      fromKind: start.kind,
      toState: end.state,
      toKind: end.kind,
    }),
  };
};

/** What a board's link and its call hold besides the city's name. */
export const boardParams = (from) => {
  const { state, kind } = placeQuery(from);
  return given({ state, kind });
};

export const sideKey = (place) => {
  const { text, state = '', kind } = placeQuery(place);
  if (isPlaceId(text)) return text;
  return `${normalizeName(text)}|${state}${state && !kind ? '|typed' : ''}`;
};

/** The same for searches that put the same question to the server. */
export const searchKey = ({ from, to }) => `${sideKey(from)}>${to ? sideKey(to) : ''}`;

/** A suggestion without its count and other extras, which would go stale in a recent search. */
export const asTarget = (suggestion) =>
  suggestion.kind === 'city' ? cityTarget(suggestion) : stopTarget(suggestion);
