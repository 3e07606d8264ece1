import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS, UNVERIFIED } from './support/bus.js';
import { at, randomBus, randomMinute, randomName, timetable } from './support/timetable.js';
import { findNextBus, indiaMinute, isUpcoming, normalizeName } from '../src/index.js';

const NIGHT_BUS = 'Ara 23:30 > Buxar 00:40+1 > Chapra 02:00+1';

const nextBus = (buses, from, to, time) =>
  findNextBus(timetable(...buses).legs(from, to), at(time));

test("a stop after midnight is served by the day before's trip, also across the week's end", () => {
  const tuesday = nextBus([bus(NIGHT_BUS, MONDAYS)], 'Buxar', 'Chapra', '2027-01-05 00:20');
  assert.equal(tuesday.next.leavesAt, at('2027-01-05 00:40'));
  const monday = nextBus([bus(NIGHT_BUS, SUNDAYS)], 'Buxar', 'Chapra', '2027-01-04 00:20');
  assert.equal(monday.next.leavesAt, at('2027-01-04 00:40'));
});

test("early on Monday, Monday's night bus is not about to leave its second stop", () => {
  const { next } = nextBus([bus(NIGHT_BUS, MONDAYS)], 'Buxar', 'Chapra', '2027-01-04 00:20');
  assert.equal(next.leavesAt, at('2027-01-05 00:40'));
  assert.equal(isUpcoming(next, at('2027-01-04 00:20')), false);
});

test('a trip across midnight arrives on the next day', () => {
  const { next } = nextBus([bus(NIGHT_BUS)], 'Ara', 'Buxar', '2027-01-06 20:00');
  assert.equal(next.arrivesAt - next.leavesAt, 70);
  assert.equal(next.arrivesAt, at('2027-01-07 00:40'));
});

test("after the last bus, the next is tomorrow's first", () => {
  const { next } = nextBus([bus('Dumka 05:00 > Jama 05:30')], 'Dumka', 'Jama', '2027-01-06 22:00');
  assert.equal(next.leavesAt, at('2027-01-07 05:00'));
});

test("the clock and the weekday are India's, whatever the phone's zone", () => {
  const tuesdayEveningInLosAngeles = indiaMinute(Date.parse('2027-01-05T17:20:00-08:00'));
  const legs = timetable(bus('Dumka 07:00 > Jama 07:30', { daysOfService: 4 })).legs(
    'Dumka',
    'Jama'
  );
  const { next } = findNextBus(legs, tuesdayEveningInLosAngeles);
  assert.equal(next.leavesAt - tuesdayEveningInLosAngeles, 10);
});

test('when the soonest bus is unverified, the next verified one is named too', () => {
  const buses = [bus('Dumka 09:00 > Jama 09:30'), bus('Dumka 07:00 > Jama 07:30', UNVERIFIED)];
  const { next, nextVerified } = nextBus(buses, 'Dumka', 'Jama', '2027-01-06 06:00');
  assert.deepEqual([next.route.id, nextVerified.route.id], ['bus-1', 'bus-0']);
});

test('a bus can still be caught at its second stand, which is not the bus after', () => {
  const buses = [bus('Khadgarha, Ranchi 07:00 > Booty More, Ranchi 07:20 > Ramgarh 08:30')];
  const early = nextBus(buses, 'Ranchi', 'Ramgarh', '2027-01-06 06:50');
  assert.equal(early.after.leavesAt, at('2027-01-07 07:00'));
  const late = nextBus(buses, 'Ranchi', 'Ramgarh', '2027-01-06 07:10');
  assert.deepEqual([late.next.board, late.next.leavesAt], [1, at('2027-01-06 07:20')]);
});

/** Walks the week a minute at a time, with Date's own calendar and none of the rules' arithmetic. */
const walkToNextBus = (buses, from, to, now) => {
  const isNamed =
    (name) =>
    ({ place }) =>
      [place.city, place.name].map(normalizeName).includes(normalizeName(name));
  const boardable = buses.flatMap(({ body: { stops, daysOfService } }) =>
    stops
      .filter((stop, index) => isNamed(from)(stop) && stops.slice(index + 1).some(isNamed(to)))
      .map((stop) => ({ ...stop, daysOfService }))
  );
  if (boardable.length === 0) return undefined;
  for (let minute = now; ; minute += 1) {
    const date = new Date(minute * 60_000);
    const time = date.toISOString().slice(11, 16);
    const leaves = (stop) =>
      stop.time === time &&
      stop.daysOfService & (1 << ((date.getUTCDay() + 13 - stop.dayOffset) % 7));
    if (boardable.some(leaves)) return minute;
  }
};

test('for any timetable and clock, the next bus is the one found by walking through the week', () => {
  const buses = fc.array(randomBus, { minLength: 1, maxLength: 6 });
  let found = 0;
  fc.assert(
    fc.property(buses, randomName, randomName, randomMinute, (buses, from, to, now) => {
      const leavesAt = findNextBus(timetable(...buses).legs(from, to), now)?.next.leavesAt;
      assert.equal(leavesAt, walkToNextBus(buses, from, to, now));
      if (leavesAt) found += 1;
    }),
    { seed: 1, numRuns: 500 }
  );
  assert.ok(found > 150);
});
