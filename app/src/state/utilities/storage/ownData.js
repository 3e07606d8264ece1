// The rider's own data: it is written at once, and timetables give way to it.

import pLimit from 'p-limit';
import * as z from 'zod';

import { storeTimetable, writeMakingRoom } from '@/state/timetable/persist';

import { removeKeys, storedAtLaunch, writeEntries } from './disk';
import { encode } from './formats';
import watchOtherTabs from './otherTabs';

const lastStored = new Map();

/** A line of its own, so that it never waits behind a list. */
export const inOwnTurn = pLimit(1);

/** Resolves once the value is on the disk, and rejects if no room could be made for it. */
export const storeOwn = (key, data) =>
  inOwnTurn(async () => {
    const write = () => writeEntries([[key, data]]);
    await write().catch(() => writeMakingRoom(write));
    lastStored.set(key, data);
  });

/** By key, the values that the disk has refused. */
const unstored = new Map();
let reportUnstored = () => {};

const storeOrKeep = async (key, data) => {
  unstored.delete(key);
  try {
    await storeOwn(key, data);
    unstored.delete(key);
  } catch {
    unstored.set(key, data);
    // What was cleared must not come back, and removing needs no room.
    if (data?.length === 0) inOwnTurn(() => removeKeys([key])).catch(() => {});
  }
  reportUnstored(unstored.size > 0);
};

/** An atom effect that says whether there are any. */
export const followsUnstored = ({ setSelf }) => {
  reportUnstored = setSelf;
  return () => unstored.clear();
};

/** Tries again all that the disk has refused, the rider's own data first. */
export const storeAgain = () => {
  [...unstored].forEach(([key, data]) => storeOrKeep(key, data));
  storeTimetable();
};

/** A schema for a list in which a damaged item costs only itself. */
export const listOf = (item) =>
  z.array(item.optional().catch(undefined)).transform((items) => items.filter(Boolean));

/**
 * An atom effect: starts from the stored value, and follows another tab rather than undo its work.
 * If this tab wrote over that work before hearing of it, `merge(ours, theirs)` is stored instead.
 */
export const readFrom =
  (key, schema, merge = (ours, theirs) => theirs) =>
  ({ setSelf }) => {
    const stored = schema.safeParse(storedAtLaunch().own.get(key));
    if (stored.success) setSelf(stored.data);

    return watchOtherTabs(key, (data, storedText) => {
      const theirs = schema.safeParse(data);
      if (!theirs.success) return;
      const ours = lastStored.get(key);
      const wroteOver = storedText === encode(key, ours) && storedText !== encode(key, data);
      const value = wroteOver ? merge(ours, theirs.data) : theirs.data;
      setSelf(value);
      if (wroteOver) storeOwn(key, value).catch(() => {});
    });
  };

/** An atom effect: as `readFrom`, and stores each change, or what `trim` leaves of it. */
export const storedAs =
  (key, schema, trim = (value) => value) =>
  (recoil) => {
    recoil.onSet((value) => storeOrKeep(key, trim(value)));
    return readFrom(key, schema)(recoil);
  };
