import { DAILY_LIMITS, dayOf } from '@local-bus-timetable/rules';

import { nowState, routesLeftState } from '@/state/atoms';
import fetchLimits from '@/state/utilities/request/fetchLimits';

/** A moderator's corrected copy is not one of her submissions. */
const willCount = ({ action, refusal, payload }) =>
  action === 'add' && !refusal && !payload.replaces;

/** How many more routes the server will take today, after those that wait to be sent. */
export const routesLeftAt = ({ day, count, perDay = DAILY_LIMITS.route }, now, outbox = []) =>
  Math.max(0, (day === dayOf(now) ? count : perDay) - outbox.filter(willCount).length);

const setRoutesLeft = ({ get, set }, fields) =>
  set(routesLeftState, { ...get(routesLeftState), day: dayOf(get(nowState)), ...fields });

export const refreshRoutesLeft = async (store) => {
  const { reply } = await fetchLimits();
  setRoutesLeft(store, { count: reply.routesLeft, perDay: reply.routesPerDay });
};

/** Keeps the count right until the server can next be asked. */
export const countRouteSent = (store) =>
  setRoutesLeft(store, {
    count: routesLeftAt(store.get(routesLeftState), store.get(nowState)) - 1,
  });
