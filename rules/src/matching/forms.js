// A word is compared in several forms, each of which forgives more than the one before.

import { romanize } from './romanize.js';
import { normalizeName } from '../names.js';

const SAME_SOUND = {
  ch: 'c',
  ce: 'se',
  ci: 'si',
  c: 'k',
  q: 'k',
  x: 'ks',
  f: 'p',
  z: 'j',
  w: 'v',
  eo: 'ev',
  ee: 'i',
  y: 'i',
  oo: 'u',
  ou: 'u',
  ore: 'ur',
};

const soundOf = (spelling) =>
  spelling
    .replace(/c[hei]?|[qxfzwy]|e[eo]|o[ou]|ore$/g, (letters) => SAME_SOUND[letters])
    .replace(/([^aeiou])h+/g, '$1')
    .replace(/(\D)\1+/g, '$1');

// Vowels and breaths differ most between spellings; then b for v, m for n, d for r, and v for a vowel.
export const skeletonOf = ({ sound }) =>
  sound
    .replace(/b/g, 'v')
    .replace(/m/g, 'n')
    .replace(/(?!^)d/g, 'r')
    .replace(/(?!^)v|[aeiouh]/g, '');

/** For देवघर or Deoghar: `spelling` is devghar or deoghar, and `sound` is devgar. */
export const formsOf = (written) => {
  const spelling = romanize(written);
  return { written, spelling, sound: soundOf(spelling) };
};

export const anagramOf = ({ sound }) => sound.split('').sort().join('');

/** A typed word meets many others, so it keeps the forms that stored words make when asked. */
export const typedFormsOf = (written) => {
  const forms = formsOf(written);
  return { ...forms, skeleton: skeletonOf(forms), anagram: anagramOf(forms) };
};

/** The normalized words of a text. Joiners, which shape Hindi's letters, don't part words. */
export const wordsOf = (text) =>
  text
    .split(/[^\p{L}\p{M}\p{N}\p{Cf}]+/u)
    .map(normalizeName)
    .filter(Boolean);
