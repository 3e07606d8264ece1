// How far a typed word is from a word of a name. Lower is closer, and Infinity is no match.

import { distance } from 'fastest-levenshtein';

export const EXACT = 0;
export const FIRST_LETTERS = 1;

const SLIP = 1;

const isLatin = ({ written, spelling }) => written === spelling;

const sorted = (text) => [...text].sort().join('');

const countBits = (bits) => {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count += 1;
  return count;
};

const slipsAllowed = ({ sound }) => Math.min(Math.floor(sound.length / 2.5), 3);

/** Matches with no guess in them: the word itself or its first letters, in either script. */
export const plainCost = (typed, word) => {
  if (typed.written === word.written) return EXACT;
  const begins = (form) => word[form].startsWith(typed[form]);
  const isPlain =
    isLatin(typed) === isLatin(word) ? begins('written') : begins('spelling') || begins('sound');
  return isPlain ? FIRST_LETTERS : Infinity;
};

const wholeWordCost = (typed, word) => {
  const allowed = slipsAllowed(typed);
  if (Math.abs(typed.sound.length - word.sound.length) > allowed) return Infinity;
  const slips = distance(typed.sound, word.sound);
  if (slips > allowed) return Infinity;
  return (
    0.6 +
    0.2 * distance(typed.spelling, word.spelling) +
    0.3 * slips +
    0.5 * distance(typed.skeleton, word.skeleton) +
    0.15 * distance(sorted(typed.sound), sorted(word.sound))
  );
};

const firstLettersCost = ({ sound }, word) => {
  if (word.sound.startsWith(sound)) return FIRST_LETTERS + SLIP;
  if (sound.length < 4 || sound[0] !== word.sound[0]) return Infinity;
  const isNear = (length) => distance(sound, word.sound.slice(0, length)) === 1;
  return isNear(sound.length) || isNear(sound.length + 1) ? FIRST_LETTERS + 2 * SLIP : Infinity;
};

/** Matches that allow for another spelling and a slip or two. */
export const looseCost = (typed, word) =>
  Math.min(plainCost(typed, word), wholeWordCost(typed, word), firstLettersCost(typed, word));

/** False for most of the words that can't match, judging by their `letters` alone. */
export const mayMatch = (typed) => {
  const allowed = Math.max(1, Math.min(slipsAllowed(typed), 2));
  return (letters) => countBits(typed.letters & ~letters) <= allowed;
};
