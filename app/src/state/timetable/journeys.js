// The buses for a trip's journeys with one change are a list of their own, saved like any other.

import { cityKey } from '@local-bus-timetable/rules';

import { listsFor } from './lists';

/** The search for that list. Undefined unless both ends are known, and are in two cities. */
export const journeysSearch = ({ from, to }) =>
  from && to && cityKey(from) !== cityKey(to) ? { from, to, kind: 'journeys' } : undefined;

/** That search in an array if this one is known to have no direct bus, or else an empty array. */
export const journeysToKeep = (timetable, search) => {
  const list = listsFor(timetable, search).find(({ isWhole }) => isWhole);
  const journeys = list?.buses === 0 && journeysSearch(list.fields);
  return journeys ? [journeys] : [];
};
