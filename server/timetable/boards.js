import { LIMITS } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { choicesOf, findMeanings, findTownOf, inTurnAt } from './meanings.js';
import { BYTES, routeBytes } from './pages.js';
import { findMovedPlaces } from './publicPlaces.js';
import { reusable } from '../database/reusable.js';
import { findOtherSpellings } from '../names/otherSpellings.js';

const MAX_STANDS = 4000;

/** A town's stops that have buses, busiest first. */
const findStands = (db, cityNumbers) =>
  db
    .selectFrom('places')
    .select(['id', 'name', 'routeCount as buses'])
    .where('cityNumber', 'in', cityNumbers)
    .where('routeCount', '>', 0)
    .orderBy('routeCount', 'desc')
    .orderBy('number')
    .limit(MAX_STANDS)
    .execute();

const selectSize = reusable(
  (itemsOf) => sql`
    select count(*) as "buses", coalesce(sum("stopCount"), 0) as "stops" from (
      select distinct "routeNumber", "stopCount" from "cityCalls"
      where "cityNumber" in (${itemsOf('numbers', 'integer')}) and "firstStop" < "stopCount" - 1
    ) leaving`
);

/** What stands in for a town's board if that would take more than `maxBytes` to download. */
const findTooLarge = async (db, from, maxBytes) => {
  if (!(from.routeCount * routeBytes({ stopCount: LIMITS.stopsMax }) > maxBytes)) return undefined;
  return inTurnAt([from], async () => {
    const numbers = from.cities.map(({ cityNumber }) => cityNumber);
    const [{ buses, stops }] = await selectSize(db, { numbers: JSON.stringify(numbers) });
    const bytes = buses * BYTES.route + stops * BYTES.stop;
    return bytes > maxBytes ? { buses, bytes, stands: await findStands(db, numbers) } : undefined;
  });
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
  if (query.spellings) fields.movedPlaces = await findMovedPlaces(db, from?.target.city ?? text);
  const tooLarge = from && !query.stand && (await findTooLarge(db, from, query.maxBytes));
  return tooLarge ? { fields: { ...fields, tooLarge } } : { from, fields };
};
