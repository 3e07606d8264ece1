import { dayOfMoment, groupBy, toDate } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

const statements = (key) => [
  // The right time at a stop, by a report of a wrong one.
  `alter table "reports" add column "placeId" text`,
  `alter table "reports" add column "time" text`,

  // These are in the document too. `doubts` is JSON.
  `alter table "routes" add column "confirmedOn" text`,
  `alter table "routes" add column "doubts" text`,
  `alter table "routes" add column "originalId" ${key}`,
  `create index "routesByOriginal" on "routes" ("originalId") where "originalId" is not null`,

  // What a hidden route comes back as, when a block or the lifting of one undoes the hiding.
  `alter table "routes" add column "listedAs" text not null default 'pending'`,

  // 1 from its author's block until that is lifted, or a moderator restores this route.
  `alter table "routes" add column "isBlocked" integer not null default 0`,
  `update "routes" set "isBlocked" = 1 where "hiddenBy" = 'block' or "hiddenBy" is not null and "hiddenAt" <= (
    select "createdAt" from "blocks" join "blockedInstalls" on "blockNumber" = "blocks"."number"
    where "installId" = "routes"."createdBy"
  )`,

  `alter table "blocks" add column "reportId" ${key}`,
];

const ROUTES_TO_FILL = sql`
  select "number", "id", "document",
    (select max("createdAt") from "votes" where "routeNumber" = "number" and "value" = 1) as "votedAt"
  from "routes" where "number" in (
    select "routeNumber" from "votes" where "value" = 1
    union select "routes"."number" from "reports" join "routes" on "routes"."id" = "routeId"
    where "reports"."status" = 'open')`;

const DOUBT_COUNTS = sql`
  select "routeId", "reason", count(distinct "installId") as "count"
  from "reports" join "routes" on "routes"."id" = "routeId" and "routes"."revision" = "reports"."revision"
  where "reports"."status" = 'open' and "reason" in ('discontinued', 'wrong_stop', 'wrong_time')
  group by "routeId", "reason" order by "reason"`;

export default async (db, isPostgres) => {
  for (const statement of statements(isPostgres ? 'text collate "C"' : 'text')) {
    await sql.raw(statement).execute(db);
  }

  const { rows: routes } = await ROUTES_TO_FILL.execute(db);
  const counts = groupBy((await DOUBT_COUNTS.execute(db)).rows, ({ routeId }) => routeId);
  for (const { number, id, document, votedAt } of routes) {
    const { stops, ...route } = JSON.parse(document);
    const confirmedOn = votedAt ? toDate(dayOfMoment(votedAt)) : undefined;
    const entries = counts.get(id)?.map(({ reason, count }) => [reason, count]);
    const doubts = entries && Object.fromEntries(entries);
    await db
      .updateTable('routes')
      .set({
        confirmedOn,
        doubts: JSON.stringify(doubts),
        document: JSON.stringify({ ...route, confirmedOn, doubts, stops }),
      })
      .where('number', '=', number)
      .execute();
  }
};
