// "Going to" on a board.

import { legsTo } from './board.js';
import { oncePerObject } from './lookups.js';
import { createMatcher } from './matching/matcher.js';
import { soundKey, townSound } from './matching/sound.js';
import { isNameOf } from './meanings.js';

const NEAR_NAMES = 3;

/** Making it is slow, so it is kept, and can be made before she types. */
export const boardIndex = oncePerObject((board) => {
  const places = Object.values(board).flat();
  return createMatcher(
    places.map((place) => ({
      ...place.target,
      otherNames: place.otherNames,
      buses: place.legs.length,
      place,
    }))
  );
});

const reachedBy = (suggestions) => suggestions.map(({ place }) => place);

const onlyOne = (places) => (places.length === 1 ? places[0] : undefined);

/**
 * What a text leaves of a board. `exact` is the one place that it names in full, if any, and
 * `sections` has the others whose names begin so, in either script. With none, some may be `near`.
 */
export const filterBoard = (board, text) => {
  if (!text) return { sections: { ...board, stops: [] }, near: [] };
  const index = boardIndex(board);
  const matches = index.filter(text);
  const named = reachedBy(matches.filter((each) => isNameOf(text, each)));
  const near = matches.length > 0 ? [] : reachedBy(index.suggest(text, NEAR_NAMES));
  const isTown = ({ target }) => target.kind === 'city';
  const soundsSo = ({ target }) => soundKey(text) === townSound(target);
  const exact =
    onlyOne(named.filter(isTown)) ??
    onlyOne(named) ??
    onlyOne(near.filter(isTown).filter(soundsSo));

  const kept = new Set(reachedBy(matches));
  const isKept = (place) => kept.has(place) && place !== exact;
  const sections = Object.entries(board).map(([name, places]) => [name, places.filter(isKept)]);
  return { exact, sections: Object.fromEntries(sections), near: exact ? [] : near };
};

/** Those of a board's legs that reach what `filterBoard` found, each once. */
export const legsFound = (legs, { exact, sections }) => {
  if (exact) return legsTo(exact);
  const reaching = new Set(
    Object.values(sections).flatMap((places) => places.flatMap((place) => place.legs))
  );
  return legs.filter((leg) => reaching.has(leg));
};
