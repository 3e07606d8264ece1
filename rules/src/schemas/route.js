import * as z from 'zod';

import { lineField, nameField, stateField, timeField, uuidField } from './fields.js';
import { stopMinute } from '../clock.js';
import { LIMITS } from '../limits.js';
import { isPlaceId, placeKey } from '../names.js';
import { EVERY_DAY } from '../serviceDays.js';

export const REPEATED_STOP = 'This place is already a stop on this route.';

export const newPlaceSchema = z.object(
  { name: nameField("the place's name"), city: nameField("the city's name"), state: stateField },
  { error: 'Choose a place.' }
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
  .refine((stop) => stop.place || stop.placeId, { path: ['place'], error: 'Choose a place.' })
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
    if (key && seen.has(key)) refuse('place', REPEATED_STOP);
    seen.add(key);

    if (index === 0 && stop.dayOffset === 1) {
      refuse('dayOffset', "The first stop can't be after midnight. Choose the day that it leaves.");
    } else if (index > 0 && stopMinute(stop) < stopMinute(stops[index - 1])) {
      refuse(
        'time',
        'This is earlier than the stop before. Correct it, or mark it after midnight.'
      );
    }
  });
};

const daysMessage = ({ input }) =>
  input
    ? `Give the days as a number from 1 to ${EVERY_DAY}, where Monday is 1 and Sunday is 64.`
    : 'Choose at least one day of the week.';

/** The body of POST and PUT /routes, of a line of `load`, and of the form. */
export const routeBodySchema = z.object(
  {
    id: uuidField.optional(),
    operatorName: lineField("the operator's name", LIMITS.operatorName)
      .nullish()
      .transform((name) => name || null),
    daysOfService: z.int({ error: daysMessage }).min(1).max(EVERY_DAY),
    stops: z
      .array(stopSchema, { error: 'List the stops.' })
      .min(LIMITS.stopsMin, `A route needs at least ${LIMITS.stopsMin} stops.`)
      .max(LIMITS.stopsMax, `A route can have at most ${LIMITS.stopsMax} stops.`)
      .superRefine(checkOrder),
  },
  { error: 'Send the route as a JSON object.' }
);
