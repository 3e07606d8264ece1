// How far riders stand behind a bus. None of this changes its status.

import { SOON_MINUTES } from './answer.js';
import {
  dayOf,
  dayOfMoment,
  minuteOfDay,
  MINUTES_PER_DAY,
  parseTime,
  stopMinute,
  toTime,
} from './clock.js';
import { withStandInTimes } from './legs.js';
import { groupBy } from './lookups.js';
import { daysLater } from './serviceDays.js';
import { VERIFY_AT_SCORE } from './status.js';

/** The reasons for a report that other riders are told of, the gravest first. */
export const DOUBTS = ['discontinued', 'wrong_time', 'wrong_stop'];

const MONTH_DAYS = 30;
const HALF_YEAR_DAYS = 183;
const ASK_AFTER_MINUTES = 30;
const HALF_DAY = MINUTES_PER_DAY / 2;

export const isDisputed = ({ status, score }) => status === 'verified' && score <= 0;

/** [reason, count] for each. */
export const doubtsOf = ({ doubts = {} }) =>
  DOUBTS.filter((reason) => doubts[reason]).map((reason) => [reason, doubts[reason]]);

export const votesNeeded = ({ score }) => Math.max(1, VERIFY_AT_SCORE - score);

/** The day of its latest up vote or edit. */
const lastVouchedFor = ({ confirmedOn, updatedAt }) =>
  Math.max(dayOfMoment(updatedAt), confirmedOn ? dayOfMoment(confirmedOn) : 0);

/** That day, once it is six months ago. */
export const staleSince = (route, now) =>
  dayOf(now) - lastVouchedFor(route) >= HALF_YEAR_DAYS ? lastVouchedFor(route) : undefined;

export const wantsConfirming = (route, now) =>
  route.status === 'pending' ||
  isDisputed(route) ||
  doubtsOf(route).length > 0 ||
  dayOf(now) - lastVouchedFor(route) >= MONTH_DAYS;

/** A rider who opens a bus this near its time has probably gone to catch it. */
export const isAboutToLeave = ({ leavesAt }, now) =>
  leavesAt >= now && leavesAt - now <= SOON_MINUTES;

/** Whether she can be asked if it ran: from half an hour after its time, until the next day ends. */
export const isTimeToAsk = ({ leavesAt }, now) =>
  now >= leavesAt + ASK_AFTER_MINUTES && dayOf(now) <= dayOf(leavesAt) + 1;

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

/** Sent with a moderator's decision, which then applies only if the route is still so. */
export const asSeen = ({ status, revision, hiddenBy, hiddenFor }) => ({
  status,
  revision,
  hiddenBy,
  hiddenFor,
});
