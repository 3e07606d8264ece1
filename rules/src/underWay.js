import { nextDeparture } from './departures.js';

/** The trip that has left the leg's first boarding and has yet to arrive, if that time is known. */
export const findTripUnderWay = ({ route, boardings: [boarding] }, now) => {
  if (boarding.arrives === undefined) return undefined;
  const trip = nextDeparture({ route, boardings: [{ ...boarding, until: boarding.arrives }] }, now);
  return trip.sortsAt < now ? trip : undefined;
};
