// Each stored value is { format, data }, and each key has a format of its own.

/** Keys under this prefix hold copies of the server's data, which can be fetched again. */
export const TIMETABLE_PREFIX = 'timetable/';

/**
 * By key, the functions that turn its format 1 into 2, its 2 into 3, and so on. A key that is not
 * here is in format 1, and all under `timetable/list/`, say, share that name. An optional field can
 * be added without a new format.
 */
export const UPGRADES = {
  'timetable/list': [
    // In format 1 a list had one spelling's buses, and its `twins` pointed to the others'.
    ({ pages, fields: { twins = [], ...fields }, ...header }) => ({
      ...header,
      fields,
      packs: pages,
      ...(twins.length > 0 && { isWhole: false, version: undefined }),
    }),
  ],
  'timetable/routes': [({ page, ...routes }) => ({ ...routes, pack: page })],
};

const upgradesOf = (key) => UPGRADES[key.split('/', 2).join('/')] ?? [];

export const encode = (key, data) => JSON.stringify({ format: upgradesOf(key).length + 1, data });

/** Undefined if it is damaged. The rider's own data from a later version is left to its schema. */
export const decode = (key, text) => {
  try {
    const { format, data } = JSON.parse(text);
    if (key.startsWith(TIMETABLE_PREFIX) && format > upgradesOf(key).length + 1) return undefined;
    return upgradesOf(key)
      .slice(format - 1)
      .reduce((older, upgrade) => upgrade(older), data);
  } catch {
    return undefined;
  }
};
