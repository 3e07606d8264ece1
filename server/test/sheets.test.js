import { withTheirPlaces } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { readDays } from '../sheets/days.js';
import { startApi } from './support/api.js';
import { sharedDatabase, sqliteFile } from './support/database.js';
import { loadFile, workbook } from './support/sheets.js';

const STATE = { state: 'jharkhand' };
const HEADER = ['From', 'To', 'Time'];

/** Loads a sheet, and gives Dumka's board as `trips`, each written out. */
const load = async (t, name, content, times) => {
  const url = await sharedDatabase(t);
  const { rider } = await startApi(t, { url });
  const result = await loadFile(t, url, name, content, { ...STATE, times });
  const { routes, places } = await rider.board('Dumka');
  const timeOf = (stop) => (stop.isUntimed ? '?' : stop.time + '+1'.repeat(stop.dayOffset));
  const trips = withTheirPlaces(routes, places).map((bus) =>
    bus.route.stops.map((stop, index) => `${bus.places[index].name} ${timeOf(stop)}`).join(', ')
  );
  return {
    ...result,
    routes,
    places,
    trips: trips.sort(),
    times: routes.map(({ stops }) => stops[0].time).sort(),
  };
};

const toGodda = (...times) => [HEADER, ...times.map((time) => ['Dumka', 'Godda', time])];

test('a sheet gives the same trips however it is laid out and saved', async (t) => {
  const rows = [
    ['Buses of Dumka, 2027'],
    [],
    ['TIME ', 'Fare', 'from', 'To', 'Via', 'Arrives', 'Bus Name', 'Days'],
    [
      '7.30 am',
      '40',
      'Bus Stand, Dumka',
      'Godda',
      'Nonihat, Hansdiha',
      '1.15',
      'Maa Tara',
      'Mon-Sat',
    ],
    [],
    ['रात 10 बजे', '', 'दुमका', 'Patna, Bihar', '-', '5', '', ''],
  ];
  const text = (separator, quote = '') =>
    rows.map((cells) => cells.map((cell) => quote + cell + quote).join(separator)).join('\r\n');
  for (const [name, content] of [
    ['a.csv', `\ufeff${text(',', '"')}`],
    ['a.CSV', text(';')],
    ['a.tsv', text('\t')],
    ['a.xlsx', workbook({ Buses: rows })],
  ]) {
    const { trips, routes, places, stderr } = await load(t, name, content);
    assert.deepEqual(trips, [
      'Bus Stand 07:30, Nonihat ?, Hansdiha ?, Godda 13:15',
      'Dumka 22:00, Patna 05:00+1',
    ]);
    const facts = routes.map((route) => `${route.operatorName} ${route.daysOfService}`);
    assert.deepEqual(facts.sort(), ['Maa Tara 63', 'null 127']);
    assert.equal(places.find((place) => place.name === 'Patna').state, 'Bihar');
    assert.equal(stderr, 'Ignoring the column "Fare".\n');
  }
});

test('a trip is the same however its accents are stored', async (t) => {
  const rows = ['NFC', 'NFD'].map((form) => `Dumka,Godda,07:30,${'Café Rath'.normalize(form)}`);
  const { routes } = await load(t, 'a.csv', ['From,To,Time,Operator', ...rows].join('\n'));
  assert.equal(routes.length, 1);
});

