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
  zh: 'l',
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
    .replace(/c[hei]?|zh?|[qxfwy]|e[eo]|o[ou]|ore$/g, (letters) => SAME_SOUND[letters])
    .replace(/([^aeiou])h+/g, '$1')
    .replace(/(\D)\1+/g, '$1');

const SAME_KIND = { b: 'v', m: 'n' };

const skeletonOf = (sound) => sound.replace(/[aeiouhbm]/g, (letter) => SAME_KIND[letter] ?? '');

/** A bit for each letter that the text has, so that most words can be ruled out without a look. */
const lettersOf = (text) => {
  let letters = 0;
  for (let at = 0; at < text.length; at += 1) letters |= 1 << (text.charCodeAt(at) % 30);
  return letters;
};

/** For देवघर or Deoghar: `spelling` is devghar or deoghar, `sound` devgar and `skeleton` dvgr. */
export const formsOf = (written) => {
  const spelling = romanize(written);
  const sound = soundOf(spelling);
  return { written, spelling, sound, skeleton: skeletonOf(sound), letters: lettersOf(sound) };
};

/** The normalized words of a text. Joiners, which shape Hindi's letters, don't part words. */
export const wordsOf = (text) =>
  text
    .split(/[^\p{L}\p{M}\p{N}\p{Cf}]+/u)
    .map(normalizeName)
    .filter(Boolean);
