import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set by `npm run test:postgres`. Each test then gets a database of its own on that server. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const endings = new WeakMap();

/** Like `t.after`, but the last thing started is the first to be ended. */
export const atEnd = (t, end) => {
  if (!endings.has(t)) {
    endings.set(t, []);
    t.after(async () => {
      for (const each of endings.get(t)) await each();
    });
  }
  endings.get(t).unshift(end);
};

export const scratchFolder = (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'timetable-test-'));
  atEnd(t, () => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

export const sqliteFile = (t) => join(scratchFolder(t), 'timetable.sqlite');

const onPostgres = async (statement) => {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

export const postgresDatabase = async (t) => {
  const url = new URL(POSTGRES_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  atEnd(t, () => onPostgres(`drop database ${name} with (force)`));
  url.pathname = name;
  return url.href;
};

/** An empty database that several processes can open. */
export const sharedDatabase = async (t) => (POSTGRES_URL ? postgresDatabase(t) : sqliteFile(t));

export const privateDatabase = async (t) => (POSTGRES_URL ? postgresDatabase(t) : ':memory:');
