import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, UNVERIFIED, WEEKDAYS_ONLY } from './support/bus.js';
import {
  at,
  randomMinute,
  randomName,
  randomPartlyTimedBus,
  timetable,
} from './support/timetable.js';
import {
  dayOf,
  firstAndLastOn,
  hasGone,
  lastBusMinute,
  scheduleFor,
  toTime,
} from '../src/index.js';

const schedule = (buses, time, daysAhead = 0) =>
  scheduleFor(timetable(...buses).legs('Dumka', 'Deoghar'), at(time), dayOf(at(time)) + daysAhead);

const ids = (departures) => departures.map(({ route }) => route.id);

test('of two buses at one time, the earlier arrival is first', () => {
  const buses = [bus('Dumka 07:00 > Deoghar 09:30'), bus('Dumka 07:00 > Deoghar 09:00')];
  assert.deepEqual(ids(schedule(buses, '2027-01-06 06:00').upcoming), ['bus-1', 'bus-0']);
});

test('unverified buses come below verified ones', () => {
  const buses = [
    bus('Dumka 07:00 > Deoghar 09:30', UNVERIFIED),
    bus('Dumka 15:00 > Deoghar 17:00'),
  ];
  assert.deepEqual(ids(schedule(buses, '2027-01-06 06:00').upcoming), ['bus-1', 'bus-0']);
});

test('a bus is upcoming through its minute, and then earlier', () => {
  const buses = [bus('Dumka 07:00 > Deoghar 09:30')];
  assert.equal(schedule(buses, '2027-01-06 07:00').upcoming.length, 1);
  assert.equal(schedule(buses, '2027-01-06 07:01').earlier.length, 1);
});

test('a bus past midnight is upcoming only within four hours', () => {
  const buses = [bus('Dumka 01:00 > Deoghar 03:30')];
  assert.equal(schedule(buses, '2027-01-06 21:00').upcoming.length, 1);
  assert.equal(schedule(buses, '2027-01-06 20:59').earlier.length, 1);
});

test('on Saturday a weekday bus is under other days, dated Monday', () => {
  const { otherDays } = schedule(
    [bus('Dumka 07:00 > Deoghar 09:30', WEEKDAYS_ONLY)],
    '2027-01-09 06:00'
  );
  assert.deepEqual(
    otherDays.map(({ leavesAt }) => leavesAt),
    [at('2027-01-11 07:00')]
  );
});

test('a chosen day lists all of its buses, whatever the hour now', () => {
  const { upcoming } = schedule([bus('Dumka 07:00 > Deoghar 09:30')], '2027-01-06 22:00', 2);
  assert.deepEqual(
    upcoming.map(({ leavesAt }) => leavesAt),
    [at('2027-01-08 07:00')]
  );
});

test('no bus is called the last while one after midnight is listed below it', () => {
  const buses = [bus('Dumka 23:00 > Deoghar 23:50'), bus('Dumka 00:30 > Deoghar 01:30')];
  const last = (time) => lastBusMinute(schedule(buses, time).upcoming, dayOf(at(time)));
  assert.equal(last('2027-01-06 18:00'), at('2027-01-06 23:00'));
  assert.equal(last('2027-01-06 22:00'), null);
});

test('no bus is called the first or the last while an untimed one may come before or after', () => {
  const day = dayOf(at('2027-01-06 00:00'));
  const timed = [bus('Dumka 07:00 > Deoghar 09:00'), bus('Dumka 17:00 > Deoghar 19:00')];
  const ends = (stops) => {
    const legs = timetable(...timed, bus(stops)).legs('Dumka', 'Deoghar');
    const { first, last } = firstAndLastOn(legs, day, at('2027-01-06 05:00'));
    assert.equal(lastBusMinute(scheduleFor(legs, at('2027-01-06 05:00')).upcoming, day), last);
    return [first, last].map((minute) => minute && toTime(minute));
  };
  assert.deepEqual(ends('Pakur 09:00 > Dumka ? > Deoghar 14:00'), ['07:00', '17:00']);
  assert.deepEqual(ends('Pakur 06:00 > Dumka ? > Deoghar 11:00'), [null, '17:00']);
  assert.deepEqual(ends('Pakur 15:00 > Dumka ? > Deoghar ?'), ['07:00', null]);
  assert.deepEqual(ends('Pakur 22:00 > Dumka ? > Deoghar 03:00+1'), [null, null]);
});

test("the day's last time is the one that its row gives, not that of a stand further on", () => {
  const legs = timetable(
    bus('Dumka 07:00 > Deoghar 09:00'),
    bus('Bus Stand, Dumka 20:50 > Dudhani, Dumka 21:10 > Deoghar 23:00')
  ).legs('Dumka', 'Deoghar');
  const last = (time) => toTime(firstAndLastOn(legs, dayOf(at(time)), at(time)).last);
  assert.equal(last('2027-01-06 18:00'), '20:50');
  assert.equal(last('2027-01-06 21:00'), '21:10');
  assert.equal(last('2027-01-06 21:15'), '21:10');
});

test('on any day and at any hour, each bus is in exactly one group, and the right one', () => {
  const daysAhead = fc.integer({ min: 0, max: 6 });
  fc.assert(
    fc.property(
      fc.array(randomPartlyTimedBus),
      randomName,
      randomMinute,
      daysAhead,
      (buses, from, now, ahead) => {
        const legs = timetable(...buses).legs(from);
        const day = dayOf(now) + ahead;
        const { upcoming, earlier, otherDays } = scheduleFor(legs, now, day);
        assert.deepEqual(ids([...upcoming, ...earlier, ...otherDays]).sort(), ids(legs).sort());
        assert.ok(upcoming.every((each) => !hasGone(each, now)));
        assert.ok(earlier.every((each) => hasGone(each, now) && dayOf(each.sortsAt) === day));
        assert.ok(otherDays.every(({ sortsAt }) => dayOf(sortsAt) > day));
      }
    ),
    { seed: 2, numRuns: 300 }
  );
});
