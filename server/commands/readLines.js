import { LIMITS, newPlaceSchema, routeBodySchema } from '@local-bus-timetable/rules';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

import { CommandError } from './commandError.js';

const FIELDS = {
  route: routeBodySchema.shape,
  stop: routeBodySchema.shape.stops.element.out.shape,
  place: newPlaceSchema.shape,
};

/** Drops the rest of a line once it has passed `longest`, so that none can fill the memory. */
async function* cutLongLines(chunks, longest) {
  let length = 0;
  const cut = (_, text, ending) => {
    const kept = length > longest ? '' : text;
    length = ending ? 0 : length + text.length;
    return kept + ending;
  };
  for await (const chunk of chunks) yield chunk.replace(/([^\r\n]*)([\r\n]?)/g, cut);
}

/** The first line gives away a file of another kind, which then gets one line and not thousands. */
const requireJsonLines = (first) => {
  const refuse = (words) => {
    throw new CommandError(`Nothing was loaded. ${words}`);
  };
  const sheets = 'a sheet as .csv, .tsv or .xlsx';
  if (/\0|^[^{]*\ufffd/.test(first)) {
    refuse(`This is not UTF-8 text. Save the file as UTF-8, or ${sheets}.`);
  }
  if (first.startsWith('[')) refuse('This is a JSON array. Put one route on each line.');
  if (!/^{./.test(first)) {
    refuse(`This is not JSON Lines. Put one whole route on each line, or save ${sheets}.`);
  }
};

const parseLine = (text) => {
  if (text.startsWith('[')) return { problem: 'This is a JSON array. Put one route on each line.' };
  if (Buffer.byteLength(text) > LIMITS.bodyBytes) {
    return { problem: `This is over ${LIMITS.bodyBytes / 1024} kB. Put one route on each line.` };
  }
  if (/[\0\ufffd]/.test(text))
    return { problem: 'This is not UTF-8 text. Save the file as UTF-8.' };
  try {
    return { input: JSON.parse(text) };
  } catch {
    return { problem: 'This is not valid JSON. Put one whole route on each line.' };
  }
};

const unknownFields = (route) => {
  const names = [];
  const check = (object, known) => {
    if (typeof object !== 'object') return;
    for (const name in object) if (!Object.hasOwn(known, name)) names.push(name);
  };
  check(route, FIELDS.route);
  for (const stop of Array.isArray(route?.stops) ? route.stops : []) {
    check(stop, FIELDS.stop);
    check(stop?.place, FIELDS.place);
  }
  return names;
};

/** Each line of JSON Lines, as { where } with a route's `input` or a `problem`. */
export async function* readLines(file, warn) {
  const chunks = cutLongLines(file.createReadStream({ encoding: 'utf8' }), LIMITS.bodyBytes);
  const ignored = new Set();
  let number = 0;
  let isFirst = true;
  for await (const line of createInterface({ input: Readable.from(chunks), crlfDelay: Infinity })) {
    number += 1;
    // Trimming also takes off a byte-order mark.
    const text = line.trim();
    if (!text) continue;
    if (isFirst) requireJsonLines(text);
    isFirst = false;
    const { input, problem } = parseLine(text);
    for (const name of unknownFields(input)) {
      if (!ignored.has(name))
        warn(`Ignoring the field ${JSON.stringify(name)}, first on line ${number}.`);
      ignored.add(name);
    }
    yield { where: `Line ${number}`, input, problem };
  }
}
