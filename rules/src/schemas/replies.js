// What the server answers. The phone checks replies against these before it saves anything.

import * as z from 'zod';

import { BEHIND_A_ROUTE } from './community.js';
import { timeField } from './fields.js';
import { EVERY_DAY } from '../serviceDays.js';
import { DOUBTS } from '../trust.js';

const citySchema = z.object({ city: z.string(), state: z.string() });

export const placeSchema = citySchema.extend({
  id: z.string(),
  name: z.string(),
  /** All those of a town that has several, with the one to show first. */
  spellings: z.array(z.string()).min(1).optional(),
  /** The stops and the towns that became this stop, and the towns that became its own. */
  movedFrom: z.array(z.union([z.object({ id: z.string() }), citySchema])).optional(),
  cityMovedFrom: z.array(citySchema).optional(),
});

export const targetSchema = placeSchema
  .omit({ movedFrom: true, cityMovedFrom: true })
  .partial({ id: true })
  .extend({ kind: z.enum(['city', 'stop']) });

export const suggestionSchema = targetSchema.extend({
  buses: z.int(),
  otherName: z.string().optional(),
});

export const suggestionsReplySchema = z.object({ suggestions: z.array(suggestionSchema) });

export const routeSchema = z.object({
  id: z.string(),
  operatorName: z.string().nullable(),
  daysOfService: z.int().min(1).max(EVERY_DAY),
  status: z.enum(['pending', 'verified', 'hidden']),
  score: z.int(),
  upVotes: z.int(),
  downVotes: z.int(),
  revision: z.int(),
  updatedAt: z.string(),
  stops: z
    .array(
      z.object({
        placeId: z.string(),
        time: timeField,
        dayOffset: z.int(),
        isUntimed: z.literal(true).optional(),
      })
    )
    .min(2),
  /** The day of its latest up vote. */
  confirmedOn: z.string().optional(),
  /** By reason, how many riders have a report open. */
  doubts: z.partialRecord(z.enum(DOUBTS), z.int()).optional(),
  /** For a corrected copy, the id of the first route in its line. */
  originalId: z.string().optional(),
  /** Why it is hidden, for its author and moderators: report reasons, "blocked" or "replaced". */
  hiddenBy: z.enum(['votes', 'reports', 'moderator']).nullish(),
  hiddenFor: z.array(z.string()).optional(),
  /** The corrected copy, or the original, that is in its place. */
  replacedBy: z.string().optional(),
});

const listSchema = z.object({ routes: z.array(routeSchema), places: z.array(placeSchema) });

/**
 * A list that can be downloaded in pages, which have `total` and perhaps `next`, or as what has
 * changed, which has `since`, `votes` and `goneIds`.
 */
const downloadSchema = listSchema.extend({
  version: z.string(),
  total: z.int().optional(),
  next: z.string().optional(),
  since: z.string().optional(),
  votes: z
    .array(
      routeSchema.pick({
        id: true,
        status: true,
        upVotes: true,
        downVotes: true,
        confirmedOn: true,
        doubts: true,
      })
    )
    .optional(),
  goneIds: z.array(z.string()).optional(),
  /** With `spellings`: what became of the stops that were moved out of its towns. */
  movedPlaces: z.array(placeSchema).optional(),
  /** For a caller that asked for the exact names: the searches with buses under other spellings. */
  twins: z.array(z.object({ from: targetSchema, to: targetSchema.nullable() })).optional(),
});

/** `from` and `to` are what the names were taken to mean, or null for a name with no one meaning. */
export const searchReplySchema = downloadSchema.extend({
  from: targetSchema.nullable(),
  to: targetSchema.nullable(),
  choices: z.array(suggestionSchema).optional(),
  choicesFor: z.enum(['from', 'to']).optional(),
  moreFromOtherStops: z.int().optional(),
});

export const boardReplySchema = downloadSchema.extend({
  from: targetSchema.nullable(),
  choices: z.array(suggestionSchema).optional(),
  /** In place of the buses of a board that is over `maxBytes`. */
  tooLarge: z
    .object({
      buses: z.int(),
      bytes: z.int(),
      stands: z.array(z.object({ id: z.string(), name: z.string(), buses: z.int() })),
    })
    .optional(),
});

const blockableField = z.array(z.enum(BEHIND_A_ROUTE));

export const detailReplySchema = z.object({
  route: routeSchema,
  places: z.array(placeSchema),
  isMine: z.boolean(),
  myVote: z.literal([1, -1]).nullable(),
  /** After an edit: how many votes it cleared. */
  clearedVotes: z.int().optional(),
  /** For the author of a pending route: the time that riders report. */
  rightTime: z.object({ placeId: z.string(), time: timeField }).optional(),
  /** For a moderator: those behind it who can be blocked. */
  blockable: blockableField.optional(),
});

export const reportSchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  reason: z.string(),
  note: z.string(),
  placeId: z.string().optional(),
  time: timeField.optional(),
  status: z.enum(['open', 'resolved', 'dismissed']),
  createdAt: z.string(),
});

export const reportReplySchema = z.object({ report: reportSchema });

export const contributionsReplySchema = listSchema.extend({ reports: z.array(reportSchema) });

export const queueReplySchema = listSchema.extend({
  routes: z.array(
    routeSchema.extend({
      hasAuthor: z.boolean(),
      blockable: blockableField,
      behind: z.object({ installs: z.int(), hidIt: z.boolean(), otherRoutesHidden: z.int() }),
    })
  ),
  reports: z.array(
    reportSchema.extend({
      isBeforeEdit: z.boolean(),
      /** For an appeal: the block that its sender is under. */
      block: z.object({ id: z.string(), number: z.int() }).optional(),
    })
  ),
});

const blockSchema = z.object({
  id: z.string(),
  number: z.int(),
  who: z.enum([...BEHIND_A_ROUTE, 'reporter']),
  routeId: z.string().nullable(),
  /** Of the report that it was made from. */
  reason: z.string().nullable(),
  note: z.string().nullable(),
  installs: z.int(),
  routesHidden: z.int(),
  routesRestored: z.int(),
  createdAt: z.string(),
});

export const blocksReplySchema = listSchema.extend({ blocks: z.array(blockSchema) });

export const decisionReplySchema = z.object({
  ok: z.literal(true),
  changed: z.boolean(),
  block: blockSchema.optional(),
  copyId: z.string().optional(),
});

export const announcementSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
});

export const announcementReplySchema = z.object({ announcement: announcementSchema });

export const announcementsReplySchema = z.object({ announcements: z.array(announcementSchema) });

export const configReplySchema = z.object({
  minVersion: z.string(),
  latestVersion: z.string(),
  isModerator: z.boolean(),
  isDemo: z.boolean(),
});

export const limitsReplySchema = z.object({
  routesLeft: z.int(),
  routesPerDay: z.int().optional(),
});

export const okReplySchema = z.object({ ok: z.literal(true) });

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    problem: z.string().optional(),
  }),
});
