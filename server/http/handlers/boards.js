import {
  boardPartReplySchema,
  boardReplySchema,
  cityTarget,
  timeField,
} from '@local-bus-timetable/rules';
import * as z from 'zod';

import { createCache } from '../../cache.js';
import { tagOf } from '../../timetable/boardParts.js';
import { createBoards, pagesOfBoard } from '../../timetable/boards.js';
import { choicesOf, findMeanings } from '../../timetable/meanings.js';
import { optionalStateField, replies, searchField } from '../fields.js';
import {
  encode,
  encodePieces,
  encodingFor,
  sendEncoded,
  sendTagged,
  sendUnchanged,
  tagReply,
} from '../send.js';

const CACHED_BYTES = 8 * 1024 * 1024;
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
  // A buffer can be a view of a larger one, and keeps all of that.
  const cached = createCache(CACHED_BYTES, ({ buffer }) => buffer.byteLength + BYTES_PER_ENTRY);

  const buildReply = async (city, { at, part }, encoding) => {
    const { version } = city;
    const from = cityTarget(city);
    if (!at && !part) {
      return encodePieces(lists.listInPieces(pagesOfBoard(db, city), { from, version }), encoding);
    }
    const answer = part
      ? await boards.part(city, part)
      : { ...(await boards.startingAt(city, at)), from };
    return encode(await lists.list({ ...answer, version }), encoding);
  };

  const answerWithoutCity = (meanings, { part }) => {
    if (part) return { tag: tagOf([]), version: '' };
    const choices = meanings.length > 0 ? choicesOf(meanings, 'departureCount') : undefined;
    return { from: null, choices };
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
    const bytes = await cached(key, () => buildReply(city, query, encoding));
    return sendEncoded(reply, bytes, encoding);
  });
};
