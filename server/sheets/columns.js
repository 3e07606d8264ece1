import { normalizeName, tidyName } from '@local-bus-timetable/rules';

import { quoted, refuseSheet } from './problems.js';

const HEADINGS = {
  from: ['from'],
  to: ['to'],
  time: ['time', 'departs', 'departure', 'departuretime'],
  via: ['via'],
  arrives: ['arrives', 'arrival', 'arrivaltime'],
  operator: ['operator', 'operatorname', 'operatororbusname'],
  busName: ['busname'],
  days: ['days'],
  state: ['state'],
};
const COLUMNS = Object.keys(HEADINGS);

/** What people put in a cell that has nothing to say. */
const NOTHING = /^([-–—?]*|n\/?a|nil|none|null)$/i;

/** Lines within a cell are a list, as of Via's stops. */
const tidyCell = (cell) =>
  tidyName(cell.normalize().trim().replace(/\r?\n/g, ', ')).replace(NOTHING, '');

const columnOf = (cell) => {
  const heading = normalizeName(cell);
  return COLUMNS.find((column) => HEADINGS[column].includes(heading));
};

export const isHeader = (cells) => {
  const columns = cells.map(columnOf);
  return ['from', 'to', 'time'].every((column) => columns.includes(column));
};

const readHeader = (cells, ignored) => {
  const columns = cells.map(columnOf);
  columns.forEach((column, index) => {
    if (!column) return cells[index] && ignored.add(cells[index]);
    if (columns.indexOf(column) < index) {
      refuseSheet(
        `The column ${quoted(cells[index])} repeats an earlier one. Rename or remove one.`
      );
    }
  });
  return columns;
};

/**
 * The rows under a header, each with its `number` and the text of every column. A later header
 * starts another table. Headings that mean nothing here are added to `ignored`.
 */
export const readColumns = (grid, ignored) => {
  let columns;
  return grid.flatMap((untidy, index) => {
    const cells = untidy.map(tidyCell);
    if (!cells.some(Boolean)) return [];
    if (isHeader(cells)) {
      columns = readHeader(cells, ignored);
      return [];
    }
    if (!columns) return [];
    const row = { number: index + 1 };
    for (const column of COLUMNS) row[column] = cells[columns.indexOf(column)] ?? '';
    if (cells.slice(columns.length).some(Boolean)) {
      row.problem = 'It has more cells than the header. Put quotes round a cell that has a comma.';
    }
    return row;
  });
};
