import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS, UNVERIFIED } from './support/bus.js';
import { everyJourney, journeyText, randomEnd, randomMeetingBus } from './support/everyJourney.js';
import { at, randomMinute, timetable } from './support/timetable.js';
import {
  answerFor,
  findConnections,
  journeyEnds,
  journeysFor,
  meaningsOf,
  toTime,
} from '../src/index.js';

const targetsOf = (places, ...names) => names.map((name) => meaningsOf(name, undefined, places)[0]);

const journeysAt = (time, ...buses) => {
  const { routes, places, legs } = timetable(...buses);
  const ends = journeyEnds(...targetsOf(places, 'Deoghar', 'Pakur'), places);
  const when = { now: at(time) };
  return journeysFor(
    findConnections(routes, ends),
    when,
    answerFor(legs('Deoghar', 'Pakur'), when)
  );
};

const timesOf = (journeys) =>
  journeys.map(({ first, second, wait }) => {
    const arrival = second.arrivesAt ? toTime(second.arrivesAt) : '?';
    return `${toTime(first.sortsAt)} wait ${wait} ${arrival}`;
  });

const morningTimes = (...buses) => timesOf(journeysAt('2027-01-06 06:00', ...buses).journeys);

test('a change takes 10 to 240 minutes at one stop, and 30 or more between two', () => {
  const onward = (from) =>
    morningTimes(bus('Deoghar 08:00 > Dumka 10:00'), bus(`${from} > Pakur 15:00`));
  assert.deepEqual(
    ['Dumka 10:09', 'Dumka 10:10', 'Dumka 14:00', 'Dumka 14:01'].map((from) => onward(from).length),
    [0, 1, 1, 0]
  );
  assert.deepEqual(onward('Tin Bazar, Dumka 10:29'), []);
  assert.deepEqual(onward('Tin Bazar, Dumka 10:30'), ['08:00 wait 30 15:00']);
});

test('a journey that leaves no later and arrives no earlier than another is left out', () => {
  const times = morningTimes(
    bus('Deoghar 07:30 > Dumka 09:30'),
    bus('Deoghar 08:00 > Dumka 10:00'),
    bus('Deoghar 09:00 > Dumka 11:00'),
    bus('Dumka 10:30 > Pakur 12:30'),
    bus('Dumka 11:30 > Pakur 13:30')
  );
  assert.deepEqual(times, ['08:00 wait 30 12:30', '09:00 wait 30 13:30']);
});

test('of two journeys at the same times, the verified one is given', () => {
  const { journeys } = journeysAt(
    '2027-01-06 06:00',
    bus('Deoghar 08:00 > Dumka 10:00', UNVERIFIED),
    bus('Deoghar 08:00 > Dumka 10:10'),
    bus('Dumka 10:30 > Pakur 12:30')
  );
  assert.deepEqual(timesOf(journeys), ['08:00 wait 20 12:30']);
});

test("a Sunday night's bus meets Monday's first", () => {
  const { journeys } = journeysAt(
    '2027-01-06 06:00',
    bus('Deoghar 22:00 > Dumka 23:50', SUNDAYS),
    bus('Dumka 00:20 > Pakur 02:00', MONDAYS)
  );
  assert.deepEqual(
    [journeys[0].first.leavesAt, journeys[0].second.arrivesAt],
    [at('2027-01-10 22:00'), at('2027-01-11 02:00')]
  );
});

test('nobody changes at an untimed stop, but a journey can start or end at one', () => {
  const onward = bus('Dumka 10:30 > Pakur ?');
  assert.deepEqual(morningTimes(bus('Deoghar 09:00 > Dumka ? > Jama 10:00'), onward), []);
  const through = bus('Giridih 07:00 > Deoghar ? > Dumka 10:00');
  assert.deepEqual(morningTimes(through, onward), ['07:00 wait 30 ?']);
});

