import { findState, PROBLEMS, tidyName } from '@local-bus-timetable/rules';
import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';

import { CommandError } from './commandError.js';
import { describeDatabase, withDatabaseOrNew } from './database.js';
import { readLines } from './readLines.js';
import { setting } from './settings.js';
import { isPostgresUrl } from '../database/open.js';
import { loadRoutes } from '../loading/loadRoutes.js';
import { findNewTowns } from '../loading/newTowns.js';
import { describeError } from '../log.js';
import { readSheet } from '../sheets/readSheet.js';

const PROGRESS_MS = 2000;

const count = (number) => number.toLocaleString('en-US');

const openFile = async (path) => {
  const file = await open(path).catch(({ code }) => {
    throw new CommandError(`Can't read ${path}: ${code === 'ENOENT' ? 'no such file' : code}.`);
  });
  if ((await file.stat()).isDirectory()) {
    throw new CommandError(`${path} is a folder. Name a sheet or a JSON Lines file.`);
  }
  return file;
};

const readEntries = async (path, { state, times }) => {
  if (state !== undefined && !findState(state)) {
    throw new CommandError(`--state: ${PROBLEMS.state.unknown}`);
  }
  const file = await openFile(path);
  if (/\.(csv|tsv|xlsx)$/i.test(path)) {
    const options = { isWorkbook: /xlsx$/i.test(path), state, times };
    return readSheet(file, options, console.error).finally(() => file.close());
  }
  if (state || times) {
    throw new CommandError('--state and --times are for sheets: .csv, .tsv or .xlsx files.');
  }
  return readLines(file, console.error);
};

const describeTotals = ({ added, changed, known, refused, removed }, { source }) =>
  [
    `${count(added)} added`,
    changed > 0 && `${count(changed)} changed`,
    `${count(known)} already there`,
    `${count(refused)} refused`,
    source && `${count(removed)} removed`,
  ]
    .filter(Boolean)
    .join(', ');

const describeTown = ({ city, state, alike }) =>
  `New town: ${city}, ${state}${alike.length > 0 ? `, which sounds like ${alike.join(' and ')}` : ''}.`;

export const load = async (path, { dryRun, ...options }) => {
  const source = options.source && tidyName(options.source).toLowerCase();
  if (source === '') throw new CommandError('--source needs a name.');
  const entries = await readEntries(path, options);
  const totals = { added: 0, changed: 0, known: 0, refused: 0, removed: 0 };
  const printTotals = () => console.log(`${describeTotals(totals, options)}.`);

  let progressAt = Date.now() + PROGRESS_MS;
  const onBatch = (refused) => {
    const lines = refused.map(({ where, problem }) => `${where} refused. ${problem}`);
    if (lines.length > 0) console.error(lines.join('\n'));
    if (Date.now() < progressAt || totals.added + totals.known < 1000) return;
    console.log(`${count(totals.added + totals.known)} routes so far…`);
    progressAt = Date.now() + PROGRESS_MS;
  };
  const loadFile = async (db) => {
    try {
      const places = await loadRoutes(db, entries, { source, dryRun, totals, onBatch });
      if (dryRun)
        for (const town of await findNewTowns(db, places)) console.log(describeTown(town));
    } catch (error) {
      if (!error.code) throw error;
      printTotals();
      throw new CommandError(
        `Stopped early: ${describeError(error)}. Mend that, then load the file again for the rest.`
      );
    }
  };

  const url = setting('DATABASE_URL');
  const makesNoFile = dryRun && !isPostgresUrl(url) && !existsSync(url);
  await withDatabaseOrNew(loadFile, makesNoFile ? ':memory:' : url, () =>
    console.error(
      `${makesNoFile ? 'This would start' : 'Starting'} a new database in ${describeDatabase(url)}.`
    )
  );
  if (dryRun) console.log('Nothing was changed. Without --dry-run, this would be the result:');
  printTotals();
  if (source && totals.refused > 0) {
    console.error(
      'Nothing is removed while anything is refused. Mend that, then load the file again.'
    );
  }
  if (totals.added + totals.changed + totals.known === 0) {
    throw new CommandError(`${path} holds no route that could be loaded.`);
  }
};
