import { dayOf, MINUTES_PER_DAY } from './clock.js';
import { oncePerObject } from './once.js';
import { startsOn } from './serviceDays.js';

/** The stops where a board's buses can be boarded, busiest first: [{ placeId, buses }]. */
export const standsOf = oncePerObject((legs) => {
  const buses = new Map();
  for (const { route, boardings } of legs) {
    for (const { fromIndex } of boardings) {
      const { placeId } = route.stops[fromIndex];
      buses.set(placeId, (buses.get(placeId) ?? 0) + 1);
    }
  }
  return [...buses]
    .map(([placeId, count]) => ({ placeId, buses: count }))
    .sort((a, b) => b.buses - a.buses || (a.placeId < b.placeId ? -1 : 1));
});

const leavesThatDayFrom = (start, route, { earliest, until }) => {
  const serviceDay = dayOf(start) - dayOf(earliest);
  return startsOn(route, serviceDay) && serviceDay * MINUTES_PER_DAY + until >= start;
};

/**
 * The legs that leave from `standId`, between the minute `start` and the end of its day. Each is
 * optional. A leg keeps only the boardings that qualify.
 */
export const filterBoard = (legs, { standId, start }) => {
  if (!standId && start === undefined) return legs;
  const kept = [];
  for (const { route, boardings: all } of legs) {
    const boardings = all.filter(
      (boarding) =>
        (!standId || route.stops[boarding.fromIndex].placeId === standId) &&
        (start === undefined || leavesThatDayFrom(start, route, boarding))
    );
    if (boardings.length > 0) kept.push({ route, boardings });
  }
  return kept;
};
