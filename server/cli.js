#!/usr/bin/env node
import { Option, program } from 'commander';

import { CommandError } from './commands/commandError.js';
import { VERSION } from './version.js';

/** Loads a command's code only when it runs, so that small commands start quickly. */
const run =
  (file, name = file) =>
  async (...args) =>
    (await import(`./commands/${file}.js`))[name](...args);

program
  .name('local-bus-timetable')
  .description("The server of a commuter-made timetable of India's private local buses.")
  .version(VERSION)
  .addHelpText(
    'after',
    `
Settings, from the environment:
  PORT                 default 3000
  HOST                 default 127.0.0.1
  DATABASE_URL         a SQLite file's path or postgres://…; default timetable.sqlite
  REQUESTS_PER_MINUTE  from one address; default 6000, and 0 for no limits on addresses
  ROUTES_PER_DAY       that one install may add; default 10
  TRUST_PROXY          true behind a proxy on a private network, or its addresses
  CONTACT              how to reach you, for the privacy and rules pages
  EXPO_ACCESS_TOKEN    if the Expo project requires one for push`
  );

program.command('serve').description('serve the API and the web app').action(run('serve'));

program
  .command('demo')
  .description('serve invented buses, from a database that is thrown away')
  .action(run('serve', 'demo'));

program
  .command('load <file>')
  .description('add pending routes from a sheet (.csv, .tsv or .xlsx) or from JSON Lines')
  .option('--state <name>', "the state of a sheet's rows that give none")
  .addOption(
    new Option('--times <how>', "how to read a sheet's times that have no AM or PM").choices([
      'in-order',
      '24-hour',
    ])
  )
  .option('--source <name>', 'replace what was last loaded under this name')
  .option('--dry-run', 'say what would happen, and change nothing')
  .action(run('load'));

const moderator = program.command('moderator').description('add, remove or list moderators');
moderator.command('add <install-id>').action(run('moderator', 'add'));
moderator.command('remove <install-id>').action(run('moderator', 'remove'));
moderator.command('list').action(run('moderator', 'list'));

program
  .command('versions')
  .description("show or set the app's versions")
  .option('--min <version>', 'older apps must update before they go on')
  .option('--latest <version>', 'older apps are offered the update')
  .action(run('versions'));

program
  .command('backup <file>')
  .description('write a consistent copy as a SQLite file, while the server runs')
  .action(run('backup'));

program
  .command('copy-to-postgres <url>')
  .description('copy all of the SQLite database into an empty PostgreSQL one')
  .action(run('copyToPostgres'));

try {
  await program.parseAsync();
} catch (error) {
  // An error with a code comes from the system or the database, and its stack would tell nothing.
  console.error(error instanceof CommandError || error.code ? error.message : error);
  process.exitCode = 1;
}
