import assert from 'node:assert/strict';
import test from 'node:test';

import { cityTarget, townSound } from '../src/index.js';

const town = (city, state = 'Kerala') => cityTarget({ city, state });

const expectSame = (pairs, expected, state) => {
  for (const pair of pairs) {
    const [a, b] = pair.split('/').map((name) => town(name, state));
    assert.equal(townSound(a) === townSound(b), expected, pair);
  }
};

test('spellings of one name sound the same', () => {
  expectSame(
    [
      'Patiala/Patiyala',
      'Kozhikode/KOZHIKKODE',
      'Guruvayur/Guruvayoor',
      'Shoranur/Shornur',
      'Hazaribagh/Hajaribag',
      'Kongad/Kongad Bus Stand',
      'Alathur/Alathur, Kerala, India',
    ],
    true
  );
});

test('a name in Hindi sounds as its usual spelling', () => {
  expectSame(
    [
      'Ranchi/राँची',
      'Deoghar/देवघर',
      'Hazaribagh/हज़ारीबाग',
      'Garhwa/गढ़वा',
      'Lohardaga/लोहरदगा',
      'Koderma/कोडरमा',
      'Seraikela/सरायकेला',
      'रांची/राँची',
    ],
    true,
    'Jharkhand'
  );
});

test("a town's other name has its sound", () => {
  expectSame(['Calicut/Kozhikkode'], true);
});

test('names that only look alike sound different', () => {
  expectSame(
    [
      'Kollam/Kollad',
      'Kottayam/Kottayi',
      'Rampur/Rampura',
      'रामपुर/रामपुरा',
      'Palakkad/Palakkode',
      'Kanpur/Khanpur',
      'Sector 1/Sector 11',
      'Gobindpur (Dhanbad)/Gobindpur (Ranchi)',
    ],
    false
  );
});
