import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestionsFrom } from '../src/index.js';

const place = (name, city = name) => ({ id: name, name, city, state: 'Jharkhand' });

const route = (...ids) => ({ status: 'pending', stops: ids.map((placeId) => ({ placeId })) });

const PLACES = [
  place('Dumka'),
  place('Jama'),
  place('Dudhani', 'Dumka'),
  place('Khadgarha', 'Ranchi'),
  place('ITI', 'Ranchi'),
];

const counts = (routes) =>
  suggestionsFrom(routes, PLACES).map(({ kind, name, buses }) => `${kind} ${name} ${buses}`);

test('a city stands for its only stop when they share a name, and unused places are left out', () => {
  assert.deepEqual(suggestionsFrom([route('Dumka', 'ITI')], PLACES), [
    { kind: 'city', name: 'Dumka', city: 'Dumka', state: 'Jharkhand', buses: 1 },
    { kind: 'city', name: 'Ranchi', city: 'Ranchi', state: 'Jharkhand', buses: 1 },
    { kind: 'stop', ...place('ITI', 'Ranchi'), buses: 1 },
  ]);
});

test('a stop named as its city is listed once the city has another', () => {
  assert.deepEqual(counts([route('Dumka', 'Dudhani')]), [
    'city Dumka 1',
    'stop Dumka 1',
    'stop Dudhani 1',
  ]);
});

test('a bus that calls at two stops of a city counts once for the city', () => {
  assert.deepEqual(counts([route('Khadgarha', 'Jama', 'ITI'), route('Jama', 'ITI')]), [
    'city Ranchi 2',
    'stop Khadgarha 1',
    'stop ITI 2',
    'city Jama 2',
  ]);
});

test('a hidden route counts for nothing', () => {
  assert.deepEqual(counts([{ ...route('Dumka', 'Jama'), status: 'hidden' }]), []);
});
