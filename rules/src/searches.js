// A search is { from, to }, where `to` is null for a city's board. Each side is a target, or
// { kind: 'typed', name, state? } for text whose meaning is not known yet.

import { isPlaceId, normalizeName, tidyName } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

export const typedPlace = (text, state) => ({ kind: 'typed', name: tidyName(text), state });

export const isTyped = (place) => place.kind === 'typed';

/** From alone means the whole city of the place. */
export const createSearch = (from, to) => ({
  from: to || isTyped(from) ? from : cityTarget(from),
  to: to ?? null,
});

/** How links and the API name a place: a stop by its id, and anything else by name and state. */
const placeQuery = (place) =>
  isPlaceId(place.id ?? '') ? { text: place.id } : { text: place.name, state: place.state };

export const searchParams = ({ from, to }) => {
  const [start, end] = [placeQuery(from), placeQuery(to)];
  return {
    from: start.text,
    to: end.text,
    ...(start.state && { fromState: start.state }),
    ...(end.state && { toState: end.state }),
  };
};

const queryKey = (place) => {
  const { text, state = '' } = placeQuery(place);
  return isPlaceId(text) ? text : `${normalizeName(text)}|${state}`;
};

/** The same for searches that put the same question to the server. */
export const searchKey = ({ from, to }) => `${queryKey(from)}>${to ? queryKey(to) : ''}`;

/** A suggestion without its count and other extras, which would go stale in a recent search. */
export const asTarget = (suggestion) =>
  suggestion.kind === 'city' ? cityTarget(suggestion) : stopTarget(suggestion);
