import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS, UNVERIFIED, WEEKDAYS_ONLY } from './support/bus.js';
import { at, timetable } from './support/timetable.js';
import {
  answerFor,
  byTrust,
  chosenTime,
  dayOf,
  indiaMinute,
  linkedTime,
  toTime,
  weekAhead,
} from '../src/index.js';

const NIGHT_BUS = 'Ara 23:30 > Buxar 00:40+1 > Chapra 02:00+1';

const nextBus = (buses, from, to, time) =>
  answerFor(timetable(...buses).legs(from, to), { now: at(time) });

const schedule = (buses, time, daysAhead = 0) =>
  answerFor(
    timetable(...buses).legs('Dumka', 'Deoghar'),
    chosenTime(at(time), { day: dayOf(at(time)) + daysAhead })
  );

const ids = (departures) => departures.map(({ route }) => route.id);
const timeOf = (departure) => departure && toTime(departure.sortsAt);

test("a stop after midnight is served by the day before's trip, also across the week's end", () => {
  const tuesday = nextBus([bus(NIGHT_BUS, MONDAYS)], 'Buxar', 'Chapra', '2027-01-05 00:20');
  assert.equal(tuesday.next.leavesAt, at('2027-01-05 00:40'));
  const monday = nextBus([bus(NIGHT_BUS, SUNDAYS)], 'Buxar', 'Chapra', '2027-01-04 00:20');
  assert.equal(monday.next.leavesAt, at('2027-01-04 00:40'));
});

test("early on Monday, Monday's night bus is not about to leave its second stop", () => {
  const { next, upcoming } = nextBus(
    [bus(NIGHT_BUS, MONDAYS)],
    'Buxar',
    'Chapra',
    '2027-01-04 00:20'
  );
  assert.equal(next.leavesAt, at('2027-01-05 00:40'));
  assert.deepEqual(upcoming, []);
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
  const { next } = answerFor(legs, { now: tuesdayEveningInLosAngeles });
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
  assert.deepEqual(early.following, []);
  const late = nextBus(buses, 'Ranchi', 'Ramgarh', '2027-01-06 07:10');
  assert.deepEqual([late.next.fromIndex, late.next.leavesAt], [1, at('2027-01-06 07:20')]);
});

const RURAL_BUS = 'Bolpur 08:30 > Labpur ? > Kirnahar 10:15 > Futishanko ? > Kandi ?';

test('a bus to an untimed stop has no arrival', () => {
  const { next } = nextBus([bus(RURAL_BUS)], 'Bolpur', 'Kandi', '2027-01-06 06:00');
  assert.equal(next.leavesAt, at('2027-01-06 08:30'));
  assert.equal(next.arrivesAt, undefined);
});

test('at an untimed stop a bus comes between two times, and is waited for until the later', () => {
  const from = (time) => nextBus([bus(RURAL_BUS)], 'Labpur', 'Kirnahar', time).next;
  const { leavesAt, arrivesAt, untimed } = from('2027-01-06 10:15');
  assert.deepEqual([leavesAt, arrivesAt], [undefined, at('2027-01-06 10:15')]);
  assert.deepEqual(untimed, {
    afterStop: 0,
    afterAt: at('2027-01-06 08:30'),
    beforeAt: at('2027-01-06 10:15'),
  });
  assert.equal(from('2027-01-06 10:16').untimed.afterAt, at('2027-01-07 08:30'));
});

test('with no later time, a bus is waited for for three hours', () => {
  const from = (time) => nextBus([bus(RURAL_BUS)], 'Futishanko', 'Kandi', time).next.untimed;
  assert.deepEqual(from('2027-01-06 13:15'), {
    afterStop: 2,
    afterAt: at('2027-01-06 10:15'),
    beforeAt: undefined,
  });
  assert.equal(from('2027-01-06 13:16').afterAt, at('2027-01-07 10:15'));
});

test('a timed bus is the next, with an untimed one that may still come, unless it is days off', () => {
  const buses = (options) => [bus(RURAL_BUS), bus('Labpur 09:30 > Kandi 11:00', options)];
  const today = nextBus(buses(), 'Labpur', 'Kandi', '2027-01-06 09:00');
  assert.deepEqual(ids([today.next, today.mayStillCome]), ['bus-1', 'bus-0']);
  const { next, mayStillCome } = nextBus(buses(MONDAYS), 'Labpur', 'Kandi', '2027-01-06 09:00');
  assert.deepEqual([next.route.id, mayStillCome], ['bus-0', undefined]);
});

test('on a busy road with no times, the next bus is the first that cannot have passed', () => {
  const buses = ['11:05', '12:20', '13:35', '14:10'].map((time) =>
    bus(`Thammampatti ${time} > Gangavalli ? > Attur ?`)
  );
  const seenAt = (time) => {
    const { next, mayStillCome } = nextBus(buses, 'Gangavalli', 'Attur', `2027-01-06 ${time}`);
    return [next, mayStillCome].map(timeOf);
  };
  assert.deepEqual(seenAt('14:00'), ['14:10', '13:35']);
  assert.deepEqual(seenAt('14:30'), ['14:10', undefined]);
});

test('a timed bus goes before an untimed one only if it leaves within the hour', () => {
  const first = (time) =>
    nextBus(
      [bus(RURAL_BUS), bus(`Labpur ${time} > Kandi ?`)],
      'Labpur',
      'Kandi',
      '2027-01-06 08:00'
    ).next;
  assert.deepEqual(ids([first('09:00'), first('09:01')]), ['bus-1', 'bus-0']);
});

