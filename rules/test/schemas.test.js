import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus } from './support/bus.js';
import { reportBodySchema, routeBodySchema } from '../src/index.js';

const faultyFields = (schema, body) =>
  schema.safeParse(body).error?.issues.map(({ path }) => path.join('.'));

const routeFaults = (...args) => faultyFields(routeBodySchema, bus(...args).body);

test('names are tidied, and an empty operator is none', () => {
  const { body } = bus('Bus   Stand, Dumka [ JHARKHAND] 07:00 > Jama 07:00', {
    operatorName: '  ',
  });
  const { operatorName, stops } = routeBodySchema.parse(body);
  assert.equal(operatorName, null);
  assert.deepEqual(stops[0].place, { name: 'Bus Stand', city: 'Dumka', state: 'Jharkhand' });
});

test('an earlier time is refused unless it is marked as after midnight', () => {
  assert.deepEqual(routeFaults('Dumka 23:00 > Jama 00:10'), ['stops.1.time']);
  assert.equal(routeFaults('Dumka 23:00 > Jama 00:10+1'), undefined);
  assert.deepEqual(routeFaults('Dumka 00:10+1 > Jama 00:40+1'), ['stops.0.dayOffset']);
});

test('a time that cannot be read is blamed, and not the stop after it', () => {
  const { body } = bus('Ara 07:00 > Gaya 09:00');
  body.stops[0].time = '25:00';
  assert.deepEqual(faultyFields(routeBodySchema, body), ['stops.0.time']);
});

test('a stop that is wrongly marked after midnight is blamed, and not the one after it', () => {
  assert.deepEqual(routeFaults('Ara 22:00 > Bihta 23:10+1 > Gaya 04:30+1'), ['stops.1.dayOffset']);
  assert.deepEqual(routeFaults('Ara 22:00 > Bihta 05:00+1 > Gaya 04:30+1'), ['stops.2.time']);
});

test('an untimed stop takes the last known time, whatever was sent with it', () => {
  const { body } = bus('Ara 22:00 > Bihta ? > Patna 00:30+1 > Gaya ?');
  Object.assign(body.stops[1], { time: 'noon', dayOffset: 1 });
  body.stops[2].isUntimed = false;
  const route = routeBodySchema.parse(body);
  assert.deepEqual(
    route.stops.map(({ place, ...timing }) => timing),
    [
      { time: '22:00', dayOffset: 0 },
      { time: '22:00', dayOffset: 0, isUntimed: true },
      { time: '00:30', dayOffset: 1 },
      { time: '00:30', dayOffset: 1, isUntimed: true },
    ]
  );
  assert.deepEqual(routeBodySchema.parse(route), route);
});

test('a blank time is not taken as unknown, the first stop needs one, and order still holds', () => {
  for (const time of [undefined, null, '']) {
    const { body } = bus('Ara 07:00 > Gaya 09:00');
    body.stops[1].time = time;
    assert.deepEqual([...new Set(faultyFields(routeBodySchema, body))], ['stops.1.time']);
  }
  assert.deepEqual(routeFaults('Ara ? > Gaya 09:00'), ['stops.0.time']);
  assert.deepEqual(routeFaults('Ara 09:00 > Bihta ? > Gaya 08:00'), ['stops.2.time']);
});

test('a place is refused the second time, however it is spelled', () => {
  assert.deepEqual(routeFaults('Dumka 07:00 > Jama 07:30 > DUM-KA 08:00'), ['stops.2.place']);
});

test('a route needs from 2 to 150 stops, and a day', () => {
  const stops = (length) => Array.from({ length }, (_, index) => `Stop ${index} 07:00`).join(' > ');
  assert.deepEqual(
    [1, 2, 150, 151].map((length) => routeFaults(stops(length))),
    [['stops'], undefined, undefined, ['stops']]
  );
  assert.deepEqual(routeFaults(stops(2), { daysOfService: 0 }), ['daysOfService']);
});

test('a name has 2 to 60 characters, a letter or digit among them, and none hidden', () => {
  for (const name of ['A', '--', 'x'.repeat(61), 'a\0b', 'a\ud800b']) {
    assert.deepEqual(routeFaults(`${name}, Dumka 07:00 > Jama 07:30`), ['stops.0.place.name']);
  }
  assert.equal(routeFaults(`${'क'.repeat(60)} 07:00 > Jama 07:30`), undefined);
});

test('a note holds 300 characters, with line ends counted once', () => {
  const note = (text) => faultyFields(reportBodySchema, { reason: 'other', note: text });
  assert.equal(note(`${'a'.repeat(149)}\r\n${'b'.repeat(150)}`), undefined);
  assert.deepEqual(note('a'.repeat(301)), ['note']);
});
