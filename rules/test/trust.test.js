import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS } from './support/bus.js';
import {
  dayOf,
  doubtsOf,
  indiaMinute,
  isAboutToLeave,
  isDisputed,
  isTimeToAsk,
  PROBLEMS,
  readRightTime,
  routeBodySchema,
  staleSince,
  toDate,
  toTime,
  votesNeeded,
  wantsConfirming,
  withStopAt,
} from '../src/index.js';

const at = (moment) => indiaMinute(Date.parse(`${moment}+05:30`));

const routeOf = (stops, options) => {
  const body = routeBodySchema.parse(bus(stops, options).body);
  return { ...body, stops: body.stops.map((stop) => ({ ...stop, placeId: stop.place.name })) };
};

const timesOf = ({ stops }) =>
  stops.map((stop) => (stop.isUntimed ? '?' : stop.time + (stop.dayOffset ? '+1' : ''))).join(' ');

const verified = { status: 'verified', score: 4, updatedAt: '2027-01-04T06:00:00.000Z' };

test('a right time at one stop moves every time by as much', () => {
  const route = routeOf('Dumka 08:00 > Jama ? > Basukinath 09:00 > Deoghar 10:10');
  assert.equal(timesOf(withStopAt(route, 'Dumka', '08:30')), '08:30 ? 09:30 10:40');
  assert.equal(timesOf(withStopAt(route, 'Basukinath', '08:45')), '07:45 ? 08:45 09:55');
  assert.equal(withStopAt(route, 'Godda', '08:30'), null);
});

test('a move across midnight keeps the same night', () => {
  const sunday = routeOf('Ranchi 23:50 > Dumka 06:00+1', SUNDAYS);
  const monday = withStopAt(sunday, 'Ranchi', '00:20');
  assert.deepEqual([timesOf(monday), monday.daysOfService], ['00:20 06:30', MONDAYS.daysOfService]);
  assert.deepEqual({ ...sunday, ...withStopAt(monday, 'Dumka', '06:00') }, sunday);
});

test('AM that was taken for PM keeps its day', () => {
  const morning = withStopAt(routeOf('Dumka 20:00 > Godda 22:00', MONDAYS), 'Dumka', '08:00');
  const evening = withStopAt(morning, 'Dumka', '20:00');
  assert.deepEqual([morning.daysOfService, evening.daysOfService], [1, 1]);
});

test('an untimed stop takes a time that lies between its neighbours, and no other', () => {
  const route = routeOf('Dumka 08:00 > Jama ? > Nonihat ? > Godda 10:00');
  assert.equal(timesOf(withStopAt(route, 'Jama', '08:20')), '08:00 08:20 ? 10:00');
  assert.equal(withStopAt(route, 'Jama', '07:50'), null);
  assert.equal(withStopAt(route, 'Jama', '10:05'), null);
});

test('whatever the right time is, it gives a valid route that has it, or none', () => {
  const routes = ['Aa 22:00 > Bb ? > Cc 03:00+1', 'Aa 06:00 > Bb 23:00 > Cc 20:00+1'];
  const cases = [fc.constantFrom(...routes), fc.nat(2), fc.nat(1439).map(toTime)];
  const check = (stops, index, time) => {
    const route = routeOf(stops);
    const moved = withStopAt(route, route.stops[index].placeId, time);
    fc.pre(moved !== null);
    const body = { ...moved, stops: moved.stops.map(({ placeId, ...stop }) => stop) };
    assert.deepEqual(routeBodySchema.parse(body).stops, body.stops);
    assert.equal(moved.stops[index].time, time);
  };
  fc.assert(fc.property(...cases, check), { seed: 1 });
});

test('a right time with no AM or PM is the nearer one, and one that changes nothing is refused', () => {
  const route = routeOf('Dumka 20:00 > Jama ? > Godda 22:00');
  const read = (typed, at = 'Dumka') => Object.values(readRightTime(typed, route, at))[0];
  for (const typed of ['8.30', '830', ' ८:३० बजे', 'साढ़े 8', '20:30', '8:30p', 'रात 8:30']) {
    assert.equal(read(typed), '20:30', typed);
  }
  for (const typed of ['8 AM', '8a', 'सुबह 8']) assert.equal(read(typed), '08:00', typed);
  assert.equal(read('12.10'), '00:10');
  assert.equal(read('8'), PROBLEMS.report.sameTime);
  assert.equal(read('soon'), PROBLEMS.time.unreadable);
  assert.equal(read('11', 'Jama'), PROBLEMS.report.impossibleTime);
});

test('only a verified bus at zero or less is disputed, and doubts come gravest first', () => {
  const scores = [1, 0, -2].map((score) => isDisputed({ ...verified, score }));
  assert.deepEqual(scores, [false, true, true]);
  assert.equal(isDisputed({ status: 'pending', score: -1 }), false);
  assert.equal(votesNeeded({ score: -1 }), 4);
  assert.deepEqual(doubtsOf({ doubts: { wrong_time: 3, discontinued: 1 } }), [
    ['discontinued', 1],
    ['wrong_time', 3],
  ]);
});

test('a bus wants confirming after a month with no up vote or edit, and is stale after six', () => {
  assert.equal(wantsConfirming(verified, at('2027-02-02T12:00')), false);
  assert.equal(wantsConfirming(verified, at('2027-02-03T00:00')), true);
  assert.equal(toDate(staleSince(verified, at('2027-08-01T12:00'))), '2027-01-04');
  const confirmed = { ...verified, confirmedOn: '2027-07-20' };
  assert.equal(staleSince(confirmed, at('2027-08-01T12:00')), undefined);
  assert.equal(staleSince(confirmed, at('2029-01-01T12:00')), dayOf(at('2027-07-20T00:00')));
  assert.ok(wantsConfirming({ ...confirmed, doubts: { wrong_stop: 1 } }, at('2027-07-20T12:00')));
});

test('a bus opened within its last hour is asked about until the next day ends', () => {
  const departure = { leavesAt: at('2027-01-04T08:20') };
  const when = (rule, moments) => moments.map((each) => rule(departure, at(`2027-01-0${each}`)));
  const edges = [false, true, true, false];
  assert.deepEqual(when(isAboutToLeave, ['4T07:19', '4T07:20', '4T08:20', '4T08:21']), edges);
  assert.deepEqual(when(isTimeToAsk, ['4T08:49', '4T08:50', '5T23:59', '6T00:00']), edges);
});
