import Papa from 'papaparse';

import { isHeader, readColumns } from './columns.js';
import { quoted, refuseSheet } from './problems.js';
import { readTimes } from './times.js';
import { readTrip } from './trips.js';
import { readWorkbook } from './workbook.js';

const MOST_MB = 10;

/** The separator is the one that gives a header: a title above it would mislead a guess. */
const readDelimited = (bytes) => {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (/[\0\ufffd]/.test(text))
    refuseSheet('This is not UTF-8 text. Save it as "CSV UTF-8" or .xlsx.');
  for (const delimiter of [',', '\t', ';', '|']) {
    const { data: rows, errors } = Papa.parse(text, { delimiter });
    if (!rows.some(isHeader)) continue;
    if (errors.length > 0)
      refuseSheet(`Row ${errors[0].row + 1} has a quotation mark out of place.`);
    return [{ rows }];
  }
  return [];
};

/** Each trip of a CSV, TSV or .xlsx file, as `readTrip` gives it, with `where` it is. */
export const readSheet = async (file, { isWorkbook, state, times }, warn) => {
  if ((await file.stat()).size > MOST_MB * 1e6)
    refuseSheet(`This sheet is over ${MOST_MB} MB. Split it.`);
  const grids = await (isWorkbook ? readWorkbook : readDelimited)(await file.readFile());
  const ignored = new Set();
  const tabs = grids.map(({ name, rows }) => ({ name, rows: readColumns(rows, ignored) }));
  if (tabs.every(({ rows }) => rows.length === 0)) {
    refuseSheet('A sheet needs a header with From, To and Time, and a row under it for each trip.');
  }
  for (const heading of ignored) warn(`Ignoring the column ${quoted(heading)}.`);

  const trips = tabs.flatMap(({ name, rows }) => {
    if (rows.length === 0)
      warn(`Ignoring the tab ${quoted(name)}, which has no trips under From, To and Time.`);
    return readTimes(rows, times).map((row) => {
      const where = `Row ${row.number}${tabs.length > 1 ? ` of ${quoted(name)}` : ''}`;
      if (row.warning) warn(`${where}: ${row.warning}`);
      return { where, ...readTrip(row, state) };
    });
  });
  if (!state && !tabs.some(({ rows }) => rows.some((row) => row.state))) {
    refuseSheet('No row has a State. Give one for them all, as in --state Jharkhand.');
  }
  return trips;
};
