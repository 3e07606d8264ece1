import { MINUTES_PER_DAY, minuteOfDay, toTime } from '@local-bus-timetable/rules';
import { Unzip, UnzipInflate } from 'fflate';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { refuseSheet } from './problems.js';
import { chunksOf } from '../database/chunks.js';

const MOST_UNPACKED_MB = 50;
const MOST_HEAP_MB = 256;

/** Counts what comes out, since an archive can understate its sizes. */
const unpacksTooLarge = (bytes) => {
  let size = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  return chunksOf(bytes, 8192).some((chunk) => {
    archive.push(chunk);
    return size > MOST_UNPACKED_MB * 1e6;
  });
};

/** One far-off cell makes a huge grid of a small file, so the thread's memory is limited. */
const readOnThread = async (bytes) => {
  const thread = new Worker(new URL('workbookThread.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
  });
  const [tabs] = await once(thread, 'message');
  return tabs;
};

/** With no leading zero, since a workbook stores a typed 2:30 as it does 2:30 AM. */
const timeText = (minutes) => toTime(minuteOfDay(Math.round(minutes))).replace(/^0/, '');

/** A typed 4.10 is stored as 4.1, and a time that has lost its format as a fraction of a day. */
const numberText = (number) => {
  if (Number.isInteger(number) || number < 0) return String(number);
  const isAsTyped = Math.abs(number - number.toFixed(2)) < 1e-9;
  if (number > 1) return isAsTyped ? number.toFixed(2) : String(number);
  const time = timeText(number * MINUTES_PER_DAY);
  return isAsTyped && number < 0.6 ? `${number.toFixed(2)} or ${time}` : time;
};

/** A time alone falls on the workbook's first day, in 1904 at the latest. */
const dateText = (date) => {
  const time = timeText(date / 60_000);
  return date.getUTCFullYear() > 1904 && time === '0:00' ? date.toISOString().slice(0, 10) : time;
};

const cellText = (cell) => {
  if (cell instanceof Date) return dateText(cell);
  return typeof cell === 'number' ? numberText(cell) : String(cell ?? '');
};

/** An .xlsx file's tabs, each { name, rows } of text. */
export const readWorkbook = async (bytes) => {
  let tabs;
  try {
    if (!unpacksTooLarge(bytes)) tabs = await readOnThread(bytes);
  } catch ({ code }) {
    if (code !== 'ERR_WORKER_OUT_OF_MEMORY') {
      refuseSheet("This can't be read as a workbook. Save it again as .xlsx, with no password.");
    }
  }
  if (!tabs) refuseSheet(`This workbook is over ${MOST_UNPACKED_MB} MB unpacked. Split it.`);
  return tabs.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells) => cells.map(cellText)),
  }));
};
