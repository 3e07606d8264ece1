import { sql } from 'kysely';

// The version of the last write that changed more than votes. Until the next, names keep their meanings.
export default (db) =>
  sql`alter table "lastChange" add column "editVersion" text not null default ''`.execute(db);