test('a refused row gets its number, its column and the cause, and the rest load', async (t) => {
  const refused = [
    ['Dumka,Godda,25:00', /Time: "25:00" can't be read/],
    ['Dumka,Godda,7.5', /Time: "7.5" can't be read/],
    [',Godda,07:00', /From: It is empty/],
    ['Dumka,G,07:00', /To: .*at least 2/],
    ['Dumka,Godda,07:00,dumka', /Via: .*already a stop/],
    ['Dumka,Godda,07:00,,06:00', /Arrives: .*before the bus leaves/],
    ['Dumka,Godda,07:00,,,Market days', /Days: "Market days"/],
    ['Dumka,Godda,07:00,,,,Bengal', /State: Name one of/],
    ['Dumka,Godda,07:00,,,,,Call 9876543210', /Operator: Leave phone numbers/],
    ['Dumka,Godda,07:00,,,,,Ram,Sons', /more cells than the header/],
  ];
  const lines = ['From,To,Time,Via,Arrives,Days,State,Operator', ...refused.map(([line]) => line)];
  const { trips, stderr } = await load(
    t,
    'a.csv',
    [...lines, 'Dumka,Godda,07:00,,06:00 +1'].join('\n')
  );
  assert.deepEqual(trips, ['Dumka 07:00, Godda 06:00+1']);
  refused.forEach(([, cause], index) => {
    assert.match(
      stderr.split('\n')[index],
      new RegExp(`^Row ${index + 2} refused.*${cause.source}`)
    );
  });
});

test('times with no AM or PM are read only as the sheet or --times says', async (t) => {
  const content = [...toGodda('7.30', '11.15', '2.30', '12.35'), 'Dumka,Pakur,6'].join('\n');
  const timesWith = async (how) => (await load(t, 'a.csv', content, how)).times;
  assert.deepEqual(await timesWith('in-order'), ['00:35', '06:00', '07:30', '11:15', '14:30']);
  assert.deepEqual(await timesWith('24-hour'), ['02:30', '06:00', '07:30', '11:15', '12:35']);

  const mixed = await load(t, 'a.csv', toGodda('1 pm', '2.30').join('\n'));
  assert.deepEqual(mixed.times, ['13:00']);
  assert.match(mixed.stderr, /^Row 3 refused\. Time: "2.30" needs AM or PM/);
  const ofNumbers = await load(t, 'a.csv', toGodda(4.1, 5.05, 16).join('\n'));
  assert.deepEqual(ofNumbers.times, ['04:10', '05:05', '16:00']);
});

test('a row out of order is named, and a list that would pass a day is refused', async (t) => {
  const content = toGodda('7.30', '7.20', '11', '4', '8').join('\n');
  const { times, stderr } = await load(t, 'a.csv', content, 'in-order');
  assert.deepEqual(times, []);
  assert.match(
    stderr,
    /^Row 3: "7.20" is read as 19:20.*\nRow 2 .*rows 2 to 6 take more than a day/
  );
});

test("a workbook's times are read as it stores them, from every tab", async (t) => {
  const content = workbook({
    Notes: [['Copied from the stand']],
    Morning: toGodda(4.1, 530, { days: 0.2951388888888 }, 0.375),
    Evening: toGodda({ days: 46000.75 }, { days: 46000 }, 0.3),
  });
  const { times, stderr } = await load(t, 'a.xlsx', content, '24-hour');
  assert.deepEqual(times, ['04:10', '05:30', '07:05', '09:00', '18:00']);
  assert.match(
    stderr,
    /tab "Notes".*\nRow 3 of "Evening" .*"2025-12-09".*\nRow 4 .*"0.30 or 7:12"/
  );
});

test("a sheet that can't be read is refused whole, in one line that names the cause", async (t) => {
  const url = sqliteFile(t);
  const farOff = Object.assign(toGodda('07:00'), { 99_999: [{ at: 'XFD100000', days: 1 }] });
  for (const [name, content, cause, options = STATE] of [
    ['a.csv', toGodda('7.30', '2.30').join('\n'), /either clock.*--times/],
    ['a.xlsx', workbook({ A: toGodda({ days: 0.125 }) }), /either clock.*--times/],
    ['a.csv', toGodda('07:30').join('\n'), /--state/, {}],
    ['a.csv', 'From,To,Tiem\nDumka,Godda,07:00', /From, To and Time/],
    ['a.csv', 'From,To,Time,time\nDumka,Godda,07:00,08:00', /"time" repeats/],
    ['a.csv', 'From,To,Time\n"Dumka,Godda,07:00\nDumka,Pakur,08:00', /Row 2 has a quotation/],
    ['a.csv', Buffer.from('From,To,Time\nMahé,Godda,07:00', 'latin1'), /UTF-8/],
    ['a.xlsx', 'From,To,Time', /can't be read as a workbook/],
    ['a.xlsx', Buffer.alloc(11e6), /over 10 MB/],
    ['a.xlsx', workbook({ A: [[' '.repeat(51e6)]] }), /over 50 MB unpacked/],
    ['a.xlsx', workbook({ A: farOff }), /over 50 MB unpacked/],
  ]) {
    const { code, stderr } = await loadFile(t, url, name, content, options);
    assert.match(stderr, cause);
    assert.deepEqual([code, stderr.trim().split('\n').length, existsSync(url)], [1, 1, false]);
  }
});

test('days are read as timetables write them', () => {
  for (const [days, ...texts] of [
    [127, '', 'Daily', 'ALL DAYS', 'Mon–Sun', 'रोज़'],
    [63, 'Mon-Sat', 'monday to saturday', 'Except Sunday', 'Daily except Sun.', 'सोम से शनि'],
    [18, 'Tue, Fri', 'Tues & Fri', 'Tu/Fr', 'Tuesdays and Fridays only'],
    [113, 'Fri - Mon'],
    [31, 'Weekdays'],
    [undefined, 'S', '5', 'not Sunday', 'Mon-Wed-Fri', 'except holidays', 'except', ','],
  ]) {
    for (const text of texts) assert.equal(readDays(text), days, text);
  }
});
