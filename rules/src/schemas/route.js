import * as z from 'zod';

import { PROBLEMS } from '../problems.js';
import {
  isTime,
  nameField,
  operatorNameField,
  stateField,
  timeField,
  uuidField,
} from './fields.js';
import { stopMinute } from '../clock.js';
import { withStandInTimes } from '../legs.js';
import { LIMITS } from '../limits.js';
import { isPlaceId, placeKey } from '../names.js';
import { EVERY_DAY } from '../serviceDays.js';

export const newPlaceSchema = z.object(
  { name: nameField(PROBLEMS.placeName), city: nameField(PROBLEMS.cityName), state: stateField },
  { error: PROBLEMS.stop.noPlace }
);

const stopFields = (placeSchema) =>
  z
    .object(
      {
        placeId: z.string().refine(isPlaceId, 'No place has this id.').optional(),
        place: placeSchema.optional(),
        time: timeField.optional(),
        dayOffset: z
          .literal([0, 1], { error: 'Give the number 0, or 1 after midnight.' })
          .default(0),
        isUntimed: z.boolean({ error: 'Give true or false.' }).optional(),
      },
      { error: 'Give each stop a place and a time.' }
    )
    .refine((stop) => stop.place || stop.placeId, { path: ['place'], error: PROBLEMS.stop.noPlace })
    .refine((stop) => !(stop.place && stop.placeId), {
      path: ['place'],
      error: 'Give a place or a placeId, not both.',
    })
    .refine((stop) => stop.time || stop.isUntimed, { path: ['time'], error: PROBLEMS.time.missing })
    .overwrite(({ isUntimed, ...stop }) => (isUntimed ? { ...stop, isUntimed } : stop));

/** Whatever time comes with an untimed stop is ignored, so that a reply can be sent back. */
const stopSchema = (placeSchema) =>
  z.preprocess(
    (stop) => (stop?.isUntimed === true ? { ...stop, time: undefined, dayOffset: 0 } : stop),
    stopFields(placeSchema)
  );

const checkRepeats = (stops, refuse) => {
  const seen = new Set();
  stops.forEach((stop, index) => {
    const key = stop.place ? placeKey(stop.place) : stop.placeId;
    if (key && seen.has(key)) refuse(index, 'place', PROBLEMS.stop.repeated);
    seen.add(key);
  });
};

/** Whether a stop would lie between its neighbours, were it not marked after midnight. */
const isWronglyMarked = (before, stop, after) =>
  before?.dayOffset === 0 && after.dayOffset === 1 && stop.time >= before.time;

const checkTimes = (stops, refuse) => {
  if (stops[0]?.isUntimed) refuse(0, 'time', PROBLEMS.stop.firstUntimed);
  if (stops[0]?.dayOffset === 1) refuse(0, 'dayOffset', PROBLEMS.stop.firstAfterMidnight);
  const timed = stops.filter(({ time }) => isTime(time));
  timed.forEach((stop, index) => {
    const before = timed[index - 1];
    if (!before || !(stopMinute(stop) < stopMinute(before))) return;
    if (isWronglyMarked(timed[index - 2], before, stop)) {
      refuse(stops.indexOf(before), 'dayOffset', PROBLEMS.stop.notAfterMidnight);
    } else refuse(stops.indexOf(stop), 'time', PROBLEMS.stop.tooEarly);
  });
};

const checkStops = (stops, context) => {
  const refuse = (index, field, message) =>
    context.addIssue({ code: 'custom', path: [index, field], message });
  checkRepeats(stops, refuse);
  checkTimes(stops, refuse);
};

const daysMessage = ({ input }) =>
  input
    ? `Give the days as a number from 1 to ${EVERY_DAY}, where Monday is 1 and Sunday is 64.`
    : PROBLEMS.route.noDays;

/** `load` gives a `placeSchema` that remembers, since a file names the same places over and over. */
export const routeSchemaWith = (placeSchema) =>
  z.object(
    {
      id: uuidField.optional(),
      operatorName: operatorNameField.nullish().transform((name) => name || null),
      daysOfService: z.int({ error: daysMessage }).min(1).max(EVERY_DAY),
      stops: z
        .array(stopSchema(placeSchema), { error: 'List the stops.' })
        .min(LIMITS.stopsMin, PROBLEMS.route.tooFewStops)
        .max(LIMITS.stopsMax, PROBLEMS.route.tooManyStops)
        .superRefine(checkStops)
        .overwrite(withStandInTimes),
    },
    { error: 'Send the route as a JSON object.' }
  );

/** The body of POST and PUT /routes, and of the form. */
export const routeBodySchema = routeSchemaWith(newPlaceSchema);
