import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus, MONDAYS, SUNDAYS } from './support/bus.js';
import { timetable } from './support/timetable.js';
import {
  doubtAbout,
  findDoubles,
  moveLaterStops,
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

test('later stops move as far as a corrected one, if that leaves them within two days', () => {
  const { stops } = bus('Ara 21:00 > Bihta 23:00 > Patna ? > Gaya 23:30').body;
  const from = (time) => moveLaterStops(stops, 1, { time, dayOffset: 0 });
  assert.deepEqual(
    from('22:00'),
    bus('Ara 21:00 > Bihta 23:00 > Patna ? > Gaya 00:30+1').body.stops
  );
  assert.deepEqual([from('23:00'), from('')], [null, null]);
  stops[3].dayOffset = 1;
  assert.equal(from('22:00'), null);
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
  const bodies = [added].flat();
  const { city } = bodies[0].stops[0].place;
  return findDoubles(bodies, legs(city), placesById).map(({ route }) => route.id);
};

test('a double leaves the same city for the same last city within five minutes', () => {
  const doubles = doublesOf(
    [1, 2, 3].map(() => bodyOf('Dumka 07:00 > Deoghar ?')),
    bus('Bus Stand, Dumka 07:05 > Jama 07:30 > Bus Stand, Deoghar 09:00'),
    bus('Pakur 04:00 > Dumka 06:59 > Deoghar 09:00'),
    bus('Dumka 07:06 > Deoghar 09:00'),
    bus('Dumka 07:00 > Deoghar 09:00 > Giridih 11:00'),
    bus('Pakur 07:00 > Dumka ? > Deoghar 12:00')
  );
  assert.deepEqual(doubles, ['bus-1', 'bus-0']);
});

test('a listed bus is the double of the nearest trip alone', () => {
  const trips = ['07:00', '07:04'].map((time) => bodyOf(`Ara ${time} > Gaya ?`));
  const { legs, placesById } = timetable(bus('Ara 07:03 > Gaya ?'));
  assert.deepEqual(
    findDoubles(trips, legs('Ara'), placesById).map(({ body }) => body),
    [trips[1]]
  );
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
