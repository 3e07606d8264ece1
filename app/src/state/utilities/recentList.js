import { normalizeName, targetKey, targetSchema, isTyped } from '@local-bus-timetable/rules';
import * as z from 'zod';

const RECENT_SEARCHES = 10;

const placeSchema = z.union([
  targetSchema,
  z.object({ kind: z.literal('typed'), name: z.string(), state: z.string().optional() }),
]);

export const recentSearchSchema = z.object({
  id: z.string(),
  from: placeSchema,
  to: placeSchema.nullable(),
  searchedAt: z.number(),
});

const isNamedAsItsCity = ({ kind, name, city }) =>
  kind === 'stop' && normalizeName(name) === normalizeName(city);

const couldBeSamePlace = (a, b) => {
  if (!a || !b) return a === b;
  if (!isTyped(a) && !isTyped(b)) return targetKey(a) === targetKey(b);
  // Typed, that name means the city and not the stop.
  if (isNamedAsItsCity(a) || isNamedAsItsCity(b)) return false;
  return (
    normalizeName(a.name) === normalizeName(b.name) && (!a.state || !b.state || a.state === b.state)
  );
};

const couldBeSame = (a, b) => couldBeSamePlace(a.from, b.from) && couldBeSamePlace(a.to, b.to);

/** Whether `search` says all that `other` says, so that nothing is lost by keeping it alone. */
const covers = (search, other) =>
  couldBeSame(search, other) &&
  ['from', 'to'].every((side) => !search[side] || !isTyped(search[side]) || isTyped(other[side]));

/** A typed name takes the meaning that it has in an earlier search, unless it has had several. */
const withKnownMeanings = (search, recents) => {
  const twins = recents.filter((recent) => couldBeSame(recent, search));
  const meaning = (side) =>
    twins.length === 1 && search[side] && isTyped(search[side]) ? twins[0][side] : search[side];
  return { ...search, from: meaning('from'), to: meaning('to') };
};

/** Puts a search on top, in place of its repeats and of `asked`, the way that it was first put. */
export const withSearch = (recents, search, asked) => {
  const others = recents.filter((recent) => !covers(asked, recent));
  const entry = withKnownMeanings(search, others);
  const repeated = recents.find((recent) => covers(entry, recent));
  return [
    { ...entry, id: repeated?.id ?? entry.id },
    ...others.filter((recent) => !covers(entry, recent)),
  ].slice(0, RECENT_SEARCHES);
};

/** Gives a typed search its meaning. If that makes two entries the same, the newer place is kept. */
export const withMeaning = (recents, asked, meaning) => {
  if (meaning.from === asked.from && meaning.to === asked.to) return recents;
  const isIt = (recent) => covers(asked, recent) || covers(meaning, recent);
  const newest = recents.find(isIt);
  return recents
    .filter((recent) => recent === newest || !isIt(recent))
    .map((recent) => (recent === newest ? { ...recent, ...meaning } : recent));
};

/** Puts back what was at `index` of the list `before`, unless it has been searched again since. */
export const withRestored = (recents, before, index) =>
  recents.some((recent) => !before.includes(recent) && couldBeSame(recent, before[index]))
    ? recents
    : [...recents.slice(0, index), before[index], ...recents.slice(index)].slice(
        0,
        RECENT_SEARCHES
      );
