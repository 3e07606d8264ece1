import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bus } from './support/bus.js';
import { timetable } from './support/timetable.js';
import {
  findState,
  meaningsOf,
  normalizeName,
  STATES,
  tidyName,
  tidyPlaceName,
  withoutShouting,
} from '../src/index.js';

test('case, spacing, punctuation and Latin accents make no difference to a name', () => {
  const names = ['Bus-Stand', ' bus  stand ', 'BUSSTAND', 'Būs Stānd'];
  assert.deepEqual([...new Set(names.map(normalizeName))], ['busstand']);
});

test('Hindi names that differ by a vowel sign are different places', () => {
  const { places } = timetable(bus('रामपुर, Dumka 07:00 > रामपुरा, Dumka 07:10'));
  assert.equal(places.length, 2);
});

test('invisible and direction-changing characters are dropped', () => {
  assert.equal(tidyName('\u202eDum\u200bka\u2069 \u200d Chowk\ufe0f'), 'Dumka Chowk');
  assert.equal(tidyName('\u3164\u3164 \u2800\uffa0\u200d'), '');
});

test('the joiners of Indian scripts are kept', () => {
  for (const name of ['कोल्\u200dहान', 'കണ്ണൂര്\u200d']) assert.equal(tidyName(name), name);
});

test("a place's name loses the commas at its ends, and no others", () => {
  assert.equal(tidyPlaceName(' , Naya More, Bokaro , ,'), 'Naya More, Bokaro');
  assert.equal(tidyPlaceName(', ,'), '');
});

test('a state is found whatever its case, among all 36', () => {
  assert.equal(new Set(STATES).size, 36);
  assert.equal(findState(' jammu & KASHMIR'), 'Jammu and Kashmir');
  assert.equal(findState('Narnia'), undefined);
});

const { places } = timetable(
  bus('Bus Stand, Dumka 07:00 > Fatehpur 08:00 > Bus Stand, Deoghar 09:00'),
  bus('Deoghar, Dumka 06:00 > Dudhani, Dumka 07:00 > Fatehpur [Bihar] 12:00')
);
const meanings = (text, state) =>
  meaningsOf(text, state, places).map(({ kind, city, state }) => `${kind} in ${city}, ${state}`);

test('a typed name means the city of that name before a stop of that name', () => {
  assert.deepEqual(meanings(' DEOGHAR '), ['city in Deoghar, Jharkhand']);
  assert.deepEqual(meanings('dudhani'), ['stop in Dumka, Jharkhand']);
});

test('a name that fits several cities has several meanings, which a state can narrow', () => {
  assert.equal(meanings('Bus Stand').length, 2);
  assert.equal(meanings('Fatehpur').length, 2);
  assert.deepEqual(meanings('Fatehpur', 'Bihar'), ['city in Fatehpur, Bihar']);
});

test('the start of a name, or no name, means nothing', () => {
  assert.deepEqual([...meanings('Dum'), ...meanings('?!')], []);
});

test('capitals become title case, but for initials, and any other case is kept', () => {
  const names = [
    "ST.MARY'S SCHOOL JN",
    'M G ROAD',
    'ISBT DELHI',
    'NH BY-PASS',
    '4TH MILE',
    '152D',
    'McLeod GANJ',
    'देवघर',
  ];
  assert.deepEqual(names.map(withoutShouting), [
    "St.Mary's School Jn",
    'M G Road',
    'ISBT Delhi',
    'NH By-Pass',
    '4th Mile',
    '152D',
    'McLeod GANJ',
    'देवघर',
  ]);
});
