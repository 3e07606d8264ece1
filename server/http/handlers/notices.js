import {
  announcementBodySchema,
  announcementReplySchema,
  announcementsReplySchema,
  okReplySchema,
} from '@local-bus-timetable/rules';
import * as z from 'zod';

import { listAnnouncements, postAnnouncement } from '../../community/announcements.js';
import { write } from '../../database/write.js';
import { saveToken } from '../../push/tokens.js';
import { replies } from '../fields.js';
import { forInstalls, forModerators } from '../guards.js';
import { sendTagged } from '../send.js';

const NOT_A_TOKEN = 'Send an Expo push token, such as ExponentPushToken[…].';

const tokenBodySchema = z.object(
  { token: z.string({ error: NOT_A_TOKEN }).regex(/^Expo(nent)?PushToken\[[!-Z^-~]{1,200}\]$/) },
  { error: NOT_A_TOKEN }
);

export default async (app, context) => {
  const { db } = context;

  app.get(
    '/announcements',
    { schema: { summary: 'Notices, newest first', response: replies(announcementsReplySchema) } },
    async (request, reply) =>
      sendTagged(request, reply, JSON.stringify({ announcements: await listAnnouncements(db) }))
  );

  app.post(
    '/announcements',
    forModerators(db, {
      summary: 'Post a notice, and push it to those who asked for alerts',
      body: announcementBodySchema,
      response: replies(announcementReplySchema, [200, 201]),
    }),
    async ({ body }, reply) => {
      const { announcement, isNew } = await write(context, (change) =>
        postAnnouncement(change, body)
      );
      return reply.code(isNew ? 201 : 200).send({ announcement });
    }
  );

  app.post(
    '/push-token',
    forInstalls({
      summary: 'Ask for alerts',
      body: tokenBodySchema,
      response: replies(okReplySchema),
    }),
    async ({ body, installId }) => {
      await write(context, (change) => saveToken(change, installId, body.token));
      return { ok: true };
    }
  );
};
