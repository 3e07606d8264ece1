// The rider's own data: it is written at once, and timetables give way to it.

import * as z from 'zod';

import { inTurn, storedAtLaunch, writeEntries } from './disk';
import { writeMakingRoom } from './libraryMirror';

/** Resolves once the value is on the disk, and rejects if no room could be made for it. */
export const save = (key, data) => inTurn(() => writeMakingRoom(() => writeEntries([[key, data]])));

/** The value found at launch, or undefined if there was none that fits the schema. */
export const readSaved = (key, schema) => schema.safeParse(storedAtLaunch().get(key)).data;

/** A schema for a list in which a damaged item costs only itself. */
export const listOf = (item) =>
  z.array(item.optional().catch(undefined)).transform((items) => items.filter(Boolean));

/** An atom effect: starts from the stored value, and stores each change. */
export const savedAs =
  (key, schema) =>
  ({ setSelf, onSet }) => {
    const stored = readSaved(key, schema);
    if (stored !== undefined) setSelf(stored);
    // After a failure the value stays in memory, and the next change writes all of it again.
    onSet((value) => save(key, value).catch(() => {}));
  };
