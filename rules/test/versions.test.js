import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isVersionBelow } from '../src/index.js';

test('versions compare as numbers', () => {
  assert.equal(isVersionBelow('1.9.0', '1.10.0'), true);
  assert.equal(isVersionBelow('2.0.0', '1.10.5'), false);
  assert.equal(isVersionBelow('1.0.0', '1.0.0'), false);
});
