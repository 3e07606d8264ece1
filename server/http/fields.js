import {
  errorReplySchema,
  LIMITS,
  PROBLEMS,
  stateField,
  uuidField,
} from '@local-bus-timetable/rules';
import * as z from 'zod';

/** A place id, or whatever a rider typed. */
export const searchField = z
  .string({ error: 'Give one name or place id.' })
  .trim()
  .max(LIMITS.searchText, PROBLEMS.request.searchTooLong);

/** In a query, "state=" is the same as no state. */
export const optionalStateField = z.preprocess(
  (value) => value || undefined,
  stateField.optional()
);

/** Nothing has an id that isn't a UUID, so a broken link gets a 404 like any unknown one. */
export const idParams = z.object({ id: uuidField.catch('') });

/** A call's replies, for the OpenAPI description. */
export const replies = (schema, statuses = [200]) => ({
  ...Object.fromEntries(statuses.map((status) => [status, schema])),
  default: errorReplySchema,
});
