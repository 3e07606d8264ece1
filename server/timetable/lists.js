// Makes the lists that `download` takes, from what a request's names mean. Those `ends` are
// { from?, to?, fields, findMoreFields? }: a board has only `from`, and a list with neither is empty.

import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { boardInPieces } from './documents.js';
import { isSmallList } from './pages.js';
import { findChangedRoutes, findTripsAt, findTripsBetween } from './trips.js';
import { earlierVersion, findChangeNumber } from './versions.js';
import { reusable } from '../database/reusable.js';
import { shortHash } from '../hash.js';

const REMEMBERED_BYTES = 8 * 1024 * 1024;
const BYTES_PER_ENTRY = 1500;
const REMEMBERED_TRIPS = 60_000;

/** For a name that has no one meaning. Its fields are all that there is to change. */
export const emptyList = (fields) => ({
  version: shortHash(JSON.stringify(fields)),
  fields,
  findTrips: async () => [],
});

const findChanges = async (db, { from, to = from, meaning }, since) => {
  if (!since.endsWith(meaning)) return null;
  const after = await findChangeNumber(db, since.slice(0, -meaning.length));
  if (after === undefined) return null;
  const routes = await findChangedRoutes(db, from, to, after);
  return routes.map(({ number, editNumber }) => ({ number, isEdited: editNumber > after }));
};

const findTrips = (db, { from, to }) =>
  to
    ? findTripsBetween(db, from, to)
    : findTripsAt(db, 'from', { from: { cityNumber: from.cityNumber } });

const selectVersions = reusable(sql`
  select "editVersion",
    (select "version" from "cities" where "number" = ${'from'}) as "version",
    (select "arrivalVersion" from "cities" where "number" = ${'to'}) as "arrivalVersion"
  from "lastChange"`);

/**
 * Gives `findList(names, findEnds)`. Most requests only ask whether a list has changed, and take one
 * query: what their `names` mean is remembered until a route is added, edited or hidden anywhere.
 * So are a large list's trips, which each of its pages needs.
 */
export const createListFinder = (db) => {
  const remembered = new LRUCache({ maxSize: REMEMBERED_BYTES });
  const largeLists = new LRUCache({ maxSize: REMEMBERED_TRIPS });

  const tripsOf = async (ends) => {
    const trips = largeLists.get(ends) ?? (await findTrips(db, ends));
    if (!isSmallList(trips)) largeLists.set(ends, trips, { size: trips.length });
    return trips;
  };

  /** A write to one of its buses gives both ends a new version, so a list is as of the earlier. */
  const listOf = (ends, version, arrivalVersion) => {
    const { from, to, fields, meaning, findMoreFields } = ends;
    if (!from) return emptyList(fields);
    return {
      version: (to ? earlierVersion(version, arrivalVersion) : version) + meaning,
      fields,
      findTrips: () => tripsOf(ends),
      findChanges: (since) => findChanges(db, ends, since),
      findMoreFields,
      inPieces: to ? undefined : () => boardInPieces(db, from),
    };
  };

  return async (names, findEnds) => {
    const known = remembered.get(names);
    const cities = { from: known?.from?.cityNumber ?? 0, to: known?.to?.cityNumber ?? 0 };
    const [{ editVersion, version, arrivalVersion }] = await selectVersions(db, cities);
    if (known?.editVersion === editVersion) return listOf(known, version, arrivalVersion);

    const found = await findEnds();
    const { from, to, fields } = found;
    const text = JSON.stringify([fields, from?.cityNumber, to?.cityNumber]);
    const ends = { ...found, editVersion, meaning: `.${shortHash(text)}` };
    remembered.set(names, ends, { size: BYTES_PER_ENTRY + names.length + text.length });
    return listOf(ends, from?.version, to?.arrivalVersion);
  };
};
