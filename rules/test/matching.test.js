import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMatcher, STATES } from '../src/index.js';

const city = (name, buses = 1, state = 'Jharkhand') => ({
  kind: 'city',
  name,
  city: name,
  state,
  buses,
});

const stop = (name, inCity, buses = 1) => ({
  ...city(inCity, buses),
  kind: 'stop',
  id: `${name} ${inCity}`,
  name,
});

const TOWNS = [
  'Deoghar',
  'Dumka',
  'Dhanbad',
  'Ranchi',
  'Ramgarh',
  'Hazaribagh',
  'Jamshedpur',
  'Jhumri Telaiya',
  'Pakur',
];
const KHADGARHA = stop('Khadgarha', 'Ranchi');
const PLACES = [
  ...TOWNS.map((name) => city(name)),
  KHADGARHA,
  stop('Bus Stand', 'Dumka'),
  stop('Bus Stand', 'Deoghar'),
];

const suggest = (text, places = PLACES, limit = 10) => createMatcher(places).suggest(text, limit);
const filter = (text, places = PLACES) => createMatcher(places).filter(text);
const names = (suggestions) => suggestions.map(({ name }) => name);

for (const [way, typings] of Object.entries({
  'its first letters': { haz: 'Hazaribagh', ranc: 'Ranchi', हज़ा: 'Hazaribagh' },
  'any of its words': { telaiya: 'Jhumri Telaiya', 'ranchi khad': 'Khadgarha' },
  'any case, spacing or accent': {
    ' DUMKA ': 'Dumka',
    'jhumri-TELAIYA': 'Jhumri Telaiya',
    jhumritelaiya: 'Jhumri Telaiya',
    'Hazārī bāgh': 'Hazaribagh',
  },
  Devanagari: {
    जमशेदपुर: 'Jamshedpur',
    राँची: 'Ranchi',
    पाकुड़: 'Pakur',
    'पाकु\u095c': 'Pakur',
    खादगढ़ा: 'Khadgarha',
  },
  'another spelling': {
    Hajareebag: 'Hazaribagh',
    Doomka: 'Dumka',
    Ramgadh: 'Ramgarh',
    Jamsedpore: 'Jamshedpur',
  },
  'a slip or two': {
    Rnachi: 'Ranchi',
    Dumks: 'Dumka',
    Hazarbsgh: 'Hazaribagh',
    jamshrd: 'Jamshedpur',
  },
  'a word too many': { 'khadgarha bus stand': 'Khadgarha', 'new dhanbad': 'Dhanbad' },
})) {
  test(`a place is found by ${way}`, () => {
    for (const [typed, meant] of Object.entries(typings))
      assert.equal(suggest(typed)[0]?.name, meant, typed);
  });
}

test('Deoghar comes first however it is typed, ahead of likelier spellings that have no buses', () => {
  const places = [city('Deogarh', 0, 'Odisha'), city('Devgarh', 0, 'Rajasthan'), ...PLACES];
  for (const typed of ['Devghar', 'Deogar', 'देवघर'])
    assert.equal(suggest(typed, places)[0].name, 'Deoghar', typed);
});

test('an exact name comes first if it has buses or is in Jharkhand', () => {
  for (const exact of [city('Deogarh', 1, 'Odisha'), city('Deogarh', 0)]) {
    assert.deepEqual(names(suggest('deogarh', [city('Deoghar', 90), exact])), [
      'Deogarh',
      'Deoghar',
    ]);
  }
});

test('a distant exact name with no buses comes after likely places, and before unlikely ones', () => {
  const ordered = [
    city('Ranchi', 90),
    city('Ranni', 3, 'Kerala'),
    city('Ran', 0, 'Gujarat'),
    city('Ranka', 0),
  ];
  assert.deepEqual(suggest('ran', [...ordered].reverse()), ordered);
  assert.equal(suggest('patna', [city('Patan', 9), city('Patna', 0, 'Bihar')])[0].name, 'Patna');
});

test('among close names, those with buses come first, then those of Jharkhand, then the busiest', () => {
  const ordered = [
    city('Barhi', 1),
    city('Baruni', 9, 'Bihar'),
    city('Barauli', 2, 'Bihar'),
    city('Barwadih', 0),
    city('Barsoi', 0, 'Bihar'),
  ];
  assert.deepEqual(suggest('bar', [...ordered].reverse()), ordered);
  assert.deepEqual(suggest('bar', ordered, 2), ordered.slice(0, 2));
});

test('stops of one name stay apart, and a city or a state picks among them', () => {
  assert.deepEqual(
    suggest('bus stand').map((place) => place.city),
    ['Deoghar', 'Dumka']
  );
  assert.equal(suggest('dumka bus stand')[0].id, 'Bus Stand Dumka');
  const twins = [city('Aurangabad', 9, 'Maharashtra'), city('Aurangabad', 0, 'Bihar')];
  assert.equal(suggest('aurangabad bihar', twins)[0].state, 'Bihar');
});

test("a city's name brings its stops after it", () => {
  assert.deepEqual(names(suggest('ranchi')), ['Ranchi', 'Khadgarha']);
});

