import { newPlaceSchema, routeSchemaWith } from '@local-bus-timetable/rules';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import * as z from 'zod';

import { refusalOfIssues } from '../refusal.js';
import { identifyStops } from '../timetable/places.js';
import { publicStops } from '../timetable/routeStore.js';

const checkedPlaces = new LRUCache({
  max: 100_000,
  memoMethod: (json) => newPlaceSchema.safeParse(JSON.parse(json)),
});

/** Gives the same object for a place each time, so its id and its town are worked out once too. */
const rememberedPlace = z.transform((place, context) => {
  const { data, error } = checkedPlaces.memo(JSON.stringify(place));
  for (const { path, message } of error?.issues ?? []) {
    context.issues.push({ code: 'custom', path: [...path], message });
  }
  return data;
});

const schema = z.compile(routeSchemaWith(z.any().pipe(rememberedPlace)));

/** A UUID (version 8) made from the content, so that a second load knows a route without an id. */
const idOfContent = ({ operatorName, daysOfService, stops }) =>
  hash(
    'sha256',
    JSON.stringify([operatorName, daysOfService, publicStops(identifyStops(stops))])
  ).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** Checks a file's route as POST /routes would: { body }, which has an id, or { refusal }. */
export const checkRoute = (input) => {
  const { data, error } = schema.safeParse(input);
  if (error) return { refusal: refusalOfIssues(error) };
  data.id ??= idOfContent(data);
  return { body: data };
};
