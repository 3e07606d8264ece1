// Keeps the disk in step with the timetable. What can't be written stays in memory until it can.

import { keysOf, readTimetable, valuesOf } from './layout';
import { listBytes, withinBudget } from './lists';
import { nextStamp } from './timetable';
import withFirstRelease from './upgrade';
import * as disk from '../utilities/storage/disk';

let timetable;

/** Each list, and the map of single routes, as the disk has it, by its own key. */
let stored;

/** Keys that were found at launch and belong to nothing: an older version's, or a cut-off write's. */
let strays;

let report;

const ownKey = (item) => keysOf(item)[0];

export const openTimetable = () => {
  const found = disk.storedAtLaunch().timetables;
  const read = readTimetable(found);
  timetable = withFirstRelease(read, found);
  stored = new Map([read.routes, ...read.lists].map((item) => [ownKey(item), item]));
  const used = new Set([timetable.routes, ...timetable.lists].flatMap(keysOf));
  strays = [...found.keys()].filter((key) => !used.has(key));
  report = () => {};
  [...timetable.lists, ...timetable.routes.values()].forEach(({ stamp }) => nextStamp(stamp));
};

/** Two versions of a list share most of their pieces. */
const removeUnused = (keys) => {
  const used = new Set([...stored.values()].flatMap(keysOf));
  return disk.removeKeys(keys.filter((key) => !used.has(key)));
};

const remove = (key) => {
  const keys = keysOf(stored.get(key));
  stored.delete(key);
  return removeUnused(keys);
};

/** The header goes last, so that a write that is cut off leaves the older list whole. */
const write = async (item) => {
  const values = valuesOf(item);
  const [header, ...pieces] = keysOf(item).map((key, index) => [key, values[index]]);
  // The disk is asked, since another tab may have removed pieces.
  const present = new Set(await disk.allKeys());
  const missing = pieces.filter(([key]) => !present.has(key));
  try {
    await disk.writeEntries(missing);
    await disk.writeEntries([header]);
  } catch (error) {
    await disk.removeKeys(missing.map(([key]) => key));
    throw error;
  }
  const older = stored.get(header[0]);
  stored.set(header[0], item);
  if (older) await removeUnused(keysOf(older));
};

const wantedItems = () => [timetable.routes, ...withinBudget(timetable.lists)];

const storedKeysBut = (items) => {
  const wanted = items.map(ownKey);
  return [...stored.keys()].filter((key) => !wanted.includes(key));
};

/** While a write fails, gives up what is not wanted, and then the last of the `spare` items. */
const makingRoom = async (attempt, spare) => {
  const keys = [...spare.map(ownKey), ...storedKeysBut(wantedItems())].filter((k) => stored.has(k));
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (strays.length + keys.length === 0 || !(await disk.takesWrites())) throw error;
      await (strays.length > 0 ? disk.removeKeys(strays.splice(0)) : remove(keys.pop()));
    }
  }
};

const writeChanges = async () => {
  const wanted = wantedItems();
  const storedBytes = (list) =>
    stored.has(ownKey(list)) ? listBytes(stored.get(ownKey(list))) : 0;
  let isFull = false;
  for (const [index, item] of wanted.entries()) {
    if (stored.get(ownKey(item)) === item) continue;
    // Lists that are wanted less give way, unless all of them together could not make the room.
    const later = wanted.slice(index + 1);
    const growth = item.pages ? listBytes(item) - storedBytes(item) : 0;
    const couldHelp = later.reduce((sum, list) => sum + storedBytes(list), 0) >= growth;
    await makingRoom(() => write(item), couldHelp ? later : []).catch(() => (isFull = true));
  }
  const isStored = (list) => stored.get(ownKey(list))?.pages === list.pages;
  const unstored = timetable.lists.filter((list) => list.isWhole && !isStored(list));
  report({ isFull, unstoredKeys: unstored.map(({ keys }) => keys[0]) });
  if (isFull) return;
  for (const key of storedKeysBut(wanted)) await remove(key);
  await disk.removeKeys(strays.splice(0));
};

let isQueued = false;

export const storeTimetable = () => {
  if (isQueued) return;
  isQueued = true;
  disk
    .inTurn(() => {
      isQueued = false;
      return writeChanges();
    })
    // Only a removal can fail here, and the next launch finds its keys astray.
    .catch(() => {});
};

/** For the rider's own data, to which every timetable gives way. What then fits is put back. */
export const writeMakingRoom = async (attempt) => {
  const count = stored.size;
  try {
    await makingRoom(attempt, wantedItems());
  } finally {
    if (stored.size < count) storeTimetable();
  }
};

/** The saved timetable's atom effect. */
export const storedOnDisk = ({ setSelf, onSet }) => {
  setSelf(timetable);
  storeTimetable();
  onSet((changed) => {
    timetable = changed;
    storeTimetable();
  });
};

/** An atom effect: whether the disk is full, and which whole lists would not outlast a restart. */
export const followsDisk = ({ setSelf }) => {
  report = (status) =>
    setSelf((known) => (JSON.stringify(known) === JSON.stringify(status) ? known : status));
};
