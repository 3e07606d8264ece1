import {
  cityKey,
  cityTarget,
  meaningsOf,
  targetKey,
  isTyped,
  searchKey,
} from '@local-bus-timetable/rules';

import { isWholeBoard, looksWhole } from './boardParts';
import { heldLegs } from './heldLegs';
import { findPlace, knownPlaces, placeList } from './library';
import { memoryOf, remembered } from './remembered';
import soonestLegs from './soonestLegs';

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

const compute = (library, search, isWhole, findLegs) => {
  const lists = findLists(library, search);
  const { from, to, savedKey, saved, board } = lists;
  // For a city that exists, the saved search holds only its name; the buses are on the board.
  const savedIsWhole =
    saved && (search.to || !saved.from) && saved.routeIds.every((id) => library.routes.has(id));
  const wholeLists = [
    savedIsWhole && { key: savedKey, fetchedAt: saved.fetchedAt },
    board && isWhole(board) && { key: cityKey(from), fetchedAt: board.fetchedAt },
  ].filter(Boolean);
  const wholeAt = Math.max(0, ...wholeLists.map(({ fetchedAt }) => fetchedAt));
  // A board that is older than a whole list has nothing to add to it.
  const legs = from && (to || !search.to) ? findLegs(from, to, wholeAt) : [];

  return {
    ...lists,
    legs,
    lastStopOf: ({ stops }) => findPlace(library, stops.at(-1).placeId),
    savedIsWhole,
    /** The lists that prove that no bus is missing. With none, there may be more. */
    wholeLists: wholeLists.map(({ key }) => key),
    isWhole: wholeLists.length > 0,
    fetchedAt:
      wholeLists.length > 0 ? wholeAt : (board ?? library.routes.get(legs[0]?.route.id))?.fetchedAt,
  };
};

/** They are found once, however the search is spelled. */
const allLegs = (library, from, to, since) =>
  remembered(library, `${since} ${targetKey(from)}>${to && targetKey(to)}`, () =>
    heldLegs(library, from, to, since)
  );

const answerKey = (search) => `${search.from.kind} ${search.to?.kind} ${searchKey(search)}`;

/** All that the phone can say about a search. */
const readAnswer = (library, search) =>
  remembered(library, answerKey(search), () => ({
    ...compute(library, search, isWholeBoard, (...asked) => allLegs(library, ...asked)),
    placesById: knownPlaces(library),
  }));

/** Enough of the answer to tell the next bus: of a city's thousands of legs, only the soonest. */
export const readGlance = (library, search, now) =>
  memoryOf(library).get(answerKey(search)) ??
  remembered(library, `glance ${now} ${answerKey(search)}`, () =>
    compute(library, search, looksWhole, (from, to, since) =>
      to ? allLegs(library, from, to, since) : soonestLegs(library, from, since, now)
    )
  );

export default readAnswer;
