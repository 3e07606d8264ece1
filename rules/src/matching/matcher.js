import { EXACT } from './closeness.js';
import { LOOSELY, PLAINLY } from './nameCost.js';
import { createNameIndex } from './nameIndex.js';
import { namesOfTown } from './otherNames.js';
import { seatInHindi } from '../districtSeats.js';
import { withoutDistrict } from '../names.js';
import { DEFAULT_STATE } from '../states.js';
import { targetKey } from '../targets.js';

// Added to a match's cost to give its rank. Lower is better, and one typing slip costs about 1.
const IS_EXACT = -100;
const HAS_BUSES = -1;
const IN_HOME_STATE = -0.2;
const BY_OTHER_NAME = 0.3;

/** How much worse than the best a loose match can be and still be listed. */
const SUGGEST_WITHIN = 2;

/** Its own names, and then those by which it is found as an `otherName`. */
const textsOf = (suggestion) => {
  const { kind, name, spellings = [], otherNames = [] } = suggestion;
  const own = [name, withoutDistrict(name)];
  const ofTown = kind === 'city' ? [...spellings, ...namesOfTown(suggestion)] : [];
  return [...new Set([...own, ...ofTown, ...otherNames])].map((text) =>
    own.includes(text) ? { text } : { text, otherName: text }
  );
};

/** An exact match comes first only for such a place, so that "ran" is Ranchi and not Ran, Gujarat. */
const isLikely = ({ buses, state }) => buses > 0 || state === DEFAULT_STATE;

const rankOf = (place, otherName, cost) =>
  cost +
  (cost === EXACT && isLikely(place) ? IS_EXACT : 0) +
  (place.buses > 0 ? HAS_BUSES : 0) +
  (place.state === DEFAULT_STATE ? IN_HOME_STATE : 0) +
  (otherName ? BY_OTHER_NAME : 0);

// The key breaks ties, so the order doesn't depend on the order in which places were added.
const byRank = (a, b) =>
  a.rank - b.rank ||
  b.suggestion.buses - a.suggestion.buses ||
  a.suggestion.name.length - b.suggestion.name.length ||
  (a.key < b.key ? -1 : 1);

/** Keeps the best `limit` matches, one for each place, without sorting all that are added. */
const createBestMatches = (limit) => {
  let kept = [];
  let worst = null;
  const sorted = () => {
    const seen = new Set();
    kept = kept
      .sort(byRank)
      .filter(({ key }) => !seen.has(key) && seen.add(key))
      .slice(0, limit);
    worst = kept[limit - 1];
    return kept;
  };
  const add = (match) => {
    if (worst && byRank(match, worst) > 0) return;
    if (kept.push(match) > 4 * limit) sorted();
  };
  return { add, sorted };
};

const closest = (matches, within) => {
  const best = matches.reduce((least, { cost }) => Math.min(least, cost), Infinity);
  return matches.filter(({ cost }) => cost <= best + within);
};

const shown = ({ suggestion, otherName }) =>
  otherName ? { ...suggestion, otherName } : suggestion;

/** Finds suggestions, { kind, id?, name, city, state, buses }, however their names are typed. */
export const createMatcher = (suggestions = []) => {
  const index = createNameIndex();
  const entries = new Map();

  /** Adds a suggestion, or replaces the one with the same `targetKey`. */
  const put = (suggestion) => {
    const key = targetKey(suggestion);
    if (!entries.has(key)) entries.set(key, { key, indexed: [] });
    const entry = entries.get(key);
    const names = textsOf(suggestion);
    const city = suggestion.kind === 'stop' ? suggestion.city : '';
    for (const name of names.filter(({ text }) => !entry.indexed.includes(text))) {
      index.add(entry, name, city, suggestion.state);
      entry.indexed.push(name.text);
    }
    entry.suggestion = suggestion;
  };

  /** Its words stay in the index, for when a hidden route is restored. */
  const remove = (suggestion) => {
    const entry = entries.get(targetKey(suggestion));
    if (entry) entry.suggestion = null;
  };

  const find = (text, manner, limit = Infinity, view = (suggestion) => suggestion) => {
    const bestMatches = createBestMatches(limit);
    index.find(seatInHindi(text)?.name ?? text, manner, ({ entry, otherName }, cost) => {
      const suggestion = entry.suggestion && view(entry.suggestion);
      if (!suggestion) return;
      // A spelling stays in the index after it is parted from its town.
      if (otherName && !textsOf(entry.suggestion).some(({ text }) => text === otherName)) return;
      bestMatches.add({
        key: entry.key,
        suggestion,
        otherName,
        cost,
        rank: rankOf(suggestion, otherName, cost),
      });
    });
    return bestMatches.sorted();
  };

  /**
   * Likely exact names first; among close ones, places that have buses, then Jharkhand's.
   * `view`, if given, changes each suggestion before it is ranked, or leaves it out with null.
   */
  const suggest = (text, limit, view) =>
    closest(find(text, LOOSELY, limit, view), SUGGEST_WITHIN).map(shown);

  /** All that the text plainly names, with no guess among them. */
  const filter = (text) => find(text, PLAINLY).map(shown);

  suggestions.forEach(put);
  return { suggest, filter, put, remove };
};
