import { normalizeName, placeKey, soundKey, tidyPlaceName } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { namedAsUsual } from '../../names/usualNames.js';

const statements = (key) => [
  // `sound` finds twins. A row that was renamed or merged stays, with no routes, so that its name
  // and id go on leading to the row that it was `movedTo`, which has never moved itself.
  // `isMended` is 1 where a moderator chose the spelling.
  ...['cities', 'places'].flatMap((table) => [
    `alter table "${table}" add column "sound" ${key} not null default ''`,
    `alter table "${table}" add column "movedTo" integer`,
    `alter table "${table}" add column "isMended" integer not null default 0`,
    `create index "${table}ByMove" on "${table}" ("movedTo") where "movedTo" is not null`,
  ]),
  `create index "citiesBySound" on "cities" ("sound")`,
  `drop index "placesByCity"`,
  `create index "placesByCity" on "places" ("cityNumber", "sound")`,

  // Tells other processes that a city is gone, and keeps its number from being given out again.
  `create table "removedCities" ("number" integer primary key, "changeNumber" bigint not null)`,
  `create index "removedCitiesByChange" on "removedCities" ("changeNumber")`,

  `delete from "places"
    where not exists (select 1 from "routeStops" where "placeNumber" = "places"."number")`,
  `delete from "cities"
    where not exists (select 1 from "places" where "cityNumber" = "cities"."number")`,
];

/** A place's id comes from its normalized name, so that must stay as it is. */
const tidied = (name) =>
  normalizeName(tidyPlaceName(name)) === normalizeName(name) ? tidyPlaceName(name) : name;

const spelledAsUsual = (place) => {
  const usual = namedAsUsual(place);
  return placeKey(usual) === placeKey(place) ? usual : place;
};

export default async (db, isPostgres) => {
  for (const statement of statements(isPostgres ? 'text collate "C"' : 'text')) {
    await sql.raw(statement).execute(db);
  }

  const update = (table, number, columns) =>
    db
      .updateTable(table)
      .set({ ...columns, sound: soundKey(columns.name) })
      .where('number', '=', number)
      .execute();
  const places = await db
    .selectFrom('places')
    .select(['number', 'cityNumber', 'name', 'city', 'state'])
    .execute();
  const cityNames = new Map();
  for (const { number, cityNumber, state, ...old } of places) {
    const { name, city } = spelledAsUsual({
      name: tidied(old.name),
      city: tidied(old.city),
      state,
    });
    await update('places', number, { name, city });
    cityNames.set(cityNumber, city);
  }
  for (const [number, name] of cityNames) await update('cities', number, { name });
};
