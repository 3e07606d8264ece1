// The only module that touches AsyncStorage.

import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { decode, encode, TIMETABLE_PREFIX } from './formats';

export const INSTALL_KEY = 'install';

let atLaunch;

const decodeAll = (entries) => new Map(entries.map(([key, text]) => [key, decode(key, text)]));

// One unreadable value fails a whole batch, so the rest are then read singly.
const readTimetables = (keys) =>
  AsyncStorage.multiGet(keys).catch(() =>
    Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)]))
  );

/** Runs tasks on the disk one at a time, so that a later write is never overtaken. */
export const inTurn = pLimit(1);

/** Rejects if the rider's own data can't be read, since carrying on would overwrite it. */
export const readDisk = () =>
  inTurn(async () => {
    const keys = await AsyncStorage.getAllKeys();
    // AsyncStorage merges reads that are made together, and one failure would then fail both.
    const own = await AsyncStorage.multiGet(
      keys.filter((key) => !key.startsWith(TIMETABLE_PREFIX))
    );
    const timetables = await readTimetables(keys.filter((key) => key.startsWith(TIMETABLE_PREFIX)));
    atLaunch = { own: decodeAll(own), timetables: decodeAll(timetables) };
  });

/** What `readDisk` found: { own, timetables }, each by key. A damaged value is undefined. */
export const storedAtLaunch = () => atLaunch;

export const writeEntries = async (entries) => {
  if (entries.length > 0)
    await AsyncStorage.multiSet(entries.map(([k, data]) => [k, encode(k, data)]));
};

export const allKeys = () => AsyncStorage.getAllKeys();

/** Making room is of use only if the disk takes a write that needs none. */
export const takesWrites = async () => {
  try {
    const text = await AsyncStorage.getItem(INSTALL_KEY);
    if (text) await AsyncStorage.setItem(INSTALL_KEY, text);
    return true;
  } catch {
    return false;
  }
};

export const removeKeys = async (keys) => {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};
