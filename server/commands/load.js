import { LIMITS, routeBodySchema } from '@local-bus-timetable/rules';
import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

import { CommandError } from './commandError.js';
import { withDatabase } from './database.js';
import { write } from '../database/write.js';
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

const openFile = async (path) => {
  const file = await open(path).catch(({ code }) => {
    throw new CommandError(`Can't read ${path}: ${code === 'ENOENT' ? 'no such file' : code}.`);
  });
  if ((await file.stat()).isDirectory()) {
    throw new CommandError(`${path} is a folder. Name a JSON Lines file.`);
  }
  return file;
};

const loadLines = async (db, lines) => {
  const totals = { added: 0, known: 0, refused: 0 };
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
  let progressAt = Date.now() + PROGRESS_MS;
  for await (const line of lines) {
    number += 1;
    // Trimming also takes off a byte-order mark.
    const text = line.trim();
    if (!text) continue;
    batch.push({ number, ...parseLine(text) });
    batchStops += batch.at(-1).body?.stops.length ?? 1;
    if (batchStops >= BATCH_STOPS) await storeBatch();
    if (Date.now() >= progressAt) {
      console.log(`${count(number)} lines read, ${count(totals.added)} routes added…`);
      progressAt = Date.now() + PROGRESS_MS;
    }
  }
  await storeBatch();
  return totals;
};

export const load = async (path) => {
  const file = await openFile(path);
  const { added, known, refused } = await withDatabase((db) => loadLines(db, file.readLines()));
  console.log(`${count(added)} added, ${count(known)} already there, ${count(refused)} refused.`);
  if (added + known === 0) throw new CommandError(`${path} holds no route that could be loaded.`);
};
