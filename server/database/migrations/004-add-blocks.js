import { sql } from 'kysely';

const statements = ({ key, withoutRowId }) => [
  // The installs whose votes or reports hid a route. `mutedUntil` is null while it stays hidden.
  // A restore sets it, and until then this install can't help to hide this route again.
  `create table "hiders" (
    "routeNumber" integer not null references "routes",
    "installId" ${key} not null,
    "mutedUntil" ${key},
    primary key ("routeNumber", "installId")
  ) ${withoutRowId}`,
  `create index "hidersByInstall" on "hiders" ("installId")`,
  `insert into "hiders"
    select "routes"."number", "installId", max("mutedUntil")
    from "reports" join "routes" on "routes"."id" = "routeId"
    where "mutedUntil" is not null
    group by "routes"."number", "installId"`,
  `insert into "hiders" ("routeNumber", "installId")
    select "routeNumber", "installId"
    from "votes" join "routes" on "routes"."number" = "routeNumber"
    where "hiddenBy" = 'votes' and "value" = -1
    union select "routes"."number", "installId"
    from "reports" join "routes" on "routes"."id" = "routeId"
    where "hiddenBy" = 'reports' and "reports"."status" = 'open'
    on conflict ("routeNumber", "installId") do update set "mutedUntil" = null`,
  `alter table "reports" drop column "mutedUntil"`,

  // The revision of the route that a report is about. Of older reports it is known only whether
  // they came before the last edit.
  `alter table "reports" add column "revision" integer`,
  `update "reports" set "revision" = (
    select case when "reports"."createdAt" < "updatedAt" then 0 else "routes"."revision" end
    from "routes" where "routes"."id" = "reports"."routeId"
  )`,

  // Kept so that a repeat of an edit, whose first reply was lost, can still tell its author.
  `alter table "routes" add column "clearedVotes" integer not null default 0`,

  // `who` is "author", "hiders" or "reporter". A block of someone's feedback has no route.
  `create table "blocks" (
    "number" bigint primary key,
    "id" ${key} not null unique,
    "who" text not null,
    "routeId" ${key} references "routes" ("id"),
    "installs" integer not null,
    "routesHidden" integer not null,
    "routesRestored" integer not null,
    "createdAt" ${key} not null
  )`,
  `create table "blockedInstalls" (
    "installId" ${key} not null primary key,
    "blockNumber" bigint not null references "blocks"
  )`,
  `create index "votesByInstall" on "votes" ("installId")`,
];

export default async (db, isPostgres) => {
  const dialect = isPostgres
    ? { key: 'text collate "C"', withoutRowId: '' }
    : { key: 'text', withoutRowId: 'without rowid' };
  for (const statement of statements(dialect)) await sql.raw(statement).execute(db);
};
