import {
  boardPartReplySchema,
  boardReplySchema,
  cityTarget,
  timeField,
} from '@local-bus-timetable/rules';
import * as z from 'zod';

import { createCache } from '../../cache.js';
import { tagOf } from '../../timetable/boardParts.js';
import { createBoards } from '../../timetable/boards.js';
import { choicesOf, findMeanings } from '../../timetable/meanings.js';
import { optionalStateField, replies, searchField } from '../fields.js';
import { encode, encodingFor, sendEncoded, sendTagged, sendUnchanged, tagReply } from '../send.js';

const CACHED_BYTES = 24 * 1024 * 1024;
const BYTES_PER_ENTRY = 1024;

const schema = {
  summary: 'Every bus that leaves a city',
  description: 'With `at`, a large board gives its next departures and a list of its parts.',
  params: z.object({ city: searchField }),
  querystring: z.object({
    state: optionalStateField,
    at: timeField.optional(),
    part: z.string({ error: "Give one part's name." }).max(40).optional(),
  }),
  response: replies(z.union([boardReplySchema, boardPartReplySchema])),
};

export default async (app, { db, lists }) => {
  const boards = createBoards(db);
  const cached = createCache(CACHED_BYTES, (bytes) => bytes.length + BYTES_PER_ENTRY);

  const answerFor = async (city, { at, part }) => {
    const { version } = city;
    if (part) return { ...(await boards.part(city, part)), version };
    const board = await (at ? boards.startingAt(city, at) : boards.whole(city));
    return { ...board, from: cityTarget(city), version };
  };

  const answerWithoutCity = (meanings, { part }) => {
    if (part) return { documents: [], tag: tagOf([]), version: '' };
    const choices = meanings.length > 0 ? choicesOf(meanings, 'departureCount') : undefined;
    return { documents: [], from: null, choices };
  };

  app.get('/cities/:city/departures', { schema }, async (request, reply) => {
    const { params, query } = request;
    const meanings = await findMeanings(db, params.city, query.state);
    if (meanings.length !== 1) {
      return sendTagged(request, reply, await lists.list(answerWithoutCity(meanings, query)));
    }

    const [city] = meanings;
    const tag = query.part ? `${city.version}.part` : city.version;
    if (tagReply(request, reply, tag)) return sendUnchanged(reply);

    const encoding = encodingFor(request);
    const key = JSON.stringify([city.cityNumber, city.version, query.at, query.part, encoding]);
    const bytes = await cached(key, async () =>
      encode(await lists.list(await answerFor(city, query)), encoding)
    );
    return sendEncoded(reply, bytes, encoding);
  });
};
