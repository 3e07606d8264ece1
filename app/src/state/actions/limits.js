import { DAILY_LIMITS, dayOf } from '@local-bus-timetable/rules';

import { nowState, routesLeftState } from '@/state/atoms';
import fetchLimits from '@/state/utilities/request/fetchLimits';

/** A count from an earlier day has run out. */
export const routesLeftAt = ({ day, count }, now) =>
  day === dayOf(now) ? count : DAILY_LIMITS.route;

const setRoutesLeft = ({ get, set }, count) =>
  set(routesLeftState, { day: dayOf(get(nowState)), count });

export const refreshRoutesLeft = async (store) => {
  const { reply } = await fetchLimits();
  setRoutesLeft(store, reply.routesLeft);
};

/** Keeps the count right until the server can next be asked. */
export const countRouteSent = (store) =>
  setRoutesLeft(store, routesLeftAt(store.get(routesLeftState), store.get(nowState)) - 1);
