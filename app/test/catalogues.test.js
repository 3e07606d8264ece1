import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { arrivalTime, clockTime, dayAndTime, daysLabel } from '@/data/timeWords';
import { LANGUAGES, refusalText, setLanguage } from '@/data/translate';

const SOURCE = path.join(__dirname, '../src');

const flatten = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

// A language has names of its own for the states.
const messagesOf = ({ translation: { states, ...messages } }) => new Map(flatten(messages));

const english = messagesOf(LANGUAGES.en);
const others = Object.values(LANGUAGES).filter((language) => language !== LANGUAGES.en);
const keys = new Set([...english.keys()].map((key) => key.replace(/_(zero|one|other)$/, '')));

const code = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.js(on)?$/.test(file))
  .map((file) => readFileSync(path.join(SOURCE, file), 'utf8'))
  .join('\n');
const files = Object.keys(LANGUAGES.en.translation).join('|');
const found = (pattern) => [...code.matchAll(new RegExp(pattern, 'g'))].map(([, key]) => key);
// The code names a message, a group of them, or the start of a key that it completes.
const asked = [
  ...found(`['"]((?:${files})\\.[\\w.]+)['"]`).map((key) => `${key}.`),
  ...found('\\$t\\(([\\w.]+)'),
  ...found(`\`((?:${files})\\.[\\w.]*)\\$\\{`),
];
const isUnder = (start, key) => `${key}.`.startsWith(start);

test('every message that the code asks for is in the catalogue', () => {
  expect(asked.filter((start) => ![...keys].some((key) => isUnder(start, key)))).toEqual([]);
});

test('every message in the catalogue is used', () => {
  expect([...keys].filter((key) => !asked.some((start) => isUnder(start, key)))).toEqual([]);
});

describe.each(others)('$name', (language) => {
  const messages = messagesOf(language);

  test('has just the messages that English has', () => {
    expect([...messages.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('keeps to Latin digits', () => {
    expect([...messages.values()].filter((message) => /[^\P{Nd}0-9]/u.test(message))).toEqual([]);
  });
});

describe('in each language', () => {
  afterEach(() => setLanguage('en'));

  test.each([
    ['en', ['Every day', 'Mon–Fri', 'Sat, Sun', 'Mon, Wed, Fri–Sun']],
    ['hi', ['रोज़', 'सोम–शुक्र', 'शनि, रवि', 'सोम, बुध, शुक्र–रवि']],
  ])('days of service read as runs (%s)', (language, labels) => {
    setLanguage(language);
    expect([127, 31, 96, 0b1110101].map(daysLabel)).toEqual(labels);
  });

  test('a time has its part of the day', () => {
    setLanguage('hi');
    const times = [0, 520, 765, 1050, 1200].map(clockTime).join().replaceAll('\u00a0', ' ');
    expect(times).toBe('रात 12:00,सुबह 8:40,दोपहर 12:45,शाम 5:30,रात 8:00');
  });

  test('a bus just after midnight is not said to be tomorrow night', () => {
    setLanguage('hi');
    expect(dayAndTime(1440 + 30, 1380)).toMatch(/^आज देर रात\s12:30$/);
    expect(arrivalTime({ sortsAt: 1360, arrivesAt: 1440 + 65 }, 1300)).toMatch(/^देर रात\s1:05$/);
  });

  test("a refusal is worded by its code, and one with no code keeps the server's words", () => {
    setLanguage('hi');
    expect(refusalText({ problem: 'placeName.tooLong', field: 'stops.1.place.name' })).toBe(
      'स्टॉप 2: जगह का नाम ज़्यादा से ज़्यादा 60 अक्षरों में लिखें।'
    );
    expect(refusalText({ message: 'Send {{time}} & $t(time.today).' })).toContain(
      'Send {{time}} & $t(time.today).'
    );
  });
});
