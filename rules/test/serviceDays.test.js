import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeDays } from '../src/index.js';

test('runs of three days or more are written as ranges', () => {
  assert.deepEqual([127, 31, 96, 0b1110101].map(describeDays), [
    'Every day',
    'Mon–Fri',
    'Sat, Sun',
    'Mon, Wed, Fri–Sun',
  ]);
});
