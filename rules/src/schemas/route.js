import * as z from 'zod';

import { PROBLEMS } from '../problems.js';
import { lineField, nameField, stateField, timeField, uuidField } from './fields.js';
import { stopMinute } from '../clock.js';
import { LIMITS } from '../limits.js';
import { isPlaceId, placeKey } from '../names.js';
import { EVERY_DAY } from '../serviceDays.js';

export const newPlaceSchema = z.object(
  { name: nameField(PROBLEMS.placeName), city: nameField(PROBLEMS.cityName), state: stateField },
  { error: PROBLEMS.stop.noPlace }
);

const stopSchema = z
  .object(
    {
      placeId: z.string().refine(isPlaceId, 'No place has this id.').optional(),
      place: newPlaceSchema.optional(),
      time: timeField,
      dayOffset: z.literal([0, 1], { error: 'Give the number 0, or 1 after midnight.' }).default(0),
    },
    { error: 'Give each stop a place and a time.' }
  )
  .refine((stop) => stop.place || stop.placeId, { path: ['place'], error: PROBLEMS.stop.noPlace })
  .refine((stop) => !(stop.place && stop.placeId), {
    path: ['place'],
    error: 'Give a place or a placeId, not both.',
  });

const checkOrder = (stops, context) => {
  const seen = new Set();
  stops.forEach((stop, index) => {
    const refuse = (field, message) =>
      context.addIssue({ code: 'custom', path: [index, field], message });

    const key = stop.place ? placeKey(stop.place) : stop.placeId;
    if (key && seen.has(key)) refuse('place', PROBLEMS.stop.repeated);
    seen.add(key);

    if (index === 0 && stop.dayOffset === 1) {
      refuse('dayOffset', PROBLEMS.stop.firstAfterMidnight);
    } else if (index > 0 && stopMinute(stop) < stopMinute(stops[index - 1])) {
      refuse('time', PROBLEMS.stop.tooEarly);
    }
  });
};

const daysMessage = ({ input }) =>
  input
    ? `Give the days as a number from 1 to ${EVERY_DAY}, where Monday is 1 and Sunday is 64.`
    : PROBLEMS.route.noDays;

/** The body of POST and PUT /routes, of a line of `load`, and of the form. */
export const routeBodySchema = z.object(
  {
    id: uuidField.optional(),
    operatorName: lineField(PROBLEMS.operatorName, LIMITS.operatorName)
      .nullish()
      .transform((name) => name || null),
    daysOfService: z.int({ error: daysMessage }).min(1).max(EVERY_DAY),
    stops: z
      .array(stopSchema, { error: 'List the stops.' })
      .min(LIMITS.stopsMin, PROBLEMS.route.tooFewStops)
      .max(LIMITS.stopsMax, PROBLEMS.route.tooManyStops)
      .superRefine(checkOrder),
  },
  { error: 'Send the route as a JSON object.' }
);
