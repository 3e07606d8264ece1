// Twins are names that sound the same: Patiala and Patiyala, Deoghar and देवघर. The rule is much
// stricter than the matcher's, since a pointer to a twin says "this is your town".

import { wordsOf } from './forms.js';
import { namesOfTown } from './otherNames.js';
import { romanize } from './romanize.js';
import { normalizeName } from '../names.js';
import { oncePerObject } from '../once.js';
import { targetKey } from '../targets.js';

const ADDRESS = /,[^,]+, *india$/i;

/** "Kongad Bus Stand" is Kongad, also when it was entered as a town of its own. */
const STAND =
  /^(.{4,}?)((old|new|pvt|private)?(bus(stand|stop|station)|bas(staind|stop|adda))|jn|junction|town)+$/;

const RESPELLINGS = [
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/z(?!h)/g, 'j'],
  [/nh/g, 'nj'],
  // A breath is often left out, though not from a first kh: Khanpur is not Kanpur.
  [/(?!^kh)([^aeiou])h+/g, '$1'],
  [/mp/g, 'mb'],
  [/eo/g, 'ev'],
  [/ee|ea|(?!^)y/g, 'i'],
  [/oo/g, 'u'],
  [/ore$/, 'ur'],
  [/ou/g, 'au'],
  [/(\D)\1+/g, '$1'],
  // Endings that are hardly said. A final "a" is said: Rampur is not Rampura.
  [/(.{4})om$/, '$1am'],
  [/(.{3}[dtv])[eu]$|(ramb)[au]$/, '$1$2'],
];

/** After the first syllable, a short vowel is spelled a, e or not at all: Shoranur, Shornur. */
const withoutWeakVowels = (sound) => {
  const [, first, rest] = sound.match(/^([^aeiou]*[aeiou]*)(.*)$/);
  return first + rest.replace(/([^aeiou])(a(?=[^aeiou])|e(?=[nr][^aeiou]))/g, '$1');
};

/**
 * The same for names that sound the same. The server stores it with each place, so a change to it
 * needs a migration.
 */
export const soundKey = (name) => {
  const spelling = wordsOf(name.replace(ADDRESS, '')).map(romanize).join('').replace(STAND, '$1');
  return withoutWeakVowels(RESPELLINGS.reduce((text, rule) => text.replace(...rule), spelling));
};

/** The sounds of a name, and of the other names of a town that has several. */
export const soundsOf = oncePerObject(({ kind, name, state }) => {
  const others = kind === 'stop' ? [] : namesOfTown({ city: name, state });
  return [...new Set([name, ...others].map(soundKey))];
});

const soundAlike = (a, b) => soundsOf(a).some((sound) => soundsOf(b).includes(sound));

const cityOf = oncePerObject(({ city, state }) => ({ kind: 'city', name: city, state }));

/**
 * Whether `other`, a target, may be `place` under another spelling. Twin stops are in one city or in
 * twin cities, or every "Bus Stand" would be a twin. `place` may be only typed, with no state.
 */
export const isTwin = (place, other) => {
  if (place.state && place.state !== other.state) return false;
  if (!soundAlike(place, other)) return false;
  if (place.kind === 'typed') return normalizeName(place.name) !== normalizeName(other.name);
  return (
    place.kind === other.kind &&
    targetKey(place) !== targetKey(other) &&
    soundAlike(cityOf(place), cityOf(other))
  );
};

/** Those of the targets or suggestions that are twins of `place`. */
export const twinsOf = (place, targets) => targets.filter((other) => isTwin(place, other));
