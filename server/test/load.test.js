import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, times } from './support/builders.js';
import { sharedDatabase } from './support/database.js';
import { runCommand } from './support/processes.js';
import { fileWith } from './support/sheets.js';

const { id, ...withoutId } = bus('दुमका 06:00', 'Deoghar 08:00');

const LINES = [
  dumkaToDeoghar(),
  bus('Dumka 07:00', 'Godda 06:00'),
  withoutId,
  { ...bus(), stops: [...bus('Pakur 05:00').stops, { placeId: 'p_000000000000', time: '06:00' }] },
].map((body) => JSON.stringify(body));

const load = (t, url, content, settings) =>
  runCommand(['load', fileWith(t, 'buses.jsonl', content)], { DATABASE_URL: url, ...settings });

test('load keeps good lines, names bad ones, and adds nothing the second time', async (t) => {
  const url = await sharedDatabase(t);
  const { rider } = await startApi(t, { url });
  const content = [...LINES, '{"oops"', LINES[0]].join('\n');
  const first = await load(t, url, content);
  assert.deepEqual([first.code, first.stdout], [0, '2 added, 1 already there, 3 refused.\n']);
  assert.match(first.stderr, /^Line 2 .*Stop 2, time.*\nLine 4 .*No place.*\nLine 5 .*JSON.*\n$/);
  assert.equal((await rider.search('दुमका', 'Deoghar')).routes[0].status, 'pending');
  assert.equal((await rider.board('Pakur')).from, null);

  assert.equal((await load(t, url, content)).stdout, '0 added, 3 already there, 3 refused.\n');
});

test('a file as Windows saves it is the same file', async (t) => {
  const url = await sharedDatabase(t);
  const windows = await load(t, url, `\ufeff${LINES.join('\r\n\r\n')}\r\n \r\n`);
  assert.equal(windows.stdout, '2 added, 0 already there, 2 refused.\n');
  assert.match(windows.stderr, /^Starting a new database in .+\nLine 3 .*\nLine 7 /);
  assert.match((await load(t, url, LINES.join('\n'))).stdout, /^0 added, 2 already there/);
});

test('a file of another kind is refused in one line that names the cause', async (t) => {
  const url = await sharedDatabase(t);
  await startApi(t, { url });
  const utf16 = Buffer.from(`\ufeff${LINES.join('\r\n')}`, 'utf16le');
  for (const [content, cause] of [
    [utf16, /Save the file as UTF-8/],
    [Buffer.from(utf16).swap16(), /Save the file as UTF-8/],
    [gzipSync(LINES.join('\n')), /Save the file as UTF-8/],
    [`[${LINES.join(',')}]`, /JSON array/],
    [`[\n${LINES.join(',\n')}\n]`, /JSON array/],
    [JSON.stringify(withoutId, null, 2), /one whole route on each line/],
    ['stop,time\nDumka,07:00', /not JSON Lines/],
  ]) {
    const { code, stdout, stderr } = await load(t, url, content);
    assert.deepEqual([code, stdout, stderr.trim().split('\n').length], [1, '', 1]);
    assert.match(stderr, cause);
  }
});

test('a line larger than the memory is refused, and the lines after it are loaded', async (t) => {
  const content = `{"stops":"${'x'.repeat(100e6)}"}\n${LINES[0]}`;
  const settings = { NODE_OPTIONS: '--max-old-space-size=80' };
  const { stdout, stderr } = await load(t, await sharedDatabase(t), content, settings);
  assert.match(stdout, /^1 added, 0 already there, 1 refused\.$/m);
  assert.match(stderr, /^Line 1 refused\. This is over \d+ kB/m);
});

test('a long file is loaded in several writes, none of them lost', async (t) => {
  const url = await sharedDatabase(t);
  const longBus = (n) => bus('Dumka 07:00', ...times(99, (i) => `Village ${n + i} 08:00`));
  await load(t, url, times(100, (n) => JSON.stringify(longBus(n))).join('\n'));
  const { routes, places } = await (await startApi(t, { url })).rider.board('Dumka');
  assert.deepEqual([routes.length, places.length], [100, 199]);
});

test("a town's spellings are joined by the end of a load", async (t) => {
  const url = await sharedDatabase(t);
  const buses = [bus('Dumka 07:00', 'Hansdiha 08:00'), bus('Dumka 09:00', 'Hansdeeha 10:00')];
  await load(t, url, buses.map((body) => JSON.stringify(body)).join('\n'));
  const { places } = await (await startApi(t, { url })).rider.board('Dumka');
  assert.equal(places.filter(({ spellings }) => spellings?.length === 2).length, 2);
});

test('a field that means nothing is named, once', async (t) => {
  const { operatorName, ...body } = withoutId;
  const line = JSON.stringify({ ...body, operator: operatorName }).replace('dayOffset', 'offset');
  const { stderr } = await load(t, await sharedDatabase(t), `${LINES[0]}\n${line}\n${line}`);
  assert.deepEqual(stderr.match(/Ignoring.*/g), [
    'Ignoring the field "operator", first on line 2.',
    'Ignoring the field "offset", first on line 2.',
  ]);
});

test('the command takes a sheet with all its options', async (t) => {
  const file = fileWith(t, 'buses.csv', 'From,To,Time\nDumka,Godda,7.30');
  const options = '--state Jharkhand --times in-order --source stand --dry-run'.split(' ');
  const settings = { DATABASE_URL: await sharedDatabase(t) };
  const { stdout } = await runCommand(['load', file, ...options], settings);
  assert.match(
    stdout,
    /Nothing was changed.*\n1 added, 0 already there, 0 refused, 0 removed\.\n$/
  );
});
