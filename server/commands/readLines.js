import { open } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

import { CommandError } from './commandError.js';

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

export const openFile = async (path) => {
  const file = await open(path).catch(({ code }) => {
    throw new CommandError(`Can't read ${path}: ${code === 'ENOENT' ? 'no such file' : code}.`);
  });
  if ((await file.stat()).isDirectory()) {
    throw new CommandError(`${path} is a folder. Name a JSON Lines file.`);
  }
  return file;
};

/** A line that is longer than `longest` arrives cut short, but still longer than that. */
export const readLines = (file, longest) =>
  createInterface({
    input: Readable.from(cutLongLines(file.createReadStream({ encoding: 'utf8' }), longest)),
    crlfDelay: Infinity,
  });
