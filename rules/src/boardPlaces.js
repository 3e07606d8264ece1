// Where a board's buses go. A reached place is { key, target, placeIds, legs }: a town or stop that
// is on the way or at the end, the ids of its stops, and the board's legs that get there.

import { isDistrictSeat } from './districtSeats.js';
import { findLeg } from './legs.js';
import { createMatcher } from './matching/matcher.js';
import { isTwin } from './matching/twins.js';
import { cityKey, normalizeName, placeKey } from './names.js';
import { oncePerObject } from './once.js';
import { cityTarget, stopTarget, targetKey } from './targets.js';

const NEAR_NAMES = 3;

// The places on one road all have the same buses. The town among them is a district seat, or is
// where buses end.
const busiestFirst = (a, b) =>
  b.legs.length - a.legs.length ||
  isDistrictSeat(b.target) - isDistrictSeat(a.target) ||
  b.ending - a.ending ||
  (a.key < b.key ? -1 : 1);

/**
 * The places that the legs reach, each by its key. `towns` and the city's own `stops` are busiest
 * first. Stops in other towns are only in `byKey`.
 */
export const placesReached = (legs, placesById, city) => {
  const byKey = new Map();
  const entryFor = (key, toTarget, place) => {
    if (!byKey.has(key)) {
      byKey.set(key, { key, target: toTarget(place), placeIds: new Set(), legs: [], ending: 0 });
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

  const all = [...byKey.values()];
  const isOwnStop = ({ target }) => target.kind === 'stop' && cityKey(target) === cityKey(city);
  return {
    byKey,
    towns: all.filter(({ target }) => target.kind === 'city').sort(busiestFirst),
    stops: all.filter(isOwnStop).sort(busiestFirst),
  };
};

/** A reached place's legs, cut short so that the rider gets off there. */
export const legsTo = oncePerObject(({ legs, placeIds }) =>
  legs.map(({ route, boardings }) => {
    const standIds = new Set(boardings.map(({ fromIndex }) => route.stops[fromIndex].placeId));
    return findLeg(route, standIds, placeIds);
  })
);

/**
 * The one reached place that an id or a name means: the town of that name, else the stop. A near
 * name means nothing, and neither does a name that several have.
 */
export const findReached = ({ byKey }, { kind, id, name, state }) => {
  const prefix = `${normalizeName(name)}|`;
  const named = [...byKey.values()].filter(
    ({ key, target }) =>
      target.id === (id ?? name) ||
      (!id && key.startsWith(prefix) && (!state || target.state === state))
  );
  const towns = named.filter(({ target }) => target.kind === 'city');
  const meant = towns.length > 0 || kind === 'city' ? towns : named;
  return meant.length === 1 ? meant[0] : undefined;
};

/** The reached places whose names sound the same as this place's or this text's. */
export const reachedTwins = ({ byKey }, place) =>
  [...byKey.values()].filter(({ target }) => isTwin(place, target));

/** Looks up reached places as they are typed. Making it is slow, so it is kept. */
export const reachedMatcher = oncePerObject(({ byKey }) => {
  const matcher = createMatcher(
    [...byKey.values()].map(({ target, legs }) => ({ ...target, buses: legs.length }))
  );
  const entryOf = (suggestion) => byKey.get(targetKey(suggestion));
  return {
    /** The places whose names begin with the text, in either script. */
    startingWith: (text) => matcher.filter(text).map(entryOf),
    /** The places that the text may be a slip for, or another spelling of. */
    near: (text) => matcher.suggest(text, NEAR_NAMES).map(entryOf),
  };
});
