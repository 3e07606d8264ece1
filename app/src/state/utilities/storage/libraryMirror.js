// Keeps the disk in step with the library, writing only what changed.

import { inTurn, removeKeys, storedAtLaunch, writeEntries } from './disk';
import { entryBytes, fromEntries, listsNotOnDisk, toEntries } from './libraryLayout';
import { takeUpTo } from '../library/library';

let mirror;

export const openMirror = () => {
  const onDisk = storedAtLaunch().timetables;
  mirror = { onDisk, library: fromEntries(onDisk), room: Infinity, gaps: [], report: () => {} };
};

const wantedEntries = () => takeUpTo(toEntries(mirror.library), mirror.room, entryBytes);

const removeUnwanted = async (wanted) => {
  const wantedKeys = new Set(wanted.map(([key]) => key));
  const unwanted = [...mirror.onDisk.keys()].filter((key) => !wantedKeys.has(key));
  await removeKeys(unwanted);
  unwanted.forEach((key) => mirror.onDisk.delete(key));
};

const reportGaps = () => {
  mirror.gaps = listsNotOnDisk(mirror.library, (key) => mirror.onDisk.get(key) !== undefined);
  mirror.report();
};

/** Tries a write and, while it fails, gives up the least wanted third of the timetables. */
export const writeMakingRoom = async (write) => {
  for (;;) {
    try {
      return await write();
    } catch (error) {
      const used = wantedEntries().reduce((sum, entry) => sum + entryBytes(entry), 0);
      if (used === 0) throw error;
      mirror.room = (used * 2) / 3;
      await removeUnwanted(wantedEntries());
      reportGaps();
    }
  }
};

const writeChanges = async () => {
  const wanted = wantedEntries();
  await removeUnwanted(wanted);
  const changed = wanted.filter(([key, data]) => mirror.onDisk.get(key) !== data);
  // A failed batch may have been written in part, so its keys are noted for removal first.
  changed.forEach(([key]) => mirror.onDisk.set(key, undefined));
  await writeEntries(changed);
  changed.forEach(([key, data]) => mirror.onDisk.set(key, data));
};

/** The library's atom effect. */
export const mirroredOnDisk = ({ setSelf, onSet }) => {
  setSelf(mirror.library);
  onSet((library) => {
    mirror.library = library;
    // What could not be written is still in memory, and `reportGaps` tells the rider.
    inTurn(() => writeMakingRoom(writeChanges).then(reportGaps, reportGaps));
  });
};

/** An atom effect that holds the keys of the searches and boards that would not survive a restart. */
export const followsDiskGaps = ({ setSelf }) => {
  mirror.report = () =>
    setSelf((known) => (String(known) === String(mirror.gaps) ? known : mirror.gaps));
  mirror.report();
};
