import { sql } from 'kysely';

import { joinDocuments } from './lists.js';
import { choicesOf, findMeanings } from './meanings.js';
import { reusable } from '../database/reusable.js';

/** No place has this number. */
const ANY_STOP = 0;

/**
 * Selects from the visible routes that call at From and later at To, as the rules' `findLeg` has
 * it. SQLite keeps the order of a cross join, and it's quicker to start from the quieter end.
 */
const selectFromMatches = (selection) => {
  const inOrder = (first, second) =>
    reusable(sql`
      select ${selection} from (
        select board."routeNumber", min(board."time") as "leaves"
        from "routeStops" ${sql.id(first)} cross join "routeStops" ${sql.id(second)}
        where board."cityNumber" = ${'fromCity'} and ${'fromStop'} in (0, board."placeNumber")
          and alight."cityNumber" = ${'toCity'} and ${'toStop'} in (0, alight."placeNumber")
          and alight."routeNumber" = board."routeNumber" and alight."sequence" > board."sequence"
        group by board."routeNumber"
      ) legs cross join "routes"
      where "number" = legs."routeNumber" and "status" <> 'hidden'`);
  const [forwards, backwards] = [inOrder('board', 'alight'), inOrder('alight', 'board')];

  return (db, from, to) =>
    (from.routeCount <= to.routeCount ? forwards : backwards)(db, {
      fromCity: from.cityNumber,
      fromStop: from.placeNumber ?? ANY_STOP,
      toCity: to.cityNumber,
      toStop: to.placeNumber ?? ANY_STOP,
    });
};

const findBetween = selectFromMatches(sql`"leaves", "document"`);
const countBetween = selectFromMatches(sql`count(*) as "count"`);

/** A document starts with its id, which settles ties. Sorting here is quicker than in SQLite. */
const byTime = (a, b) =>
  (a.leaves === b.leaves ? a.document < b.document : a.leaves < b.leaves) ? -1 : 1;

const wholeCity = ({ cityNumber, cityRouteCount }) => ({ cityNumber, routeCount: cityRouteCount });

/** A search's answer: the routes' `documents`, and the reply's other fields. */
export const searchRoutes = async (db, query) => {
  const meanings = {
    from: await findMeanings(db, query.from, query.fromState),
    to: await findMeanings(db, query.to, query.toState),
  };
  const [from, to] = Object.values(meanings).map((all) => (all.length === 1 ? all[0] : null));
  const answer = { from: from?.target ?? null, to: to?.target ?? null };

  const choicesFor = ['from', 'to'].find((side) => meanings[side].length > 1);
  if (choicesFor) {
    return { ...answer, choices: choicesOf(meanings[choicesFor], 'routeCount'), choicesFor };
  }
  if (!from || !to) return answer;

  const routes = await findBetween(db, from, to);
  if (from.placeNumber || to.placeNumber) {
    const [widened] = await countBetween(db, wholeCity(from), wholeCity(to));
    // A write can come between the two queries.
    answer.moreFromOtherStops = Math.max(0, widened.count - routes.length);
  }
  return { ...answer, documents: joinDocuments(routes.sort(byTime)) };
};
