import { LIMITS, routeBodySchema } from '@local-bus-timetable/rules';
import { createHash } from 'node:crypto';

import { CommandError } from './commandError.js';
import { describeDatabase, withDatabaseOrNew } from './database.js';
import { openFile, readLines } from './readLines.js';
import { setting } from './settings.js';
import { write } from '../database/write.js';
import { describeError } from '../log.js';
import { settleSpellings } from '../names/spellings.js';
import { badInput, refusalOfIssues } from '../refusal.js';
import { addRoutes } from '../timetable/addRoutes.js';
import { identifyStops } from '../timetable/places.js';
import { publicStops } from '../timetable/routeStore.js';

/** Each batch is one short write, so that a running server's writes get their turn. */
const BATCH_STOPS = 4000;
const PROGRESS_MS = 2000;

const count = (number) => number.toLocaleString('en-US');

/** A UUID (version 8) made from the content, so that a second load knows a line without an id. */
const idOfContent = ({ operatorName, daysOfService, stops }) =>
  createHash('sha256')
    .update(JSON.stringify([operatorName, daysOfService, publicStops(identifyStops(stops))]))
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** The first line gives away a file of another kind, which then gets one line and not thousands. */
const requireJsonLines = (first) => {
  const refuse = (words) => {
    throw new CommandError(`Nothing was loaded. ${words}`);
  };
  if (/\0|^[^{]*\ufffd/.test(first)) refuse('This is not UTF-8 text. Save the file as UTF-8.');
  if (first.startsWith('[')) refuse('This is a JSON array. Put one route on each line.');
  if (!/^{./.test(first)) refuse('This is not JSON Lines. Put one whole route on each line.');
};

const parseLine = (text) => {
  const refuse = (message) => ({ refusal: badInput([], message) });
  if (text.startsWith('[')) return refuse('This is a JSON array. Put one route on each line.');
  if (Buffer.byteLength(text) > LIMITS.bodyBytes) {
    return refuse(`This is over ${LIMITS.bodyBytes / 1024} kB. Put one route on each line.`);
  }
  if (/[\0\ufffd]/.test(text)) return refuse('This is not UTF-8 text. Save the file as UTF-8.');
  let json;
  try {
    json = JSON.parse(text);
  } catch {
    return refuse('This is not valid JSON. Put one whole route on each line.');
  }
  const { data, error } = routeBodySchema.safeParse(json);
  if (error) return { refusal: refusalOfIssues(error) };
  return { body: { ...data, id: data.id ?? idOfContent(data) } };
};

const loadLines = async (db, lines, totals) => {
  let batch = [];
  let batchStops = 0;

  const storeBatch = async () => {
    const bodies = batch.flatMap(({ body }) => body ?? []);
    const stored = await write({ db, clock: Date.now }, (change) => addRoutes(change, bodies));
    const outcomes = stored.values();
    for (const line of batch) {
      const { route, refusal } = line.body ? outcomes.next().value : line;
      if (refusal) console.error(`Line ${line.number} refused. ${refusal.message}`);
      totals[refusal ? 'refused' : route ? 'added' : 'known'] += 1;
    }
    batch = [];
    batchStops = 0;
  };

  let number = 0;
  let isFirst = true;
  let progressAt = Date.now() + PROGRESS_MS;
  for await (const line of lines) {
    number += 1;
    // Trimming also takes off a byte-order mark.
    const text = line.trim();
    if (!text) continue;
    if (isFirst) requireJsonLines(text);
    isFirst = false;
    batch.push({ number, ...parseLine(text) });
    batchStops += batch.at(-1).body?.stops.length ?? 1;
    if (batchStops >= BATCH_STOPS) await storeBatch();
    if (Date.now() >= progressAt) {
      console.log(`${count(number)} lines read, ${count(totals.added)} routes added…`);
      progressAt = Date.now() + PROGRESS_MS;
    }
  }
  await storeBatch();
  await write({ db, clock: Date.now }, settleSpellings);
};

export const load = async (path) => {
  const file = await openFile(path);
  const url = setting('DATABASE_URL');
  const totals = { added: 0, known: 0, refused: 0 };
  const printTotals = ({ added, known, refused }) =>
    console.log(`${count(added)} added, ${count(known)} already there, ${count(refused)} refused.`);

  const loadFile = (db) =>
    loadLines(db, readLines(file, LIMITS.bodyBytes), totals).catch((error) => {
      if (!error.code) throw error;
      printTotals(totals);
      throw new CommandError(
        `Stopped early: ${describeError(error)}. Mend that, then load the file again for the rest.`
      );
    });
  await withDatabaseOrNew(loadFile, url, () =>
    console.error(`Starting a new database in ${describeDatabase(url)}.`)
  );
  printTotals(totals);
  if (totals.added + totals.known === 0) {
    throw new CommandError(`${path} holds no route that could be loaded.`);
  }
};
