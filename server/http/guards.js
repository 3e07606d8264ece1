// Route options that say who may make a call.

import { uuidField } from '@local-bus-timetable/rules';

import { requireModerator } from '../community/access.js';
import { Refusal } from '../refusal.js';

const readInstallId = (request, reply) => {
  request.installId = uuidField.safeParse(request.headers['x-install-id']).data ?? null;
  reply.header('cache-control', 'no-store');
};

const requireInstallId = (request, reply) => {
  readInstallId(request, reply);
  if (request.installId) return;
  const message = "X-Install-Id: Send this install's ID, as a UUID.";
  throw new Refusal(400, 'bad_input', message, 'X-Install-Id');
};

/** The answer depends on who asks, but anyone may. */
export const forAnyone = (schema) => ({
  schema: { ...schema, security: [{}, { installId: [] }] },
  onRequest: async (request, reply) => readInstallId(request, reply),
});

export const forInstalls = (schema) => ({
  schema: { ...schema, security: [{ installId: [] }] },
  onRequest: async (request, reply) => requireInstallId(request, reply),
});

export const forModerators = (db, schema) => ({
  ...forInstalls(schema),
  onRequest: async (request, reply) => {
    requireInstallId(request, reply);
    await requireModerator(db, request.installId);
  },
});
