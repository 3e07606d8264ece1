import { normalizeName, suggestionsReplySchema } from '@local-bus-timetable/rules';
import * as z from 'zod';

import { createDirectory } from '../../suggestions/directory.js';
import { replies } from '../fields.js';

const MAX_PLACES = 15;
const MAX_CITIES = 50;

const describe = (summary, description) => ({
  schema: {
    summary,
    description,
    querystring: z.object({ q: z.string({ error: 'Give one text to look for.' }).default('') }),
    response: replies(suggestionsReplySchema),
  },
});

const PLACES = describe(
  'Cities and stops, however their names are typed',
  '`buses` counts those that call there. It is 0 for a town that no route uses yet.'
);

const CITIES = describe(
  'Cities that buses leave from',
  '`buses` counts departures. Without `q`, the busiest cities are given.'
);

export default async (app, { db }) => {
  const directory = createDirectory(db);

  // Filled behind the start, not before it. If that fails, the first request tries again.
  let filling;
  app.addHook('onListen', async () => {
    filling = Promise.allSettled([directory.catchUp()]);
  });
  app.addHook('onClose', async () => filling);

  app.get('/places', PLACES, async ({ query: { q } }) => ({
    suggestions: await directory.suggestPlaces(q, MAX_PLACES),
  }));

  app.get('/cities', CITIES, async ({ query: { q } }) => ({
    suggestions: await (normalizeName(q)
      ? directory.suggestBoards(q, MAX_CITIES)
      : directory.busiestBoards(MAX_CITIES)),
  }));
};
