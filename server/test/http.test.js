import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { startApi } from './support/api.js';
import { dumkaToDeoghar } from './support/builders.js';
import { scratchFolder } from './support/database.js';

const PAGE = '<!doctype html><title>Buses</title>';
const SCRIPT = `/js/index-${'a'.repeat(32)}.js`;

const startWithWebApp = (t) => {
  const webAppFolder = scratchFolder(t);
  mkdirSync(join(webAppFolder, 'js'));
  writeFileSync(join(webAppFolder, 'index.html'), PAGE);
  writeFileSync(join(webAppFolder, SCRIPT), 'plain');
  writeFileSync(join(webAppFolder, `${SCRIPT}.br`), brotliCompressSync('twin'));
  writeFileSync(join(webAppFolder, `${SCRIPT}.gz`), gzipSync('twin'));
  return startApi(t, { webAppFolder });
};

test("the app's links get its page, and unknown API paths a JSON 404", async (t) => {
  const { app } = await startWithWebApp(t);
  const asBrowser = (url) => app.inject({ url, headers: { accept: 'text/html,*/*' } });
  for (const url of ['/', '/results?from=Dumka&to=Godda', '/city/St.%20Mary', '/bus/1', '/about']) {
    const { statusCode, body, headers } = await asBrowser(url);
    assert.deepEqual([statusCode, body, headers['cache-control']], [200, PAGE, 'no-cache'], url);
  }
  assert.equal((await app.inject('/bus/1')).body, PAGE);
  for (const reply of [
    await asBrowser('/routes/1/2'),
    await asBrowser('/moderation/nothing'),
    await app.inject('/js/missing.js'),
    await app.inject({ method: 'POST', url: '/results' }),
  ]) {
    assert.deepEqual([reply.statusCode, reply.json().error.code], [404, 'not_found']);
  }
});

test('files come as they were compressed beforehand, and hashed ones are kept', async (t) => {
  const { app } = await startWithWebApp(t);
  for (const [encoding, compress] of Object.entries({ br: brotliCompressSync, gzip: gzipSync })) {
    const reply = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': encoding } });
    assert.deepEqual(reply.rawPayload, compress('twin'));
    assert.match(reply.headers['content-type'], /javascript/);
    assert.match(reply.headers['cache-control'], /immutable/);
    assert.match(reply.headers.vary, /accept-encoding/i);
  }
});

test('the page may load only from its own server, and other origins may call the API', async (t) => {
  const { app } = await startWithWebApp(t);
  const { headers } = await app.inject('/');
  assert.match(headers['content-security-policy'], /default-src 'self'/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure|https?:|\*/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['access-control-expose-headers'], /ETag/);

  const preflight = await app.inject({
    method: 'OPTIONS',
    url: '/routes/1/vote',
    headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' },
  });
  assert.match(preflight.headers['access-control-allow-methods'], /PUT, DELETE/);
});

test('a body is JSON whatever its type says, and within its limit', async (t) => {
  const { app, rider } = await startApi(t);
  const post = (payload, type) =>
    app.inject({
      method: 'POST',
      url: '/routes',
      headers: { 'x-install-id': rider.id, 'content-type': type },
      payload,
    });
  const route = `\ufeff${JSON.stringify(dumkaToDeoghar())}`;
  assert.equal((await post(route, 'application/x-www-form-urlencoded')).statusCode, 201);
  assert.match((await post('{"id"', 'application/json')).json().error.message, /not valid JSON/);
  const tooLarge = await post(' '.repeat(256 * 1024 + 1), 'application/json');
  assert.deepEqual([tooLarge.statusCode, tooLarge.json().error.code], [413, 'too_large']);
});

test('a request that stalls is cut off with a 408', async (t) => {
  const { app, rider } = await startApi(t, { requestTimeout: 120 });
  await app.listen({ host: '127.0.0.1', port: 0 });
  const head = `POST /routes HTTP/1.1\r\nHost: x\r\nX-Install-Id: ${rider.id}\r\n`;
  for (const beginning of [head, `${head}Content-Length: 99\r\n\r\n{`]) {
    const socket = connect(app.server.address().port, '127.0.0.1');
    socket.write(beginning);
    assert.match(await text(socket), /^HTTP\/1.1 408 [^]*"error":/);
  }
});

const statusesFor = async (app, remoteAddress, clients) => {
  const statuses = [];
  for (const client of clients) {
    const headers = { 'x-forwarded-for': client };
    statuses.push((await app.inject({ url: '/config', remoteAddress, headers })).statusCode);
  }
  return statuses;
};

test('one address is told when it asks too often, but /health always answers', async (t) => {
  const { app, rider } = await startApi(t, { requestsPerMinute: 2 });
  const claims = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  assert.deepEqual(await statusesFor(app, '127.0.0.1', claims), [200, 200, 429]);
  const { error, headers } = await rider.add(dumkaToDeoghar());
  assert.deepEqual([error.code, headers['access-control-allow-origin']], ['busy', '*']);
  assert.ok(headers['retry-after'] > 0);
  assert.equal((await rider.get('/health')).status, 200);
});

test('behind a trusted proxy, each client has its own allowance', async (t) => {
  const { app } = await startApi(t, { requestsPerMinute: 1, trustProxy: 'loopback' });
  const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'];
  assert.deepEqual(await statusesFor(app, '127.0.0.1', clients), [200, 200, 429]);
});

test("a failure's log line names the call, but not who asked or for what", async (t) => {
  const { db, rider, logged } = await startApi(t);
  await db.schema.alterTable('cities').renameTo('elsewhere').execute();
  const { status, error } = await rider.board('Dumka', { state: 'Bihar' });
  assert.deepEqual([status, error.code], [500, 'server_error']);
  assert.match(logged[0], /^GET \/cities\/:city\/departures: /);
  assert.doesNotMatch(logged[0] + error.message, /Dumka|Bihar/i);
});

test('the OpenAPI description has every call, with the rules of its input', async (t) => {
  const { paths } = await (await startApi(t)).rider.get('/openapi.json');
  const calls = Object.values(paths).flatMap(Object.values);
  assert.ok(calls.length >= 19 && calls.every(({ responses }) => responses[200]));
  const { schema } = paths['/routes'].post.requestBody.content['application/json'];
  assert.equal(schema.properties.stops.maxItems, 150);
});
