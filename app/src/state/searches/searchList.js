// The rider's searches are one list: the pinned ones first, then the recent ones, newest first.

import { isTyped, targetSchema } from '@local-bus-timetable/rules';
import * as z from 'zod';

import { couldBeSame, covers, isSameTrip, reversed } from './sameSearch';

const RECENT_SEARCHES = 10;
export const PINNED_SEARCHES = 5;

/** A search that is run on this many days is worth offering a pin. */
const HABIT_DAYS = 3;

const placeSchema = z.union([
  targetSchema,
  z.object({ kind: z.literal('typed'), name: z.string(), state: z.string().optional() }),
]);

export const recentSearchSchema = z.object({
  id: z.string(),
  from: placeSchema,
  to: placeSchema.nullable(),
  searchedAt: z.number(),
  /** The last few days on which it was run. */
  days: z.array(z.int()).optional(),
  isPinned: z.boolean().optional(),
  wasOffered: z.boolean().optional(),
  /** The town that a board was left on. */
  goingTo: placeSchema.optional(),
});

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
  pinned.to ? [pinned, { ...pinned, ...reversed(pinned) }] : [pinned];

const joined = (pinned, recents) => [...pinned, ...recents.slice(0, RECENT_SEARCHES)];

const changing = (list, entry, changes) =>
  list.map((each) => (each === entry ? { ...each, ...changes } : each));

/** Puts a search on top, in place of its repeats and of `asked`, the way that it was first put. */
export const withSearch = (list, search, asked) => {
  const others = list.filter((each) => each.isPinned || !covers(asked, each));
  const entry = withKnownMeanings(search, others);
  const pinned = findPinned(list, entry);
  if (pinned) {
    const alike = couldBeSame(pinned, entry) ? entry : reversed(entry);
    const { from, to } = withKnownMeanings(pinned, [alike]);
    return changing(others, pinned, { from, to, searchedAt: search.searchedAt });
  }

  const repeated = recentsOf(list).find((recent) => covers(entry, recent));
  const days = [...new Set([...(repeated?.days ?? []), ...search.days])].slice(-HABIT_DAYS);
  return joined(pinnedOf(list), [
    { ...repeated, ...entry, id: repeated?.id ?? entry.id, days },
    ...recentsOf(others).filter((recent) => !covers(entry, recent)),
  ]);
};

/** Gives a typed search its meaning. If that makes two entries the same, the higher is kept. */
export const withMeaning = (list, asked, meaning) => {
  if (meaning.from === asked.from && meaning.to === asked.to) return list;
  const isIt = (entry) => covers(asked, entry) || covers(meaning, entry);
  const highest = list.find(isIt);
  const settled = changing(
    list.filter((entry) => entry === highest || !isIt(entry)),
    highest,
    meaning
  );
  return settled.filter((entry) => entry.isPinned || !findPinned(settled, entry));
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

/** It takes its place among the recent searches, by when it was last run. */
export const withoutPin = (list, pinned) => {
  const recents = recentsOf(list);
  const newer = recents.filter(({ searchedAt }) => searchedAt > pinned.searchedAt).length;
  return joined(
    pinnedOf(list).filter((each) => each !== pinned),
    [...recents.slice(0, newer), { ...pinned, isPinned: false }, ...recents.slice(newer)]
  );
};

/** The search that the next one would push off the list, if it is a habit and was never offered a pin. */
export const findFadingHabit = (list) => {
  const oldest = recentsOf(list)[RECENT_SEARCHES - 1];
  return oldest?.days?.length >= HABIT_DAYS && !oldest.wasOffered ? oldest : undefined;
};

export const withOffered = (list, habit) =>
  list.map((each) => (isSameTrip(habit, each) ? { ...each, wasOffered: true } : each));

export const withGoingTo = (list, board, goingTo) => {
  const entry = list.find((each) => couldBeSame(each, board));
  const isNews = entry && JSON.stringify(entry.goingTo) !== JSON.stringify(goingTo);
  return isNews ? changing(list, entry, { goingTo }) : list;
};
