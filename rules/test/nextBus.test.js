import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS, UNVERIFIED } from './support/bus.js';
import {
  at,
  randomMinute,
  randomName,
  randomPartlyTimedBus,
  timetable,
} from './support/timetable.js';
import {
  findFirstToCome,
  findNextBus,
  indiaMinute,
  isUpcoming,
  normalizeName,
  rideMinutes,
  toTime,
} from '../src/index.js';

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
  assert.equal(early.following[0].leavesAt, at('2027-01-07 07:00'));
  const late = nextBus(buses, 'Ranchi', 'Ramgarh', '2027-01-06 07:10');
  assert.deepEqual([late.next.fromIndex, late.next.leavesAt], [1, at('2027-01-06 07:20')]);
});

const RURAL_BUS = 'Bolpur 08:30 > Labpur ? > Kirnahar 10:15 > Futishanko ? > Kandi ?';

test('a bus to an untimed stop has no arrival, and so no duration', () => {
  const { next } = nextBus([bus(RURAL_BUS)], 'Bolpur', 'Kandi', '2027-01-06 06:00');
  assert.equal(next.leavesAt, at('2027-01-06 08:30'));
  assert.deepEqual([next.arrivesAt, rideMinutes(next)], [undefined, undefined]);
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

test('a timed bus is the next, with an untimed one that may be sooner, unless it is days off', () => {
  const buses = (options) => [bus(RURAL_BUS), bus('Labpur 09:30 > Kandi 11:00', options)];
  const today = nextBus(buses(), 'Labpur', 'Kandi', '2027-01-06 09:00');
  assert.deepEqual([today.next.route.id, today.maybeSooner.route.id], ['bus-1', 'bus-0']);
  const { next, maybeSooner } = nextBus(buses(MONDAYS), 'Labpur', 'Kandi', '2027-01-06 09:00');
  assert.deepEqual([next.route.id, maybeSooner], ['bus-0', undefined]);
});

test('where only one time fits, it does not pass over an untimed bus that will have gone by then', () => {
  const first = (time) => {
    const { legs } = timetable(bus(RURAL_BUS), bus(`Labpur ${time} > Kandi ?`));
    return findFirstToCome(legs('Labpur', 'Kandi'), at('2027-01-06 07:00')).route.id;
  };
  assert.deepEqual([first('10:15'), first('10:16')], ['bus-1', 'bus-0']);
  assert.equal(findFirstToCome([], at('2027-01-06 07:00')), undefined);
});

test("a bus is given at the city's stand that has a time", () => {
  const buses = [bus('Khunti 06:00 > Hatia, Ranchi ? > Khadgarha, Ranchi 07:20 > Ramgarh 08:30')];
  const { next, maybeSooner } = nextBus(buses, 'Ranchi', 'Ramgarh', '2027-01-06 06:10');
  assert.deepEqual([next.fromIndex, maybeSooner], [2, undefined]);
});

test('for a quarter of an hour after its time a bus is just due, also across midnight', () => {
  const due = (time) => nextBus([bus('Ara 23:55 > Buxar 01:00+1')], 'Ara', 'Buxar', time).justDue;
  assert.equal(due('2027-01-06 23:55'), undefined);
  assert.equal(due('2027-01-07 00:10').leavesAt, at('2027-01-06 23:55'));
  assert.equal(due('2027-01-07 00:11'), undefined);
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

const MINUTE_MS = 60_000;
const dateOf = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(0, 10);

/**
 * Every call at From in the days around `now`, as { id, from, until, isTimed, isLastStand }, found
 * with Date's own calendar and none of the rules' arithmetic.
 */
const everyCall = (buses, from, to, now) => {
  const isNamed =
    (name) =>
    ({ place }) =>
      [place.city, place.name].map(normalizeName).includes(normalizeName(name));
  const dates = Array.from({ length: 13 }, (_, day) => dateOf(now + (day - 3) * 1440));
  return buses.flatMap(({ body: { stops, daysOfService } }, number) => {
    const stands = stops.filter(
      (stop, index) => isNamed(from)(stop) && stops.slice(index + 1).some(isNamed(to))
    );
    const runsOn = (date) => daysOfService & (1 << ((new Date(date).getUTCDay() + 6) % 7));
    return dates.filter(runsOn).flatMap((date) => {
      const minuteAt = ({ time, dayOffset }) =>
        Date.parse(`${date}T${time}Z`) / MINUTE_MS + dayOffset * 1440;
      return stands.map((stop) => {
        const index = stops.indexOf(stop);
        const before = stops.slice(0, index + 1).findLast(({ time }) => time);
        const after = stops.slice(index).find(({ time }) => time);
        return {
          id: `bus-${number}`,
          from: minuteAt(before),
          until: after ? minuteAt(after) : minuteAt(before) + 180,
          isTimed: !stop.isUntimed,
          isLastStand: stop === stands.at(-1),
        };
      });
    });
  });
};

const hasTimedCall = (calls, id) => calls.some((call) => call.id === id && call.isTimed);

test('for any timetable and clock, the next bus agrees with a list of every call that week', () => {
  const buses = fc.array(randomPartlyTimedBus, { minLength: 1, maxLength: 8 });
  const seen = { timed: 0, untimed: 0, maybeSooner: 0, justDue: 0, overMidnight: 0 };
  fc.assert(
    fc.property(buses, randomName, randomName, randomMinute, (buses, from, to, now) => {
      const found = findNextBus(timetable(...buses).legs(from, to), now);
      const calls = everyCall(buses, from, to, now).sort((a, b) => a.from - b.from);
      if (calls.length === 0) return assert.equal(found, null);
      const { next, maybeSooner, justDue, following } = found;
      const toCome = calls.filter(({ until }) => until >= now);
      const firstTimed = toCome.find(({ isTimed }) => isTimed);
      const dueDate = (minute) => dateOf(Math.max(minute, now));

      for (const { route, leavesAt, untimed } of [next, maybeSooner ?? [], following].flat()) {
        const isThatCall = ({ id, from, until, isTimed }) =>
          id === route.id &&
          (isTimed
            ? leavesAt === from
            : leavesAt === undefined &&
              untimed.afterAt === from &&
              (untimed.beforeAt ?? from + 180) === until);
        assert.ok(toCome.some(isThatCall));
      }

      const isTimedSoonEnough =
        firstTimed &&
        (dueDate(firstTimed.from) === dueDate(toCome[0].from) || firstTimed.from - now <= 240);
      assert.equal(next.leavesAt, isTimedSoonEnough ? firstTimed.from : undefined);
      if (next.untimed) assert.equal(dueDate(next.sortsAt), dueDate(toCome[0].from));
      else if (maybeSooner) assert.ok(maybeSooner.untimed.afterAt < next.leavesAt);
      else
        assert.ok(
          toCome.every(({ id, from }) => from >= next.leavesAt || hasTimedCall(toCome, id))
        );

      const late = calls.findLast(
        ({ from, isTimed, isLastStand }) => isTimed && isLastStand && from < now && from >= now - 15
      );
      assert.equal(justDue?.leavesAt, late?.from);
      assert.ok(following.every(({ sortsAt }) => sortsAt >= next.sortsAt));

      seen[next.untimed ? 'untimed' : 'timed'] += 1;
      if (maybeSooner) seen.maybeSooner += 1;
      if (justDue) seen.justDue += 1;
      if (dateOf(next.sortsAt) !== dateOf(next.goneAfter)) seen.overMidnight += 1;
    }),
    { seed: 1, numRuns: 1500 }
  );
  for (const [kind, count] of Object.entries(seen)) assert.ok(count >= 3, `${count} ${kind}`);
});
