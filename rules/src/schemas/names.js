import * as z from 'zod';

import { stateField } from './fields.js';
import { suggestionSchema, targetSchema } from './replies.js';
import { newPlaceSchema } from './route.js';
import { LIMITS } from '../limits.js';
import { cityKey } from '../names.js';
import { PROBLEMS } from '../problems.js';

const kindField = z.enum(['city', 'stop'], { error: 'Say "city" or "stop".' });

/** A city is named by its `city`, whatever its `name` says. */
const asMeant = (place) => (place.kind === 'city' ? { ...place, name: place.city } : place);

// A stored name may be older than today's rules, which is a good reason to change it.
const storedName = z.string({ error: 'Give the name as it is stored.' }).max(LIMITS.searchText);

export const newNameSchema = newPlaceSchema.extend({ kind: kindField }).transform(asMeant);

/** The body of POST /moderation/names. */
export const nameChangeBodySchema = z.object(
  {
    from: newPlaceSchema
      .extend({ kind: kindField, name: storedName, city: storedName })
      .transform(asMeant),
    to: newNameSchema,
    isMerge: z.boolean({ error: 'Give true or false.' }).default(false),
  },
  { error: 'Send `from` and `to` as a JSON object.' }
);

/** Only the preview refuses this: after a lost reply, the change itself may be a repeat. */
export const namePreviewBodySchema = nameChangeBodySchema.refine(
  ({ from, to }) => ['name', 'city', 'state'].some((field) => from[field] !== to[field]),
  PROBLEMS.names.unchanged
);

/** `repeatedOn` has the ids of some routes that would call at one stop twice, which forbids it. */
export const nameChangeReplySchema = z.object({
  isMerge: z.boolean(),
  from: targetSchema,
  to: targetSchema,
  buses: z.int(),
  repeatedOn: z.array(z.string()),
});

const storedCity = z.object(
  { city: storedName, state: stateField },
  { error: 'Give its `city` and `state`.' }
);

/** The body of POST /moderation/spellings/part. */
export const partingBodySchema = z
  .object(
    { town: storedCity, spelling: storedCity },
    { error: 'Send `town` and `spelling` as a JSON object.' }
  )
  .refine(({ town, spelling }) => cityKey(town) !== cityKey(spelling), 'Give two different names.');

export const pairsReplySchema = z.object({
  pairs: z.array(z.object({ town: suggestionSchema, spelling: suggestionSchema })),
});
