import assert from 'node:assert/strict';
import { test } from 'node:test';

import { statusAfterReport, statusAfterVote } from '../src/index.js';

test('a score of 3 verifies and −3 hides, and nothing in between moves a route', () => {
  const after = (status) => [-3, -2, 2, 3].map((score) => statusAfterVote(status, score));
  assert.deepEqual(after('pending'), ['hidden', 'pending', 'pending', 'verified']);
  assert.deepEqual(after('verified'), ['hidden', 'verified', 'verified', 'verified']);
  assert.deepEqual(after('hidden'), ['hidden', 'hidden', 'hidden', 'hidden']);
});

test('the third reporter hides a route', () => {
  assert.deepEqual(
    [2, 3].map((reporters) => statusAfterReport('verified', reporters)),
    ['verified', 'hidden']
  );
});
