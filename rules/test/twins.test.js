import assert from 'node:assert/strict';
import test from 'node:test';

import { cityTarget, isTwin, stopTarget, typedPlace } from '../src/index.js';

const town = (city, state = 'Kerala') => cityTarget({ city, state });
const stand = (name, city) => stopTarget({ name, city, state: 'Kerala' });

const eachWay = (pairs, expected, state) => {
  for (const pair of pairs) {
    const [a, b] = pair.split('/').map((name) => town(name, state));
    assert.deepEqual([isTwin(a, b), isTwin(b, a)], [expected, expected], pair);
  }
};

test('spellings of one sound are twins', () => {
  eachWay(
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

test('a name in Hindi is the twin of its usual spelling', () => {
  eachWay(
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

test("a town's other name is its twin", () => {
  eachWay(['Calicut/Kozhikkode'], true);
});

test('names that only look alike are not twins', () => {
  eachWay(
    [
      'Kollam/Kollad',
      'Kottayam/Kottayi',
      'Rampur/Rampura',
      'रामपुर/रामपुरा',
      'Palakkad/Palakkode',
      'Kanpur/Khanpur',
      'Sector 1/Sector 11',
      'Gobindpur (Dhanbad)/Gobindpur (Ranchi)',
      'Kannur/KANNUR',
    ],
    false
  );
});

test('twins are in one state, unless the name was typed without one', () => {
  assert.ok(!isTwin(town('Patiala', 'Punjab'), town('Patiyala', 'Haryana')));
  assert.ok(isTwin(typedPlace('Patiala'), town('Patiyala', 'Haryana')));
});

test('twin stops are in one city, or in twin cities', () => {
  const stop = stand('Palayam', 'Kozhikode');
  assert.ok(isTwin(stop, stand('Palayom', 'Kozhikode')));
  assert.ok(isTwin(stop, stand('Palayam', 'Kozhikkode')));
  assert.ok(!isTwin(stop, stand('Palayam', 'Thiruvananthapuram')));
  assert.ok(!isTwin(stand('Kannur Bus Stand', 'Kannur'), town('Kannur')));
});
