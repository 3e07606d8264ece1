import { stopMinute } from './clock.js';

/**
 * The part of a route that takes a rider from one of `fromIds` to one of `toIds` or, without
 * `toIds`, to the last stop. It has a boarding for each stop where she can get on, in stop order:
 * { board, alight } are indexes of stops, and { leaves, arrives } are their `stopMinute`s.
 * Null when the route is no use to her.
 */
export const findLeg = (route, fromIds, toIds) => {
  const { stops } = route;
  let boardings = null;
  let alight = toIds ? -1 : stops.length - 1;
  for (let index = stops.length - 1; index >= 0; index -= 1) {
    const { placeId } = stops[index];
    if (alight > index && fromIds.has(placeId)) {
      (boardings ??= []).unshift({
        board: index,
        alight,
        leaves: stopMinute(stops[index]),
        arrives: stopMinute(stops[alight]),
      });
    }
    if (toIds?.has(placeId)) alight = index;
  }
  return boardings && { route, boardings };
};

export const findLegs = (routes, fromIds, toIds) =>
  routes.map((route) => findLeg(route, fromIds, toIds)).filter(Boolean);
