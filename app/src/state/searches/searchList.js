// The rider's searches are one list: the pinned ones first, then the recent ones, newest first.

import { isTyped, targetSchema } from '@local-bus-timetable/rules';
import * as z from 'zod';

import { listOf } from '@/state/utilities/storage/ownData';

import { couldBeSame, covers, goesNowhere, isSameTrip, reversed } from './sameSearch';

const RECENT_SEARCHES = 10;
export const PINNED_SEARCHES = 5;

const placeSchema = z.union([
  targetSchema,
  z.object({ kind: z.literal('typed'), name: z.string(), state: z.string().optional() }),
]);

const searchSchema = z
  .object({
    id: z.string(),
    from: placeSchema,
    to: placeSchema.nullable(),
    searchedAt: z.number(),
    isPinned: z.boolean().optional(),
    /** In release 1.1, the town that a board was left on. */
    goingTo: placeSchema.optional(),
  })
  .transform(({ goingTo, ...search }) => ({ ...search, to: goingTo ?? search.to }));

/** Each search once, where it stands highest, and none from a place to itself. */
export const withoutRepeats = (list) => {
  const standsFor = (higher, search) =>
    higher.isPinned ? isSameTrip(higher, search) : covers(higher, search);
  const kept = list.filter(
    (search, index) =>
      !goesNowhere(search) && !list.slice(0, index).some((higher) => standsFor(higher, search))
  );
  return kept.length < list.length ? kept : list;
};

export const searchListSchema = listOf(searchSchema).transform(withoutRepeats);

/** A typed name takes the meaning that it has in an earlier search, unless it has had several. */
const withKnownMeanings = (search, recents) => {
  const alike = recents.filter((recent) => couldBeSame(recent, search));
  const meaning = (side) =>
    alike.length === 1 && search[side] && isTyped(search[side]) ? alike[0][side] : search[side];
  return { ...search, from: meaning('from'), to: meaning('to') };
};

export const pinnedOf = (list) => list.filter(({ isPinned }) => isPinned);

export const recentsOf = (list) => list.filter(({ isPinned }) => !isPinned);

export const findPinned = (list, search) =>
  pinnedOf(list).find((pinned) => isSameTrip(pinned, search));

/** A pinned trip's two directions, or a board alone. */
export const directionsOf = (pinned) =>
  pinned.to ? [pinned, { ...pinned, ...reversed(pinned), id: `${pinned.id} back` }] : [pinned];

const joined = (pinned, recents) => [...pinned, ...recents.slice(0, RECENT_SEARCHES)];

const changing = (list, entry, changes) =>
  list.map((each) => (each === entry ? { ...each, ...changes } : each));

/** Puts a search on top, in place of its repeats and of `asked`, the way that it was first put. */
export const withSearch = (list, search, asked) => {
  const others = list.filter((each) => each.isPinned || !covers(asked, each));
  if (goesNowhere(search)) return others;
  const entry = withKnownMeanings(search, others);
  const pinned = findPinned(list, entry);
  if (pinned) {
    const alike = couldBeSame(pinned, entry) ? entry : reversed(entry);
    const { from, to } = withKnownMeanings(pinned, [alike]);
    return changing(others, pinned, { from, to, searchedAt: search.searchedAt });
  }

  const repeated = recentsOf(list).find((recent) => covers(entry, recent));
  return joined(pinnedOf(list), [
    { ...entry, id: repeated?.id ?? entry.id },
    ...recentsOf(others).filter((recent) => !covers(entry, recent)),
  ]);
};

/** Gives a typed search its meaning. If that makes two entries the same, the higher is kept. */
export const withMeaning = (list, asked, meaning) => {
  if (meaning.from === asked.from && meaning.to === asked.to) return list;
  const isIt = (entry) => covers(asked, entry) || covers(meaning, entry);
  return withoutRepeats(list.map((entry) => (isIt(entry) ? { ...entry, ...meaning } : entry)));
};

/** Puts back what was at `index` of the recents `before`, unless it has been searched again since. */
export const withRestored = (list, before, index) => {
  const [removed, recents] = [before[index], recentsOf(list)];
  const isSearchedAgain = (recent) => !before.includes(recent) && couldBeSame(recent, removed);
  if (findPinned(list, removed) || recents.some(isSearchedAgain)) return list;
  return joined(pinnedOf(list), [...recents.slice(0, index), removed, ...recents.slice(index)]);
};

/** Pins a search last, in place of the recent ones for either of its directions. */
export const withPinned = (list, search) => {
  if (findPinned(list, search)) return list;
  const recent = recentsOf(list).find((each) => covers(search, each));
  return joined(
    [...pinnedOf(list), { ...recent, ...search, isPinned: true }],
    recentsOf(list).filter((each) => !isSameTrip(search, each))
  );
};

/** It becomes the newest recent search. */
export const withoutPin = (list, pinned) =>
  joined(
    pinnedOf(list).filter((each) => each !== pinned),
    [{ ...pinned, isPinned: false }, ...recentsOf(list)]
  );