test("a bus is given at the city's stand that has a time", () => {
  const buses = [bus('Khunti 06:00 > Hatia, Ranchi ? > Khadgarha, Ranchi 07:20 > Ramgarh 08:30')];
  const { next, mayStillCome } = nextBus(buses, 'Ranchi', 'Ramgarh', '2027-01-06 06:10');
  assert.deepEqual([next.fromIndex, mayStillCome], [2, undefined]);
});

test('for a quarter of an hour after its time a bus is just due, also across midnight', () => {
  const due = (time) => nextBus([bus('Ara 23:55 > Buxar 01:00+1')], 'Ara', 'Buxar', time).justDue;
  assert.deepEqual(due('2027-01-06 23:55'), []);
  assert.equal(due('2027-01-07 00:10')[0].leavesAt, at('2027-01-06 23:55'));
  assert.deepEqual(due('2027-01-07 00:11'), []);
});

test('the following buses give each time once, and no day twice by one name', () => {
  const buses = ['08:36', '08:36', '09:00', '09:00', '09:50'].map((time) =>
    bus(`Dumka ${time} > Jama 11:00`)
  );
  const { following } = nextBus(buses, 'Dumka', 'Jama', '2027-01-06 08:00');
  assert.deepEqual(
    following.map(({ leavesAt }) => toTime(leavesAt)),
    ['09:00', '09:50']
  );
  const weekly = nextBus([bus(NIGHT_BUS, MONDAYS)], 'Buxar', 'Chapra', '2027-01-05 00:45');
  assert.deepEqual(weekly.following, []);
});

test('of two buses at one time, the earlier arrival is first', () => {
  const buses = [bus('Dumka 07:00 > Deoghar 09:30'), bus('Dumka 07:00 > Deoghar 09:00')];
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

test('every bus that may be late is named, by its time at its first stand', () => {
  const buses = [
    bus('Dumka 08:40 > Dudhani, Dumka 08:50 > Deoghar 10:00'),
    bus('Dumka 08:44 > Deoghar 10:10'),
  ];
  const dueAt = (time) =>
    schedule(buses, `2027-01-06 ${time}`).justDue.map((due) => [due, due.onward].map(timeOf));
  assert.deepEqual(dueAt('08:46'), [
    ['08:40', '08:50'],
    ['08:44', undefined],
  ]);
  assert.deepEqual(dueAt('08:51'), [
    ['08:40', undefined],
    ['08:44', undefined],
  ]);
  assert.deepEqual(dueAt('09:00'), []);
});

test('unverified buses come below verified ones', () => {
  const buses = [
    bus('Dumka 07:00 > Deoghar 09:30', UNVERIFIED),
    bus('Dumka 15:00 > Deoghar 17:00'),
  ];
  assert.deepEqual(byTrust(schedule(buses, '2027-01-06 06:00').upcoming).map(ids), [
    ['bus-1'],
    ['bus-0'],
  ]);
});

test("the last listed bus is that day's, and none is while one after midnight is upcoming", () => {
  const buses = [bus('Dumka 23:00 > Deoghar 23:50'), bus('Dumka 00:30 > Deoghar 01:30')];
  const last = (time, some = buses) => timeOf(schedule(some, `2027-01-06 ${time}`).last);
  assert.deepEqual(
    [last('18:00'), last('22:00'), last('23:30', buses.slice(0, 1))],
    ['23:00', undefined, undefined]
  );
});

test('no bus is called the last while an untimed one may come after it', () => {
  const last = (stops) =>
    timeOf(schedule([bus('Dumka 17:00 > Deoghar 19:00'), bus(stops)], '2027-01-06 05:00').last);
  assert.equal(last('Pakur 09:00 > Dumka ? > Deoghar 14:00'), '17:00');
  assert.equal(last('Pakur 15:00 > Dumka ? > Deoghar ?'), undefined);
});

test("the day's last time is the one that its row gives, not that of a stand further on", () => {
  const buses = [
    bus('Dumka 07:00 > Deoghar 09:00'),
    bus('Bus Stand, Dumka 20:50 > Dudhani, Dumka 21:10 > Deoghar 23:00'),
  ];
  const last = (time) => timeOf(schedule(buses, `2027-01-06 ${time}`).last);
  assert.deepEqual([last('18:00'), last('21:00')], ['20:50', '21:10']);
});

test("today's hours start from now and run on to 3 AM, and none that is chosen is in the past", () => {
  const startOf = (time, link) => chosenTime(at(time), link).start;
  assert.equal(startOf('2027-01-06 23:30', { after: '00:00' }), at('2027-01-07 00:00'));
  assert.equal(startOf('2027-01-06 14:15', { after: '12:00' }), at('2027-01-06 14:15'));
  for (const now of ['2027-01-06 00:30', '2027-01-06 14:15', '2027-01-06 23:30'].map(at)) {
    const week = weekAhead(now);
    assert.deepEqual(
      [week[0].hours[0] - now <= 60, week[0].hours.at(-1)],
      [true, at('2027-01-07 03:00')]
    );
    for (const hour of week.flatMap(({ hours }) => hours)) {
      assert.equal(chosenTime(now, linkedTime(hour, now)).start, hour);
    }
  }
  const twoAm = linkedTime(at('2027-01-06 02:00'), at('2027-01-06 00:30'));
  assert.equal(startOf('2027-01-06 05:00', twoAm), at('2027-01-06 05:00'));
});
