import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findConnections, journeyEnds, journeysFrom, meaningsOf, toTime } from '../src/index.js';
import { bus, MONDAYS, SUNDAYS, UNVERIFIED } from './support/bus.js';
import { everyJourney, journeyText, randomEnd, randomMeetingBus } from './support/everyJourney.js';
import { at, randomMinute, timetable } from './support/timetable.js';

const targetsOf = (places, ...names) => names.map((name) => meaningsOf(name, undefined, places)[0]);

const journeysAt = (time, ...buses) => {
  const { routes, places } = timetable(...buses);
  const ends = journeyEnds(...targetsOf(places, 'Deoghar', 'Pakur'), places);
  return journeysFrom(findConnections(routes, ends), at(time));
};

const timesOf = (journeys) =>
  journeys.map(({ first, second, wait }) => {
    const arrival = second.arrivesAt ? toTime(second.arrivesAt) : '?';
    return `${toTime(first.sortsAt)} wait ${wait} ${arrival}`;
  });

const morningTimes = (...buses) => timesOf(journeysAt('2027-01-06 06:00', ...buses).upcoming);

test('a change takes 10 to 120 minutes at one stop, and 30 or more between two', () => {
  const onward = (from) =>
    morningTimes(bus('Deoghar 08:00 > Dumka 10:00'), bus(`${from} > Pakur 15:00`));
  assert.deepEqual(
    ['Dumka 10:09', 'Dumka 10:10', 'Dumka 12:00', 'Dumka 12:01'].map((from) => onward(from).length),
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
  const { upcoming } = journeysAt(
    '2027-01-06 06:00',
    bus('Deoghar 08:00 > Dumka 10:00', UNVERIFIED),
    bus('Deoghar 08:00 > Dumka 10:10'),
    bus('Dumka 10:30 > Pakur 12:30')
  );
  assert.deepEqual(timesOf(upcoming), ['08:00 wait 20 12:30']);
});

test("a Sunday night's bus meets Monday's first", () => {
  const { upcoming, later } = journeysAt(
    '2027-01-06 06:00',
    bus('Deoghar 22:00 > Dumka 23:50', SUNDAYS),
    bus('Dumka 00:20 > Pakur 02:00', MONDAYS)
  );
  assert.deepEqual(upcoming, []);
  assert.deepEqual(
    [later[0].first.leavesAt, later[0].second.arrivesAt],
    [at('2027-01-10 22:00'), at('2027-01-11 02:00')]
  );
});

test('nobody changes at an untimed stop, but a journey can start or end at one', () => {
  const onward = bus('Dumka 10:30 > Pakur ?');
  assert.deepEqual(morningTimes(bus('Deoghar 09:00 > Dumka ? > Jama 10:00'), onward), []);
  const through = bus('Giridih 07:00 > Deoghar ? > Dumka 10:00');
  assert.deepEqual(morningTimes(through, onward), ['07:00 wait 30 ?']);
});

test('the journeys are those of brute force, in order of arrival', () => {
  let found = 0;
  const buses = fc.array(randomMeetingBus, { minLength: 8, maxLength: 30, size: 'max' });
  const property = fc.property(buses, randomEnd, randomEnd, randomMinute, (all, ...rest) => {
    const { routes, places, placesById } = timetable(...all);
    const [from, to] = targetsOf(places, rest[0], rest[1]);
    fc.pre(from && to);
    const start = rest[2];
    const { upcoming, later } = journeysFrom(
      findConnections(routes, journeyEnds(from, to, places)),
      start
    );
    assert.deepEqual(
      { upcoming: upcoming.map(journeyText).sort(), later: later.map(journeyText).sort() },
      everyJourney(routes, placesById, from, to, start)
    );
    const arrivals = [...upcoming, ...later].flatMap(({ second }) => second.arrivesAt ?? []);
    assert.deepEqual(
      arrivals,
      [...arrivals].sort((a, b) => a - b)
    );
    found += upcoming.length + later.length;
  });
  fc.assert(property, { seed: 21, numRuns: 1000 });
  assert.ok(found > 500, `Only ${found} journeys were compared.`);
});
