import Database from 'better-sqlite3';
import { Kysely, Migrator } from 'kysely';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { startApi } from './support/api.js';
import { idsOf } from './support/builders.js';
import { POSTGRES_URL, sharedDatabase } from './support/database.js';
import { insertRows } from '../database/chunks.js';
import { createDialect } from '../database/postgres.js';

// Invented buses, as each release stored them. Install 1 added routes, 9 is a moderator, and the
// others voted and reported. In 1.1.1's, installs 0 and 5 are blocked.
const dumpOf = (release) =>
  gunzipSync(readFileSync(new URL(`support/database-${release}.sql.gz`, import.meta.url)));

const DUMKA_BOARD_IN_1_1_1 = '44.zyGTzcb9PAUP.oQAsnABrLuDV';

const installId = (number) => `00000000-0000-4000-8000-00000000000${number}`;

const copyToPostgres = async (sqlite, url) => {
  const db = new Kysely({ dialect: createDialect(url) });
  const migrations = {};
  for (const name of sqlite.prepare('select name from kysely_migration').pluck().all()) {
    const { default: up } = await import(`../database/migrations/${name}.js`);
    migrations[name] = { up: (each) => up(each, true) };
  }
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  const names = "select name from sqlite_master where type = 'table' and name not like 'kysely%'";
  for (const table of sqlite.prepare(names).pluck().all()) {
    await db.deleteFrom(table).execute();
    await insertRows(db, table, sqlite.prepare(`select * from "${table}"`).all());
  }
  await db.destroy();
};

const openReleasedDatabase = async (t, release = '1.0.1', moreSql = '') => {
  const url = await sharedDatabase(t);
  const sqlite = new Database(POSTGRES_URL ? ':memory:' : url).exec(
    `begin; ${dumpOf(release)} ${moreSql} commit;`
  );
  const documents = sqlite.prepare('select document from routes order by id').pluck().all();
  if (POSTGRES_URL) await copyToPostgres(sqlite, url);
  sqlite.close();
  return { ...(await startApi(t, { url })), stored: documents.map((text) => JSON.parse(text)) };
};

const operatorsOf = ({ routes }) => routes.map(({ operatorName }) => operatorName);

const isListed = ({ status }) => status !== 'hidden';

const asReleased = (routes) =>
  routes.map(({ confirmedOn, doubts, ...route }) => route).sort((a, b) => (a.id < b.id ? -1 : 1));

test("release 1.0.1's database opens with every bus, vote, report and notice", async (t) => {
  const { rider, install, stored } = await openReleasedDatabase(t);
  const { routes } = await rider.board('Dumka');
  assert.equal(routes.length, 204);
  assert.deepEqual(asReleased(routes), stored.filter(isListed));
  const search = await rider.search('Dumka', 'Deoghar');
  assert.deepEqual(operatorsOf(search), ['Verified', 'Edited', 'Restored', 'रात की बस']);
  assert.deepEqual(operatorsOf(await rider.search('Tin Bazar', 'Tower Chowk')), ['रात की बस']);
  const [nextBus] = operatorsOf(await rider.board('Dumka', { startAt: '23:40' }));
  assert.equal(nextBus, 'रात की बस');

  const [author, voter, moderator] = [1, 2, 9].map((number) => install(installId(number)));
  assert.equal((await author.get('/me/contributions')).routes.length, 7);
  assert.equal((await voter.get('/me/contributions')).reports.length, 3);
  assert.equal((await voter.open(search.routes[0])).myVote, 1);
  const queue = await moderator.get('/moderation/queue');
  assert.deepEqual(operatorsOf(queue).sort(), ['Edited', 'Hidden', 'Reported', 'Voted down']);
  assert.equal((await rider.get('/announcements')).announcements[0].title, 'Strike on Monday');
});

test("lists from release 1.0.1's database tell what changes after the upgrade", async (t) => {
  const { rider, install, stored } = await openReleasedDatabase(t);
  const [hidden, restored] = ['Hidden', 'Restored'].map((name) =>
    stored.find(({ operatorName }) => operatorName === name)
  );
  const { version } = await rider.search('Dumka', 'Deoghar');
  await rider.vote(restored, 1);
  await install(installId(9)).post(`/moderation/routes/${hidden.id}/restore`);
  const { routes, votes } = await rider.search('Dumka', 'Deoghar', { since: version });
  assert.deepEqual([idsOf(routes), idsOf(votes)], [[hidden.id], [restored.id]]);
});

