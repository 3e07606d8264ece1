// How far riders stand behind a bus. None of this changes its status.

import { SOON_MINUTES } from './answer.js';
import { dayOf, dayOfMoment } from './clock.js';
import { VERIFY_AT_SCORE } from './status.js';

export * from './rightTime.js';

/** The reasons for a report that other riders are told of, the gravest first. */
export const DOUBTS = ['discontinued', 'wrong_time', 'wrong_stop'];

const MONTH_DAYS = 30;
const HALF_YEAR_DAYS = 183;
const ASK_AFTER_MINUTES = 30;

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

/** Sent with a moderator's decision, which then applies only if the route is still so. */
export const asSeen = ({ status, revision, hiddenBy, hiddenFor }) => ({
  status,
  revision,
  hiddenBy,
  hiddenFor,
});
