import AsyncStorage from '@react-native-async-storage/async-storage';

import { inTurn } from '@/state/utilities/storage/disk';
import { inOwnTurn } from '@/state/utilities/storage/ownData';

const realMultiSet = AsyncStorage.multiSet.getMockImplementation();

const sizeWith = (entries) =>
  JSON.stringify({ ...AsyncStorage.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(entries) })
    .length;

/** As in a browser, the entries of a batch fail one by one. */
const refuse = (isRefused) =>
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    const writes = entries.map((entry) =>
      isRefused(entry)
        ? Promise.reject(new Error('database or disk is full'))
        : realMultiSet([entry])
    );
    await Promise.all(writes);
  });

/** The phone's storage. A test that changes it frees it afterwards. */
export const disk = {
  /** Leaves room for only so many more characters. */
  fill: (room = 0) => {
    const capacity = sizeWith([]) + room;
    refuse((entry) => sizeWith([entry]) > capacity);
  },
  /** As `fill`, where a value is replaced only after its new copy is written. */
  fillCopying: (room) => {
    const capacity = sizeWith([]) + room;
    refuse(([key, text]) => sizeWith([[`${key}~`, text]]) > capacity);
  },
  refuseEveryWrite: () => refuse(() => true),
  free: () => {
    AsyncStorage.multiSet.mockImplementation(realMultiSet);
  },
  /** Every [key, text] whose key starts so. */
  entries: async (prefix = '') =>
    AsyncStorage.multiGet(
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort()
    ),
};

export const diskIsIdle = () => inOwnTurn(() => {}).then(() => inTurn(() => {}));
