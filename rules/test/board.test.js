import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS } from './support/bus.js';
import { at, RANDOM_PLACES, randomBus, timetable } from './support/timetable.js';
import {
  busesByCity,
  dayOf,
  filterBoard,
  groupByDestination,
  leavingSoon,
  nextDeparture,
  placeKey,
  placesOnward,
  summarizeDay,
  townsOnTheWay,
  weekdayOf,
} from '../src/index.js';

const RANCHI = { city: 'Ranchi', state: 'Jharkhand' };
const WEDNESDAY = dayOf(at('2027-01-06 00:00'));

test('a terminus is not a departure', () => {
  assert.deepEqual(timetable(bus('Dumka 07:00 > Deoghar 09:30')).legs('Deoghar'), []);
});

test('destinations are cities in alphabetical order, or stops for trips within the city', () => {
  const { legs, placesById } = timetable(
    bus('Khadgarha, Ranchi 07:00 > Sakchi, Jamshedpur 10:00'),
    bus('Khadgarha, Ranchi 08:00 > Namkum, Ranchi 08:20 > Mango, Jamshedpur 11:00'),
    bus('Khadgarha, Ranchi 09:00 > Dhurwa, Ranchi 09:40'),
    bus('Khadgarha, Ranchi 09:00 > bokaro 12:00')
  );
  const groups = groupByDestination(legs('Ranchi'), placesById, RANCHI);
  assert.deepEqual(
    groups.map(({ destination, legs }) => [destination.name, legs.length]),
    [
      ['bokaro', 1],
      ['Dhurwa', 1],
      ['Jamshedpur', 2],
    ]
  );
});

test("a day's first and last leave out buses that do not run on it", () => {
  const { legs } = timetable(
    bus('Dumka 05:00 > Jama 06:00', MONDAYS),
    bus('Dumka 18:00 > Jama 19:00'),
    bus('Dumka 07:00 > Jama 08:00')
  );
  assert.deepEqual(summarizeDay(legs('Dumka'), WEDNESDAY), {
    first: at('2027-01-06 07:00'),
    last: at('2027-01-06 18:00'),
  });
});

test("late at night, the buses leaving soon run on into tomorrow's first", () => {
  const { legs } = timetable(
    bus('Dumka 05:00 > Jama 06:00'),
    bus('Dumka 23:50 > Jama 23:59'),
    bus('Dumka 09:00 > Jama 10:00')
  );
  assert.deepEqual(
    leavingSoon(legs('Dumka'), at('2027-01-06 23:40'), 2).map(({ leavesAt }) => leavesAt),
    [at('2027-01-06 23:50'), at('2027-01-07 05:00')]
  );
});

test('of many towns on the way, the busiest are named, in the order that they are passed', () => {
  const { legs, placesById } = timetable(
    bus(
      'Dumka 07:00 > Jama 07:20 > Basukinath 07:50 > Taljhari 08:20 > Ghormara 08:40 > Deoghar 09:30'
    ),
    bus('Dumka 08:00 > Ghormara 09:40'),
    bus('Dumka 09:00 > Ghormara 10:40'),
    bus('Dumka 10:00 > Basukinath 10:50')
  );
  const board = legs('Dumka');
  const departure = nextDeparture(board[0], at('2027-01-06 06:00'));
  const towns = townsOnTheWay(departure, placesById, busesByCity(board, placesById), 2);
  assert.deepEqual(towns, ['Basukinath', 'Ghormara']);
});

test('"going to" finds towns on the way, and never one that the bus has already passed', () => {
  const { legs, placesById } = timetable(
    bus('Dumka 07:00 > Ramgarh 12:00 > Ranchi 13:00'),
    bus('Ramgarh 02:00 > Dumka 07:00 > Deoghar 09:00')
  );
  const { placeIds } = placesOnward(legs('Dumka'), placesById).find('ramg');
  const shown = filterBoard(legs('Dumka'), { toIds: placeIds });
  assert.deepEqual(
    shown.map(({ route, boardings }) => [route.id, boardings[0].arrives]),
    [['bus-0', 12 * 60]]
  );
});

test('under any filters, each bus that qualifies is in exactly one group', () => {
  const filters = fc.record({
    stand: fc.constantFrom(undefined, ...RANDOM_PLACES.filter(({ city }) => city === 'Ranchi')),
    town: fc.constantFrom(undefined, 'Dumka', 'Deoghar', 'Jama'),
    day: fc.option(fc.integer({ min: WEDNESDAY, max: WEDNESDAY + 6 }), { nil: undefined }),
  });
  const qualifies = ({ stand, town, day }, { stops, daysOfService }) =>
    stops.some(
      ({ place, dayOffset }, index) =>
        (stand ? place === stand : place.city === 'Ranchi') &&
        stops.slice(index + 1).some((later) => !town || later.place.city === town) &&
        (!day || daysOfService & (1 << weekdayOf(day - dayOffset)))
    );

  fc.assert(
    fc.property(fc.array(randomBus, { minLength: 10 }), filters, (buses, chosen) => {
      const { legs, placesById } = timetable(...buses);
      const board = legs('Ranchi');
      const shown = filterBoard(board, {
        standId: chosen.stand && placeKey(chosen.stand),
        toIds: chosen.town && placesOnward(board, placesById).find(chosen.town).placeIds,
        day: chosen.day,
      });
      const grouped = groupByDestination(shown, placesById, RANCHI).flatMap((group) => group.legs);
      assert.deepEqual(
        grouped.map(({ route }) => route.id).sort(),
        buses.flatMap(({ body }, index) => (qualifies(chosen, body) ? `bus-${index}` : [])).sort()
      );
    }),
    { seed: 3, numRuns: 200 }
  );
});

test("the first letters of the board's own city find other towns, and not its every bus", () => {
  const { legs, placesById } = timetable(
    bus('Khadgarha, Ranchi 07:00 > Booty More, Ranchi 07:20 > Ramgarh 08:30'),
    bus('Khadgarha, Ranchi 08:00 > Raniganj 14:00')
  );
  const { targets } = placesOnward(legs('Ranchi'), placesById).find('ran');
  assert.deepEqual(
    targets.map(({ name }) => name),
    ['Raniganj']
  );
});
