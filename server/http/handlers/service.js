import { configReplySchema, okReplySchema } from '@local-bus-timetable/rules';

import { findAppVersions } from '../../community/appVersions.js';
import { isModerator } from '../../community/moderators.js';
import { unavailable } from '../../refusal.js';
import { replies } from '../fields.js';
import { forAnyone } from '../guards.js';

export default async (app, { db, health, isDemo }) => {
  app.get(
    '/health',
    { schema: { summary: 'Whether the database works', response: replies(okReplySchema) } },
    async () => {
      if (!(await health.isWell())) throw unavailable();
      return { ok: true };
    }
  );

  app.get(
    '/config',
    forAnyone({
      summary: "The app's versions, and who asks",
      response: replies(configReplySchema),
    }),
    async ({ installId }) => ({
      ...(await findAppVersions(db)),
      isModerator: await isModerator(db, installId),
      isDemo,
    })
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
};
