import { errorReplySchema } from '@local-bus-timetable/rules';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { dumkaToDeoghar } from './support/builders.js';
import { tokenOf } from './support/expoMock.js';

const RUNS_PER_CALL = Number(process.env.FUZZ_RUNS ?? 150);
const DAY_MS = 24 * 60 * 60 * 1000;

const awkwardText = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', 'ab\udfff', '%', '%zz', '%00', '/', '..', '\\'),
  fc.constantFrom("'", '"', '__proto__', 'constructor', 'null', '-1', '24:00', 'p_000000000000'),
  fc.constantFrom(
    'ﷺ'.repeat(60),
    '🚌'.repeat(60),
    'क'.repeat(200),
    'x'.repeat(5000),
    '\u0301\u0301'
  ),
  fc.string({ unit: 'binary' })
);
const awkwardNumber = fc.constantFrom(0, -1, 1.5, 128, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308);
const awkwardValue = fc.oneof(
  awkwardText,
  awkwardText,
  awkwardNumber,
  fc.jsonValue({ maxDepth: 2 })
);

/** Mostly the good value, so that a bad part gets past the checks on the others. */
const mostly = (good, bad, weight = 4) => fc.oneof({ arbitrary: good, weight }, bad);

const damaged = (value) => {
  if (typeof value !== 'object') return mostly(fc.constant(value), awkwardValue, 12);
  const parts = Object.entries(value).map(([key, part]) => [key, damaged(part)]);
  const whole = Array.isArray(value)
    ? fc.tuple(...parts.map(([, part]) => part))
    : fc.record(Object.fromEntries(parts));
  return mostly(whole, awkwardValue, 30);
};

const inUrl = (good) => {
  const escaped = awkwardText.map((text) => encodeURIComponent(text.toWellFormed()));
  return mostly(
    fc.constant(good),
    fc.oneof(escaped, fc.constantFrom('%', '%ED%A0%80', 'a&to=b')),
    1
  );
};

const headerText = fc.oneof(
  fc.string(),
  fc.constantFrom('*', 'gzip', 'bytes=9-1', 'br;q=x', 'a/b')
);
const HEADERS = [
  'content-type',
  'content-encoding',
  'accept',
  'accept-encoding',
  'range',
  'origin',
];
const otherHeaders = fc.dictionary(
  fc.constantFrom(...HEADERS, 'if-none-match', 'x-forwarded-for', 'x-install-id'),
  headerText,
  { maxKeys: 2 }
);

test('no body, query or header makes any call fail with a 500', async (t) => {
  const api = await startApi(t, { requestsPerMinute: 1e6, trustProxy: 'loopback' });
  const moderator = await api.moderator();
  const { id: unused, ...route } = dumkaToDeoghar();
  const { paths } = await moderator.get('/openapi.json');
  const calls = Object.entries({ ...paths, '/{city}': { get: {} } }).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [] }]) => ({ path, method, parameters }))
  );

  for (const { path, method, parameters } of calls) {
    const { id, stops } = (await moderator.add(route)).route;
    const { report } = await api
      .install()
      .report({ id }, { placeId: stops[0].placeId, time: '07:30' });
    let body = { ...route, value: 1, revision: 1, routeId: id, reason: 'other', note: 'Late' };
    Object.assign(body, { title: 'Strike', body: 'No buses', token: tokenOf('a'), who: 'author' });
    if (path === '/reports') Object.assign(body, { ...stops[1], reason: 'wrong_time' });
    if (path.includes('spellings'))
      body = { town: route.stops[0].place, spelling: route.stops[1].place };
    if (path.includes('names')) {
      const [from, to] = route.stops.map(({ place }) => ({ ...place, kind: 'city' }));
      body = { from, to: { ...to, city: 'Santhal Nagar' }, isMerge: true };
    }
    const good = {
      from: 'Dumka',
      to: 'Deoghar',
      q: 'Du',
      startAt: '07:00',
      cursor: '0-0-0',
      spellings: 'true',
      maxBytes: '1',
    };
    const query = parameters
      .filter((parameter) => parameter.in === 'query')
      .map(({ name, required }) => {
        const given = inUrl(good[name] ?? '').map((value) => `${name}=${value}`);
        return required ? given : fc.oneof(given, fc.constant(''));
      });
    const requests = fc.record({
      segment: inUrl(path.includes('{city}') ? 'Dumka' : path.includes('reports') ? report.id : id),
      query: fc.tuple(...query),
      installId: fc.constantFrom(moderator.id, moderator.id, api.rider.id),
      headers: mostly(fc.constant({}), otherHeaders, 2),
      payload: mostly(damaged(body).map(JSON.stringify), awkwardText, 10),
    });

    const statuses = new Set();
    for (const sample of fc.sample(requests, { seed: 11, numRuns: RUNS_PER_CALL })) {
      api.now += DAY_MS;
      const request = {
        method,
        url: `${path.replace(/\{\w+\}/, () => sample.segment)}?${sample.query.join('&')}`,
        headers: { 'x-install-id': sample.installId, ...sample.headers },
        payload: method === 'get' ? undefined : sample.payload,
      };
      const reply = await api.app.inject(request);
      assert.ok(reply.statusCode < 500, `${JSON.stringify(request)}\n${api.logged.at(-1)}`);
      if (reply.statusCode >= 400 && !reply.headers['content-encoding']) {
        errorReplySchema.parse(reply.json());
      }
      statuses.add(reply.statusCode);
    }
    assert.ok(path === '/{city}' || Math.min(...statuses) < 300, `${method} ${path} never got in`);
  }
});
