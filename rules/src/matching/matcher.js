import { EXACT, looseCost, plainCost } from './closeness.js';
import { wordsOf } from './forms.js';
import { namesOfTown } from './otherNames.js';
import { createVocabulary } from './vocabulary.js';
import { DEFAULT_STATE } from '../states.js';
import { targetKey } from '../targets.js';

const MAX_WORDS = 6;
const PART_OF_NAME = 0.9;
const STRAY_WORD = 2;
const OTHER_NAME = 0.1;
const HAS_BUSES = 1;
const IN_HOME_STATE = 0.2;

export const createMatcher = (suggestions = []) => {
  const vocabulary = createVocabulary();
  const entries = new Map();

  const addName = (entry, text, otherName) => {
    const written = wordsOf(text);
    const whole = vocabulary.intern(written.join(''));
    const words = written.map(vocabulary.intern);
    const around =
      entry.suggestion.kind === 'stop' ? wordsOf(entry.suggestion.city).map(vocabulary.intern) : [];
    const name = { entry, otherName, whole, words, around };
    for (const word of new Set([whole, ...words])) word.names.push(name);
  };

  const put = (suggestion) => {
    const key = targetKey(suggestion);
    if (entries.has(key)) {
      entries.get(key).suggestion = suggestion;
      return;
    }
    const entry = { suggestion };
    entries.set(key, entry);
    addName(entry, suggestion.name);
    if (suggestion.kind === 'city')
      for (const name of namesOfTown(suggestion)) addName(entry, name, name);
  };

  const remove = (key) => {
    if (entries.has(key)) entries.get(key).suggestion = null;
  };

  const search = (text, costOf, stray) => {
    const typed = wordsOf(text).slice(0, MAX_WORDS);
    if (typed.length === 0) return [];
    const wholeCosts = vocabulary.lookUp(typed.join(''), costOf);
    const wordCosts =
      typed.length === 1 ? [wholeCosts] : typed.map((w) => vocabulary.lookUp(w, costOf));
    const best = new Map();
    for (const costs of new Set([wholeCosts, ...wordCosts]))
      for (const word of costs.keys())
        for (const name of word.names) {
          if (!name.entry.suggestion) continue;
          let sum = PART_OF_NAME;
          for (const c of wordCosts)
            sum += Math.min(
              stray,
              ...[...name.words, ...name.around].map((w) => c.get(w) ?? Infinity)
            );
          let cost = Math.min(wholeCosts.get(name.whole) ?? Infinity, sum);
          const isExact = cost === EXACT;
          if (name.otherName) cost += OTHER_NAME;
          if (cost < (best.get(name.entry)?.cost ?? Infinity))
            best.set(name.entry, {
              cost,
              isExact,
              otherName: name.otherName,
              suggestion: name.entry.suggestion,
            });
        }
    const rank = ({ cost, isExact, suggestion: { buses, state } }) =>
      cost -
      (isExact ? 10 : 0) -
      (buses > 0 ? HAS_BUSES : 0) -
      (state === DEFAULT_STATE ? IN_HOME_STATE : 0);
    return [...best.values()].sort(
      (a, b) => rank(a) - rank(b) || b.suggestion.buses - a.suggestion.buses
    );
  };

  const shown = ({ suggestion, otherName }) =>
    otherName ? { ...suggestion, otherName } : suggestion;

  const suggest = (text, limit) =>
    search(text, looseCost, STRAY_WORD + 2)
      .slice(0, limit)
      .map(shown);

  const filter = (text) => {
    const plain = search(text, plainCost, Infinity);
    if (plain.length > 0) return plain.map(shown);
    const loose = search(text, looseCost, STRAY_WORD + 2);
    return loose.filter(({ cost }) => cost <= loose[0].cost + 0.5).map(shown);
  };

  suggestions.forEach(put);
  return { suggest, filter, put, remove };
};
