import { negotiate } from '@fastify/accept-negotiator';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';

import { shortHash } from '../hash.js';

const brotliAt = (quality) => ({ params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality } });

export const COMPRESSION = {
  encodings: ['br', 'gzip'],
  brotliOptions: brotliAt(4),
  zlibOptions: { level: 6 },
  // All that the app asks for is below this. Compressing it at once costs less than a stream does.
  syncThreshold: 256 * 1024,
};

const ENCODERS = {
  br: (text) => zlib.brotliCompressSync(text, COMPRESSION.brotliOptions),
  gzip: (text) => zlib.gzipSync(text, COMPRESSION.zlibOptions),
  identity: (text) => Buffer.from(text),
};

/** Large buffers, so that a long list makes few trips to the other thread. */
const LARGE_BUFFERS = { chunkSize: 256 * 1024, highWaterMark: 2 * 1024 * 1024 };

const STREAM_ENCODERS = {
  br: () => zlib.createBrotliCompress({ ...brotliAt(2), ...LARGE_BUFFERS }),
  gzip: () => zlib.createGzip({ level: 3, ...LARGE_BUFFERS }),
  identity: () => new PassThrough(),
};

export const encodingFor = (request) =>
  negotiate(request.headers['accept-encoding'] ?? '', COMPRESSION.encodings) ?? 'identity';

export const encode = (text, encoding) => ENCODERS[encoding](text);

/** For text of any size: lightly, and on another thread while the next piece is being made. */
export const encodePieces = (pieces, encoding) =>
  pipeline(pieces, STREAM_ENCODERS[encoding](), async (chunks) =>
    Buffer.concat(await chunks.toArray())
  );

/** Sends what is already JSON. */
export const sendJson = (reply, json) => reply.type('application/json; charset=utf-8').send(json);

export const sendEncoded = (reply, bytes, encoding) =>
  sendJson(encoding === 'identity' ? reply : reply.header('content-encoding', encoding), bytes);

/** Gives the reply its ETag, and says whether the client already has that answer. */
export const tagReply = (request, reply, tag) => {
  reply.headers({ etag: `W/"${tag}"`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  return (request.headers['if-none-match'] ?? '').split(/[\s,"]+/).includes(tag);
};

export const sendUnchanged = (reply) => reply.code(304).send();

/** Sends JSON under an ETag of its content. */
export const sendTagged = (request, reply, json) => {
  const bytes = Buffer.from(json);
  return tagReply(request, reply, shortHash(bytes, 16))
    ? sendUnchanged(reply)
    : sendJson(reply, bytes);
};
