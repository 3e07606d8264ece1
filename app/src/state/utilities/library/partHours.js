// A part notes the hours of the day in which its buses call, at its board's city and anywhere. The
// next departure can then be found without reading the parts of other hours.

import { minuteOfDay, stopMinute } from '@local-bus-timetable/rules';

const hoursOf = (stops) => [
  ...new Set(stops.map((stop) => Math.floor(minuteOfDay(stopMinute(stop)) / 60))),
];

export const noteHours = (routes, standIds) => {
  const calls = routes.flatMap(({ stops }) => stops.slice(0, -1));
  return {
    atCity: hoursOf(calls.filter(({ placeId }) => standIds.has(placeId))),
    anywhere: hoursOf(calls),
  };
};

/** Whether a bus may leave `where` in the minutes from `now`. A part with no note always may. */
export const mayLeaveWithin = ({ hours }, where, now, minutes) =>
  !hours ||
  hours[where].some(
    (hour) => minuteOfDay(now - hour * 60) < 60 || minuteOfDay(hour * 60 - now) < minutes
  );