test('रामपुर and रामपुरा are two places, each first under its own name', () => {
  const places = [stop('रामपुर', 'Dumka'), stop('रामपुरा', 'Dumka', 5)];
  assert.deepEqual(names(suggest('रामपुर', places)), ['रामपुर', 'रामपुरा']);
  assert.deepEqual(names(suggest('रामपुरा', places)), ['रामपुरा', 'रामपुर']);
  assert.equal(suggest('rampur', places).length, 2);
});

test('a town found by another name says which, and only then', () => {
  assert.deepEqual(suggest('tatanagar')[0], { ...city('Jamshedpur'), otherName: 'Tatanagar' });
  assert.deepEqual(suggest('jamshedpur')[0], city('Jamshedpur'));
  assert.deepEqual(suggest('tatanagar', [city('Jamshedpur', 1, 'Kerala')]), []);
});

test('a twin town is exact without its district', () => {
  const places = [city('Gobindpura', 9), city('Gobindpur (Dhanbad)', 0)];
  assert.deepEqual(names(suggest('gobindpur', places)), ['Gobindpur (Dhanbad)', 'Gobindpura']);
});

test('text with no letters, or like no name, finds nothing', () => {
  for (const text of ['', '  ', '?!', 'Patna', 'Kolkata City']) {
    assert.deepEqual(suggest(text), [], text);
    assert.deepEqual(filter(text), [], text);
  }
});

test('a place can be added, changed, removed and brought back', () => {
  const matcher = createMatcher();
  matcher.put(city('Dumka', 1));
  matcher.put(city('DUMKA', 2));
  assert.deepEqual(matcher.suggest('dum', 5), [city('DUMKA', 2)]);
  matcher.remove(city('Dumka'));
  assert.deepEqual(matcher.suggest('dum', 5), []);
  matcher.put(city('Dumka', 3));
  assert.deepEqual(matcher.suggest('dum', 5), [city('Dumka', 3)]);
});

test('the filter keeps all that the text plainly names, and no guess beside them', () => {
  assert.deepEqual(names(filter('ran')), ['Ranchi']);
  assert.deepEqual(names(filter('ra')), ['Ranchi', 'Ramgarh']);
  assert.deepEqual(names(filter('dh')), ['Dhanbad']);
  assert.deepEqual(names(filter('tel')), ['Jhumri Telaiya']);
  assert.deepEqual(names(filter('tata')), ['Jamshedpur']);
});

test('the filter reads first letters in either script', () => {
  assert.deepEqual(names(filter('देव')), ['Deoghar']);
  assert.deepEqual(names(filter('र')), ['Ranchi', 'Ramgarh']);
  assert.deepEqual(names(filter('dum', [city('दुमका'), city('देवघर')])), ['दुमका']);
});

test('the filter does not guess, even when nothing is plainly named', () => {
  assert.deepEqual(filter('Rachi'), []);
  assert.deepEqual(filter('Devghar'), []);
});

const latinName = fc.stringMatching(/^[A-Z][acehkorwy]{1,9}( [a-z]{2,6})?$/);
const anyCities = fc
  .uniqueArray(latinName, {
    minLength: 1,
    maxLength: 40,
    selector: (name) => name.replace(' ', ''),
  })
  .chain((list) =>
    fc.tuple(
      ...list.map((name) =>
        fc
          .record({ buses: fc.nat(2), state: fc.constantFrom(...STATES) })
          .map(({ buses, state }) => city(name, buses, state))
      )
    )
  );

test('every place with buses is first under its own name, and passes the filter at each letter of it', () => {
  const property = fc.property(anyCities, (places) => {
    const place = { ...places[0], buses: 1 };
    const matcher = createMatcher([...places, place]);
    assert.deepEqual(matcher.suggest(place.name, 1), [place]);
    for (let length = 1; length <= place.name.length; length += 1) {
      assert.ok(names(matcher.filter(place.name.slice(0, length))).includes(place.name));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('the order is the same however the matcher was filled, and a limit only cuts it short', () => {
  const property = fc.property(anyCities, fc.stringMatching(/^[a-z]{1,3}$/), (places, text) => {
    assert.deepEqual(
      suggest(text, [...places].reverse(), 2),
      suggest(text, places, 50).slice(0, 2)
    );
  });
  fc.assert(property, { seed: 1 });
});

test('any text is a query', () => {
  const matcher = createMatcher(PLACES);
  const devanagari = fc
    .integer({ min: 0x900, max: 0x97f })
    .map((code) => String.fromCharCode(code));
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: devanagari }),
    fc.constantFrom('constructor', 'क'.repeat(50_000), 'a '.repeat(50_000))
  );
  fc.assert(
    fc.property(text, (typed) => matcher.suggest(typed, 3).length <= 3),
    { seed: 1, numRuns: 500 }
  );
});

test('among more alike names than are compared, the last is found by its name or its town', () => {
  const stands = Array.from({ length: 25_000 }, (_, n) => stop('Bus Stand', `Rampur${n}`));
  const { suggest } = createMatcher([...stands, city('Rampur24999')]);
  let compared = 0;
  suggest('bus', 1, (each) => ++compared && each);
  assert.ok(compared < stands.length);
  assert.deepEqual(suggest('rampur24999', 1), [city('Rampur24999')]);
  assert.deepEqual(suggest('bus stand rampur24999', 1), [stands.at(-1)]);
});
