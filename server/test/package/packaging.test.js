// Installs the last commit as an operator would. It needs the npm registry and several minutes.

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { dumkaToDeoghar } from '../support/builders.js';
import { scratchFolder, sqliteFile } from '../support/database.js';
import { runCommand, startServer } from '../support/processes.js';
import { workbook } from '../support/sheets.js';

const REPOSITORY = fileURLToPath(new URL('../../..', import.meta.url));

const run = (cwd, program, ...args) =>
  promisify(execFile)(program, args, { cwd, maxBuffer: Infinity });

const assertWebApp = async ({ address }) => {
  const page = await (await fetch(`${address}/city/Dumka`)).text();
  const script = await fetch(address + page.match(/<script src="([^"]+)"/)[1]);
  assert.equal(script.status, 200);
  assert.ok((await script.text()).length > 100_000);
  for (const path of ['/serviceWorker.js', '/manifest.webmanifest', '/icon-512.png']) {
    assert.equal((await fetch(address + path)).status, 200, path);
  }
};

const assertInstallWorks = async (t, source) => {
  const folder = scratchFolder(t);
  writeFileSync(join(folder, 'package.json'), '{ "allowScripts": { "better-sqlite3": true } }');
  await run(folder, 'npm', 'install', '--no-audit', source);
  assert.ok(!existsSync(join(folder, 'node_modules/expo')), "the app's tools stay behind");
  const cli = join(folder, 'node_modules/.bin/local-bus-timetable');
  assert.match((await run(folder, cli, '--help')).stdout, /serve/);

  const demo = await startServer(t, {}, { command: 'demo', cli });
  assert.ok((await demo.rider.search('Dumka', 'Deoghar')).routes.length > 0);
  await assertWebApp(demo);

  const settings = { DATABASE_URL: sqliteFile(t) };
  const sheets = {
    'buses.csv': 'From,To,Time\nGodda,Pakur,07:30',
    'buses.xlsx': workbook({
      Buses: [
        ['From', 'To', 'Time'],
        ['Godda', 'Pakur', 16.1],
      ],
    }),
  };
  for (const [name, content] of Object.entries(sheets)) {
    writeFileSync(join(folder, name), content);
    await runCommand(['load', join(folder, name), '--state', 'Jharkhand'], settings, { cli });
  }

  const server = await startServer(t, settings, { cli });
  assert.equal((await server.rider.search('Godda', 'Pakur')).routes.length, 2);
  assert.equal((await server.rider.add(dumkaToDeoghar())).status, 201);
  const places = await fetch(`${server.address}/places?q=${encodeURIComponent('देवघर')}`);
  assert.equal((await places.json()).suggestions[0].name, 'Deoghar');
  await assertWebApp(server);
};

test("installed from npm pack's tarball, it loads sheets, and serves the API and the app", async (t) => {
  const clone = scratchFolder(t);
  await run(clone, 'git', 'clone', REPOSITORY, '.');
  await run(clone, 'npm', 'ci', '--no-audit');
  const { stdout } = await run(clone, 'npm', 'pack');
  await assertInstallWorks(t, join(clone, stdout.trim().split('\n').at(-1)));
});

test('installed from a git URL, it loads sheets, and serves the API and the app', (t) =>
  assertInstallWorks(t, `git+${pathToFileURL(REPOSITORY)}`));
