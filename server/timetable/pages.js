// How a large list is cut up for a slow connection. A position is { start, wait, number }: the
// minute of the day that the download started from, and the last entry that it has been sent.

import { minuteOfDay } from '@local-bus-timetable/rules';

import { placeCodesIn } from './replyTexts.js';

const SMALL_LIST = { buses: 150, stops: 1500 };

export const PAGE_BYTES = { first: 12_000, later: 40_000, changes: 200_000 };

/** What each adds to a gzipped reply, as measured on real and generated timetables. */
export const BYTES = { route: 40, stop: 6, place: 34, vote: 25 };

export const routeBytes = ({ stopCount }) => BYTES.route + stopCount * BYTES.stop;

export const isSmallList = (entries) =>
  entries.length <= SMALL_LIST.buses &&
  entries.reduce((sum, { stopCount }) => sum + stopCount, 0) <= SMALL_LIST.stops;

export const inTimeOrder = (entries) =>
  entries.toSorted(
    (a, b) => minuteOfDay(a.firstMinute) - minuteOfDay(b.firstMinute) || a.number - b.number
  );

export const startPosition = (start) => ({ start, wait: 0, number: 0 });

export const cursorOf = ({ start, wait, number }) => `${start}-${wait}-${number}`;

export const CURSOR = /^(\d{1,4})-(\d{1,4})-(\d{1,10})$/;

export const positionOf = (cursor) => {
  const [start, wait, number] = cursor.match(CURSOR).slice(1).map(Number);
  return { start, wait, number };
};

/** A bus that has left one of the city's stops, but not the last, can be boarded now. */
const waitFor = ({ firstMinute, lastMinute }, start) =>
  minuteOfDay(start - firstMinute) <= lastMinute - firstMinute
    ? 0
    : minuteOfDay(firstMinute - start);

const byWait = (a, b) => a.wait - b.wait || a.number - b.number;

/** The entries that follow a position, soonest first and on past midnight, each with its `wait`. */
export const entriesAfter = (entries, position) =>
  entries
    .map((entry) => ({
      number: entry.number,
      stopCount: entry.stopCount,
      document: entry.document,
      wait: waitFor(entry, position.start),
    }))
    .filter((entry) => byWait(entry, position) > 0)
    .sort(byWait);

/** The first few that fit, and at least one. Places count once the entries have their documents. */
export const fitInto = (entries, bytes) => {
  const places = new Set();
  let used = 0;
  const end = entries.findIndex((entry, index) => {
    used += routeBytes(entry);
    if (entry.document) placeCodesIn(entry.document, places);
    return index > 0 && used + places.size * BYTES.place > bytes;
  });
  return end < 0 ? entries : entries.slice(0, end);
};
