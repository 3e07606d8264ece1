import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';

/** So that no one statement outlasts PostgreSQL's time limit. */
const CITIES_AT_ONCE = 200;

const tables = (withoutRowId) => [
  // A row for each city that a route calls at, or once did. Lists are found through it, and it is
  // their change log: `changeNumber` is the last write to the route, and `editNumber` the last that
  // changed more than its votes. The other columns are null unless the route is listed here now.
  // `firstStop` and `lastStop` are sequences. It can be boarded from `firstMinute` to `lastMinute`.
  `create table "cityCalls" (
    "cityNumber" integer not null,
    "routeNumber" integer not null,
    "firstStop" integer,
    "lastStop" integer,
    "stopCount" integer,
    "firstMinute" integer,
    "lastMinute" integer,
    "changeNumber" bigint not null,
    "editNumber" bigint not null,
    primary key ("cityNumber", "routeNumber")
  ) ${withoutRowId}`,
  `create index "cityCallsByRoute" on "cityCalls" ("routeNumber", "cityNumber")`,

  // The versions that this database has given out. One from any other history is not here.
  `create table "versions" ("changeNumber" bigint primary key, "version" text not null) ${withoutRowId}`,

  // `version` now follows the routes that leave a city, and this those that arrive.
  `alter table "cities" add column "arrivalVersion" text not null default ''`,
  `alter table "routes" drop column "digest"`,
  `create index "routeStopsByPlace" on "routeStops" ("placeNumber", "routeNumber", "sequence", "time")`,
];

const fillCityCalls = (first, last) => sql`
  insert into "cityCalls"
  select "cityNumber", "routeNumber", min("sequence"), max("sequence"), max("stopCount"),
    min("minute"), max("minute") filter (where "sequence" < "stopCount" - 1), 0, 0
  from (
    select "cityNumber", "routeNumber", "sequence", "stopCount", "dayOffset" * 1440
      + cast(substr("time", 1, 2) as integer) * 60 + cast(substr("time", 4) as integer) as "minute"
    from "routeStops" cross join "routes"
    where "cityNumber" between ${first} and ${last} and "number" = "routeNumber" and "status" <> 'hidden'
  ) stops
  group by "cityNumber", "routeNumber"`;

export default async (db, isPostgres) => {
  for (const statement of tables(isPostgres ? '' : 'without rowid')) {
    await sql.raw(statement).execute(db);
  }

  const { rows } = await sql`
    select "changeNumber", (select max("number") from "cities") as "lastCity" from "lastChange"
  `.execute(db);
  const [{ changeNumber, lastCity }] = rows;
  if (!lastCity) return;
  for (let first = 1; first <= lastCity; first += CITIES_AT_ONCE) {
    await fillCityCalls(first, first + CITIES_AT_ONCE - 1).execute(db);
  }

  const version = `${changeNumber}.${randomBytes(9).toString('base64url')}`;
  await db.insertInto('versions').values({ changeNumber, version }).execute();
  await db.updateTable('cities').set({ version, arrivalVersion: version }).execute();
};
