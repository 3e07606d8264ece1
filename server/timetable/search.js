import { choicesOf, findMeanings } from './meanings.js';
import { countTripsBetween } from './trips.js';
import { findTwinSearches } from '../names/twins.js';

/** What a query's names mean, as `from` and `to` if each has one meaning, and as a reply's `fields`. */
export const findEnds = async (db, query) => {
  const meanings = {
    from: await findMeanings(db, query.from, query.fromState, query.fromKind),
    to: await findMeanings(db, query.to, query.toState, query.toKind),
  };
  const [from, to] = Object.values(meanings).map((all) => (all.length === 1 ? all[0] : null));
  const fields = { from: from?.target ?? null, to: to?.target ?? null };
  const choicesFor = ['from', 'to'].find((side) => meanings[side].length > 1);
  if (choicesFor) {
    Object.assign(fields, { choices: choicesOf(meanings[choicesFor], 'routeCount'), choicesFor });
  }
  return { from, to, fields };
};

const wholeCity = ({ cityNumber, cityRouteCount }) => ({ cityNumber, routeCount: cityRouteCount });

const countFromOtherStops = async (db, from, to) => {
  const all = await countTripsBetween(db, wholeCity(from), wholeCity(to));
  // A write can come between the two queries.
  return { moreFromOtherStops: Math.max(0, all - (await countTripsBetween(db, from, to))) };
};

/** The ends of the list of buses from one place to another. */
export const findSearch = async (db, query) => {
  const { from, to, fields } = await findEnds(db, query);
  if (fields.choices) return { fields };
  const twins = await findTwinSearches(
    db,
    { text: query.from, state: query.fromState, meaning: from },
    { text: query.to, state: query.toState, meaning: to }
  );
  Object.assign(fields, twins);
  if (!from || !to) return { fields };
  // Within one city, "other stops" would take in buses that go the other way.
  const hasOtherStops = (from.placeNumber || to.placeNumber) && from.cityNumber !== to.cityNumber;
  const findMoreFields = hasOtherStops ? () => countFromOtherStops(db, from, to) : undefined;
  return { from, to, fields, findMoreFields };
};
