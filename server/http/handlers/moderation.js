import { okReplySchema, queueReplySchema } from '@local-bus-timetable/rules';

import { closeReport, findQueue, hideRoute, restoreRoute } from '../../community/moderation.js';
import { write } from '../../database/write.js';
import { idParams, replies } from '../fields.js';
import { forModerators } from '../guards.js';
import { sendJson } from '../send.js';

export default async (app, context) => {
  const { db, lists } = context;

  app.get(
    '/moderation/queue',
    forModerators(db, { summary: 'What needs a moderator', response: replies(queueReplySchema) }),
    async (request, reply) => sendJson(reply, await lists.list(await findQueue(db)))
  );

  const action = (path, summary, act) =>
    app.post(
      `/moderation/${path}`,
      forModerators(db, { summary, params: idParams, response: replies(okReplySchema) }),
      async ({ params }) => {
        await write(context, (change) => act(change, params.id));
        return { ok: true };
      }
    );

  action('routes/:id/hide', 'Hide a route', hideRoute);
  action('routes/:id/restore', 'Make a route pending, with no votes or reports', restoreRoute);
  action('reports/:id/resolve', 'Close a report as dealt with', (change, id) =>
    closeReport(change, id, 'resolved')
  );
  action('reports/:id/dismiss', 'Close a report as mistaken', (change, id) =>
    closeReport(change, id, 'dismissed')
  );
};
