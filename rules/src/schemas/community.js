import * as z from 'zod';

import { PROBLEMS } from '../problems.js';
import { lineField, paragraphField, timeField, uuidField } from './fields.js';
import { routeBodySchema } from './route.js';
import { LIMITS } from '../limits.js';
import { isPlaceId } from '../names.js';

const REPORT_REASONS = ['wrong_time', 'wrong_stop', 'discontinued', 'duplicate', 'other'];

export const BEHIND_A_ROUTE = ['author', 'hiders', 'voters'];

const revisionField = z.int32({ error: 'A revision is a whole number from 1.' }).min(1).optional();

export const voteBodySchema = z.object({
  value: z.literal([1, -1], { error: 'A vote is 1 or -1.' }),
  revision: revisionField,
});

/** A report without a route is feedback about the app. */
export const reportBodySchema = z
  .object({
    id: uuidField.optional(),
    routeId: uuidField.nullable().default(null),
    revision: revisionField,
    reason: z.enum(REPORT_REASONS, { error: PROBLEMS.report.noReason }),
    note: paragraphField(PROBLEMS.note, LIMITS.note)
      .nullish()
      .transform((note) => note ?? ''),
    placeId: z
      .string({ error: PROBLEMS.report.notItsStop })
      .refine(isPlaceId, PROBLEMS.report.notItsStop)
      .nullish(),
    time: timeField.nullish(),
  })
  .refine(({ time, reason }) => !time || reason === 'wrong_time', {
    path: ['time'],
    error: 'Only a report of a wrong time can give the right one.',
  })
  .refine(({ time, placeId }) => !time || placeId, {
    path: ['placeId'],
    error: 'Say which stop this time is for.',
  })
  .refine(({ routeId, reason }) => routeId || reason === 'other', {
    path: ['routeId'],
    error: 'Say which route this report is about.',
  })
  .refine(({ routeId, note }) => routeId || note, {
    path: ['note'],
    error: PROBLEMS.report.noFeedback,
  });

export const announcementBodySchema = z.object({
  id: uuidField.optional(),
  title: lineField(PROBLEMS.noticeTitle, LIMITS.noticeTitle).min(1, PROBLEMS.noticeTitle.missing),
  body: paragraphField(PROBLEMS.noticeBody, LIMITS.noticeBody).min(1, PROBLEMS.noticeBody.missing),
});

/** A route as a moderator saw it. Whatever is left out is not compared. */
export const seenSchema = z.object({
  status: z.enum(['pending', 'verified', 'hidden']).optional(),
  revision: revisionField,
  hiddenBy: z.enum(['votes', 'reports', 'moderator']).nullish(),
  hiddenFor: z.array(z.string()).optional(),
});

/** A new route. If it is a moderator's corrected copy, it `replaces` the original, as `seen`. */
export const submissionBodySchema = routeBodySchema.safeExtend({
  replaces: uuidField.optional(),
  seen: seenSchema.optional(),
});

export const hideBodySchema = seenSchema.extend({ resolvesReports: z.boolean().optional() });

export const reportBlockBodySchema = z.object({ id: uuidField.optional() });

export const routeBlockBodySchema = seenSchema.extend({
  id: uuidField.optional(),
  who: z.enum(BEHIND_A_ROUTE, {
    error: 'Say who is to be blocked: "author", "hiders" or "voters".',
  }),
});