test("release 1.0.1's database knows who hid each route, and who may not hide one again", async (t) => {
  const { install, stored } = await openReleasedDatabase(t);
  const moderator = install(installId(9));
  const { routes } = await moderator.get('/moderation/queue');
  const hiddenByRiders = routes.filter(({ behind }) => behind.hidIt);
  assert.deepEqual(operatorsOf({ routes: hiddenByRiders }), ['Reported', 'Voted down']);

  const restored = stored.find(({ operatorName }) => operatorName === 'Restored');
  assert.equal((await install(installId(2)).report(restored)).report.status, 'dismissed');
  const url = `/moderation/routes/${hiddenByRiders[0].id}/block`;
  const { block } = await moderator.post(url, { who: 'hiders' });
  assert.deepEqual([block.installs, block.routesRestored], [3, 2]);
});

test("release 1.0.1's names are tidied, its unused places go, and its twins are found", async (t) => {
  const { rider, db } = await openReleasedDatabase(
    t,
    '1.0.1',
    `update cities set name = 'dUMKA,' where name = 'Dumka';
    update places set city = 'dUMKA,' where city = 'Dumka';
    insert into cities values (900, 'Nowhere', 'Bihar', 'nowhere', 0, 0, 1, '');
    insert into places values
      (900, 'p_nowhere00000', 'Nowhere', 'Nowhere', 'Bihar', 'nowhere', 900, 0, 1, null, '');`
  );
  const { twins } = await rider.board('Doomka');
  assert.equal(twins[0].from.name, 'Dumka');
  assert.ok((await rider.board('Dumka')).places.every(({ city }) => city !== 'dUMKA,'));
  for (const table of ['cities', 'places']) {
    assert.deepEqual(
      await db.selectFrom(table).select('name').where('number', '=', 900).execute(),
      []
    );
  }
});

test("release 1.1.1's database opens with every bus, merged name, report and block", async (t) => {
  const { rider, install, stored } = await openReleasedDatabase(t, '1.1.1');
  assert.deepEqual(asReleased((await rider.board('Dumka')).routes), stored.filter(isListed));
  assert.ok(operatorsOf(await rider.search('Dumka', 'Baba Dham')).includes('Merged'));
  const spelt = await rider.search('Dumka', 'Hansdiha', { spellings: true });
  assert.deepEqual(operatorsOf(spelt), ['One spelling', 'Another spelling']);

  const moderator = install(installId(9));
  assert.equal((await moderator.get('/moderation/queue')).reports.length, 10);
  const { blocks } = await moderator.get('/moderation/blocks');
  assert.deepEqual(
    blocks.map(({ who }) => who),
    ['reporter', 'author']
  );
  assert.equal((await install(installId(0)).report(stored[0])).error.code, 'blocked');

  const routes = ['Reported', 'Blocked and restored', 'Blocked and voted down', 'Blocked'].map(
    (name) => stored.find(({ operatorName }) => operatorName === name)
  );
  const statuses = () =>
    Promise.all(routes.map(async (each) => (await moderator.open(each)).route.status));
  await moderator.post(`/moderation/routes/${routes[0].id}/block`, { who: 'hiders' });
  assert.deepEqual(await statuses(), ['verified', 'pending', 'hidden', 'hidden']);
  await moderator.post(`/moderation/blocks/${blocks[1].id}/lift`);
  assert.deepEqual(await statuses(), ['verified', 'pending', 'pending', 'verified']);
});

test("a list saved from release 1.1.1 learns of its buses' doubts and last up votes", async (t) => {
  const { rider } = await openReleasedDatabase(t, '1.1.1');
  const { routes, version } = await rider.board('Dumka', { since: DUMKA_BOARD_IN_1_1_1 });
  const filled = routes.filter(({ confirmedOn, doubts }) => confirmedOn ?? doubts);
  assert.deepEqual(
    Object.fromEntries(filled.map((each) => [each.operatorName, each.confirmedOn ?? each.doubts])),
    { Verified: '2027-01-06', Merged: '2027-01-07', Doubted: { discontinued: 2, wrong_time: 1 } }
  );

  for (const route of filled) await rider.vote(route, 1);
  const later = await rider.board('Dumka', { since: version });
  assert.deepEqual([later.routes, later.votes.length], [[], 3]);
});
