import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readTimesInOrder, readTypedTime, splitTimes, timeField, toTime } from '../src/index.js';

const WRITTEN = {
  '07:30': ['730', '0730', '7-30', '7.30', '7,30', '7 30', ' 7 : 30 ', '7h30', '07:30:00', '7.30a'],
  '06:50': ['6;50', '6:50 AM', '6.50 a.m.', 'सुबह 6:50', '６：５０'],
  '07:35': ['7.35hrs', '0735 Hrs.', '৭:৩৫', '७.३५ बजे', '൭:൩൫', '௭.௩௫', '੭:੩੫', '۷:۳۵'],
  '07:00': ['7', '07', '7 am', '7 बजे', "7 o'clock", 'সকাল ৭টা'],
  '19:00': ['19', '7 pm', '7PM', 'रात 7 बजे', '7 baje sham', '19:00 pm'],
  '14:30': ['2:30 p.m.', '1430', 'दोपहर 2.30', 'दिन में 2:30 बजे', '2.30 afternoon', 'दोपहर ढाई बजे'],
  '05:30': ['5ः30', '५ः३०', 'साढ़े 5', 'प्रातः 5:30'],
  '17:30': ['शाम 5.30', 'शाम को साढ़े ५ बजे', 'বিকেল ৫:৩০', 'शाम 17:30'],
  '11:45': ['पौने 12', 'सुबह पौने 12 बजे', 'दोपहर पौने 12', 'दोपहर 11:45'],
  '12:00': ['12', '12 pm', '12 noon'],
  '00:30': ['12:30 am', 'रात 12:30', 'तड़के 12:30', '0:30', '24:30', '030'],
  '01:30': ['डेढ़ बजे', 'डेढ', 'रात डेढ़ बजे'],
  '02:30': ['ढाई बजे', 'अढ़ाई'],
  '12:45': ['पौने 1', 'दोपहर पौने 1'],
  '23:45': ['रात पौने 12'],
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

const readList = (text) =>
  readTimesInOrder(splitTimes(text))
    .map((minute) => (minute === undefined ? '?' : toTime(minute)))
    .join(' ');

test("a stand's board is read in the day's order", () => {
  for (const [text, times] of [
    ['7.30, 9, 11.15, 2.30', '07:30 09:00 11:15 14:30'],
    [' 7.30  9 11.15;2.30,,\n5, ', '07:30 09:00 11:15 14:30 17:00'],
    ['2 pm 4 10.15 12.35', '14:00 16:00 22:15 00:35'],
    ['6, 6', '06:00 18:00'],
    ['7 30, 12, 1315, 02.00', '07:30 12:00 13:15 14:00'],
    ['सुबह ७, डेढ़ बजे, शाम 5 बजे 8 बजे', '07:00 13:30 17:00 20:00'],
    ['11, 25:00, 1', '11:00 ? 13:00'],
  ]) {
    assert.equal(readList(text), times);
  }
});

test('any board that starts before noon, with no gap over twelve hours, is read back', () => {
  const gaps = fc.array(fc.integer({ min: 1, max: 720 }), { maxLength: 8 });
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 719 }), gaps, (first, steps) => {
      const minutes = steps.reduce((all, step) => [...all, all.at(-1) + step], [first]);
      const bare = (minute) => `${Math.floor(minute / 60) % 12 || 12}.${toTime(minute).slice(3)}`;
      assert.deepEqual(readTimesInOrder(minutes.map(bare)), minutes);
    }),
    { seed: 4 }
  );
});
