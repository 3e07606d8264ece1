import {
  dayOf,
  firstMinuteFrom,
  HALF_DAY,
  minuteOfDay,
  MINUTES_PER_DAY,
  normalizeName,
  readClock,
  readTimesInOrder,
  toTime,
} from '@local-bus-timetable/rules';

import { quoted, refuseSheet } from './problems.js';

const CHOICES =
  '--times in-order, if each list of trips is in the order of the day, or --times 24-hour';
const NEXT_DAY = /\(?(\+ ?1|next day)\)?$/i;

/** A row that is a little out of order is read as nearly twelve hours later. */
const DOUBTFUL_GAP = 10 * 60;

const unreadable = (column, text) =>
  `${column}: ${text ? `${quoted(text)} can't be read` : 'It is empty'}. Write one time, such as 07:30 or 6.05 pm.`;

/** A CSV that was saved from a column of numbers has 4.1 for 4.10, beside 4.15. */
const withLostZeros = (rows, column) => {
  const texts = rows.map((row) => row[column]).filter(Boolean);
  const wereNumbers =
    texts.every((text) => String(Number(text)) === text) &&
    texts.some((text) => /\.\d\d$/.test(text));
  if (!wereNumbers) return rows;
  return rows.map((row) => ({ ...row, [column]: row[column].replace(/\.\d$/, '$&0') }));
};

/** Whether the times show that they are on the 24-hour clock. Refuses them if they show nothing. */
const show24Hours = (rows) => {
  const readings = rows
    .flatMap(({ time, arrives }) => [time, arrives].map(readClock))
    .filter(Boolean);
  if (readings.some(({ clock, hasLeadingZero }) => clock === 24 || hasLeadingZero)) return true;
  if (readings.length > 0 && !readings.some(({ clock }) => clock)) {
    refuseSheet(`The times have no AM or PM, and could be on either clock. Give ${CHOICES}.`);
  }
  return false;
};

const timeAlone = (row, is24Hour) => {
  const reading = readClock(row.time);
  if (reading && !reading.clock && !is24Hour) {
    return { problem: `Time: ${quoted(row.time)} needs AM or PM. Or give ${CHOICES}.`, ...row };
  }
  return { ...row, minute: reading?.minute };
};

const runsOf = (rows) => {
  const runs = [];
  let lastKey;
  for (const row of rows) {
    // A note between two trips doesn't start the day again.
    const key =
      row.from && row.to ? [row.from, row.to, row.via].map(normalizeName).join() : lastKey;
    if (runs.length === 0 || key !== lastKey) runs.push([]);
    runs.at(-1).push(row);
    lastKey = key;
  }
  return runs;
};

const timeInOrder = (run) => {
  // Two operators' buses may leave in the same minute.
  const minutes = readTimesInOrder(
    run.map(({ time }) => time),
    0
  );
  const known = minutes.filter((minute) => minute !== undefined);
  const isOverADay = known.at(-1) - known[0] >= MINUTES_PER_DAY;
  let last;
  return run.map((row, index) => {
    const minute = minutes[index];
    const gap = minute - last;
    last = minute ?? last;
    if (minute === undefined || readClock(row.time).clock) return { ...row, minute };
    return {
      warning:
        gap > DOUBTFUL_GAP &&
        `${quoted(row.time)} is read as ${toTime(minute)}, long after the row before. Is it out of order?`,
      problem:
        isOverADay &&
        `Time: In order, rows ${run[0].number} to ${run.at(-1).number} take more than a day. Sort them, or add AM and PM.`,
      ...row,
      minute,
    };
  });
};

const withTimings = (row, is24Hour) => {
  if (row.minute === undefined) return { problem: unreadable('Time', row.time), ...row };
  const leaves = minuteOfDay(row.minute);
  const departure = { time: toTime(leaves) };
  if (!row.arrives) return { ...row, departure, arrival: { isUntimed: true } };

  const reading = readClock(row.arrives.replace(NEXT_DAY, ''));
  if (!reading) return { problem: unreadable('Arrives', row.arrives), ...row };
  const isNextDay = NEXT_DAY.test(row.arrives);
  const minute = firstMinuteFrom(
    isNextDay ? MINUTES_PER_DAY : leaves,
    is24Hour ? { ...reading, clock: 24 } : reading
  );
  if (!isNextDay && dayOf(minute) > 0 && minute - leaves > HALF_DAY) {
    const problem = `Arrives: ${quoted(row.arrives)} is before the bus leaves. If it is on the next day, add +1.`;
    return { problem, ...row };
  }
  return { ...row, departure, arrival: { time: toTime(minute), dayOffset: dayOf(minute) } };
};

/** Gives each row of a tab its `departure` and `arrival`, or a `problem`. `times` is the option. */
export const readTimes = (tabRows, times) => {
  const rows = ['time', 'arrives'].reduce(withLostZeros, tabRows);
  const is24Hour = times ? times === '24-hour' : show24Hours(rows);
  const timed =
    times === 'in-order'
      ? runsOf(rows).flatMap(timeInOrder)
      : rows.map((row) => timeAlone(row, is24Hour));
  return timed.map((row) => withTimings(row, is24Hour));
};
