// Comparing a typed word with 100,000 others is slow, so each word also has a few bits that stand
// for its letters. A scan of those bits picks the words that are worth comparing.

import { slipsInFirstLetters } from './closeness.js';
import { formsOf } from './forms.js';

/** How many words, the most alike first, are compared whatever they begin with. */
const SHORTLIST = 200;
const MAX_DIFFERENCE = 23;

// Thirty bits fit the small integers of every engine.
const bitOf = (code) => 1 << (code % 30);

const countBits = (bits) => {
  const twos = bits - ((bits >> 1) & 0x55555555);
  const fours = (twos & 0x33333333) + ((twos >> 2) & 0x33333333);
  return Math.imul((fours + (fours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
};

const lettersOf = (text) => {
  let letters = 0;
  for (let at = 0; at < text.length; at += 1) letters |= bitOf(text.charCodeAt(at));
  return letters;
};

const pairsOf = (text) => {
  let pairs = 0;
  for (let at = 0, before = 0; at < text.length; at += 1) {
    pairs |= bitOf(Math.imul(before * 128 + text.charCodeAt(at), 0x9e3779b1) >>> 16);
    before = text.charCodeAt(at);
  }
  return pairs;
};

/** The first letter and all the letters, whether spelled or sounded, and the pairs of sounds. */
const bitsOf = ({ spelling, sound }) => [
  bitOf(spelling.charCodeAt(0)) | bitOf(sound.charCodeAt(0)),
  lettersOf(spelling) | lettersOf(sound),
  pairsOf(sound),
];

export const createVocabulary = () => {
  const wordsByWritten = new Map();
  const words = [];
  const bits = [];

  /** The one object for a word, in all its forms. Its `names` are the caller's to fill. */
  const intern = (written) => {
    let word = wordsByWritten.get(written);
    if (!word) {
      const { spelling, sound } = formsOf(written);
      word = { written, spelling, sound, names: null };
      wordsByWritten.set(written, word);
      words.push(word);
      bits.push(...bitsOf(word));
    }
    return word;
  };

  /**
   * The word itself, those that may begin as it does, give or take a letter, and those most like it.
   * Of each kind, the `most` that were added first.
   */
  const candidatesFor = (typed, most) => {
    const [first, letters, pairs] = bitsOf(typed);
    const needed = lettersOf(typed.spelling) & lettersOf(typed.sound);
    const spare = slipsInFirstLetters(typed);
    const found = [];
    const byDifference = Array.from({ length: MAX_DIFFERENCE + 1 }, () => []);
    let widest = MAX_DIFFERENCE;
    let listed = 0;
    for (let at = 0; at < bits.length; at += 3) {
      if (bits[at] & first && found.length < most && countBits(needed & ~bits[at + 1]) <= spare) {
        found.push(words[at / 3]);
        continue;
      }
      const byLetters = 2 * countBits(letters ^ bits[at + 1]);
      if (byLetters > widest) continue;
      const difference = byLetters + countBits(pairs ^ bits[at + 2]);
      if (difference > widest) continue;
      byDifference[difference].push(words[at / 3]);
      listed += 1;
      while (listed - byDifference[widest].length >= SHORTLIST) {
        listed -= byDifference.pop().length;
        widest -= 1;
      }
    }
    return found.concat(
      byDifference.flat().slice(0, most),
      wordsByWritten.get(typed.written) ?? []
    );
  };

  return { intern, candidatesFor };
};
