// All that the phone has saved of the server's timetable. It is never changed in place.
//
//   lists   the server's answers to searches, most wanted first (lists.js)
//   routes  route id → the latest entry for that route alone, oldest first (routes.js)
//   unsent  route id → { route, places }, or null if deleted: the outbox's view, added on reading

import { byId, oncePerObject } from '@local-bus-timetable/rules';

export const emptyTimetable = { lists: [], routes: new Map(), unsent: new Map() };

let lastStamp = 0;

/** Stamps say which of two things was learnt later. They rise even when the clock is put back. */
export const nextStamp = (after = 0) =>
  (lastStamp = Math.max(lastStamp + 1, after + 1, Date.now()));

/** Take it as a read starts, or as a write's reply arrives: the reply is at least that new. */
export const thisMoment = () => ({ stamp: nextStamp(), fetchedAt: Date.now() });

export const newestFirst = (items) => [...items].sort((a, b) => b.stamp - a.stamp);

/** The places of a map of single routes, each once. */
export const placesOf = oncePerObject((routes) => [
  ...byId([...routes.values()].flatMap((saved) => saved?.places ?? [])).values(),
]);

/** Every saved place, as one array for each list, and one for the single routes. */
export const placeGroups = ({ lists, routes }) => [
  ...newestFirst(lists).map(({ places }) => places),
  placesOf(routes),
];

export const findPlace = (timetable, id) =>
  placeGroups(timetable)
    .map((places) => places.find((place) => place.id === id))
    .find(Boolean);
