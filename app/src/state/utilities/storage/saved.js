// The rider's own data: it is written at once, and timetables give way to it.

import * as z from 'zod';

import { inTurn, storedAtLaunch, writeEntries } from './disk';
import { writeMakingRoom } from './libraryMirror';
import watchOtherTabs from './otherTabs';

/** Resolves once the value is on the disk, and rejects if no room could be made for it. */
export const save = (key, data) => inTurn(() => writeMakingRoom(() => writeEntries([[key, data]])));

/** A schema for a list in which a damaged item costs only itself. */
export const listOf = (item) =>
  z.array(item.optional().catch(undefined)).transform((items) => items.filter(Boolean));

/** An atom effect: starts from the stored value, and follows another tab rather than undo its work. */
export const readFrom =
  (key, schema) =>
  ({ setSelf }) => {
    const take = (data) => {
      const parsed = schema.safeParse(data);
      if (parsed.success) setSelf(parsed.data);
    };
    take(storedAtLaunch().own.get(key));
    return watchOtherTabs(key, take);
  };

/** An atom effect: as `readFrom`, and stores each change, or what `trim` leaves of it. */
export const savedAs =
  (key, schema, trim = (value) => value) =>
  (recoil) => {
    // After a failure the value stays in memory, and the next change writes all of it again.
    recoil.onSet((value) => save(key, trim(value)).catch(() => {}));
    return readFrom(key, schema)(recoil);
  };
