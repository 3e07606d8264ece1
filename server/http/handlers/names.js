import {
  decisionReplySchema,
  nameChangeBodySchema,
  nameChangeReplySchema,
  namePreviewBodySchema,
  pairsReplySchema,
  partingBodySchema,
} from '@local-bus-timetable/rules';

import { write } from '../../database/write.js';
import { changeName } from '../../names/change.js';
import { findPairs, partTowns } from '../../names/pairs.js';
import { planChange } from '../../names/plan.js';
import { findSoundsToJoin, settleSpellings, writeRoutes } from '../../names/spellings.js';
import { replies } from '../fields.js';
import { forModerators } from '../guards.js';

export default async (app, context) => {
  // An upgrade, or a load that was cut short, leaves this to do. If it fails, the next write does it.
  app.addHook('onReady', async () => {
    if ((await findSoundsToJoin(context.db)).length > 0)
      await write(context, settleSpellings).catch(context.health.noteError);
  });

  const serve = (path, summary, body, act) =>
    app.post(
      path,
      forModerators(context.db, {
        summary,
        body,
        response: replies(nameChangeReplySchema),
      }),
      async (request) => {
        const { isMerge, from, to, buses, repeatedOn } = await act(request.body);
        return { isMerge, from, to, buses, repeatedOn };
      }
    );

  serve(
    '/moderation/names/preview',
    'What a rename or a merge would do',
    namePreviewBodySchema,
    (body) => planChange(context.db, body)
  );
  serve(
    '/moderation/names',
    'Rename a place or a city, or merge it into another',
    nameChangeBodySchema,
    (body) => writeRoutes(context, (change) => changeName(change, body))
  );

  app.get(
    '/moderation/spellings',
    forModerators(context.db, {
      summary: 'The spellings that count as one town, busiest first',
      response: replies(pairsReplySchema),
    }),
    async () => ({ pairs: await findPairs(context.db) })
  );

  app.post(
    '/moderation/spellings/part',
    forModerators(context.db, {
      summary: 'Say that two spellings are different towns',
      body: partingBodySchema,
      response: replies(decisionReplySchema),
    }),
    async ({ body }) => ({
      ok: true,
      changed: await writeRoutes(context, (change) => partTowns(change, body)),
    })
  );
};
