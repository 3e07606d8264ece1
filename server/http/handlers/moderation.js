import {
  blocksReplySchema,
  decisionReplySchema,
  hideBodySchema,
  queueReplySchema,
  reportBlockBodySchema,
  routeBlockBodySchema,
  seenSchema,
} from '@local-bus-timetable/rules';

import { blockForReport, blockForRoute, findBlocks, liftBlock } from '../../community/blocks.js';
import { acceptReport, closeReport, hideRoute, restoreRoute } from '../../community/moderation.js';
import { findQueue } from '../../community/queue.js';
import { writeRoutes } from '../../names/spellings.js';
import { idParams, replies } from '../fields.js';
import { forModerators } from '../guards.js';
import { sendJson } from '../send.js';

/** Fastify gives a missing body to its schema as null. */
const orNoBody = (schema) => schema.nullish().transform((body) => body ?? {});

export default async (app, context) => {
  const { db, replyTexts } = context;

  const list = (path, summary, schema, find) =>
    app.get(
      `/moderation/${path}`,
      forModerators(db, { summary, response: replies(schema) }),
      async (request, reply) => sendJson(reply, await replyTexts.list(await find(db)))
    );

  list('queue', 'What needs a moderator', queueReplySchema, findQueue);
  list('blocks', 'The blocks in force, newest first', blocksReplySchema, findBlocks);

  /** `decide` resolves to whether it changed anything, or to what it made, which `describe` tells of. */
  const decision = (path, decide, { describe, ...schema }) =>
    app.post(
      `/moderation/${path}`,
      forModerators(db, { ...schema, params: idParams, response: replies(decisionReplySchema) }),
      async ({ params, body, installId }) => {
        const outcome = await writeRoutes(context, (change) =>
          decide(change, params.id, body, installId)
        );
        return { ok: true, changed: Boolean(outcome), ...(outcome && describe?.(outcome)) };
      }
    );

  decision('routes/:id/hide', hideRoute, {
    summary: 'Hide a route',
    body: orNoBody(hideBodySchema),
  });
  decision('routes/:id/restore', restoreRoute, {
    summary: 'Make a hidden route pending, with no votes or reports',
    body: orNoBody(seenSchema),
  });
  decision('routes/:id/block', blockForRoute, {
    summary: 'Block whoever wrote a route, hid it, or voted for it',
    body: routeBlockBodySchema,
    describe: (block) => ({ block }),
  });
  decision('reports/:id/accept', acceptReport, {
    summary: "Replace a route with a copy that has a report's time",
    body: orNoBody(seenSchema),
    describe: ({ id }) => ({ copyId: id }),
  });
  decision('reports/:id/resolve', (change, id) => closeReport(change, id, 'resolved'), {
    summary: 'Close a report as dealt with',
  });
  decision('reports/:id/dismiss', (change, id) => closeReport(change, id, 'dismissed'), {
    summary: 'Close a report as mistaken',
  });
  decision('reports/:id/block', blockForReport, {
    summary: 'Block whoever wrote a report',
    body: orNoBody(reportBlockBodySchema),
    describe: (block) => ({ block }),
  });
  decision('blocks/:id/lift', liftBlock, { summary: 'Lift a block' });
};
