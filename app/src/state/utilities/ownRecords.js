// What the server has confirmed of this install: its routes, reports and votes, newest first.
// They are kept apart from the saved timetable, which drops hidden routes and old ones.

import { oncePerObject, placeSchema, reportSchema, routeSchema } from '@local-bus-timetable/rules';
import * as z from 'zod';

const KEPT_VOTES = 1000;

/** Android can't read back a value of 2 MB. */
const ROUTE_BYTES = 1_500_000;

export const ownRouteSchema = z.object({ route: routeSchema, places: z.array(placeSchema) });

/** The route that a write or a report is about, in brief, which outlasts its saved copy. */
export const subjectSchema = z
  .union([
    z.string(),
    z.object({ time: z.string(), ends: z.array(placeSchema.omit({ id: true })).length(2) }),
  ])
  .optional()
  .catch(undefined);

export const ownReportSchema = reportSchema.extend({ subject: subjectSchema });

export const ownVoteSchema = z.object({
  routeId: z.string(),
  value: z.literal([1, -1]),
  revision: z.int(),
});

const bytesOf = oncePerObject((own) => new TextEncoder().encode(JSON.stringify(own)).length);

/** All are shown, but only these are stored. */
export const newestThatFit = (ownRoutes) => {
  let used = 0;
  return ownRoutes.filter((own) => (used += bytesOf(own)) <= ROUTE_BYTES);
};

export const withOwnRoute = (ownRoutes, own) => {
  const isIt = ({ route }) => route.id === own.route.id;
  return ownRoutes.some(isIt)
    ? ownRoutes.map((other) => (isIt(other) ? own : other))
    : [own, ...ownRoutes];
};

export const withOwnVote = (votes, { id, revision }, value) => {
  const others = votes.filter(({ routeId }) => routeId !== id);
  if (value) return [{ routeId: id, value, revision }, ...others].slice(0, KEPT_VOTES);
  return others.length < votes.length ? others : votes;
};
