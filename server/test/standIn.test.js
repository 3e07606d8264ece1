import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { dumkaToDeoghar } from './support/builders.js';
import { createInstall } from './support/client.js';
import { sendTo, until } from './support/processes.js';
import { startStandIn } from './support/standIn.js';

test('the stand-in loses requests and replies, holds calls, and refuses them', async (t) => {
  const standIn = await startStandIn();
  t.after(standIn.close);
  const rider = createInstall(sendTo(standIn.url));
  const route = dumkaToDeoghar();
  const oneAdd = (kind, more) => ({ method: 'POST', path: '^/routes$', times: 1, kind, ...more });
  standIn.faults({
    faults: [
      oneAdd('dropRequest'),
      oneAdd('status', { status: 429 }),
      oneAdd('dropReply'),
      oneAdd('hold'),
    ],
  });

  await assert.rejects(rider.add(route));
  assert.equal((await rider.add(route)).error.code, 'daily_limit');
  assert.equal((await rider.open(route)).status, 404);
  await assert.rejects(rider.add(route));
  const held = rider.add(route);
  await until(() => standIn.log().at(-1).fault === 'hold');
  standIn.release();
  assert.equal((await held).status, 200);
  assert.deepEqual(
    standIn.log().map(({ fault, status }) => `${fault} ${status}`),
    ['dropRequest null', 'status 429', 'null 404', 'dropReply 201', 'hold 200']
  );
});

test('in its own process, the stand-in is steered over HTTP and ends with its stdin', async (t) => {
  const script = fileURLToPath(new URL('support/standInProcess.js', import.meta.url));
  const child = spawn(process.execPath, [script]);
  t.after(() => child.kill());
  const [url] = await once(createInterface(child.stdout), 'line');
  const control = (name, body) =>
    fetch(`${url}/stand-in/${name}`, { method: 'POST', body: JSON.stringify(body) });
  const rider = createInstall(sendTo(url));

  await control('clock', { now: Date.parse('2030-05-01T00:00:00Z') });
  await control('seed', { routes: [{ body: dumkaToDeoghar(), upVotes: 3 }] });
  await control('moderator', { installId: rider.id });
  await control('versions', { min: '2.0.0', latest: '2.1.0' });
  const [{ status, updatedAt }] = (await rider.board('Dumka')).routes;
  const { isModerator, minVersion } = await rider.get('/config');
  assert.deepEqual(
    [status, updatedAt.slice(0, 10), isModerator, minVersion],
    ['verified', '2030-05-01', true, '2.0.0']
  );

  await control('faults', { faults: [{ kind: 'html' }] });
  assert.match(await (await fetch(`${url}/config`)).text(), /Sign in/);
  await control('reset');
  assert.deepEqual(await (await fetch(`${url}/stand-in/log`)).json(), []);
  assert.equal((await rider.board('Dumka')).from, null);
  child.stdin.end();
  assert.deepEqual(await once(child, 'exit'), [0, null]);
});
