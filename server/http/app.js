import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { DAILY_LIMITS, LIMITS } from '@local-bus-timetable/rules';
import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { createContribute } from './addressLimits.js';
import { clientErrorHandler, errorHandler, validatorCompiler } from './errors.js';
import contributions from './handlers/contributions.js';
import lists from './handlers/lists.js';
import moderation from './handlers/moderation.js';
import names from './handlers/names.js';
import notices from './handlers/notices.js';
import policies from './handlers/policies.js';
import routes from './handlers/routes.js';
import service from './handlers/service.js';
import { protect } from './protection.js';
import { COMPRESSION } from './send.js';
import { serveWebApp, WEB_APP_FOLDER } from './web.js';
import { watchHealth } from '../database/health.js';
import { logError } from '../log.js';
import { badInput } from '../refusal.js';
import suggestions from './handlers/suggestions.js';
import { createReplyTexts } from '../timetable/replyTexts.js';
import { VERSION } from '../version.js';

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Local Bus Timetable', version: VERSION },
  components: {
    securitySchemes: { installId: { type: 'apiKey', in: 'header', name: 'X-Install-Id' } },
  },
};

/** Every body is JSON, whatever its Content-Type says, and an empty one is no body. */
const parseBody = async (request, text) => {
  try {
    return text.trim() ? JSON.parse(text.trim()) : undefined;
  } catch {
    throw badInput([], 'The body is not valid JSON.');
  }
};

/** The API and the web app. The caller opens and closes `db`. */
export const buildApp = async ({
  db,
  clock = Date.now,
  log = logError,
  health = watchHealth(db, log),
  isDemo = false,
  contact,
  requestsPerMinute = 0,
  routesPerDay = DAILY_LIMITS.route,
  trustProxy = false,
  requestTimeout = 30_000,
  webAppFolder = WEB_APP_FOLDER,
}) => {
  const app = Fastify({
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout,
    connectionTimeout: 120_000,
    http: { headersTimeout: requestTimeout, connectionsCheckingInterval: requestTimeout / 6 },
    // A long name gets our own message, however many bytes its letters take.
    routerOptions: { maxParamLength: 16_384 },
    return503OnClosing: false,
    frameworkErrors: errorHandler(log),
    clientErrorHandler,
  });
  app.decorateRequest('installId', null);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, parseBody);
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas describe the API, and the tests hold replies to them.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(errorHandler(log));
  app.addHook('onError', async (request, reply, error) => health.noteError(error));

  await protect(app, { requestsPerMinute });
  await app.register(compress, { ...COMPRESSION, globalDecompression: false });
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  await serveWebApp(app, webAppFolder);

  const context = {
    db,
    clock,
    health,
    isDemo,
    contact,
    routesPerDay,
    replyTexts: createReplyTexts(db),
    contribute: createContribute({ db, clock }, { isLimited: requestsPerMinute > 0 }),
  };
  const subjects = [
    service,
    routes,
    lists,
    contributions,
    moderation,
    names,
    notices,
    policies,
    suggestions,
  ];
  for (const subject of subjects) app.register(subject, context);
  await app.ready();
  return app;
};
