// When two names sound the same: Patiala and Patiyala, Deoghar and देवघर. The rule is much stricter
// than the matcher's, since it can say that they are one town.

import { wordsOf } from './forms.js';
import { namesOfTown } from './otherNames.js';
import { romanize } from './romanize.js';
import { seatInHindi } from '../districtSeats.js';
import { oncePerObject } from '../lookups.js';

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

/** The sound of a town's usual name, so that it is the same for each of its names in either script. */
export const townSound = oncePerObject(({ city, state }) => {
  const town = seatInHindi(city, state) ?? { city, state };
  return soundKey(namesOfTown(town)[0] ?? town.city);
});
