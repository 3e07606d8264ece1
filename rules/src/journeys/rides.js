// A ride is one bus's part of a journey, to or from a town of change: { route, town, calls }, with
// its other end. It is in that town from the stop `index` to `lastIndex`, and `calls` are those of
// them that have a time, as { index, placeId, minute }.
// `ends` is { fromIds, toIds, towns, townOf(placeId) }, where `towns` are those of From and To.

import { stopMinute } from '../clock.js';
import { isTimed } from '../departures.js';
import { findLeg, knownMinute } from '../legs.js';
import { oncePerObject } from '../lookups.js';

const ridesAt = (route, { towns, townOf }) => {
  const rides = [];
  route.stops.forEach((stop, index) => {
    const town = townOf(stop.placeId);
    if (rides.at(-1)?.town !== town) rides.push({ route, town, index, calls: [] });
    rides.at(-1).lastIndex = index;
    if (!stop.isUntimed)
      rides.at(-1).calls.push({ index, placeId: stop.placeId, minute: stopMinute(stop) });
  });
  return rides.filter(({ town, calls }) => calls.length > 0 && !towns.includes(town));
};

/** From the last stand in From to each town of change. A direct bus needs no change, so has none. */
export const firstRidesOf = (route, ends) => {
  const leg = findLeg(route, ends.fromIds);
  if (!leg || findLeg(route, ends.fromIds, ends.toIds)) return [];
  const ahead = [...leg.boardings];
  let stand;
  return ridesAt(route, ends).flatMap((ride) => {
    while (ahead[0]?.fromIndex < ride.index) {
      const later = ahead.shift();
      if (isTimed(later) || !stand || !isTimed(stand)) stand = later;
    }
    return stand
      ? Object.assign(ride, {
          leg,
          fromIndex: stand.fromIndex,
          earliest: stand.earliest,
          until: stand.until,
        })
      : [];
  });
};

/** From each town of change to the next stop in To, which it reaches at `arrivesAfter` or later. */
export const secondRidesOf = (route, ends) => {
  const { stops } = route;
  const lastIndex = stops.findLastIndex(({ placeId }) => ends.toIds.has(placeId));
  if (lastIndex < 1) return [];
  let toIndex = 0;
  return ridesAt(route, ends)
    .filter(({ index }) => index < lastIndex)
    .map((ride) => {
      while (toIndex < ride.index || !ends.toIds.has(stops[toIndex].placeId)) toIndex += 1;
      return Object.assign(ride, {
        toIndex,
        arrives: knownMinute(stops[toIndex]),
        arrivesAfter: stopMinute(stops[toIndex]),
      });
    });
};

/** By town, the first index at which a route is there, from a stop on. */
const townsFrom = ({ stops }, start, { townOf }) =>
  new Map(
    stops
      .map(({ placeId }, index) => [townOf(placeId), index])
      .slice(start)
      .reverse()
  );

/** For each of a route's stops: the least index that `passed` has for a town between there and To. */
const earliestAhead = ({ stops }, passed, { townOf, toIds }) => {
  const earliest = [];
  for (let index = stops.length - 1, least = Infinity; index >= 0; index -= 1) {
    const { placeId } = stops[index];
    earliest.push(least);
    least = Math.min(
      toIds.has(placeId) ? Infinity : least,
      passed.get(townOf(placeId)) ?? Infinity
    );
  }
  return earliest.reverse();
};

/** For one bus's first rides: gives `(first, second)`, whether she would be in any town twice. */
export const createDetourCheck = (ends) => {
  const byStand = {};
  return ({ route, fromIndex, index, town }, second) => {
    if (!byStand[fromIndex]) {
      const passed = townsFrom(route, fromIndex, ends);
      byStand[fromIndex] = {
        passed,
        aheadOn: oncePerObject((onward) => earliestAhead(onward, passed, ends)),
      };
    }
    const { passed, aheadOn } = byStand[fromIndex];
    return passed.get(town) < index || aheadOn(second.route)[second.lastIndex] <= index;
  };
};
