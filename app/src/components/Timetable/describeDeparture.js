import { dayOf, isUpcoming, MINUTES_PER_DAY } from '@local-bus-timetable/rules';

import { countdown, dayName } from '../../data/timeWords';

/** The stop where a departure is boarded, and the one where the rider gets off. */
export const endsOf = ({ route, fromIndex, toIndex }, placesById) => ({
  boardAt: placesById.get(route.stops[fromIndex].placeId),
  alightAt: placesById.get(route.stops[toIndex].placeId),
});

/** "in 15 min". Nothing for a bus that has left, or that is a day or more away. */
export const timeLeft = ({ leavesAt }, now, options) =>
  leavesAt >= now && leavesAt - now < MINUTES_PER_DAY
    ? countdown(leavesAt - now, options)
    : undefined;

/** The countdown while it is upcoming, and the day's name when that is not the day on show. */
export const describeWhen = (departure, now, day, options) => {
  const [leavesOn, today] = [dayOf(departure.leavesAt), dayOf(now)];
  return {
    left:
      day === today && isUpcoming(departure, now) ? timeLeft(departure, now, options) : undefined,
    otherDay: leavesOn === day ? undefined : dayName(leavesOn, today),
  };
};
