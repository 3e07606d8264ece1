// How far a typed word is from a word of a name. Lower is closer, and Infinity is no match.

import { distance } from 'fastest-levenshtein';

import { anagramOf, skeletonOf } from './forms.js';

export const EXACT = 0;
const RESPELLED = 0.5;
const FIRST_LETTERS = 1;
const FIRST_SOUNDS = 2;
const FIRST_SOUNDS_WITH_A_SLIP = 3;

// A slip costs the sum of the forms that it shows in: "Deogar" little, and "Deopar" much more.
const PER_EDIT = { spelling: 0.15, sound: 0.3, skeleton: 0.45, anagram: 0.2 };

const isLatin = ({ written, spelling }) => written === spelling;

const slipsAllowed = ({ sound }) => Math.min(sound.length >> 1, 4);

export const slipsInFirstLetters = ({ sound }) => (sound.length >= 5 ? 1 : 0);

const costAllowed = ({ sound }) => 0.6 + 0.4 * sound.length;

/** Matches with no guess in them: the word itself or its first letters, in either script. */
export const plainCost = (typed, word) => {
  if (typed.written === word.written) return EXACT;
  const begins =
    isLatin(typed) === isLatin(word)
      ? word.written.startsWith(typed.written)
      : word.spelling.startsWith(typed.spelling) || word.sound.startsWith(typed.sound);
  return begins ? FIRST_LETTERS : Infinity;
};

const wholeWordCost = (typed, word) => {
  const allowed = slipsAllowed(typed);
  if (Math.abs(typed.sound.length - word.sound.length) > allowed) return Infinity;
  const slips = distance(typed.sound, word.sound);
  if (slips > allowed) return Infinity;
  const cost =
    RESPELLED +
    PER_EDIT.spelling * distance(typed.spelling, word.spelling) +
    PER_EDIT.sound * slips +
    PER_EDIT.skeleton * distance(typed.skeleton, skeletonOf(word)) +
    // Two letters swapped are two edits in every other form, and none in this one.
    PER_EDIT.anagram * distance(typed.anagram, anagramOf(word));
  return cost <= costAllowed(typed) ? cost : Infinity;
};

const firstSoundsCost = (typed, word) => {
  const { sound } = typed;
  if (sound[0] !== word.sound[0]) return Infinity;
  if (word.sound.startsWith(sound)) return FIRST_SOUNDS;
  const isNear = (length) => distance(sound, word.sound.slice(0, length)) === 1;
  const hasOneSlip =
    slipsInFirstLetters(typed) > 0 && (isNear(sound.length) || isNear(sound.length + 1));
  return hasOneSlip ? FIRST_SOUNDS_WITH_A_SLIP : Infinity;
};

/** Matches that allow for another spelling and a slip or two. */
export const looseCost = (typed, word) =>
  Math.min(plainCost(typed, word), wholeWordCost(typed, word), firstSoundsCost(typed, word));
