import { LIMITS } from '@local-bus-timetable/rules';

import { findEntriesAt } from './entries.js';
import { choicesOf, findMeanings, findTownOf } from './meanings.js';
import { routeBytes } from './pages.js';
import { findOtherSpellings } from '../names/otherSpellings.js';

const MAX_STANDS = 4000;

/** A town's stops that have buses, busiest first. */
const findStands = (db, { cities }) =>
  db
    .selectFrom('places')
    .select(['id', 'name', 'routeCount as buses'])
    .where(
      'cityNumber',
      'in',
      cities.map(({ cityNumber }) => cityNumber)
    )
    .where('routeCount', '>', 0)
    .orderBy('routeCount', 'desc')
    .orderBy('number')
    .limit(MAX_STANDS)
    .execute();

/** What stands in for a town's board if that would take more than `maxBytes` to download. */
const findTooLarge = async (db, from, maxBytes) => {
  if (!(from.routeCount * routeBytes({ stopCount: LIMITS.stopsMax }) > maxBytes)) return undefined;
  const entries = await findEntriesAt(db, 'from', { from });
  const bytes = entries.reduce((sum, entry) => sum + routeBytes(entry), 0);
  return bytes > maxBytes
    ? { buses: entries.length, bytes, stands: await findStands(db, from) }
    : undefined;
};

/** The ends of the list of every bus that leaves a city, or one `stand`. A stop means its whole city. */
export const findBoard = async (db, text, query) => {
  const meanings = await findMeanings(db, query.stand ?? text, query);
  if (meanings.length > 1) {
    return { fields: { from: null, choices: choicesOf(meanings, 'departureCount') } };
  }
  const from = query.stand
    ? meanings[0]
    : meanings[0] && (await findTownOf(db, meanings[0], query));
  const others =
    !query.spellings &&
    !query.stand &&
    (await findOtherSpellings(db, {
      text: from?.target.name ?? text,
      state: from?.target.state ?? query.state,
      end: from,
    }));
  const fields = { from: from?.target ?? null, ...others };
  const tooLarge = from && !query.stand && (await findTooLarge(db, from, query.maxBytes));
  return tooLarge ? { fields: { ...fields, tooLarge } } : { from, fields };
};
