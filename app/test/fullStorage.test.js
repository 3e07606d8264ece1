import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { refreshList } from '@/state/actions/checks';
import { clearRecents, rememberSearch } from '@/state/actions/recents';
import { isStorageFullState } from '@/state/selectors';
import { RESERVE } from '@/state/timetable/layout';
import { storeAgain, storeOwn } from '@/state/utilities/storage/ownData';

import { bus, manyBuses } from './support/buses';
import { disk } from './support/disk';
import { phone, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, typed } from './support/store';

withPhoneAndServer();
afterEach(disk.free);

const [DAILY, OLDER, OLDEST] = [typed('Dumka', 'Deoghar'), typed('Ranchi'), typed('Pakur')];
const FULL = /storage is full, so not everything can be saved/;

const search = (store, asked) => {
  rememberSearch(store, asked);
  return refreshList(store, asked);
};

let store;
beforeEach(async () => {
  await server.seed(
    bus('Dumka 07:00 > Deoghar 09:30'),
    ...manyBuses(40, 'Ranchi', 'Gumla'),
    ...manyBuses(40, 'Pakur', 'Godda'),
    ...manyBuses(20, 'Chas', 'Bokaro'),
    ...manyBuses(140, 'Jama', 'Sarath')
  );
  store = await launchStore();
  for (const each of [OLDEST, OLDER, DAILY]) await store.run(search, each);
});

const wholeAfterRestart = async (...searches) => {
  store = await store.restart();
  return searches.map((each) => store.answer(each).isWhole);
};

const fillWithNoReserve = async (room) => {
  await AsyncStorage.removeItem(RESERVE.key);
  disk.fill(room);
  store = await store.restart();
};

test('a new search on a full disk costs no list', async () => {
  disk.fill();
  await store.run(rememberSearch, typed('Gumla', 'Simdega'));
  expect(await phone.stored('recentSearches')).toHaveLength(4);
  expect(await wholeAfterRestart(DAILY, OLDER, OLDEST)).toEqual([true, true, true]);
});

test("after the reserve and the single routes, the oldest list gives way to the rider's own data", async () => {
  await AsyncStorage.removeItem('timetable/routes');
  await fillWithNoReserve();
  await store.run(rememberSearch, typed('Gumla', 'Simdega'));

  expect(await phone.stored('recentSearches')).toHaveLength(4);
  expect(await wholeAfterRestart(DAILY, OLDER, OLDEST)).toEqual([true, true, false]);
});

test('the oldest list gives way to a new one', async () => {
  await fillWithNoReserve(300);
  await store.run(search, typed('Chas'));
  expect(await wholeAfterRestart(typed('Chas'), DAILY, OLDER, OLDEST)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('none gives way to a list that would not fit anyway, which is stored once there is room', async () => {
  await fillWithNoReserve(300);
  const before = await disk.entries('timetable/');
  await store.run(search, typed('Jama'));
  expect(await disk.entries('timetable/')).toEqual(before);
  expect(store.get(isStorageFullState)).toBe(true);

  disk.free();
  await store.run(storeAgain);
  expect(store.get(isStorageFullState)).toBe(false);
  expect(await wholeAfterRestart(typed('Jama'), OLDEST)).toEqual([true, true]);
});

describe('a list whose write fails', () => {
  const JAMA = typed('Jama');
  let entries;
  beforeEach(async () => {
    const before = new Map(await disk.entries());
    await store.run(refreshList, JAMA);
    entries = (await disk.entries()).filter(([key]) => !before.has(key));
    await AsyncStorage.multiRemove(entries.map(([key]) => key));
    store = await store.restart();
  });

  test("leaves another tab's copy of it alone", async () => {
    await AsyncStorage.multiSet(entries);
    disk.fill(300);
    await store.run(refreshList, JAMA);
    expect(await wholeAfterRestart(JAMA)).toEqual([true]);
  });

  test("leaves no pieces in the way of the rider's own data", async () => {
    const pieces = entries.filter(([key]) => key.includes('/piece/'));
    disk.fillCopying(JSON.stringify(Object.fromEntries(pieces)).length + 30);
    await store.run(refreshList, JAMA);
    await store.run(() => storeOwn('small', 'x'.repeat(200)));
    expect(await phone.stored('small')).toHaveLength(200);
  });
});

test('lists that gave way in vain are put back', async () => {
  disk.fill();
  await store.run(() => expect(storeOwn('large', 'x'.repeat(100_000))).rejects.toThrow('full'));
  expect(await wholeAfterRestart(DAILY, OLDER, OLDEST)).toEqual([true, true, true]);
});

test('cleared searches stay cleared though the disk refuses every write', async () => {
  disk.refuseEveryWrite();
  await store.run(clearRecents);
  expect(await phone.stored('recentSearches')).toBeUndefined();
  expect(await wholeAfterRestart(DAILY, OLDER, OLDEST)).toEqual([true, true, true]);
});

test('a disk that refuses every write loses nothing, and the rider is told', async () => {
  store.quit();
  const before = await disk.entries();
  disk.refuseEveryWrite();
  await phone.goOffline();
  await phone.launch();
  await tap(/^All buses from Pakur/);
  await screen.findByText(FULL);
  await phone.quit();
  expect(await disk.entries()).toEqual(before);
});

test('a list that cannot be stored names the cause, and is stored by itself when space is freed', async () => {
  store.quit();
  disk.refuseEveryWrite();
  await phone.launch('/results?from=Chas&to=Bokaro');
  await screen.findByText(/storage is full, so these buses won't work offline/);

  disk.free();
  await phone.returnToApp();
  await waitFor(() => expect(screen.queryByText(/won't work offline/)).not.toBeOnTheScreen());
  await phone.quit();
  expect(await phone.stored('recentSearches')).toHaveLength(4);
  store = await launchStore();
  expect(store.answer(typed('Chas', 'Bokaro')).isWhole).toBe(true);
});
