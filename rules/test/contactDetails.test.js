import assert from 'node:assert/strict';
import { test } from 'node:test';

import { POSTING_RULES, routeBodySchema } from '../src/index.js';

const stop = (name, city, time) => ({ place: { name, city, state: 'Jharkhand' }, time });

/** Whether a route is accepted with this text as its operator, as a stop's name, and as a city. */
const acceptedAs = (text) =>
  [
    [text, 'Bus Stand', 'Dumka'],
    ['Maa Tara', text, 'Dumka'],
    ['Maa Tara', 'Bus Stand', text],
  ].map(([operatorName, name, city]) => {
    const stops = [stop(name, city, '07:00'), stop('Deoghar', 'Deoghar', '09:30')];
    return routeBodySchema.safeParse({ operatorName, daysOfService: 127, stops }).success;
  });

test('a phone number or a web address is refused in every public name', () => {
  for (const text of [
    'Call 9000000000',
    'Maa Tara +91 90000-00000',
    'Office (06434) 000 000',
    '9 0 0 0 0 0 0 0 0 0',
    'फ़ोन ९००००००००० पर',
    'www.example.org',
    'Book at Example.com',
    'https://example.test',
    'ex.me/buses',
    'asha@example.test',
    'ｅｘａｍｐｌｅ．ｉｎ',
  ]) {
    assert.deepEqual(acceptedAs(text), [false, false, false], text);
  }
});

test('registration numbers, PIN codes and abbreviations are accepted', () => {
  for (const text of [
    'Pammi JH01AB1234',
    'JH-04 K 1234 / JH-04 K 5678',
    'Pirayiri, Kerala 678006',
    "St.Mary's Church",
    'K.S.R.T.C. Stand',
    'Govt.Inter College',
    'Sharma Bros.Co',
    'Sector 12/22',
    'Dr.Ambedkar Chowk',
  ]) {
    assert.deepEqual(acceptedAs(text), [true, true, true], text);
  }
});

test('each language has every rule for posting', () => {
  assert.equal(POSTING_RULES.hi.rules.length, POSTING_RULES.en.rules.length);
});
