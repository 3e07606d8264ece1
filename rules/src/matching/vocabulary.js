import { mayMatch } from './closeness.js';
import { formsOf } from './forms.js';

/** Each distinct word once, in all its forms, with the `names` that hold it. */
export const createVocabulary = () => {
  const byWritten = new Map();
  const words = [];
  // Apart from the words, so that a scan reads one compact array.
  const letters = [];

  const intern = (written) => {
    if (!byWritten.has(written)) {
      const word = formsOf(written);
      word.names = [];
      byWritten.set(written, word);
      words.push(word);
      letters.push(word.letters);
    }
    return byWritten.get(written);
  };

  /** A Map from each word that matches what was typed to its cost. */
  const lookUp = (written, costOf) => {
    const typed = formsOf(written);
    const isWorthALook = mayMatch(typed);
    const costs = new Map();
    for (let at = 0; at < letters.length; at += 1) {
      if (!isWorthALook(letters[at])) continue;
      const cost = costOf(typed, words[at]);
      if (cost < Infinity) costs.set(words[at], cost);
    }
    return costs;
  };

  return { intern, lookUp };
};
