// For a caller that asks for exact names: the searches under other spellings that have more buses.

import { searchKey } from '@local-bus-timetable/rules';

import { findEntriesBetween } from '../timetable/entries.js';
import { asEnds, findMeanings } from '../timetable/meanings.js';

/** Each pair of names costs a query. */
const MAX_NAMES = 4;
const MAX_POINTERS = 3;

const isSame = (a, b) => a.cities[0].cityNumber === b?.cities[0].cityNumber;

/** The end that a name means, if any, and one for each of its busiest other spellings. */
const findSpellings = async (db, { text, state, end }) => {
  if (end && !end.cities[0].spellingsText) return [end];
  const [town, another] = await findMeanings(db, end?.target.id ?? text, {
    state,
    spellings: true,
  });
  const spellings = (another ? [] : (town?.cities ?? [])).flatMap((row) =>
    asEnds([{ ...row, ownNumber: row.cityNumber }])
  );
  const others = spellings
    .filter((each) => !isSame(each, end))
    .sort((a, b) => b.routeCount - a.routeCount);
  return [end ?? [], others.slice(0, MAX_NAMES)].flat();
};

/** In a fixed order and without counts, as any change to them gives the list a new version. */
const asField = (pointers) => {
  const twins = pointers
    .filter(({ buses }) => buses > 0)
    .sort((a, b) => b.buses - a.buses)
    .slice(0, MAX_POINTERS)
    .map(({ from, to }) => ({ from: from.target, to: to?.target ?? null }))
    .sort((a, b) => (searchKey(a) < searchKey(b) ? -1 : 1));
  return twins.length > 0 ? { twins } : {};
};

/** Each side is { text, state, end }: a name as it was given, and what it means. A board has one. */
export const findOtherSpellings = async (db, fromSide, toSide) => {
  const tos = toSide ? await findSpellings(db, toSide) : [undefined];
  const pointers = [];
  for (const from of await findSpellings(db, fromSide)) {
    for (const to of tos) {
      if (from === fromSide.end && to === toSide?.end) continue;
      const buses = to
        ? (await findEntriesBetween(db, from, to)).length
        : from.cities[0].departureCount;
      pointers.push({ from, to, buses });
    }
  }
  return asField(pointers);
};
