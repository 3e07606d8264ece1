import { stopsOf, toTime } from '@local-bus-timetable/rules';

import { followMoves } from '@/state/actions/moves';
import { nowState, savedTimetableState } from '@/state/atoms';
import { keptQueriesState } from '@/state/selectors';
import { Unreachable } from '@/state/utilities/network/errors';
import fetchList from '@/state/utilities/request/fetchList';

import { willFit } from './budget';
import { asMeant, caughtUp, isIntact, listsFor, withList, withRoutes } from './lists';
import { routesOf } from './packing';
import readBuses from './readBuses';
import { withFetchedRoutes, withGoneRoutes } from './routes';
import { thisMoment } from './timetable';

/** A server that can never say what changed would otherwise be asked for ever. */
const MOST_STARTS = 3;

/** Notes as gone the buses that the phone would have listed, and this whole list lacks. */
const withoutMissing = (timetable, query, list) => {
  // A bus drops out of the journeys when a better one is added, and is not gone for that.
  if (!list.isWhole || list.fields.choices || list.fields.tooLarge || query.kind === 'journeys')
    return timetable;
  const listed = new Set(list.packs.flatMap(routesOf).map(({ id }) => id));
  const { legs, placesById } = readBuses(timetable, asMeant(query, list.fields));
  // The list says nothing of a spelling that the server no longer counts as its town's.
  const isCovered = (leg) => {
    const { boardAt, alightAt } = stopsOf({ ...leg, ...leg.boardings[0] }, placesById);
    return Object.entries({ from: boardAt, to: alightAt }).every(
      ([side, { spellings }]) =>
        !query[side] || `${spellings}` === `${list.fields[side]?.spellings}`
    );
  };
  const missing = legs
    .filter((leg) => !listed.has(leg.route.id) && isCovered(leg))
    .map(({ route }) => route);
  return withGoneRoutes(timetable, missing, list);
};

/**
 * Brings a query's list up to date: what changed since the saved one, then any pages still to come,
 * then what changed meanwhile. `send(request, isLarge)` runs each request in its turn. A list that
 * could not be stored is only fetched in full while `isWatched()`, and not again at each launch.
 */
const downloadList = async (store, query, { send, isWatched }) => {
  const { get, set } = store;
  const saved = listsFor(get(savedTimetableState), query).filter(isIntact);
  let [list] = saved;
  let shown = list;
  const ask = (part) =>
    send(async () => {
      const moment = thisMoment();
      const { reply } = await fetchList(query, part);
      if (reply) followMoves(store, reply.places.concat(reply.movedPlaces ?? []), moment);
      // A board's pages would push everything else out of the saved routes.
      if (reply && (query.to || reply.since))
        set(savedTimetableState, (timetable) => withFetchedRoutes(timetable, reply, moment));
      return { reply, moment };
    }, !part.since);
  const show = () => {
    if (list === shown) return;
    const timetable = get(savedTimetableState);
    const hasChanged = list.version !== shown?.version || !shown.isWhole;
    const current = hasChanged ? withoutMissing(timetable, query, list) : timetable;
    set(savedTimetableState, withList(current, query, list, get(keptQueriesState)));
    shown = list;
  };
  const isWanted = () =>
    isWatched() || saved.some(({ isWhole }) => isWhole) || willFit(get(savedTimetableState), list);

  try {
    for (let starts = 0; starts < MOST_STARTS; starts += 1) {
      const startAt = toTime(get(nowState));
      const { reply, moment } = await ask({ since: list?.version, startAt });
      list = caughtUp(list, query, reply, moment);
      show();
      if (list.isWhole) return;
      while (list.next) {
        if (!isWanted()) return;
        const { reply: page } = await ask({ cursor: list.next });
        list = { ...withRoutes(list, page), next: page.next };
        // A screen works through all that it is shown, so showing each page would be quadratic.
        if (list.buses >= 2 * shown.buses) show();
      }
    }
    throw new Unreachable();
  } finally {
    show();
  }
};

export default downloadList;
