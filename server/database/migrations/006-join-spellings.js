import {
  normalizeName,
  townSound,
  withoutDistrict,
  withoutShouting,
} from '@local-bus-timetable/rules';
import { sql } from 'kysely';

const statements = (key) => [
  // The cities that are spellings of one town share the `townNumber` of the one that is shown, and
  // have all their names in `spellings`, as JSON. Any other city has its own number there.
  `alter table "cities" add column "townNumber" integer not null default 0`,
  `update "cities" set "townNumber" = "number"`,
  `create index "citiesByTown" on "cities" ("townNumber")`,
  `alter table "cities" add column "spellings" text`,
  `drop index "citiesBySound"`,
  `create index "citiesBySound" on "cities" ("sound", "state", "number")`,
  `create index "joinedCities" on "cities" ("sound", "state") where "spellings" is not null`,

  // The last write that changed more of a city's routes than their votes. Spellings have been
  // worked out as far as the write `joinedNumber`.
  `alter table "cities" add column "editNumber" bigint not null default 0`,
  `create index "citiesByEdit" on "cities" ("editNumber")`,
  `alter table "lastChange" add column "joinedNumber" bigint not null default -1`,

  // By `cityKey`, which outlasts a city's row.
  `create table "partedCities" (
    "first" ${key} not null,
    "second" ${key} not null,
    primary key ("first", "second")
  )`,

  // "gobindpur", for Gobindpur (Dhanbad). Null for a name with no district.
  `alter table "cities" add column "shortName" ${key}`,
  `create index "citiesByShortName" on "cities" ("shortName") where "shortName" is not null`,

  // The stop that a whole town was made into.
  `alter table "cities" add column "movedToPlace" integer`,
  `update "cities" set "movedToPlace" = (
    select "movedTo" from "places"
    where "cityNumber" = "cities"."number" and "normalizedName" = "cities"."normalizedName"
  ) where "movedTo" is null and not exists (
    select 1 from "places" where "cityNumber" = "cities"."number" and "movedTo" is null
  )`,
  `create index "citiesByStop" on "cities" ("movedToPlace") where "movedToPlace" is not null`,

  `drop index "placesByCity"`,
  `alter table "places" drop column "sound"`,
  `create index "placesByCity" on "places" ("cityNumber", "movedTo")`,
];

export default async (db, isPostgres) => {
  for (const statement of statements(isPostgres ? 'text collate "C"' : 'text')) {
    await sql.raw(statement).execute(db);
  }

  const update = (table, number, columns) =>
    db.updateTable(table).set(columns).where('number', '=', number).execute();
  for (const { number, name, state } of await db.selectFrom('cities').selectAll().execute()) {
    await update('cities', number, {
      name: withoutShouting(name),
      sound: townSound({ city: name, state }),
      shortName: withoutDistrict(name) === name ? null : normalizeName(withoutDistrict(name)),
    });
  }
  for (const old of await db.selectFrom('places').selectAll().execute()) {
    const [name, city] = [old.name, old.city].map(withoutShouting);
    if (name !== old.name || city !== old.city) await update('places', old.number, { name, city });
  }
};
