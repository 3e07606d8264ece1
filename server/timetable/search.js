import { sql } from 'kysely';

import { choicesOf, findMeanings } from './meanings.js';

const wholeCity = ({ cityNumber, cityRouteCount }) => ({ cityNumber, routeCount: cityRouteCount });

const callsAt = (alias, { cityNumber, placeNumber }) => {
  const inCity = sql`${sql.ref(`${alias}.cityNumber`)} = ${cityNumber}`;
  return placeNumber
    ? sql`${inCity} and ${sql.ref(`${alias}.placeNumber`)} = ${placeNumber}`
    : inCity;
};

/** The visible routes that call at `from` and later at `to`, as the rules' `findLeg` has it. */
const matches = (from, to) => {
  // SQLite keeps the order of a cross join, and it's quicker to start from the quieter end.
  const [first, second] =
    from.routeCount <= to.routeCount ? ['board', 'alight'] : ['alight', 'board'];
  return sql`(
    select board."routeNumber", min(board."time") as "leaves"
    from "routeStops" ${sql.raw(first)} cross join "routeStops" ${sql.raw(second)}
    where ${callsAt('board', from)} and ${callsAt('alight', to)}
      and alight."routeNumber" = board."routeNumber" and alight."sequence" > board."sequence"
    group by board."routeNumber"
  ) legs cross join "routes" where "number" = legs."routeNumber" and "status" <> 'hidden'`;
};

const documentsBetween = async (db, from, to) => {
  const query = sql`select "document" from ${matches(from, to)} order by "leaves", "id"`;
  return (await query.execute(db)).rows.map(({ document }) => document);
};

const countBetween = async (db, from, to) =>
  (await sql`select count(*) as "count" from ${matches(from, to)}`.execute(db)).rows[0].count;

/** A search's answer: the routes' `documents`, and the reply's other fields. */
export const searchRoutes = async (db, query) => {
  const meanings = {
    from: await findMeanings(db, query.from, query.fromState),
    to: await findMeanings(db, query.to, query.toState),
  };
  const [from, to] = Object.values(meanings).map((all) => (all.length === 1 ? all[0] : null));
  const answer = { documents: [], from: from?.target ?? null, to: to?.target ?? null };

  const choicesFor = ['from', 'to'].find((side) => meanings[side].length > 1);
  if (choicesFor) {
    return { ...answer, choices: choicesOf(meanings[choicesFor], 'routeCount'), choicesFor };
  }
  if (!from || !to) return answer;

  answer.documents = await documentsBetween(db, from, to);
  if (from.placeNumber || to.placeNumber) {
    const widened = await countBetween(db, wholeCity(from), wholeCity(to));
    answer.moreFromOtherStops = Math.max(0, widened - answer.documents.length);
  }
  return answer;
};
