import { Migrator } from 'kysely';

import createTables from './migrations/001-create-tables.js';
import addCityCalls from './migrations/002-add-city-calls.js';
import mendNames from './migrations/003-mend-names.js';
import addBlocks from './migrations/004-add-blocks.js';
import addEditVersion from './migrations/005-add-edit-version.js';
import joinSpellings from './migrations/006-join-spellings.js';
import addDoubts from './migrations/007-add-doubts.js';
import addSources from './migrations/008-add-sources.js';

const MIGRATIONS = {
  '001-create-tables': createTables,
  '002-add-city-calls': addCityCalls,
  '003-mend-names': mendNames,
  '004-add-blocks': addBlocks,
  '005-add-edit-version': addEditVersion,
  '006-join-spellings': joinSpellings,
  '007-add-doubts': addDoubts,
  '008-add-sources': addSources,
};

export const migrate = async (db, isPostgres) => {
  const entries = Object.entries(MIGRATIONS).map(([name, up]) => [
    name,
    { up: (connection) => up(connection, isPostgres) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(entries) };
  const { error } = await new Migrator({
    db,
    provider,
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw error;
};
