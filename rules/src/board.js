// Where a board's buses go. A reached place is { key, target, placeIds, legs, ending }: a town or a
// stop, the ids of its stops, the board's legs that get there, and how many of those end there.

import { isDistrictSeat } from './districtSeats.js';
import { findLeg } from './legs.js';
import { oncePerObject } from './lookups.js';
import { formerNames } from './meanings.js';
import { cityKey, placeKey } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

// The places on one road all have the same buses, and the town among them is a district seat.
const busiestFirst = (a, b) =>
  b.ending - a.ending ||
  b.legs.length - a.legs.length ||
  isDistrictSeat(b.target) - isDistrictSeat(a.target) ||
  (a.key < b.key ? -1 : 1);

const placesReached = (legs, placesById, city) => {
  const byKey = new Map();
  const entryFor = (key, toTarget, place) => {
    if (!byKey.has(key)) {
      const target = toTarget(place);
      byKey.set(key, {
        key,
        target,
        otherNames: formerNames(target, place),
        placeIds: new Set(),
        legs: [],
        ending: 0,
      });
    }
    byKey.get(key).placeIds.add(place.id);
    return byKey.get(key);
  };
  const entriesFor = (place) => {
    const stop = () => entryFor(placeKey(place), stopTarget, place);
    if (cityKey(place) === cityKey(city)) return [stop()];
    const town = entryFor(cityKey(place), cityTarget, place);
    return place.name === place.city ? [town] : [town, stop()];
  };

  const entriesAt = new Map();
  for (const leg of legs) {
    const { stops } = leg.route;
    let entries;
    for (let index = leg.boardings[0].fromIndex + 1; index < stops.length; index += 1) {
      const { placeId } = stops[index];
      entries = entriesAt.get(placeId);
      if (!entries) entriesAt.set(placeId, (entries = entriesFor(placesById.get(placeId))));
      // A bus that calls at two stops of a town is still one bus.
      for (const entry of entries) if (entry.legs.at(-1) !== leg) entry.legs.push(leg);
    }
    entries[0].ending += 1;
  }
  return [...byKey.values()].sort(busiestFirst);
};

const sectionOf = ({ target, ending }) => {
  if (target.kind === 'city') return ending > 0 ? 'destinations' : 'onTheWay';
  return ending > 0 ? 'withinCity' : 'stops';
};

/**
 * A board's reached places: the `destinations` where buses end, the other towns `onTheWay`, the last
 * stops `withinCity`, and all other `stops`, which are shown only to one who types their names.
 */
export const boardOf = (legs, placesById, city) => {
  const board = { destinations: [], onTheWay: [], withinCity: [], stops: [] };
  for (const place of placesReached(legs, placesById, city)) board[sectionOf(place)].push(place);
  return board;
};

/** A reached place's legs, cut short so that the rider gets off there. */
export const legsTo = oncePerObject(({ legs, placeIds }) =>
  legs.map(({ route, boardings }) => {
    const standIds = new Set(boardings.map(({ fromIndex }) => route.stops[fromIndex].placeId));
    return findLeg(route, standIds, placeIds);
  })
);
