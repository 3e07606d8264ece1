import { answerFor } from './answer.js';
import { nextDeparture } from './departures.js';
import { findLeg } from './legs.js';

/** The run that has left the leg's first stand and has yet to arrive, if that time is known. */
const findUnderWay = ({ route, boardings: [boarding] }, now) => {
  if (boarding.arrives === undefined) return undefined;
  const run = nextDeparture({ route, boardings: [{ ...boarding, until: boarding.arrives }] }, now);
  return run.sortsAt < now ? run : undefined;
};

/** The answer for one bus, from the stop with the id `board` to `alight`, or else for all of it. */
export const rideOn = (route, { board, alight }, time) => {
  const hers = findLeg(route, new Set([board]), alight && new Set([alight]));
  const leg = hers ?? findLeg(route, new Set([route.stops[0].placeId]));
  const { next, justDue } = answerFor([leg], time);
  return {
    departure: next,
    justDue,
    isHers: Boolean(hers),
    underWay: time.isNow && findUnderWay(leg, time.now),
  };
};
