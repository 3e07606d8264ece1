import { sql } from 'kysely';

const statements = (key) => [
  // The routes of each `load --source`. Two sources may list the same one.
  `create table "sourceRoutes" (
    "source" ${key} not null,
    "routeId" ${key} not null references "routes" ("id"),
    primary key ("source", "routeId")
  )`,
  `create index "sourceRoutesByRoute" on "sourceRoutes" ("routeId")`,
];

export default async (db, isPostgres) => {
  for (const statement of statements(isPostgres ? 'text collate "C"' : 'text')) {
    await sql.raw(statement).execute(db);
  }
};
