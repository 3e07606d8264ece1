// Each stored value is { format, data }, and each key has a format of its own.

/**
 * By key, the functions that turn its format 1 into 2, its 2 into 3, and so on. A key that is not
 * here is in format 1. A field that is optional can be added without one.
 */
export const UPGRADES = {};

const upgradesOf = (key) => UPGRADES[key] ?? [];

export const encode = (key, data) => JSON.stringify({ format: upgradesOf(key).length + 1, data });

/** Undefined if it is damaged. A later version's value is left for the key's schema to judge. */
export const decode = (key, text) => {
  try {
    const { format, data } = JSON.parse(text);
    return upgradesOf(key)
      .slice(format - 1)
      .reduce((older, upgrade) => upgrade(older), data);
  } catch {
    return undefined;
  }
};
