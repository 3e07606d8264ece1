import { negotiate } from '@fastify/accept-negotiator';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { shortHash } from '../hash.js';

export const COMPRESSION = {
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 4 } },
  zlibOptions: { level: 6 },
};

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const ENCODERS = {
  br: (text) => brotli(text, COMPRESSION.brotliOptions),
  gzip: (text) => gzip(text, COMPRESSION.zlibOptions),
  identity: async (text) => Buffer.from(text),
};

export const encodingFor = (request) =>
  negotiate(request.headers['accept-encoding'] ?? '', COMPRESSION.encodings) ?? 'identity';

export const encode = (text, encoding) => ENCODERS[encoding](text);

/** Sends what is already JSON. */
export const sendJson = (reply, json) => reply.type('application/json; charset=utf-8').send(json);

export const sendEncoded = (reply, bytes, encoding) =>
  sendJson(encoding === 'identity' ? reply : reply.header('content-encoding', encoding), bytes);

/** Gives the reply its ETag, and says whether the client already has that answer. */
export const tagReply = (request, reply, tag) => {
  reply.headers({ etag: `W/"${tag}"`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  return request.headers['if-none-match']?.includes(tag) ?? false;
};

export const sendUnchanged = (reply) => reply.code(304).send();

/** Sends JSON under an ETag of its content. */
export const sendTagged = (request, reply, json) =>
  tagReply(request, reply, shortHash(json, 16)) ? sendUnchanged(reply) : sendJson(reply, json);
