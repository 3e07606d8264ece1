// Rows refer to places, cities and routes by `number`, which keeps routeStops small. Only ids leave
// the server. Times are ISO 8601 text in UTC, which sorts alike in both databases.

import { sql } from 'kysely';

const tables = ({ key, withoutRowId }) => [
  // One row. Every write raises it first, so writes run, and commit, in the order of its values.
  `create table "lastChange" ("changeNumber" bigint not null)`,
  `insert into "lastChange" values (0)`,

  // Counts are of visible routes. `changeNumber` is the write that last changed a count, so
  // "changeNumber > the last one seen" finds what changed. `version` names the board's content.
  `create table "cities" (
    "number" integer primary key,
    "name" text not null,
    "state" ${key} not null,
    "normalizedName" ${key} not null,
    "routeCount" integer not null,
    "departureCount" integer not null,
    "changeNumber" bigint not null,
    "version" text not null,
    unique ("normalizedName", "state")
  )`,
  `create index "citiesByDepartures" on "cities" ("departureCount")`,
  `create index "citiesByChange" on "cities" ("changeNumber")`,

  `create table "places" (
    "number" integer primary key,
    "id" ${key} not null unique,
    "name" text not null,
    "city" text not null,
    "state" ${key} not null,
    "normalizedName" ${key} not null,
    "cityNumber" integer not null references "cities",
    "routeCount" integer not null,
    "changeNumber" bigint not null,
    "createdBy" ${key},
    "createdAt" ${key} not null
  )`,
  `create index "placesByName" on "places" ("normalizedName")`,
  `create index "placesByCity" on "places" ("cityNumber")`,
  `create index "placesByChange" on "places" ("changeNumber")`,

  // `document` is the route as replies give it, and `digest` is its hash. A deleted route stays,
  // hidden and without routeStops, so that a late repeat of its POST can't bring it back.
  `create table "routes" (
    "number" integer primary key,
    "id" ${key} not null unique,
    "status" text not null,
    "stopCount" integer not null,
    "digest" text not null,
    "operatorName" text,
    "daysOfService" integer not null,
    "hiddenBy" text,
    "hiddenAt" ${key},
    "score" integer not null,
    "upVotes" integer not null,
    "downVotes" integer not null,
    "revision" integer not null,
    "createdBy" ${key},
    "createdAt" ${key} not null,
    "updatedAt" ${key} not null,
    "deletedAt" ${key},
    "document" text not null
  )`,
  `create index "routesByCreator" on "routes" ("createdBy") where "createdBy" is not null`,
  `create index "hiddenRoutes" on "routes" ("hiddenBy", "hiddenAt") where "hiddenBy" is not null`,
  `create index "doubtedRoutes" on "routes" ("score") where "score" < 0`,

  // Keyed by city, so that a board or a search reads one range of it.
  `create table "routeStops" (
    "cityNumber" integer not null,
    "routeNumber" integer not null,
    "sequence" integer not null,
    "placeNumber" integer not null,
    "time" ${key} not null,
    "dayOffset" integer not null,
    primary key ("cityNumber", "routeNumber", "sequence")
  ) ${withoutRowId}`,

  `create table "votes" (
    "routeNumber" integer not null references "routes",
    "installId" ${key} not null,
    "value" integer not null,
    "createdAt" ${key} not null,
    primary key ("routeNumber", "installId")
  ) ${withoutRowId}`,

  // Until `mutedUntil`, which a restore sets, this install can't help to hide this route again.
  `create table "reports" (
    "number" bigint primary key,
    "id" ${key} not null unique,
    "routeId" ${key} references "routes" ("id"),
    "installId" ${key} not null,
    "reason" text not null,
    "note" text not null,
    "status" text not null,
    "mutedUntil" ${key},
    "createdAt" ${key} not null
  )`,
  `create index "reportsByRoute" on "reports" ("routeId")`,
  `create index "reportsByInstall" on "reports" ("installId")`,
  `create index "reportsByStatus" on "reports" ("status", "number")`,

  `create table "dailyCounts" (
    "installId" ${key} not null,
    "kind" ${key} not null,
    "day" integer not null,
    "count" integer not null,
    primary key ("installId", "kind")
  ) ${withoutRowId}`,

  `create table "moderators" ("installId" ${key} not null primary key)`,

  `create table "appVersions" ("minVersion" text not null, "latestVersion" text not null)`,
  `insert into "appVersions" values ('1.0.0', '1.0.0')`,

  // `pushCursor` is the last token that has a delivery, or null once all of them have.
  `create table "announcements" (
    "number" bigint primary key,
    "id" ${key} not null unique,
    "title" text not null,
    "body" text not null,
    "createdAt" ${key} not null,
    "pushCursor" ${key}
  )`,

  `create table "pushTokens" (
    "token" ${key} not null primary key,
    "installId" ${key} not null unique
  )`,

  // A message to send or, once it has a `ticketId`, a receipt to read. Times here are epoch ms.
  `create table "pushDeliveries" (
    "announcementNumber" bigint not null references "announcements",
    "token" ${key} not null,
    "ticketId" text,
    "attempts" integer not null,
    "dueAt" bigint not null,
    primary key ("announcementNumber", "token")
  )`,
  `create index "pushDeliveriesByTime" on "pushDeliveries" ("dueAt", "token")`,

  // One row: when any process may next call Expo.
  `create table "pushTurn" ("freeAt" bigint not null)`,
  `insert into "pushTurn" values (0)`,
];

export default async (db, isPostgres) => {
  const dialect = isPostgres
    ? { key: 'text collate "C"', withoutRowId: '' }
    : { key: 'text', withoutRowId: 'without rowid' };
  for (const statement of tables(dialect)) await sql.raw(statement).execute(db);
};
