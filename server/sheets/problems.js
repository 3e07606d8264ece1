import { CommandError } from '../commands/commandError.js';

export const refuseSheet = (words) => {
  throw new CommandError(`Nothing was loaded. ${words}`);
};

/** A cell's text, fit to print. */
export const quoted = (text) => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
