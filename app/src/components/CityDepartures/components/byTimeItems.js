import { byTime, dayOf, departureOn, isUpcoming, nextDeparture } from '@local-bus-timetable/rules';

import { dayName } from '../../../data/timeWords';
import sectionItems from '../../Timetable/sectionItems';

/** Each bus at its next departure, so that the list runs on from tonight into tomorrow. */
const byTimeItems = (legs, now, day) => {
  const today = dayOf(now);
  if (day !== today) {
    return sectionItems([
      [dayName(day, today), legs.map((leg) => departureOn(leg, day)).sort(byTime)],
    ]);
  }
  const departures = legs.map((leg) => nextDeparture(leg, now)).sort(byTime);
  const later = departures.filter((each) => !isUpcoming(each, now));
  const isTomorrow = ({ leavesAt }) => dayOf(leavesAt) === today + 1;
  return sectionItems([
    ['Upcoming', departures.filter((each) => isUpcoming(each, now))],
    ['Tomorrow', later.filter(isTomorrow)],
    ['Other days', later.filter((each) => !isTomorrow(each))],
  ]);
};

export default byTimeItems;
