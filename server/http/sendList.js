import { timeField } from '@local-bus-timetable/rules';
import { Readable } from 'node:stream';
import * as z from 'zod';

import { createReplyRoom } from './replyRoom.js';
import { encode, encodePieces, encodingFor, sendEncoded, sendUnchanged, tagReply } from './send.js';
import { createCache } from '../cache.js';
import { findChangesSince, findFields, findRoutes } from '../timetable/downloads.js';
import { CURSOR } from '../timetable/pages.js';

const CACHED_BYTES = 16 * 1024 * 1024;
const BYTES_PER_ENTRY = 512;

/** A plain list is sent as it is made, so little of it may be ready. A compressed one is kept whole. */
const PIECE_BYTES = { plain: 16 * 1024, compressed: 400 * 1024 };

const NO_CHANGES_TO_GIVE = Buffer.alloc(0);
const BAD_CURSOR = "Give a page's `next`, as it came.";

/** The query fields that every list takes. */
export const downloadFields = {
  spellings: z.stringbool({ error: 'Give true or false.' }).optional(),
  startAt: timeField.optional(),
  cursor: z.string({ error: BAD_CURSOR }).regex(CURSOR, BAD_CURSOR).optional(),
  // What can't be a version is as good as one that we don't know.
  since: z
    .string()
    .regex(/^[\w.-]{1,100}$/)
    .optional()
    .catch(undefined),
};

/** A small buffer is a view of a larger one, and would keep all of that. */
const copyOf = (bytes) =>
  bytes.length < bytes.buffer.byteLength ? Buffer.from(new Uint8Array(bytes).buffer) : bytes;

export const createListSender = (db, replyTexts) => {
  const cached = createCache(CACHED_BYTES, ({ length }) => length + BYTES_PER_ENTRY);

  const holdFor = createReplyRoom();

  const bodyOf = async (list, { pieces, ...found }, encoding) => {
    const fields = { ...found, ...(await findFields(list)) };
    if (!pieces) return encode(await replyTexts.list(fields), encoding);
    const text = replyTexts.listInPieces(pieces, fields);
    return encoding === 'identity'
      ? Readable.from(text, { objectMode: false })
      : encodePieces(text, encoding);
  };

  const findBody = async (list, { startAt, cursor, since }, encoding) => {
    const isPlain = encoding === 'identity';
    // Plain text is too large to keep, and few riders are at the same cursor.
    const keep = (part, make) =>
      isPlain || cursor
        ? make()
        : cached(`${list.version} ${encoding} ${part}`, async () => copyOf(await make()));

    if (since && !cursor) {
      const body = await keep(`since ${since}`, async () => {
        const changes = await findChangesSince(db, list, since);
        return changes ? bodyOf(list, changes, encoding) : NO_CHANGES_TO_GIVE;
      });
      if (body.length > 0) return body;
    }
    const pieceBytes = isPlain ? PIECE_BYTES.plain : PIECE_BYTES.compressed;
    return keep(startAt, async () =>
      bodyOf(list, await findRoutes(db, list, { startAt, cursor, pieceBytes }), encoding)
    );
  };

  return async (request, reply, list) => {
    if (tagReply(request, reply, list.version) && !request.query.cursor)
      return sendUnchanged(reply);
    const encoding = encodingFor(request);
    const body = await findBody(list, request.query, encoding);
    holdFor(reply.raw, body);
    return sendEncoded(reply, body, encoding);
  };
};
