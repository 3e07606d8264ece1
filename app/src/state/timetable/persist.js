// Keeps the disk in step with the timetable. What can't be written stays in memory until it can.

import { listBytes, withinBudget } from './budget';
import { keysOf, readTimetable, valuesOf } from './layout';
import { nextStamp } from './timetable';
import withFirstRelease from './upgrade';
import * as disk from '../utilities/storage/disk';

let timetable;
let report = () => {};

/** By its own key, each list that is on the disk, and the map of single routes: { item, keys }. */
let stored;

const ownKey = (item) => keysOf(item)[0];
const storedCopy = (item) => stored.get(ownKey(item))?.item;

export const openTimetable = () => {
  const found = disk.storedAtLaunch().timetables;
  const read = readTimetable(found);
  timetable = withFirstRelease(read, found);
  const items = [read.routes, ...read.lists];
  stored = new Map(items.map((item) => [ownKey(item), { item, keys: keysOf(item) }]));
  // An older version's keys, and those of a write that was cut off, are the first to go.
  const used = new Set(timetable.lists.flatMap(keysOf));
  stored.set('unused', { keys: [...found.keys()].filter((key) => !used.has(key)) });
  [...timetable.lists, ...timetable.routes.values()].forEach(({ stamp }) => nextStamp(stamp));
};

/** Notes what is now under a key, if anything. Two versions of a list share most of their pieces. */
const replace = (key, entry) => {
  const older = stored.get(key)?.keys ?? [];
  if (entry) stored.set(key, entry);
  else stored.delete(key);
  const used = new Set([...stored.values()].flatMap(({ item, keys }) => (item ? keys : [])));
  return disk.removeKeys(older.filter((each) => !used.has(each)));
};

/** The header goes last, so that a write that is cut off leaves the older list whole. */
const write = async (item) => {
  const [keys, values] = [keysOf(item), valuesOf(item)];
  const [header, ...pieces] = keys.map((key, index) => [key, values[index]]);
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
  await replace(keys[0], { item, keys });
};

const wantedItems = () => [timetable.routes, ...withinBudget(timetable.lists)];

const unwantedKeys = () => {
  const wanted = wantedItems().map(ownKey);
  return [...stored.keys()].filter((key) => !wanted.includes(key));
};

/** While a write fails, gives up what is not wanted, and then the last of the `spare` items. */
const makingRoom = async (attempt, spare) => {
  const keys = [...spare.filter(storedCopy).map(ownKey), ...unwantedKeys().reverse()];
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (keys.length === 0 || !(await disk.takesWrites())) throw error;
      await replace(keys.pop());
    }
  }
};

const storedBytes = (list) => (storedCopy(list) ? listBytes(storedCopy(list)) : 0);

const writeChanges = async () => {
  const { lists } = timetable;
  const wanted = wantedItems();
  let isFull = false;
  for (const [index, item] of wanted.entries()) {
    if (storedCopy(item) === item) continue;
    // Lists that are wanted less give way, unless all of them together could not make the room.
    const later = wanted.slice(index + 1);
    const growth = item.pages ? listBytes(item) - storedBytes(item) : 0;
    const couldHelp = later.reduce((sum, list) => sum + storedBytes(list), 0) >= growth;
    await makingRoom(() => write(item), couldHelp ? later : []).catch(() => (isFull = true));
  }
  const unstored = lists.filter((list) => list.isWhole && storedCopy(list)?.pages !== list.pages);
  report({ isFull, unstoredKeys: unstored.map(({ keys }) => keys[0]) });
  // If the timetable has changed meanwhile, its next turn on the disk follows.
  if (!isFull && lists === timetable.lists) for (const key of unwantedKeys()) await replace(key);
};

/** Only a removal can fail here, and the next launch finds its keys unused. */
export const storeTimetable = () => disk.inTurn(writeChanges).catch(() => {});

/** For the rider's own data, to which every timetable gives way. What then fits is put back. */
export const writeMakingRoom = (attempt) => {
  const count = stored.size;
  return makingRoom(attempt, wantedItems()).finally(() => {
    if (stored.size < count) storeTimetable();
  });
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
