// Route options that say who may make a call.

import { PROBLEMS, uuidField } from '@local-bus-timetable/rules';

import { isModerator } from '../community/moderators.js';
import { forbidden, Refusal } from '../refusal.js';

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
    if (!(await isModerator(db, request.installId))) {
      throw forbidden('not_moderator', PROBLEMS.request.notModerator);
    }
  },
});
