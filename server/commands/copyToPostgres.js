import { sql } from 'kysely';

import { CommandError } from './commandError.js';
import { withDatabase, withDatabaseOrNew } from './database.js';
import { setting } from './settings.js';
import { copyData, isEmpty } from '../database/copy.js';
import { isPostgresUrl } from '../database/open.js';
import { lastChangeNumber, write } from '../database/write.js';

const copyAllOrNothing = (source, target) =>
  write({ db: target, clock: Date.now }, async ({ db }) => {
    if (!(await isEmpty(db))) {
      throw new CommandError('That PostgreSQL database already has data. Name an empty one.');
    }
    await copyData(source, db, (table, rows) =>
      console.log(`${rows.toLocaleString('en-US').padStart(11)} ${table}`)
    );
    if ((await lastChangeNumber(source)) !== (await lastChangeNumber(db))) {
      throw new CommandError('A server wrote meanwhile, so nothing was kept. Stop it, then copy.');
    }
  });

export const copyToPostgres = async (targetUrl) => {
  const url = setting('DATABASE_URL');
  if (isPostgresUrl(url)) throw new CommandError('Set DATABASE_URL to the SQLite file to copy.');
  if (!isPostgresUrl(targetUrl)) throw new CommandError('The address must start with postgres://');

  await withDatabase((source) =>
    withDatabaseOrNew(async (target) => {
      await copyAllOrNothing(source, target);
      await sql`analyze`.execute(target);
    }, targetUrl)
  );
  console.log('Copied, and every count agrees. Set DATABASE_URL to that address.');
};
