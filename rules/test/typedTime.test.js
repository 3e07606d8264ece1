import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readTypedTime, timeField, toTime } from '../src/index.js';

const WRITTEN = {
  '07:30': ['730', '0730', '7-30', '7.30', '7,30', '7 30', ' 7 : 30 ', '7h30', '07:30:00', '7.30a'],
  '06:50': ['6;50', '6:50 AM', '6.50 a.m.', 'सुबह 6:50', '６：５０'],
  '07:35': ['7.35hrs', '0735 Hrs.', '৭:৩৫', '७.३५ बजे', '൭:൩൫', '௭.௩௫', '੭:੩੫', '۷:۳۵'],
  '07:00': ['7', '07', '7 am', '7 बजे', "7 o'clock", 'সকাল ৭টা'],
  '19:00': ['19', '7 pm', '7PM', 'रात 7 बजे', '7 baje sham', '19:00 pm'],
  '14:30': ['2:30 p.m.', '1430', 'दोपहर 2.30', 'दिन में 2:30 बजे', '2.30 afternoon'],
  '05:30': ['5ः30', '५ः३०', 'साढ़े 5', 'प्रातः 5:30'],
  '17:30': ['शाम 5.30', 'शाम को साढ़े ५ बजे', 'বিকেল ৫:৩০', 'शाम 17:30'],
  '11:45': ['पौने 12', 'दोपहर पौने 12', 'दोपहर 11:45'],
  '12:00': ['12', '12 pm', '12 noon'],
  '00:30': ['12:30 am', 'रात 12:30', 'तड़के 12:30', '0:30', '24:30', '030'],
  '02:00': ['रात 2 बजे', '2 night'],
};

test('times are read as people write them, in any Indian script', () => {
  for (const [time, texts] of Object.entries(WRITTEN)) {
    for (const text of texts) assert.equal(readTypedTime(text), time, text);
  }
});

test('text that would need a guess is not read', () => {
  const texts = ['', 'pm', '7.5', '73', '7:60', '25:00', '17:30 am', '7 am pm', 'शाम 1', '7 to 8'];
  for (const text of [...texts, '12345', '7:30, 8:30', '-730', 'साढ़े 5:10']) {
    assert.equal(readTypedTime(text), undefined, text);
  }
});

test('every minute of the day is read back, and any other text gives a real time or none', () => {
  for (let minute = 0; minute < 1440; minute += 1) {
    const time = toTime(minute);
    const halfDay = `${Math.floor(minute / 60) % 12 || 12}.${time.slice(3)} ${minute < 720 ? 'am' : 'pm'}`;
    for (const text of [time, time.replace(':', ''), halfDay])
      assert.equal(readTypedTime(text), time);
  }
  const pieces = fc.constantFrom(...'0123456789:. ', 'pm', 'रात', 'पौने', '५');
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 6 }), (text) => {
      const time = readTypedTime(text);
      assert.ok(time === undefined || timeField.safeParse(time).success);
    }),
    { seed: 3, numRuns: 2000 }
  );
});
