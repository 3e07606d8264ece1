import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus } from './support/bus.js';
import { timetable } from './support/timetable.js';
import { changesSince, toTime, withSightings } from '../src/index.js';

const legsAt = (...times) =>
  timetable(...times.map((time) => bus(`Dumka ${time} > Deoghar 20:00`))).legs('Dumka', 'Deoghar');

const changes = (before, after) =>
  changesSince(withSightings([], before), after).map(({ was, now }) =>
    now === undefined ? `${toTime(was)} gone` : `${toTime(was)} to ${toTime(now)}`
  );

test('a bus that is gone, or has moved, is a change', () => {
  assert.deepEqual(changes(legsAt('17:10', '08:00'), legsAt('17:25')), [
    '08:00 gone',
    '17:10 to 17:25',
  ]);
});

test('a new bus is no change, nor is the loss of one of two at the same time', () => {
  assert.deepEqual(changes(legsAt('08:00'), legsAt('08:00', '09:00')), []);
  assert.deepEqual(changes(legsAt('08:00', '08:00'), legsAt('08:00')), []);
});

test('a corrected copy is its original, moved', () => {
  const [leg] = legsAt('08:30');
  const copy = { ...leg, route: { ...leg.route, id: 'copy', originalId: 'bus-0' } };
  assert.deepEqual(changes(legsAt('08:00'), [copy]), ['08:00 to 08:30']);
});
