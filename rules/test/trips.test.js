import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS } from './support/bus.js';
import { timetable } from './support/timetable.js';
import {
  doubtAbout,
  findDoubles,
  reverseStops,
  routeBodySchema,
  shiftStops,
} from '../src/index.js';

const bodyOf = (stops, options) => routeBodySchema.parse(bus(stops, options).body);
const checked = (stops) => routeBodySchema.parse({ daysOfService: 127, stops }).stops;

test('another trip keeps the minutes between stops, across midnight either way', () => {
  const day = bodyOf('Dumka 07:00 > Jama ? > Deoghar 09:30').stops;
  const night = bodyOf('Dumka 23:00 > Jama ? > Deoghar 01:30+1').stops;
  assert.deepEqual(checked(shiftStops(day, '23:00')), night);
  assert.deepEqual(checked(shiftStops(night, '07:00')), day);
});

test('the return trip reverses the stops, and invents no time', () => {
  const { stops } = bodyOf('Dumka 07:00 > Jama 07:30 > Deoghar ?');
  assert.deepEqual(
    checked(reverseStops(stops, '15:00')),
    bodyOf('Deoghar 15:00 > Jama ? > Dumka ?').stops
  );
});

test('a time that goes back, or leaps over twelve hours, has a likelier reading', () => {
  const doubt = (stops) => doubtAbout(...bus(stops).body.stops.reverse());
  const afternoon = { time: '17:00', dayOffset: 0 };
  assert.deepEqual(doubt('Ara 11:00 > Gaya 05:00').likely, afternoon);
  assert.deepEqual(doubt('Ara 11:00 > Gaya 05:00+1'), {
    goesBack: false,
    longGap: 18 * 60,
    likely: afternoon,
  });
  assert.deepEqual(doubt('Ara 23:00 > Gaya 12:30').likely, { time: '00:30', dayOffset: 1 });
  assert.deepEqual(doubt('Ara 22:00 > Gaya 04:30'), {
    goesBack: true,
    longGap: undefined,
    likely: undefined,
  });
  assert.equal(doubt('Ara 07:00 > Gaya 19:00'), null);
  assert.equal(doubt('Ara 07:00 > Gaya ?'), null);
});

const doublesOf = (added, ...listed) => {
  const { legs, placesById } = timetable(...listed);
  const { city } = added.stops[0].place;
  return findDoubles(added, legs(city), placesById).map(({ route }) => route.id);
};

test('a double leaves the same city for the same last city within five minutes', () => {
  const doubles = doublesOf(
    bodyOf('Dumka 07:00 > Deoghar ?'),
    bus('Bus Stand, Dumka 07:05 > Jama 07:30 > Bus Stand, Deoghar 09:00'),
    bus('Pakur 04:00 > Dumka 06:59 > Deoghar 09:00'),
    bus('Dumka 07:06 > Deoghar 09:00'),
    bus('Dumka 07:00 > Deoghar 09:00 > Giridih 11:00'),
    bus('Pakur 07:00 > Dumka ? > Deoghar 12:00')
  );
  assert.deepEqual(doubles, ['bus-1', 'bus-0']);
});

test('a double runs on one of the same days, counted across midnight', () => {
  const added = bodyOf('Ara 00:02 > Gaya ?', MONDAYS);
  const listed = [SUNDAYS, MONDAYS].map((days) => bus('Ara 23:59 > Gaya ?', days));
  assert.deepEqual(doublesOf(added, ...listed), ['bus-0']);
});

test('inside one city, a double joins the same two stops', () => {
  const doubles = doublesOf(
    bodyOf('Kaloor, Kochi 07:00 > Vyttila, Kochi ?'),
    bus('Kaloor, Kochi 07:00 > Aluva, Kochi ?'),
    bus('Menaka, Kochi 07:00 > Vyttila, Kochi ?'),
    bus('Kaloor, Kochi 07:03 > Vyttila, Kochi ?')
  );
  assert.deepEqual(doubles, ['bus-2']);
});
