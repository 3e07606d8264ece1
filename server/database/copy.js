import { sql } from 'kysely';

import { insertRows } from './chunks.js';

/** Every table with its primary key, each after those that it refers to. No key means one row. */
export const TABLES = {
  lastChange: [],
  cities: ['number'],
  removedCities: ['number'],
  partedCities: ['first', 'second'],
  places: ['number'],
  routes: ['number'],
  routeStops: ['cityNumber', 'routeNumber', 'sequence'],
  cityCalls: ['cityNumber', 'routeNumber'],
  sourceRoutes: ['source', 'routeId'],
  versions: ['changeNumber'],
  votes: ['routeNumber', 'installId'],
  reports: ['number'],
  hiders: ['routeNumber', 'installId'],
  blocks: ['number'],
  blockedInstalls: ['installId'],
  dailyCounts: ['installId', 'kind'],
  moderators: ['installId'],
  appVersions: [],
  announcements: ['number'],
  pushTokens: ['token'],
  pushDeliveries: ['announcementNumber', 'token'],
  pushTurn: [],
};

const PAGE_ROWS = 5000;

export const countRows = async (db, table) => {
  const query = db.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
  return (await query.executeTakeFirst()).count;
};

/** True of a database that has only just been made. */
export const isEmpty = async (db) => {
  for (const [table, key] of Object.entries(TABLES)) {
    if (key.length > 0 && (await countRows(db, table)) > 0) return false;
  }
  return true;
};

const pageAfter = (db, table, lastRow) => {
  const key = TABLES[table];
  const columns = sql.join(key.map((name) => sql.ref(name)));
  return db
    .selectFrom(table)
    .selectAll()
    .$if(key.length > 0, (query) => query.orderBy(columns))
    .$if(Boolean(lastRow), (query) =>
      query.where(sql`(${columns}) > (${sql.join(key.map((name) => lastRow[name]))})`)
    )
    .limit(PAGE_ROWS)
    .execute();
};

const copyTable = async (source, target, table) => {
  await target.deleteFrom(table).execute();
  let rows = [];
  do {
    rows = await pageAfter(source, table, rows.at(-1));
    await insertRows(target, table, rows);
  } while (rows.length === PAGE_ROWS);

  const [expected, copied] = [await countRows(source, table), await countRows(target, table)];
  if (copied !== expected) throw new Error(`${table} has ${expected} rows, but ${copied} arrived.`);
  return copied;
};

/** Copies one moment of `source` into an empty `target`, and checks each table's count. */
export const copyData = (source, target, onTable = () => {}) =>
  source
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      for (const table of Object.keys(TABLES)) {
        onTable(table, await copyTable(snapshot, target, table));
      }
    });
