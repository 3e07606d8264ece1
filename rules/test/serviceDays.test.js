import assert from 'node:assert/strict';
import { test } from 'node:test';

import { daysAt } from '../src/index.js';

test('after midnight a bus calls one weekday later, from Sunday into Monday too', () => {
  const [monToFri, weekend] = [{ daysOfService: 0b0011111 }, { daysOfService: 0b1100000 }];
  assert.equal(daysAt(monToFri, { dayOffset: 0 }), 0b0011111);
  assert.equal(daysAt(monToFri, { dayOffset: 1 }), 0b0111110);
  assert.equal(daysAt(weekend, { dayOffset: 1 }), 0b1000001);
});
