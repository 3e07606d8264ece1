import { cityKey } from '@local-bus-timetable/rules';

import { findEntriesBetween } from './entries.js';
import { choicesOf, findMeanings, findTownOf, inTurnAt } from './meanings.js';
import { findMovedPlaces } from './publicPlaces.js';
import { findOtherSpellings } from '../names/otherSpellings.js';

/** What a query's names mean, as `from` and `to` if each has one meaning, and as a reply's `fields`. */
export const findEnds = async (db, query) => {
  const find = (side) =>
    findMeanings(db, query[side], {
      state: query[`${side}State`],
      kind: query[`${side}Kind`],
      spellings: query.spellings,
    });
  const meanings = { from: await find('from'), to: await find('to') };
  const [from, to] = Object.values(meanings).map((all) => (all.length === 1 ? all[0] : null));
  const fields = { from: from?.target ?? null, to: to?.target ?? null };
  const choicesFor = ['from', 'to'].find((side) => meanings[side].length > 1);
  if (choicesFor) {
    Object.assign(fields, { choices: choicesOf(meanings[choicesFor], 'routeCount'), choicesFor });
  }
  return { from, to, fields };
};

const countFromOtherStops = async (db, from, to, query) => {
  const towns = [await findTownOf(db, from, query), await findTownOf(db, to, query)];
  const all = towns.every(Boolean)
    ? await inTurnAt(towns, () => findEntriesBetween(db, ...towns))
    : [];
  // A write can come between the two queries.
  return {
    moreFromOtherStops: Math.max(0, all.length - (await findEntriesBetween(db, from, to)).length),
  };
};

/** The ends of the list of buses from one place to another. */
export const findSearch = async (db, query) => {
  const { from, to, fields } = await findEnds(db, query);
  if (fields.choices) return { fields };
  if (query.spellings) {
    const names = [from?.target.city ?? query.from, to?.target.city ?? query.to];
    fields.movedPlaces = await findMovedPlaces(db, ...names);
  } else {
    const sides = [
      { text: query.from, state: query.fromState, end: from },
      { text: query.to, state: query.toState, end: to },
    ];
    Object.assign(fields, await findOtherSpellings(db, ...sides));
  }
  if (!from || !to) return { fields };
  // Within one town, "other stops" would take in buses that go the other way.
  const hasOtherStops =
    (from.placeNumbers || to.placeNumbers) && cityKey(from.target) !== cityKey(to.target);
  const findMoreFields = hasOtherStops ? () => countFromOtherStops(db, from, to, query) : undefined;
  return { from, to, fields, findMoreFields };
};
