import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cityTarget, movesIn, stopTarget } from '../src/index.js';

const state = 'Jharkhand';
const place = (name, city, more) => ({ id: `${name}, ${city}`, name, city, state, ...more });

test('a town that became a stop leads to that stop, and its saved place keeps its id', () => {
  const town = place('Kadma', 'Kadma');
  const stop = place('Kadma', 'Jamshedpur', { movedFrom: [{ city: 'Kadma', state }] });
  const moves = movesIn([stop]);
  assert.deepEqual(moves.target(cityTarget(town)), stopTarget(stop));
  assert.deepEqual(moves.place(town), { ...stop, id: town.id });
});

test('a renamed town takes along the stops that the reply does not name', () => {
  const cityMovedFrom = [{ city: 'Tata', state }];
  const moves = movesIn([place('Sakchi', 'Jamshedpur', { cityMovedFrom })]);
  const mango = place('Mango', 'Tata');
  assert.equal(moves.place(mango).city, 'Jamshedpur');
  assert.equal(moves.target(cityTarget(mango)).name, 'Jamshedpur');
});

test('what has not moved stays the very same object', () => {
  const dumka = place('Bus Stand', 'Dumka');
  const moves = movesIn([{ ...dumka }, place('Jama', 'Jama')]);
  const [town, typed] = [cityTarget(dumka), { name: 'Dumka' }];
  assert.equal(moves.place(dumka), dumka);
  assert.equal(moves.target(town), town);
  assert.equal(moves.target(typed), typed);
});
