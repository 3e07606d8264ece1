import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';

import { RequestCounts } from './requestCounts.js';
import { Refusal } from '../refusal.js';

// No upgrade-insecure-requests: on a local network, the web app is opened over plain HTTP.
const CONTENT_SECURITY_POLICY = {
  'default-src': ["'self'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'object-src': ["'none'"],
  'base-uri': ["'self'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

const NO_LIMIT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

export const protect = async (app, { requestsPerMinute }) => {
  // Fastify's plugin for this builds the same headers again on every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    // Browsers ignore these two over plain HTTP, and log an error about it.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  // On a 304 they would be most of the bytes, and a browser keeps those that came with the body.
  app.addHook('onSend', (request, reply, payload, done) =>
    reply.statusCode === 304 ? done() : setSecurityHeaders(request.raw, reply.raw, done)
  );

  // There are no cookies, so another site can do no more through a browser than by itself.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Date', 'ETag', 'Retry-After'],
    maxAge: 86_400,
    strictPreflight: false,
  });
  if (requestsPerMinute === 0) return;

  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: 60_000,
    store: RequestCounts,
    allowList: ({ url }) => url === '/health',
    addHeadersOnExceeding: NO_LIMIT_HEADERS,
    errorResponseBuilder: () => new Refusal(429, 'busy', 'The server is busy. Try again shortly.'),
  });
  // As a hook of the whole app, it comes before the routes' own, and covers unknown paths.
  app.addHook('onRequest', app.rateLimit());
};
