// The rider's own data: it is written at once, and timetables give way to it.

import * as z from 'zod';

import { encode, inTurn, storedAtLaunch, writeEntries } from './disk';
import { writeMakingRoom } from './libraryMirror';
import watchOtherTabs from './otherTabs';

const lastSaved = new Map();

/** Resolves once the value is on the disk, and rejects if no room could be made for it. */
export const save = (key, data) =>
  inTurn(async () => {
    await writeMakingRoom(() => writeEntries([[key, data]]));
    lastSaved.set(key, data);
  });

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
      const ours = lastSaved.get(key);
      const wroteOver = storedText === encode(ours) && storedText !== encode(data);
      const value = wroteOver ? merge(ours, theirs.data) : theirs.data;
      setSelf(value);
      if (wroteOver) save(key, value).catch(() => {});
    });
  };

/** An atom effect: as `readFrom`, and stores each change, or what `trim` leaves of it. */
export const savedAs =
  (key, schema, trim = (value) => value) =>
  (recoil) => {
    // After a failure the value stays in memory, and the next change writes all of it again.
    recoil.onSet((value) => save(key, trim(value)).catch(() => {}));
    return readFrom(key, schema)(recoil);
  };
