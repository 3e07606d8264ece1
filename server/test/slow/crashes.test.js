import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countRows } from '../../database/copy.js';
import { startApi } from '../support/api.js';
import { dumkaToDeoghar, times } from '../support/builders.js';
import { sharedDatabase } from '../support/database.js';
import { startServer, until } from '../support/processes.js';

test('twenty kills during writes lose nothing that was acknowledged', async (t) => {
  const url = await sharedDatabase(t);
  const acknowledged = { routes: [], votes: [], reports: [] };

  const keepWriting = async ({ install }) => {
    for (;;) {
      const { route } = await install().add(dumkaToDeoghar());
      acknowledged.routes.push(route.id);
      acknowledged.votes.push((await install().vote(route, 1)).route.id);
      acknowledged.reports.push((await install().report(route)).report.id);
    }
  };

  for (let kill = 1; kill <= 20; kill += 1) {
    const server = await startServer(t, { DATABASE_URL: url, REQUESTS_PER_MINUTE: 0 });
    const enough = acknowledged.reports.length + 5 + kill;
    const writers = Promise.allSettled(times(8, () => keepWriting(server)));
    await until(() => acknowledged.reports.length >= enough);
    await server.stop('SIGKILL');
    // Each writer was cut off by the network, and none by a refusal.
    for (const { reason } of await writers) assert.match(reason.message, /fetch failed|terminated/);
  }

  const { db, rider } = await startApi(t, { url });
  const { routes } = await rider.board('Dumka');
  const scores = new Map(routes.map(({ id, score }) => [id, score]));
  const reports = await db.selectFrom('reports').select('id').execute();
  const reportIds = new Set(reports.map(({ id }) => id));
  assert.ok(acknowledged.routes.every((id) => scores.has(id)));
  assert.ok(acknowledged.votes.every((id) => scores.get(id) === 1));
  assert.ok(acknowledged.reports.every((id) => reportIds.has(id)));

  // No write was kept by halves.
  assert.equal(await countRows(db, 'routes'), routes.length);
  assert.equal(await countRows(db, 'routeStops'), routes.length * 3);
  assert.equal(await countRows(db, 'votes'), routes.filter(({ score }) => score).length);
});
