import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus } from './support/bus.js';
import { RANDOM_PLACES, randomPartlyTimedBus, timetable } from './support/timetable.js';
import { boardOf, filterBoard, legsFromStand, legsTo, toTime } from '../src/index.js';

const boardFrom = (city, ...buses) => {
  const { legs, placesById } = timetable(...buses);
  return boardOf(legs(city), placesById, { city, state: 'Jharkhand' });
};
const counted = (places) => places.map(({ target, legs }) => `${target.name} ${legs.length}`);
const names = (places) => places.map(({ target }) => target.name);

test('a terminus is not a departure', () => {
  assert.deepEqual(timetable(bus('Dumka 07:00 > Deoghar 09:30')).legs('Deoghar'), []);
});

test('destinations go by the buses that end there, and count those that pass through too', () => {
  const board = boardFrom(
    'Dumka',
    bus('Dumka 07:00 > Jama 07:30 > Tower, Deoghar 09:00 > Deoghar 09:10 > Giridih 11:00'),
    bus('Dumka 08:00 > Jama 08:30 > Deoghar 10:10 > Giridih 12:00'),
    bus('Dumka 09:00 > Jama 09:30 > Sarwan 10:00 > Deoghar 11:10'),
    bus('Dumka 09:00 > College, Dumka 09:20')
  );
  assert.deepEqual(Object.values(board).map(counted), [
    ['Giridih 2', 'Deoghar 3'],
    ['Jama 3', 'Sarwan 1'],
    ['College 1'],
    ['Tower 1'],
  ]);
});

test("a town's buses arrive there, and none has passed it already", () => {
  const { onTheWay } = boardFrom(
    'Dumka',
    bus('Dumka 07:00 > Jama 07:30 > Deoghar 09:30'),
    bus('Jama 06:00 > Dumka 06:30 > Pakur 09:00')
  );
  assert.deepEqual(
    legsTo(onTheWay[0]).map(({ boardings }) => toTime(boardings[0].arrives)),
    ['07:30']
  );
});

test('typing keeps the towns and stops that begin so, in either script, and a whole name is picked out', () => {
  const board = boardFrom(
    'Dumka',
    ...[
      'Rampur',
      'Rampura',
      'Ranchi',
      'Tower, Deoghar',
      'Aurangabad [Bihar]',
      'Aurangabad [Maharashtra]',
    ].map((to) => bus(`Dumka 07:00 > ${to} 12:00`))
  );
  const typing = (text) => {
    const { exact, sections, near } = filterBoard(board, text);
    return [exact?.target.name, names(Object.values(sections).flat()).sort(), names(near)];
  };
  assert.deepEqual(typing('ran'), [undefined, ['Ranchi'], []]);
  assert.deepEqual(typing(' RAMPUR '), ['Rampur', ['Rampura'], []]);
  assert.deepEqual(typing('देव'), [undefined, ['Deoghar'], []]);
  assert.deepEqual(typing('राँची'), ['Ranchi', [], []]);
  assert.deepEqual(typing('tow'), [undefined, ['Tower'], []]);
  assert.deepEqual(typing('Aurangabad'), [undefined, ['Aurangabad', 'Aurangabad'], []]);
  assert.deepEqual(typing('Devghar'), ['Deoghar', [], []]);
  assert.deepEqual(typing('Rnachi'), [undefined, [], ['Ranchi']]);
});

test("from any stand, each bus is under its destination, and a town has just its search's buses", () => {
  const buses = fc.array(randomPartlyTimedBus, { minLength: 10 });
  const anyStand = fc.constantFrom(
    undefined,
    ...RANDOM_PLACES.filter(({ city }) => city === 'Ranchi')
  );
  const property = fc.property(buses, anyStand, (all, stand) => {
    const { legs, placesById } = timetable(...all);
    const leaving = stand ? legsFromStand(legs('Ranchi'), placesById, stand) : legs('Ranchi');
    assert.deepEqual(leaving, legs(stand?.name ?? 'Ranchi'));

    const board = boardOf(leaving, placesById, { city: 'Ranchi', state: 'Jharkhand' });
    for (const place of Object.values(board).flat()) {
      assert.deepEqual(legsTo(place), legs(stand?.name ?? 'Ranchi', place.target.name));
    }
    for (const leg of leaving) {
      const ends = [...board.destinations, ...board.withinCity].filter(({ placeIds }) =>
        placeIds.has(leg.route.stops.at(-1).placeId)
      );
      assert.deepEqual(
        ends.map((end) => end.legs.includes(leg)),
        [true]
      );
    }
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
