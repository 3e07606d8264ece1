// How far a typed text is from a whole name, given how far each typed word is from each word.

import { EXACT, looseCost, plainCost } from './closeness.js';
import { formsOf, skeletonOf } from './forms.js';

const WORD_BY_WORD = 0.2;
const PART_OF_NAME = 0.7;

// Riders add these to a name that doesn't have them: "Khadgarha bus stand".
const FILLERS = ['bus', 'stand', 'stop', 'station', 'chowk', 'more', 'city', 'town', 'junction'];

const isFiller = (typed) => FILLERS.some((word) => skeletonOf(formsOf(word)) === typed.skeleton);

/** Every typed word begins a word of the name, its city or its state. */
export const PLAINLY = { wordCost: plainCost, strayCost: () => Infinity, cityOnly: Infinity };

/** Also other spellings, slips, words too many, and the stops of the city that was typed. */
export const LOOSELY = {
  wordCost: looseCost,
  strayCost: (typed) => (isFiller(typed) ? 0.5 : 2.5),
  cityOnly: 0.5,
};

const cheapest = (words, costs) => {
  let cost = Infinity;
  for (const word of words) cost = Math.min(cost, costs.get(word) ?? Infinity);
  return cost;
};

const wordByWordCost = (name, { words, cityOnly }) => {
  let cost = EXACT + WORD_BY_WORD;
  let named = 0;
  let strays = 0;
  for (const { costs, strayCost } of words) {
    const inName = cheapest(name.words, costs);
    const inAddress = cheapest(name.address, costs);
    const found = Math.min(inName, inAddress);
    if (found === Infinity) strays += 1;
    else if (inName <= inAddress) named += 1;
    cost += found === Infinity ? strayCost : found;
  }
  if (named >= name.words.length) return cost;
  // Words too many are forgiven only beside a whole name, or any "City" would match any other.
  if (strays > 0) return Infinity;
  return cost + PART_OF_NAME + (named === 0 ? cityOnly : 0);
};

/** The text is also read as one word, since people don't agree where the spaces go. */
export const nameCost = (name, query) =>
  Math.min(query.whole.get(name.whole) ?? Infinity, wordByWordCost(name, query));
