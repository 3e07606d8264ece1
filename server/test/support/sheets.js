import { zipSync } from 'fflate';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from './database.js';
import { CommandError } from '../../commands/commandError.js';
import { load } from '../../commands/load.js';

export const fileWith = (t, name, content) => {
  const file = join(scratchFolder(t), name);
  writeFileSync(file, content);
  return file;
};

/** Runs `load` in this process, which is quicker, and answers as `runCommand` does. */
export const loadFile = async (t, url, name, content, options) => {
  const result = { code: 0, stdout: '', stderr: '' };
  t.mock.method(console, 'log', (line) => (result.stdout += `${line}\n`));
  t.mock.method(console, 'error', (line) => (result.stderr += `${line}\n`));
  process.env.DATABASE_URL = url;
  await load(fileWith(t, name, content), options).catch((error) => {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    result.code = 1;
  });
  t.mock.reset();
  return result;
};

const each = (items, write) => items.map((item, index) => write(item, index + 1)).join('');

const cellXml = (cell, address) =>
  typeof cell === 'string'
    ? `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
    : `<c r="${cell.at ?? address}" s="${cell.days ? 1 : 0}"><v>${cell.days ?? cell}</v></c>`;

const rowXml = (cells, row) =>
  `<row r="${row}">${each(cells, (cell, column) => cellXml(cell, String.fromCharCode(64 + column) + row))}</row>`;

/** An .xlsx file of rows by tab. A cell is text, a number, or { days } formatted as a time. */
export const workbook = (tabs) => {
  const names = Object.keys(tabs);
  const kinds = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const link = (id, kind) =>
    `<Relationship Id="${id}" Type="${kinds}/${kind}" Target="${id}.xml"/>`;
  const files = {
    'workbook.xml': `<workbook xmlns:r="${kinds}"><sheets>${each(names, (name, n) => `<sheet name="${name}" sheetId="${n}" r:id="tab${n}"/>`)}</sheets></workbook>`,
    '_rels/workbook.xml.rels': `<Relationships>${link('styles', 'styles')}${each(names, (_, n) => link(`tab${n}`, 'worksheet'))}</Relationships>`,
    'styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/></cellXfs></styleSheet>',
  };
  names.forEach((name, index) => {
    files[`tab${index + 1}.xml`] =
      `<worksheet><sheetData>${each(tabs[name], rowXml)}</sheetData></worksheet>`;
  });
  const entries = Object.entries(files).map(([path, xml]) => [`xl/${path}`, Buffer.from(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
};
