import { boardReplySchema, isPlaceId, searchReplySchema } from '@local-bus-timetable/rules';
import * as z from 'zod';

import { findBoard } from '../../timetable/boards.js';
import { createJourneyFinder } from '../../timetable/journeys.js';
import { createListFinder } from '../../timetable/lists.js';
import { findSearch } from '../../timetable/search.js';
import { optionalStateField, replies, searchField } from '../fields.js';
import { createListSender, downloadFields } from '../sendList.js';

/** Says that a name is a picked town's. A picked stop is given by its id. */
const kindField = z.literal('city', { error: 'Give "city", or leave this out.' }).optional();

const searchQuerySchema = z.object({
  from: searchField,
  to: searchField,
  fromState: optionalStateField,
  toState: optionalStateField,
  fromKind: kindField,
  toKind: kindField,
  ...downloadFields,
});

const boardQuerySchema = z.object({
  state: optionalStateField,
  kind: kindField,
  stand: z.string().refine(isPlaceId, "Give a stop's id.").optional(),
  maxBytes: z.coerce.number({ error: 'Give a number of bytes.' }).optional(),
  ...downloadFields,
});

export default async (app, { db, replyTexts }) => {
  const sendList = createListSender(db, replyTexts);
  const findList = createListFinder(db);
  const findJourneys = createJourneyFinder(db, replyTexts);
  const serveList = (path, schema, listFor) =>
    app.get(path, { schema }, async (request, reply) =>
      sendList(request, reply, await listFor(request))
    );

  serveList(
    '/routes',
    {
      summary: 'The buses from one place to another',
      querystring: searchQuerySchema,
      response: replies(searchReplySchema),
    },
    ({ query }) => {
      const { from, fromState, fromKind, to, toState, toKind, spellings } = query;
      const names = JSON.stringify([from, fromState, fromKind, to, toState, toKind, spellings]);
      return findList(names, () => findSearch(db, query));
    }
  );

  serveList(
    '/journeys',
    {
      summary: 'The buses from which journeys with one change are worked out',
      querystring: searchQuerySchema,
      response: replies(searchReplySchema),
    },
    ({ query }) => findJourneys(query)
  );

  serveList(
    '/cities/:city/departures',
    {
      summary: 'Every bus that leaves a city',
      params: z.object({ city: searchField }),
      querystring: boardQuerySchema,
      response: replies(boardReplySchema),
    },
    ({ params: { city }, query }) =>
      findList(
        JSON.stringify([
          city,
          query.state,
          query.kind,
          query.spellings,
          query.stand,
          query.maxBytes,
        ]),
        () => findBoard(db, city, query)
      )
  );
};
