import { timeField } from '@local-bus-timetable/rules';
import { Readable } from 'node:stream';
import * as z from 'zod';

import { encode, encodePieces, encodingFor, sendEncoded, sendUnchanged, tagReply } from './send.js';
import { createCache } from '../cache.js';
import { download } from '../timetable/downloads.js';
import { CURSOR } from '../timetable/pages.js';

const CACHED_BYTES = 16 * 1024 * 1024;
const BYTES_PER_ENTRY = 512;
const BAD_CURSOR = "Give a page's `next`, as it came.";

/** The query fields that every list takes. */
export const downloadFields = {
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

  const bodyOf = async (list, query, encoding) => {
    const { pieces, ...fields } = await download(db, list, query);
    if (!pieces) return encode(await replyTexts.list(fields), encoding);
    const text = replyTexts.listInPieces(pieces, fields);
    return encoding === 'identity'
      ? Readable.from(text, { objectMode: false })
      : encodePieces(text, encoding);
  };

  return async (request, reply, list) => {
    const { startAt, cursor, since } = request.query;
    if (tagReply(request, reply, list.version) && !cursor) return sendUnchanged(reply);

    const encoding = encodingFor(request);
    const make = () => bodyOf(list, request.query, encoding);
    // Plain text is too large to keep, and few riders are at the same cursor.
    if (encoding === 'identity' || cursor) return sendEncoded(reply, await make(), encoding);
    const key = `${list.version} ${encoding} ${startAt} ${since}`;
    return sendEncoded(reply, await cached(key, async () => copyOf(await make())), encoding);
  };
};
