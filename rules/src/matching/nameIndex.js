import { typedFormsOf, wordsOf } from './forms.js';
import { nameCost } from './nameCost.js';
import { createVocabulary } from './vocabulary.js';
import { LIMITS } from '../limits.js';

// Each typed word costs a scan. A longer name is still found whole, or by its first words.
const MAX_TYPED_WORDS = 6;

// These bound the work, however many names are alike. A longer text is compared with fewer words.
const MOST_LETTERS_COMPARED = 20_000;
const MOST_NAMES_COMPARED = 12_000;

/** The names that have these words, those of the closest word first. */
const namesWith = (costs, most) => {
  const names = [];
  for (const [word] of [...costs].sort((a, b) => a[1] - b[1])) {
    for (const name of word.names ?? []) if (names.push(name) >= most) return names;
  }
  return names;
};

/** Finds names by their words. Each word of the vocabulary lists the `names` that have it. */
export const createNameIndex = () => {
  const { intern, candidatesFor } = createVocabulary();
  const addresses = new Map();

  const addressOf = (city, state) => {
    const key = `${city}|${state}`;
    if (!addresses.has(key)) {
      addresses.set(key, { city: wordsOf(city).map(intern), all: wordsOf(key).map(intern) });
    }
    return addresses.get(key);
  };

  /** `city` is empty unless the name is a stop's. */
  const add = (entry, { text, otherName }, city, state) => {
    // Another name is known by its start: "dham" alone doesn't mean Baba Dham.
    const written = otherName ? [wordsOf(text).join('')] : wordsOf(text);
    const address = addressOf(city, state);
    const name = {
      entry,
      otherName,
      whole: intern(written.join('')),
      words: written.map(intern),
      address: address.all,
    };
    for (const word of [name.whole, ...name.words, ...address.city]) {
      if (!word.names) word.names = [name];
      else if (word.names.at(-1) !== name) word.names.push(name);
    }
  };

  const costsOf = (typed, wordCost, most) => {
    const costs = new Map();
    for (const word of candidatesFor(typed, most)) {
      const cost = wordCost(typed, word);
      if (cost < Infinity) costs.set(word, cost);
    }
    return costs;
  };

  /** Calls `onMatch(name, cost)`, perhaps more than once, for each name that matches. */
  const find = (text, { wordCost, strayCost, cityOnly }, onMatch) => {
    const written = wordsOf(text.trim().slice(0, LIMITS.searchText));
    if (written.length === 0) return;
    const most = Math.ceil(MOST_LETTERS_COMPARED / written.join('').length);
    const words = written
      .slice(0, MAX_TYPED_WORDS)
      .map(typedFormsOf)
      .map((typed) => ({ costs: costsOf(typed, wordCost, most), strayCost: strayCost(typed) }));
    const whole =
      words.length > 1 ? costsOf(typedFormsOf(written.join('')), wordCost, most) : words[0].costs;
    const query = { whole, words, cityOnly };

    const readings = new Set([whole, ...words.map((word) => word.costs)]);
    for (const costs of readings) {
      for (const name of namesWith(costs, MOST_NAMES_COMPARED / readings.size)) {
        const cost = nameCost(name, query);
        if (cost < Infinity) onMatch(name, cost);
      }
    }
  };

  return { add, find };
};
