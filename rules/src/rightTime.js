// A rider who reports a wrong time can give the right one, at one stop.

import { dayOf, minuteOfDay, MINUTES_PER_DAY, parseTime, stopMinute, toTime } from './clock.js';
import { withStandInTimes } from './legs.js';
import { groupBy } from './lookups.js';
import { PROBLEMS } from './problems.js';
import { daysLater } from './serviceDays.js';
import { readTypedTime } from './typedTime.js';

const HALF_DAY = MINUTES_PER_DAY / 2;

const timedAt = (stop, minute) => ({ ...stop, time: toTime(minute), dayOffset: dayOf(minute) });

/** Twelve hours is AM taken for PM, so it stays within the day. */
const nearerWay = (gap) =>
  Math.abs(gap) > HALF_DAY ? gap - Math.sign(gap) * MINUTES_PER_DAY : gap;

const movedBy = ({ daysOfService, stops }, minutes) => {
  const days = dayOf(stopMinute(stops[0]) + minutes);
  return {
    daysOfService: daysLater(daysOfService, days),
    stops: stops.map((stop) => timedAt(stop, stopMinute(stop) + minutes - days * MINUTES_PER_DAY)),
  };
};

const withStopTimed = ({ daysOfService, stops }, index, minute) => {
  const { isUntimed, ...stop } = stops[index];
  const next = stops.slice(index).find((later) => !later.isUntimed);
  if (minute > (next ? stopMinute(next) : stopMinute(stop) + HALF_DAY)) return null;
  const timed = stops.map((each, at) => (at === index ? timedAt(stop, minute) : each));
  return { daysOfService, stops: withStandInTimes(timed) };
};

/**
 * The { daysOfService, stops } of a bus that is at one of its stops at `time`. Every time moves by
 * as much, the nearer way round the clock. An untimed stop has nothing to move from, so it alone
 * gets the time. Null if no route can be so.
 */
export const withStopAt = (route, placeId, time) => {
  const index = route.stops.findIndex((stop) => stop.placeId === placeId);
  if (index < 0) return null;
  const was = stopMinute(route.stops[index]);
  const gap = parseTime(time) - minuteOfDay(was);
  const corrected = route.stops[index].isUntimed
    ? withStopTimed(route, index, was + minuteOfDay(gap))
    : movedBy(route, nearerWay(gap));
  return corrected?.stops.at(-1).dayOffset <= 1 ? corrected : null;
};

/** What a report's right time would make of a route. Null if it has none, or that changes nothing. */
export const correctionBy = (route, { placeId, time }) => {
  const isListed = (stop) => stop.placeId === placeId && stop.time === time && !stop.isUntimed;
  return time && !route.stops.some(isListed) ? withStopAt(route, placeId, time) : null;
};

/** The reports that would correct a route, in groups that agree, the largest and then the latest first. */
export const rightTimesOf = (route, reports) => {
  const groups = groupBy(reports, (report) => JSON.stringify(correctionBy(route, report)));
  groups.delete('null');
  return [...groups.values()].reverse().sort((a, b) => b.length - a.length);
};

/**
 * What she typed, as { time } or { problem }. With no AM or PM, it is the one nearer to the listed
 * time, unless only the other fits. The phone may no longer have the `route`.
 */
export const readRightTime = (typed, route, placeId) => {
  const asTyped = readTypedTime(typed);
  const stop = route?.stops.find((each) => each.placeId === placeId);
  if (!asTyped) return { problem: PROBLEMS.time.unreadable };
  if (!stop) return { time: asTyped };

  const either = [readTypedTime(`${typed} am`), readTypedTime(`${typed} pm`)];
  const distance = (time) => Math.abs(nearerWay(parseTime(time) - parseTime(stop.time)));
  const time = (either.every(Boolean) ? either : [asTyped])
    .sort((a, b) => distance(a) - distance(b))
    .find((each) => withStopAt(route, placeId, each));
  if (!time) return { problem: PROBLEMS.report.impossibleTime };
  return correctionBy(route, { placeId, time }) ? { time } : { problem: PROBLEMS.report.sameTime };
};
