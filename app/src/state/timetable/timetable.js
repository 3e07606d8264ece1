// All that the phone has saved of the server's timetable. It is never changed in place.
//
//   lists      the server's replies, most wanted first (lists.js)
//   keptLists  how many of those belong to pinned and recent searches
//   routes     route id → the latest entry for that route alone, oldest first (routes.js)

import { byId, oncePerObject } from '@local-bus-timetable/rules';

export const emptyTimetable = { lists: [], keptLists: 0, routes: new Map() };

let lastStamp = 0;

/** Stamps say which of two things was learnt later. They rise even when the clock is put back. */
export const nextStamp = (after = 0) =>
  (lastStamp = Math.max(lastStamp + 1, after + 1, Date.now()));

/** Take it as a read starts, or as a write's reply arrives: the reply is at least that new. */
export const thisMoment = () => ({ stamp: nextStamp(), fetchedAt: Date.now() });

export const newestFirst = (items) => [...items].sort((a, b) => b.stamp - a.stamp);

/** By id, the places of these lists or entries. Of a place's copies, the last stands. */
export const placesIn = (sources) => byId(sources.flatMap(({ places = [] }) => places));

export const placesOf = oncePerObject((routes) => [...placesIn([...routes.values()]).values()]);

/** Every saved place, as one array for each list, and one for the single routes. */
export const placeGroups = ({ lists, routes }) => [
  ...newestFirst(lists).map(({ places }) => places),
  placesOf(routes),
];
