import { routeBodySchema, VERIFY_AT_SCORE, withStandInTimes } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import sampleBuses from '../demo/sampleBuses.js';

const buses = sampleBuses();
const bodies = buses.map(({ body }) => body);
const places = bodies.flatMap(({ stops }) => stops.map(({ place }) => place));

test('the samples are a few hundred valid routes with ids of their own, the same every time', () => {
  assert.ok(bodies.length >= 300);
  for (const body of bodies) {
    const stops = withStandInTimes(body.stops);
    assert.deepEqual(routeBodySchema.parse(body), { ...body, stops });
  }
  assert.equal(new Set(bodies.map(({ id }) => id)).size, bodies.length);
  assert.deepEqual(sampleBuses(), buses);
});

test('no sample can be taken for a real operator', () => {
  const operators = bodies.map(({ operatorName }) => operatorName);
  assert.ok(operators.includes(null));
  for (const operator of operators.filter(Boolean)) assert.match(operator, /^Sample /);
});

test('most samples are verified, and some are not', () => {
  const verified = buses.filter((bus) => bus.upVotes - bus.downVotes >= VERIFY_AT_SCORE);
  const share = verified.length / buses.length;
  assert.ok(share > 0.65 && share < 0.85, `${share} are verified`);
});

test('the samples have night buses, weekday buses, local trips and a stop name in two cities', () => {
  assert.ok(bodies.some(({ stops }) => stops.at(-1).dayOffset === 1));
  assert.ok(bodies.some(({ daysOfService }) => daysOfService === 0b0011111));
  assert.ok(bodies.some(({ stops }) => stops.every(({ place }) => place.city === 'Ranchi')));
  assert.deepEqual(
    new Set(places.filter(({ name }) => name === 'Bus Stand').map(({ city }) => city)),
    new Set(['Dumka', 'Deoghar'])
  );
});

test('some samples time only a few of their stops, and some only the first', () => {
  const untimed = bodies.map(({ stops }) => stops.map(({ isUntimed }) => Boolean(isUntimed)));
  assert.ok(untimed.some((stops) => stops[1] && !stops.at(-1)));
  assert.ok(untimed.some((stops) => stops.slice(1).every(Boolean)));
});
