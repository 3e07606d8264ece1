import * as z from 'zod';

import { PROBLEMS } from '../problems.js';
import { lineField, paragraphField, uuidField } from './fields.js';
import { routeBodySchema } from './route.js';
import { LIMITS } from '../limits.js';

const REPORT_REASONS = ['wrong_time', 'wrong_stop', 'discontinued', 'duplicate', 'other'];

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

/** A new route. If it is a moderator's corrected copy, it `replaces` the original. */
export const submissionBodySchema = routeBodySchema.safeExtend({ replaces: uuidField.optional() });

export const hideBodySchema = z.object({
  status: z.enum(['pending', 'verified', 'hidden']).optional(),
});

export const reportBlockBodySchema = z.object({ id: uuidField.optional() });

export const routeBlockBodySchema = reportBlockBodySchema.extend({
  who: z.enum(['author', 'hiders'], { error: 'Say who is to be blocked: "author" or "hiders".' }),
});
