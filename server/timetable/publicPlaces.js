// Places as replies give them: with their town's spellings, and what they were moved from.

import { groupBy, normalizeName, STATES } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { reusable } from '../database/reusable.js';

const selectMoved = reusable(
  (itemsOf) => sql`
    select 'stop' as "kind", "movedTo" as "now", "id", "name", "state" from "places"
      where "movedTo" in (${itemsOf('places', 'integer')})
    union all select 'town', "movedToPlace", null, "name", "state" from "cities"
      where "movedToPlace" in (${itemsOf('places', 'integer')})
    union all select 'city', "movedTo", null, "name", "state" from "cities"
      where "movedTo" in (${itemsOf('cities', 'integer')})`
);

const selectPlaces = reusable(
  (itemsOf) => sql`
    select places."number", "id", places."name", "city", places."state", places."routeCount",
      "cityNumber", "townNumber", "spellings", cities."routeCount" as "cityRouteCount", "departureCount"
    from "places" join "cities" on cities."number" = "cityNumber"
    where "id" in (${itemsOf('ids', 'text')})`
);

const ifAny = (items) => (items.length > 0 ? items : undefined);

const asCity = ({ name, state }) => ({ city: name, state });

/** Rows with their numbers and counts, the `place`, and its `formerStops`. */
export const findPublicPlaces = async (db, ids) => {
  const rows = await selectPlaces(db, { ids: JSON.stringify(ids) });
  const listOf = (name) => JSON.stringify(rows.map((row) => row[name]));
  const moves = await selectMoved(db, { places: listOf('number'), cities: listOf('cityNumber') });
  const byTarget = groupBy(moves, ({ kind, now }) => kind + now);
  const moved = (kind, number) => byTarget.get(kind + number) ?? [];

  for (const row of rows) {
    const { id, name, city, state, number } = row;
    row.formerStops = moved('stop', number);
    row.place = {
      id,
      name,
      city,
      // One copy of each state's name, since the directory keeps 100,000 places.
      state: STATES.find((each) => each === state),
      spellings: JSON.parse(row.spellings) ?? undefined,
      movedFrom: ifAny([
        ...row.formerStops.map((stop) => ({ id: stop.id })),
        ...moved('town', number).map(asCity),
      ]),
      cityMovedFrom: ifAny(moved('city', row.cityNumber).map(asCity)),
    };
  }
  return rows;
};

const selectMovedOut = reusable(sql`
  select distinct later."id"
  from "cities" named cross join "cities" own cross join "cities" cross join "places" former
    cross join "places" later
  where named."normalizedName" in (${'from'}, ${'to'})
    and own."number" = coalesce(named."movedTo", named."number") and cities."townNumber" = own."townNumber"
    and former."cityNumber" = cities."number" and former."movedTo" is not null
    and later."number" = former."movedTo" and later."cityNumber" <> cities."number"
  order by later."id" limit 200`);

/** What became of the stops that have left towns of these names, since none of their buses is there to say. */
export const findMovedPlaces = async (db, from, to = from) => {
  const rows = await selectMovedOut(db, { from: normalizeName(from), to: normalizeName(to) });
  if (rows.length === 0) return undefined;
  return (
    await findPublicPlaces(
      db,
      rows.map(({ id }) => id)
    )
  ).map(({ place }) => place);
};
