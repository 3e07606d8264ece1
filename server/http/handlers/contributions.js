import {
  contributionsReplySchema,
  limitsReplySchema,
  reportBodySchema,
  reportReplySchema,
} from '@local-bus-timetable/rules';

import { findRoutesLeft } from '../../community/dailyLimits.js';
import { fileReport } from '../../community/reports.js';
import { findContributions } from '../../community/submissions.js';
import { replies } from '../fields.js';
import { forInstalls } from '../guards.js';
import { sendJson } from '../send.js';

export default async (app, { db, replyTexts, clock, routesPerDay, contribute }) => {
  app.post(
    '/reports',
    forInstalls({
      summary: 'Report a route or, without one, send feedback',
      body: reportBodySchema,
      response: replies(reportReplySchema, [200, 201]),
    }),
    async (request, reply) => {
      const { report, isNew } = await contribute(request, (change) =>
        fileReport(change, request.installId, request.body)
      );
      return reply.code(isNew ? 201 : 200).send({ report });
    }
  );

  app.get(
    '/me/contributions',
    forInstalls({
      summary: "One's own routes and reports, newest first",
      response: replies(contributionsReplySchema),
    }),
    async ({ installId }, reply) =>
      sendJson(reply, await replyTexts.list(await findContributions(db, installId)))
  );

  app.get(
    '/me/limits',
    forInstalls({
      summary: 'How many more routes one may add today',
      response: replies(limitsReplySchema),
    }),
    async ({ installId }) => ({
      routesLeft: await findRoutesLeft(db, installId, clock(), routesPerDay),
      routesPerDay,
    })
  );
};
