import {
  cityKey,
  cityTarget,
  meaningsOf,
  oncePerObject,
  targetKey,
} from '@local-bus-timetable/rules';

import { isWholeBoard } from './boardParts';
import { heldLegs } from './heldRoutes';
import { knownPlaces, placeList } from './library';
import { isTyped, searchKey } from '../../../data/searches';

const isSameTarget = (a, b) => Boolean(a && b) && targetKey(a) === targetKey(b);

/** What each side means: what the server last said, else what the phone's own places tell. */
const resolve = (library, search, said) => {
  const meanings = (side) => {
    const place = search[side];
    if (!place) return [];
    if (said?.[side]) return [said[side]];
    if (!isTyped(place)) return [place];
    if (said?.choicesFor === side) return said.choices;
    return meaningsOf(place.name, place.state, placeList(library));
  };
  const [from, to] = [meanings('from'), meanings('to')];
  const only = (targets) => (targets.length === 1 ? targets[0] : undefined);
  const choicesFor = (from.length > 1 && 'from') || (to.length > 1 && 'to') || undefined;
  return {
    from: only(from) && !search.to ? cityTarget(from[0]) : only(from),
    to: only(to),
    choicesFor,
    choices: { from, to }[choicesFor],
  };
};

/** The server's latest answer to this search, whichever way it was spelled: [key, answer]. */
const latestAnswer = (library, search, { from, to }) =>
  [...library.searches].findLast(
    ([key, saved]) =>
      key === searchKey(search) ||
      (isSameTarget(saved.from, from) &&
        (search.to ? isSameTarget(saved.to, to) : saved.to === undefined))
  ) ?? [];

/** What the names mean, and the saved search and board that bear on them. It unpacks nothing. */
export const findLists = (library, search) => {
  const resolved = resolve(library, search, library.searches.get(searchKey(search)));
  const [savedKey, saved] = latestAnswer(library, search, resolved);
  const board = resolved.from && library.boards.get(cityKey(resolved.from));
  return { ...resolved, savedKey, saved, board };
};

const compute = (library, search) => {
  const lists = findLists(library, search);
  const { from, to, savedKey, saved, board } = lists;
  // For a city that exists, the saved search holds only its name; the buses are on the board.
  const savedIsWhole =
    saved && (search.to || !saved.from) && saved.routeIds.every((id) => library.routes.has(id));
  const wholeLists = [
    savedIsWhole && { key: savedKey, fetchedAt: saved.fetchedAt },
    board && isWholeBoard(board) && { key: cityKey(from), fetchedAt: board.fetchedAt },
  ].filter(Boolean);
  const wholeAt = Math.max(0, ...wholeLists.map(({ fetchedAt }) => fetchedAt));
  // A board that is older than a whole list has nothing to add to it.
  const legs = from && (to || !search.to) ? heldLegs(library, from, to, wholeAt) : [];

  return {
    ...lists,
    legs,
    placesById: knownPlaces(library),
    savedIsWhole,
    /** The lists that prove that no bus is missing. With none, there may be more. */
    wholeLists: wholeLists.map(({ key }) => key),
    isWhole: wholeLists.length > 0,
    fetchedAt:
      wholeLists.length > 0 ? wholeAt : (board ?? library.routes.get(legs[0]?.route.id))?.fetchedAt,
  };
};

const answersOf = oncePerObject(() => new Map());

/** All that the phone can say about a search. Home and the screen that it opens share the work. */
const readAnswer = (library, search) => {
  const answers = answersOf(library);
  const key = `${search.from.kind} ${search.to?.kind} ${searchKey(search)}`;
  if (!answers.has(key)) answers.set(key, compute(library, search));
  return answers.get(key);
};

export default readAnswer;
