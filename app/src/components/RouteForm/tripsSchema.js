import {
  readTimesInOrder,
  routeBodySchema,
  shiftStops,
  splitTimes,
  toTime,
} from '@local-bus-timetable/rules';
import * as z from 'zod';

import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';

const toTrips = ({ times, stops, ...bus }, context) => {
  const refuse = (message) => context.addIssue({ code: 'custom', path: ['times'], message });
  const typed = splitTimes(times);
  const minutes = readTimesInOrder(typed);
  if (typed.length === 0) return refuse(t('problems.time.missing'));
  if (minutes.includes(undefined)) {
    return refuse(t('form.trips.unreadable', { text: typed[minutes.indexOf(undefined)] }));
  }
  const departures = minutes.map(toTime);
  const repeated = minutes.find((minute, index) => departures.indexOf(toTime(minute)) < index);
  if (repeated !== undefined)
    return refuse(t('form.trips.repeated', { time: clockTime(repeated) }));
  return departures.map((time) => {
    const { data, error } = routeBodySchema.safeParse({ ...bus, stops: shiftStops(stops, time) });
    return data ?? refuse(error.issues[0].message);
  });
};

/** Makes a route's body for each of the typed `times`. */
const tripsSchema = routeBodySchema
  .extend({ times: z.string(), stops: z.any() })
  .transform(toTrips);

export default tripsSchema;
