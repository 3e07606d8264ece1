import { stopMinute } from './clock.js';

/** How long a bus is waited for at an untimed stop when no later stop has a time. */
export const OPEN_WAIT_MINUTES = 3 * 60;

/** A stop's own `stopMinute`. An untimed stop has none: its `time` only stands in for one. */
export const knownMinute = (stop) => (stop.isUntimed ? undefined : stopMinute(stop));

/** Gives each untimed stop the last known time before it, which keeps a route's times in order. */
export const withStandInTimes = (stops) => {
  let known;
  return stops.map((stop) => {
    if (!stop.isUntimed) known = stop;
    return known === stop ? stop : { ...stop, time: known?.time, dayOffset: known?.dayOffset };
  });
};

const boardingAt = (stops, fromIndex, toIndex) => {
  const earliest = stopMinute(stops[fromIndex]);
  const boarding = {
    fromIndex,
    toIndex,
    earliest,
    until: earliest,
    arrives: knownMinute(stops[toIndex]),
  };
  if (!stops[fromIndex].isUntimed) return boarding;

  const afterStop = stops.findLastIndex((stop, index) => index < fromIndex && !stop.isUntimed);
  const nextTimed = stops.find((stop, index) => index > fromIndex && !stop.isUntimed);
  const before = nextTimed && stopMinute(nextTimed);
  return {
    ...boarding,
    until: before ?? earliest + OPEN_WAIT_MINUTES,
    untimed: { afterStop, before },
  };
};

/**
 * The part of a route that takes a rider from one of `fromIds` to one of `toIds` or, without
 * `toIds`, to the last stop. It has a boarding for each stop where she can get on, in stop order:
 * { fromIndex, toIndex } are indexes of stops, and the rest are `stopMinute`s. The bus is there from
 * `earliest` to `until`, which differ only if the boarding is `untimed`. `arrives` may be unknown.
 * Null when the route is no use to her.
 */
export const findLeg = (route, fromIds, toIds) => {
  const { stops } = route;
  let boardings = null;
  let toIndex = toIds ? -1 : stops.length - 1;
  for (let index = stops.length - 1; index >= 0; index -= 1) {
    const { placeId } = stops[index];
    if (toIndex > index && fromIds.has(placeId)) {
      (boardings ??= []).unshift(boardingAt(stops, index, toIndex));
    }
    if (toIds?.has(placeId)) toIndex = index;
  }
  return boardings && { route, boardings };
};

export const findLegs = (routes, fromIds, toIds) =>
  routes.map((route) => findLeg(route, fromIds, toIds)).filter(Boolean);
