// Keeps the disk in step with the timetable. What can't be written stays in memory until it can.
// An item is a list, the map of single routes, or the reserve.

import * as disk from '@/state/utilities/storage/disk';

import { listBytes, withinBudget } from './budget';
import { headerOf, keyOf, keysOf, piecesOf, readTimetable, RESERVE } from './layout';
import { nextStamp } from './timetable';
import withFirstRelease from './upgrade';

let timetable;
let report = () => {};

/** The items on the disk, by key. */
let stored;
/** The keys that were found at launch or written since. Any others are another tab's. */
let ourKeys;

const storedCopy = (item) => stored.get(keyOf(item));
const bytesOf = (item) => (item.packs ? listBytes(item) : JSON.stringify(headerOf(item)).length);
const storedBytes = (item) => (storedCopy(item) ? bytesOf(storedCopy(item)) : 0);

/** Most wanted first: the lists of pinned and recent searches, the single routes, and the rest. */
const wantedItems = () => {
  const { lists, keptLists = lists.length, routes } = timetable;
  const affordable = withinBudget(lists);
  const items = [...lists.slice(0, keptLists), routes, ...lists.slice(keptLists), RESERVE];
  return items.filter((item) => !item.packs || affordable.includes(item));
};

export const openTimetable = () => {
  const found = disk.storedAtLaunch().timetables;
  const read = readTimetable(found);
  timetable = withFirstRelease(read, found);
  const items = [read.routes, ...[...read.lists, RESERVE].filter((item) => found.has(keyOf(item)))];
  stored = new Map(items.map((item) => [keyOf(item), item]));
  ourKeys = new Set(found.keys());
  [...timetable.lists, ...timetable.routes.values()].forEach(({ stamp }) => nextStamp(stamp));
};

/** The header goes last, so that a write that is cut off leaves the older list whole. */
const write = async (item) => {
  // The disk is asked, since another tab may have removed pieces.
  const present = new Set(await disk.allKeys());
  const missing = piecesOf(item).filter(([key]) => !present.has(key));
  try {
    await disk.writeEntries(missing);
    await disk.writeEntries([[keyOf(item), headerOf(item)]]);
  } catch (error) {
    await disk.removeKeys(missing.map(([key]) => key));
    throw error;
  }
  keysOf(item).forEach((key) => ourKeys.add(key));
  stored.set(keyOf(item), item);
};

/** Removes all else: other items, an older version's keys, and pieces that no header names. */
const keepOnly = async (items) => {
  stored = new Map(items.filter(storedCopy).map((item) => [keyOf(item), storedCopy(item)]));
  const used = new Set([...stored.values()].flatMap(keysOf));
  await disk.removeKeys([...ourKeys].filter((key) => !used.has(key)));
  ourKeys = used;
};

/** While a write fails, gives up what is not wanted, and then the `spare` items from the last. */
const makingRoom = async (attempt, needed, spare) => {
  const left = spare.filter(storedCopy);
  for (let count = left.length; ; count -= 1) {
    try {
      return await attempt();
    } catch (error) {
      if (count < 0 || !(await disk.takesWrites())) throw error;
      await keepOnly([...needed, ...left.slice(0, count)]);
    }
  }
};

/** What is wanted less gives way, unless all of it together could not make the room. */
const writeOverLessWanted = (item, wanted) => {
  const later = wanted.slice(wanted.indexOf(item) + 1);
  const couldHelp =
    [item, ...later].reduce((sum, each) => sum + storedBytes(each), 0) >= bytesOf(item);
  const spare = couldHelp ? later : [];
  return makingRoom(
    () => write(item),
    wanted.filter((each) => !spare.includes(each)),
    spare
  );
};

const writeChanges = async () => {
  const [{ lists }, wanted] = [timetable, wantedItems()];
  let isFull = false;
  for (const item of wanted) {
    if (storedCopy(item) === item) continue;
    await write(item)
      .catch(() => item === RESERVE || writeOverLessWanted(item, wanted))
      .catch(() => (isFull = true));
  }
  const unstored = lists.filter((list) => list.isWhole && storedCopy(list)?.packs !== list.packs);
  report({ isFull, unstoredKeys: unstored.map(({ keys }) => keys[0]) });
  if (!isFull) await keepOnly(wanted);
};

/** Only a removal can fail here, and the next one takes its keys too. */
export const storeTimetable = () => disk.inTurn(writeChanges).catch(() => {});

/** For the rider's own data, to which every timetable gives way. What then fits is put back. */
export const writeMakingRoom = (attempt) =>
  disk.inTurn(() => {
    const before = stored;
    return makingRoom(attempt, [], wantedItems()).finally(() => {
      if (stored !== before) storeTimetable();
    });
  });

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
