// Makes the lists that `download` takes, from what a request's names mean. Those `ends` are
// { from?, to?, fields, findMoreFields? }: a board has only `from`, and a list with neither is empty.

import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { boardInPieces } from './documents.js';
import { findChangedRoutes, findEntriesAt, findEntriesBetween } from './entries.js';
import { inTurnAt } from './meanings.js';
import { earlierVersion, findChangeNumber, laterVersion } from './versions.js';
import { createCache } from '../cache.js';
import { reusable } from '../database/reusable.js';
import { shortHash } from '../hash.js';

const REMEMBERED_BYTES = 8 * 1024 * 1024;
const BYTES_PER_NAMES = 2500;
const REMEMBERED_ENTRIES = 60_000;

/** Up to so many buses, finding a list's entries again for each page costs little. */
const FEW_BUSES = 1000;

const findChanges = async (db, { from, to = from, meaning }, since) => {
  if (!since.endsWith(meaning)) return null;
  const after = await findChangeNumber(db, since.slice(0, -meaning.length));
  if (after === undefined) return null;
  const routes = await inTurnAt([from], () => findChangedRoutes(db, from, to, after));
  return routes.map(({ number, editNumber }) => ({ number, isEdited: editNumber > after }));
};

const findEntries = (db, { from, to }) =>
  to ? findEntriesBetween(db, from, to) : findEntriesAt(db, 'from', { from });

const selectLastChange = reusable(sql`select "changeNumber", "editVersion" from "lastChange"`);

const selectVersions = reusable(
  (itemsOf) => sql`
    select "version", "arrivalVersion" from "cities" where "number" in (${itemsOf('numbers', 'integer')})`
);

const latest = (cities, column) => cities.map((city) => city[column]).reduce(laterVersion);

/** A write to one of its buses gives both ends a new version, so a list is as of the earlier. */
const versionOf = (from, to) =>
  to
    ? earlierVersion(latest(from, 'version'), latest(to, 'arrivalVersion'))
    : latest(from, 'version');

const findVersion = async (db, { from, to }) => {
  const find = ({ cities }) =>
    selectVersions(db, { numbers: JSON.stringify(cities.map(({ cityNumber }) => cityNumber)) });
  return versionOf(await find(from), to && (await find(to)));
};

/**
 * Gives `findList(names, findEnds)`. Most requests only ask whether a list has changed, and take one
 * query: what their `names` mean is remembered until a route is added, edited or hidden anywhere.
 * So are a large list's entries, which each of its pages needs.
 */
export const createListFinder = (db) => {
  const remembered = new LRUCache({ maxSize: REMEMBERED_BYTES });
  const cachedEntries = createCache(REMEMBERED_ENTRIES, ({ length }) => length + 10);

  const entriesOf = async (ends) => {
    const { from, to = from, editVersion, meaning } = ends;
    if (Math.min(from.routeCount, to.routeCount) <= FEW_BUSES) return findEntries(db, ends);
    const entries = await cachedEntries(editVersion + meaning, () => findEntries(db, ends));
    return inTurnAt([from, to], () => entries);
  };

  const listOf = (ends) => {
    const { from, to, fields, version, meaning, findMoreFields } = ends;
    if (!from) return { version: meaning.slice(1), fields, findEntries: async () => [] };
    const isOneCity = !to && !from.placeNumbers && from.cities.length === 1;
    return {
      version: version + meaning,
      fields,
      findEntries: () => entriesOf(ends),
      findChanges: (since) => findChanges(db, ends, since),
      findMoreFields,
      inPieces: isOneCity ? (bytes) => boardInPieces(db, from.cities[0], bytes) : undefined,
    };
  };

  return async (names, findEnds) => {
    const known = remembered.get(names);
    const [{ changeNumber, editVersion }] = await selectLastChange(db);
    if (known?.editVersion === editVersion) {
      if (known.from && known.changeNumber !== changeNumber) {
        Object.assign(known, { version: await findVersion(db, known), changeNumber });
      }
      return listOf(known);
    }

    const { from, to, fields, findMoreFields } = await findEnds();
    const text = JSON.stringify([
      fields,
      ...[from, to].map((end) => end?.cities.map(({ cityNumber }) => cityNumber)),
    ]);
    const version = from && versionOf(from.cities, to?.cities);
    const ends = {
      from,
      to,
      fields,
      findMoreFields,
      changeNumber,
      editVersion,
      version,
      meaning: `.${shortHash(text)}`,
    };
    remembered.set(names, ends, { size: BYTES_PER_NAMES + names.length + text.length });
    return listOf(ends);
  };
};
