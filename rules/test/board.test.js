import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus } from './support/bus.js';
import {
  at,
  RANDOM_PLACES,
  randomBus,
  randomMinute,
  randomPartlyTimedBus,
  timetable,
} from './support/timetable.js';
import {
  dayOf,
  filterBoard,
  findReached,
  groupByDestination,
  inClockOrder,
  lastListedFrom,
  leavingSoon,
  legsTo,
  MINUTES_PER_DAY,
  nextDeparture,
  parseTime,
  placeKey,
  placesReached,
  reachedMatcher,
  typedPlace,
  weekdayOf,
} from '../src/index.js';

const RANCHI = { city: 'Ranchi', state: 'Jharkhand' };
const DUMKA = { city: 'Dumka', state: 'Jharkhand' };

const reach = (city, ...buses) => {
  const { legs, placesById } = timetable(...buses);
  return placesReached(legs(city.city), placesById, city);
};
const counted = (places) => places.map(({ target, legs }) => [target.name, legs.length]);
const names = (places) => places.map(({ target }) => target.name);

test('a terminus is not a departure', () => {
  assert.deepEqual(timetable(bus('Dumka 07:00 > Deoghar 09:30')).legs('Deoghar'), []);
});

test('destinations are cities in alphabetical order, and then stops for trips within the city', () => {
  const { legs, placesById } = timetable(
    bus('Khadgarha, Ranchi 07:00 > Sakchi, Jamshedpur 10:00'),
    bus('Khadgarha, Ranchi 08:00 > Namkum, Ranchi 08:20 > Mango, Jamshedpur 11:00'),
    bus('Khadgarha, Ranchi 09:00 > Dhurwa, Ranchi 09:40'),
    bus('Khadgarha, Ranchi 09:00 > bokaro 12:00')
  );
  const groups = groupByDestination(legs('Ranchi'), placesById, RANCHI);
  assert.deepEqual(
    groups.map(({ letter, destination, legs }) => [letter, destination.name, legs.length]),
    [
      ['B', 'bokaro', 1],
      ['J', 'Jamshedpur', 2],
      ['D', 'Dhurwa', 1],
    ]
  );
});

