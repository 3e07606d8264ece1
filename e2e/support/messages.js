import { readFileSync } from 'node:fs';

/** Gives `say(key)`: a pattern for a text that starts with that message, whatever its values. */
export const messagesIn = (language) => (key) => {
  const [file, ...path] = key.split('.');
  const catalogue = new URL(`../../app/src/data/locales/${language}/${file}.json`, import.meta.url);
  const message = path.reduce((group, name) => group[name], JSON.parse(readFileSync(catalogue)));
  const literal = (text) => text.replace(/[.*+?()]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(
    `(^|·\\s)${message
      .split(/{{.*?}}/)
      .map(literal)
      .join('.*')}`
  );
};
