import { isVerified, nextDeparture, soonestOf } from './departures.js';

/**
 * The soonest bus of either status, and the one after it. When the soonest is unverified,
 * `nextVerified` is the soonest that riders have confirmed. Null when there are no legs.
 */
export const findNextBus = (legs, now) => {
  if (legs.length === 0) return null;
  const departures = legs.map((leg) => nextDeparture(leg, now));
  const next = soonestOf(departures);

  // The same bus at its next stand is not another bus, but its next trip is.
  const { boardings } = legs[departures.indexOf(next)];
  const taken = boardings.find(({ board }) => board === next.board);
  const tripEnds = next.leavesAt - taken.leaves + boardings.at(-1).leaves;
  const nextTrip = nextDeparture({ route: next.route, boardings }, tripEnds + 1);

  return {
    next,
    after: soonestOf(departures.map((each) => (each === next ? nextTrip : each))),
    nextVerified: isVerified(next) ? undefined : soonestOf(departures.filter(isVerified)),
  };
};