test('groups follow the names that the rider reads', () => {
  const { legs, placesById } = timetable(
    bus('Ranchi 07:00 > Chatra 10:00'),
    bus('Ranchi 07:00 > Khunti 08:00'),
    bus('Ranchi 07:00 > 10 Mile 08:00')
  );
  const hindi = { Chatra: 'चतरा', Khunti: 'खूँटी' };
  const nameOf = ({ name }) => hindi[name] ?? name;
  assert.deepEqual(
    groupByDestination(legs('Ranchi'), placesById, RANCHI, nameOf).map(({ letter }) => letter),
    ['#', 'ख', 'च']
  );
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

test('towns are ranked by the buses that reach them, on the way or at the end', () => {
  const { towns, stops } = reach(
    RANCHI,
    bus('Khadgarha, Ranchi 07:00 > Booty More, Ranchi 07:15 > Kuju 08:00 > Ramgarh 08:30'),
    bus(
      'Khadgarha, Ranchi 08:00 > Kuju 09:00 > Chowk, Ramgarh 09:20 > Ramgarh 09:30 > Barhi 11:00'
    ),
    bus('Gumla 05:00 > Khadgarha, Ranchi 08:00 > Khunti 09:00')
  );
  assert.deepEqual(counted(towns), [
    ['Ramgarh', 2],
    ['Kuju', 2],
    ['Khunti', 1],
    ['Barhi', 1],
  ]);
  assert.deepEqual(counted(stops), [['Booty More', 1]]);
});

test("a town's buses arrive there, and none has passed it already", () => {
  const reached = reach(
    DUMKA,
    bus('Dumka 07:00 > Ramgarh 12:00 > Ranchi 13:00'),
    bus('Ramgarh 02:00 > Dumka 07:00 > Deoghar 09:00')
  );
  const legs = legsTo(findReached(reached, typedPlace('ramgarh')));
  assert.deepEqual(
    legs.map(({ route, boardings }) => [route.id, boardings[0].arrives]),
    [['bus-0', 12 * 60]]
  );
});

test('a name means its own town or nothing, and near names are only offered', () => {
  const reached = reach(
    DUMKA,
    bus('Dumka 07:00 > Kollamkode 08:00 > Kottayi 09:00'),
    bus('Dumka 07:00 > Sakchi, Jamshedpur 15:00')
  );
  const { startingWith, near } = reachedMatcher(reached);
  assert.equal(findReached(reached, typedPlace('Kollam')), undefined);
  assert.deepEqual(names(startingWith('Kollam')), ['Kollamkode']);
  assert.equal(findReached(reached, typedPlace('Kottayam')), undefined);
  assert.deepEqual(startingWith('Kottayam'), []);
  assert.deepEqual(names(near('Kottayam')), ['Kottayi']);
  assert.equal(findReached(reached, typedPlace('SAKCHI')).target.city, 'Jamshedpur');
  assert.deepEqual(startingWith('Dum'), []);
});

test('a name that two towns have needs its state', () => {
  const reached = reach(DUMKA, bus('Dumka 07:00 > Ramgarh 08:00 > Ramgarh [Bihar] 15:00'));
  assert.equal(findReached(reached, typedPlace('Ramgarh')), undefined);
  assert.equal(findReached(reached, typedPlace('Ramgarh', 'Bihar')).target.state, 'Bihar');
});

test('a bus that calls at two stands is the last bus until it leaves the second', () => {
  const { legs } = timetable(
    bus('Khadgarha, Ranchi 20:50 > Booty More, Ranchi 21:10 > Kuju 22:00')
  );
  const start = at('2027-01-06 21:00');
  for (const shown of [legs('Ranchi'), filterBoard(legs('Ranchi'), { start })]) {
    assert.equal(leavingSoon(shown, start, 3)[0].leavesAt, start + 10);
    assert.equal(lastListedFrom(shown, start), start + 10);
  }
});

test("the last listed bus is of the next bus's day, and none is named before one past midnight", () => {
  const { legs } = timetable(
    bus('Dumka 07:00 > Jama 08:00'),
    bus('Dumka 22:30 > Jama 23:00'),
    bus('Dumka 00:30 > Jama 01:00')
  );
  const lastAt = (time) => lastListedFrom(legs('Dumka'), at(`2027-01-06 ${time}`));
  assert.equal(lastAt('12:00'), at('2027-01-06 22:30'));
  assert.equal(lastAt('22:00'), null);
  assert.equal(lastAt('23:00'), at('2027-01-07 22:30'));
});

const randomFilters = fc.record({
  stand: fc.constantFrom(undefined, ...RANDOM_PLACES.filter(({ city }) => city === 'Ranchi')),
  town: fc.constantFrom(undefined, 'Dumka', 'Deoghar', 'Jama', 'Namkum'),
  start: fc.option(randomMinute, { nil: undefined }),
});

/** Reads a route stop by stop, with none of the rules' legs. */
const qualifies = ({ stand, town, start }, { stops, daysOfService }, placesById) => {
  const placeOf = ({ placeId }) => placesById.get(placeId);
  const minuteOf = ({ time, dayOffset }) => parseTime(time) + dayOffset * MINUTES_PER_DAY;
  const isInTime = (stop, later) => {
    const nextTimed = later.find(({ isUntimed }) => !isUntimed);
    const latest = nextTimed ? minuteOf(nextTimed) : minuteOf(stop) + 180;
    const serviceDay = dayOf(start) - stop.dayOffset;
    return (
      daysOfService & (1 << weekdayOf(serviceDay)) &&
      serviceDay * MINUTES_PER_DAY + (stop.isUntimed ? latest : minuteOf(stop)) >= start
    );
  };
  return stops.some((stop, index) => {
    const later = stops.slice(index + 1);
    return (
      (stand ? stop.placeId === placeKey(stand) : placeOf(stop).city === 'Ranchi') &&
      later.map(placeOf).some(({ name, city }) => !town || city === town || name === town) &&
      (start === undefined || isInTime(stop, later))
    );
  });
};

test('under any filters, each bus that qualifies is listed exactly once, in every view', () => {
  const buses = fc.array(fc.oneof(randomBus, randomPartlyTimedBus), { minLength: 10 });
  const idsOf = (items) => items.map(({ route }) => route.id).sort();
  fc.assert(
    fc.property(buses, randomFilters, randomMinute, (buses, chosen, now) => {
      const { routes, legs, placesById } = timetable(...buses);
      const expected = routes
        .filter((route) => qualifies(chosen, route, placesById))
        .map(({ id }) => id)
        .sort();
      const filters = { standId: chosen.stand && placeKey(chosen.stand), start: chosen.start };
      const goingTo = (board) => {
        const town = findReached(placesReached(board, placesById, RANCHI), typedPlace(chosen.town));
        return town ? legsTo(town) : [];
      };
      const board = legs('Ranchi');
      const shown = filterBoard(chosen.town ? goingTo(board) : board, filters);

      const groups = groupByDestination(shown, placesById, RANCHI);
      assert.deepEqual(idsOf(groups.flatMap((group) => group.legs)), expected);

      const sections = Object.values(inClockOrder(shown, now, chosen.start));
      assert.deepEqual(idsOf(sections.flat()), expected);
      for (const section of sections) {
        assert.ok(section.every((each, index) => !(each.sortsAt < section[index - 1]?.sortsAt)));
      }

      // The count on a town's tile is of the same buses as its list.
      if (chosen.town) assert.deepEqual(idsOf(goingTo(filterBoard(board, filters))), expected);
    }),
    { seed: 3, numRuns: 400 }
  );
});

test("a closed group's times are the soonest of all its buses, in clock order", () => {
  fc.assert(
    fc.property(fc.array(randomPartlyTimedBus, { minLength: 10 }), randomMinute, (buses, now) => {
      const legs = timetable(...buses).legs('Ranchi');
      const all = legs.map((leg) => nextDeparture(leg, now).sortsAt).sort((a, b) => a - b);
      assert.deepEqual(
        leavingSoon(legs, now, 3).map(({ sortsAt }) => sortsAt),
        all.slice(0, 3)
      );
    }),
    { seed: 4, numRuns: 100 }
  );
});
