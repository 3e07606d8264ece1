import { assertNoInstallId, createInstall } from './client.js';
import { atEnd, privateDatabase } from './database.js';
import { addModerator } from '../../community/moderators.js';
import { openDatabase } from '../../database/open.js';
import { buildApp } from '../../http/app.js';
import { seedRoutes } from '../../timetable/seed.js';

export const NOON_IN_INDIA = Date.parse('2027-01-04T12:00:00+05:30');

/** The real app in this process, on an empty database, with a clock that the test moves. */
export const startApi = async (t, { url, ...options } = {}) => {
  const db = await openDatabase(url ?? (await privateDatabase(t)));
  const api = { db, now: NOON_IN_INDIA, logged: [] };
  api.clock = () => api.now;
  api.log = (line) => api.logged.push(line);
  api.app = await buildApp({ db, clock: api.clock, log: api.log, ...options });
  atEnd(t, async () => {
    await api.app.close();
    await db.destroy();
    assertNoInstallId(api.logged.join('\n'));
  });

  const send = async (request) => {
    const { statusCode, headers, body } = await api.app.inject(request);
    return { status: statusCode, headers, text: body };
  };
  api.install = (id, remoteAddress) =>
    createInstall((request) => send({ ...request, remoteAddress }), id);
  api.rider = api.install();
  api.moderator = async () => {
    const install = api.install();
    await addModerator(db, install.id);
    return install;
  };
  /** Takes route bodies, or samples with votes, and gives back what it took. */
  api.seed = async (...routes) => {
    const samples = routes.map((route) => (route.body ? route : { body: route }));
    await seedRoutes(api, samples);
    return samples.map(({ body }) => body);
  };
  return api;
};
