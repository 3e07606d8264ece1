// A version names a moment of this database's history, as "<change number>.<random text>". Another
// database, or a restored backup, counts through the same numbers but never repeats the text.

import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';

import { inChunks } from '../database/chunks.js';
import { reusable } from '../database/reusable.js';

/** A phone whose list is older than this many writes is sent all of it again. */
const REMEMBERED_CHANGES = 1_000_000;
const CHANGES_BETWEEN_CLEARINGS = 1000;

const changeNumberIn = (version) => Number(version.match(/^(\d{1,15})\./)?.[1] ?? 0);

export const earlierVersion = (a, b) => (changeNumberIn(a) <= changeNumberIn(b) ? a : b);

export const laterVersion = (a, b) => (changeNumberIn(a) > changeNumberIn(b) ? a : b);

const versionOf = async (change) => {
  const { db, number } = change;
  if (change.version) return change.version;
  change.version = `${number}.${randomBytes(9).toString('base64url')}`;
  await db
    .insertInto('versions')
    .values({ changeNumber: number, version: change.version })
    .execute();
  if (number % CHANGES_BETWEEN_CLEARINGS === 0) {
    await db
      .deleteFrom('versions')
      .where('changeNumber', '<', number - REMEMBERED_CHANGES)
      .execute();
  }
  return change.version;
};

/** Gives this write's version to the cities that its routes leave, and to those that they reach. */
export const renewVersions = async (change, left, reached, columns) => {
  const cityNumbers = [...new Set([...left, ...reached])];
  if (cityNumbers.length === 0) return;
  const version = await versionOf(change);
  await inChunks(cityNumbers, (chunk) => {
    const renewed = (column, cities) => {
      const numbers = sql.join([0, ...chunk.filter((number) => cities.has(number))]);
      return sql`case when "number" in (${numbers}) then ${version} else ${sql.ref(column)} end`;
    };
    return change.db
      .updateTable('cities')
      .set({
        ...columns,
        version: renewed('version', left),
        arrivalVersion: renewed('arrivalVersion', reached),
      })
      .where('number', 'in', chunk);
  });
};

/** Says that this write changes more than votes. */
export const renewEditVersion = async (change) => {
  if (change.hasEdits) return;
  change.hasEdits = true;
  await change.db
    .updateTable('lastChange')
    .set('editVersion', await versionOf(change))
    .execute();
};

const findVersion = reusable(sql`
  select "changeNumber" from "versions" where "changeNumber" = ${'number'} and "version" = ${'version'}`);

/** The number of the write that made a version, or undefined if this database doesn't know it. */
export const findChangeNumber = async (db, version) =>
  (await findVersion(db, { number: changeNumberIn(version), version }))[0]?.changeNumber;
