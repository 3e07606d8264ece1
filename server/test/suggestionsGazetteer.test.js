import { cityKey, newPlaceSchema } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readGazetteer } from '../suggestions/gazetteer.js';

const towns = readGazetteer();

const namesIn = (state, start) =>
  towns
    .filter((town) => town.state === state && town.city.startsWith(start))
    .map(({ city }) => city)
    .sort();

test("the gazetteer holds India's towns once each, in all 36 states and territories", () => {
  assert.ok(towns.length > 7000);
  assert.equal(new Set(towns.map(cityKey)).size, towns.length);
  assert.equal(new Set(towns.map(({ state }) => state)).size, 36);
});

test('every town can be a stop just as it is, and has no accents', () => {
  for (const { city, state } of towns) {
    const place = { name: city, city, state };
    assert.deepEqual(newPlaceSchema.parse(place), place);
    assert.match(city, /^[ -~]+$/);
  }
});

test('a dated name gives way to the usual one', () => {
  assert.deepEqual(namesIn('Jharkhand', 'Kod'), ['Koderma']);
});

test('twins carry their districts, except the one that its district is named for', () => {
  assert.deepEqual(namesIn('Jharkhand', 'Gobindpur'), [
    'Gobindpur (Dhanbad)',
    'Gobindpur (Saraikela)',
  ]);
  assert.deepEqual(namesIn('Rajasthan', 'Udaipur '), ['Udaipur (Jhunjhunu)']);
  assert.ok(namesIn('Rajasthan', 'Udaipur').includes('Udaipur'));
});