test('she changes where the roads part, and never rides back through a town', () => {
  const out = bus('Deoghar 08:00 > Jama 08:20 > Dumka 10:00');
  assert.deepEqual(morningTimes(out, bus('Dumka 10:20 > Jama 12:00 > Pakur 12:40')), [
    '08:00 wait 220 12:40',
  ]);
  assert.deepEqual(morningTimes(out, bus('Dumka 11:20 > Jama 13:00 > Pakur 13:40')), []);
});

test('a journey is offered if no direct bus leaves in two hours, and it gains an hour', () => {
  const beside = (direct) =>
    morningTimes(bus(direct), bus('Deoghar 07:00 > Dumka 08:00'), bus('Dumka 08:30 > Pakur 10:00'))
      .length;
  const directs = [
    'Deoghar 18:00 > Pakur 21:00',
    'Deoghar 08:01 > Pakur 11:00',
    'Deoghar 08:01 > Pakur 10:59',
    'Deoghar 08:00 > Pakur 15:00',
    'Deoghar 11:00 > Pakur ?',
    'Deoghar 10:00 > Pakur ?',
  ];
  assert.deepEqual(directs.map(beside), [1, 1, 0, 0, 1, 0]);
});

test("a journey's first bus is given at its first stand, and may be late", () => {
  const buses = [
    bus('Deoghar 09:05 > Tower, Deoghar 09:08 > Dumka 10:00'),
    bus('Dumka 10:30 > Pakur 12:30'),
  ];
  assert.deepEqual(morningTimes(...buses), ['09:05 wait 30 12:30']);
  const dueAt = (time) =>
    journeysAt(`2027-01-06 ${time}`, ...buses).justDue.map(({ leavesAt }) => toTime(leavesAt));
  assert.deepEqual([dueAt('09:11'), dueAt('09:21')], [['09:05'], []]);
});

test('with ten times the stops, finding journeys reads about ten times as many', () => {
  const readsWith = (length, nameOf) => {
    const stops = (hour) => Array.from({ length }, (_, n) => `${nameOf(n)} ${hour}:00`).join(' > ');
    const { routes, places } = timetable(
      ...Array(5).fill(bus(`Deoghar 07:00 > ${stops('08')}`)),
      ...Array(5).fill(bus(`${stops('09')} > Pakur 12:00`))
    );
    let reads = 0;
    const get = (stop, field) => {
      reads += 1;
      return stop[field];
    };
    const counted = (stop) => new Proxy(stop, { get });
    const watched = routes.map((route) => ({ ...route, stops: route.stops.map(counted) }));
    assert.equal(
      findConnections(watched, journeyEnds(...targetsOf(places, 'Deoghar', 'Pakur'), places))
        .length,
      1
    );
    return reads;
  };
  for (const nameOf of [(n) => `Town ${n}`, (n) => `Stop ${n}, Dumka`]) {
    assert.ok(readsWith(140, nameOf) < 11 * readsWith(14, nameOf));
  }
});

test('the journeys are those of brute force, in order of arrival', () => {
  let found = 0;
  const buses = fc.array(randomMeetingBus, { minLength: 8, maxLength: 30, size: 'max' });
  const property = fc.property(buses, randomEnd, randomEnd, randomMinute, (all, ...rest) => {
    const { routes, places, placesById } = timetable(...all);
    const [from, to] = targetsOf(places, rest[0], rest[1]);
    fc.pre(from && to);
    const start = rest[2];
    const { journeys } = journeysFor(
      findConnections(routes, journeyEnds(from, to, places)),
      { now: start },
      { needsChange: true }
    );
    assert.deepEqual(
      journeys.map(journeyText).sort(),
      everyJourney(routes, placesById, from, to, start)
    );
    const arrivals = journeys.flatMap(({ second }) => second.arrivesAt ?? []);
    assert.deepEqual(
      arrivals,
      [...arrivals].sort((a, b) => a - b)
    );
    found += journeys.length;
  });
  fc.assert(property, { seed: 21, numRuns: 1000 });
  assert.ok(found > 500, `Only ${found} journeys were compared.`);
});
