import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { randomMinute, randomName, randomPartlyTimedBus, timetable } from './support/timetable.js';
import { answerFor, groupBy, normalizeName } from '../src/index.js';

const MINUTE_MS = 60_000;
const dateOf = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(0, 10);

/**
 * Every call at From in the days around `now`, as { id, date, from, until, isTimed, isFirst }, found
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
          date,
          isFirst: stop === stands.find(({ time }) => time),
        };
      });
    });
  });
};

/** Each bus once: at its first call to come or, if that has no time, at one that has on the same day. */
const nextCalls = (calls, start) =>
  [
    ...groupBy(
      calls.filter(({ until }) => until >= start),
      ({ id }) => id
    ).values(),
  ]
    .map(([first, ...later]) => {
      const isSameVisit = ({ date, from, isTimed }) =>
        isTimed &&
        (from === first.from ||
          (date === first.date && dateOf(from) === dateOf(Math.max(first.from, start))));
      return first.isTimed ? first : (later.find(isSameVisit) ?? first);
    })
    .sort((a, b) => a.from - b.from || b.isTimed - a.isTimed);

const plainAnswer = (calls, now, start) => {
  const next = nextCalls(calls, start);
  const isToday = ({ from }) => dateOf(from) === dateOf(start);
  const upcoming = next.filter((call) => isToday(call) || call.from <= start + 240);
  const [setOut, ahead] = [
    next.filter(({ from }) => from < start),
    next.filter(({ from }) => from >= start),
  ];
  const first =
    ahead.find(({ from, isTimed }) => isTimed && from <= start + 60) ??
    ahead.find(isToday) ??
    setOut.at(-1) ??
    ahead[0];
  const later = next.filter(
    (call) =>
      call.from > first.from &&
      (upcoming.includes(call) || dateOf(call.from) === dateOf(first.from))
  );
  const idsOf = (some) => [...new Set(some.map(({ id }) => id))].sort();
  const isUpcoming = ({ id }) => idsOf(upcoming).includes(id);
  return {
    count: next.length,
    next: first && [first.from, first.isTimed],
    following: [...new Set(later.map(({ from }) => from))].slice(0, 2),
    justDue: calls
      .filter(({ from, isFirst }) => start === now && isFirst && from < now && from >= now - 15)
      .map(({ from }) => from),
    last: upcoming.findLast(
      (call) =>
        isToday(call) && upcoming.every((other) => other === call || other.until <= call.from)
    )?.from,
    upcoming: idsOf(upcoming),
    earlier: idsOf(calls.filter((call) => isToday(call) && !isUpcoming(call))),
  };
};

test('for any timetable, clock and chosen hour, the answer is that of a list of every call that week', () => {
  const daily = (sample) => ({ ...sample, body: { ...sample.body, daysOfService: 127 } });
  const buses = fc.array(fc.oneof(randomPartlyTimedBus, randomPartlyTimedBus.map(daily)), {
    minLength: 1,
    maxLength: 25,
    size: 'max',
  });
  const ahead = fc.oneof(fc.constant(0), fc.constant(0), fc.nat(3000));
  const seen = { untimed: 0, mayStillCome: 0, justDue: 0, atSecondStand: 0, last: 0, otherDays: 0 };
  const property = fc.property(
    buses,
    randomName,
    randomName,
    fc.noBias(randomMinute),
    fc.option(fc.nat(20), { freq: 2 }),
    ahead,
    (all, from, to, anyMinute, late, minutes) => {
      // A bus has seldom just left at a random minute, so half the clocks are set by one.
      const near = everyCall(all, from, to, anyMinute).find((call) => call.from >= anyMinute);
      const now = near && late !== null ? near.from + late : anyMinute;
      const start = now + minutes;
      const answer = answerFor(timetable(...all).legs(from, to), { now, start });
      const { next, justDue, last, upcoming, earlier, otherDays } = answer;
      const calls = everyCall(all, from, to, start).sort((a, b) => a.from - b.from);
      const idsOf = (departures) => departures.map(({ route }) => route.id).sort();
      assert.deepEqual(
        {
          count: answer.count,
          next: next && [next.leavesAt ?? next.untimed.afterAt, !next.untimed],
          following: answer.following.map(({ sortsAt }) => sortsAt),
          justDue: justDue.map(({ leavesAt }) => leavesAt),
          last: last?.sortsAt,
          upcoming: idsOf(upcoming),
          earlier: idsOf(earlier),
        },
        plainAnswer(calls, now, start)
      );
      assert.equal(new Set(idsOf([...upcoming, ...earlier, ...otherDays])).size, answer.count);

      const kinds = {
        ...answer,
        untimed: next?.untimed,
        justDue: justDue[0],
        atSecondStand: justDue[0]?.onward,
        otherDays: otherDays[0],
      };
      for (const kind of Object.keys(seen)) if (kinds[kind]) seen[kind] += 1;
    }
  );
  fc.assert(property, { seed: 1, numRuns: 800 });
  for (const [kind, count] of Object.entries(seen)) assert.ok(count >= 3, `${count} ${kind}`);
});
