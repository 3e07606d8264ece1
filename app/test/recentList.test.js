import { cityTarget, typedPlace } from '@local-bus-timetable/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { pinSearch, unpinSearch } from '@/state/actions/pins';
import { clearRecents, rememberSearch, removeRecent } from '@/state/actions/recents';
import { recentSearchesState, toastState } from '@/state/atoms';
import openStorage from '@/state/utilities/storage/openStorage';

import { launchStore, typed } from './support/store';

const TOWNS = ['Ara', 'Bero', 'Chas', 'Dumka'];

const spellings = [
  (name) => typedPlace(name),
  (name) => typedPlace(` ${name.toUpperCase()} `),
  (city) => cityTarget({ city, state: 'Jharkhand' }),
];

const label = ({ from, to }) => `${from.name}>${to?.name ?? ''}`.toLowerCase();
const recents = (store) => store.get(recentSearchesState).filter(({ isPinned }) => !isPinned);
const pins = (store) => store.get(recentSearchesState).filter(({ isPinned }) => isPinned);
const listed = (store) => recents(store).map(label);

const realMultiSet = AsyncStorage.multiSet.getMockImplementation();
const setDiskWorks = (works) =>
  AsyncStorage.multiSet.mockImplementation(
    works ? realMultiSet : () => Promise.reject(new Error('I/O error'))
  );

beforeEach(() => {
  setDiskWorks(true);
  return AsyncStorage.clear();
});

const place = fc
  .tuple(fc.constantFrom(...TOWNS), fc.constantFrom(...spellings))
  .map(([name, spell]) => spell(name));

// The model is the labels of the recent and the pinned searches, on screen and on the disk.
const change = (model, list, pinned = model.pinned) => {
  Object.assign(model, { list: list.slice(0, 10), pinned });
  // An empty list is removed from the disk, which needs no room.
  if (model.diskWorks || list.length + pinned.length === 0)
    model.disk = { list: model.list, pinned };
};

const isSameTrip = (a, b) =>
  a === b || (!a.endsWith('>') && a === b.split('>').reverse().join('>'));
const findPin = (model, entry) => model.pinned.find((pinned) => isSameTrip(pinned, entry));

const steps = {
  search: async (model, phone, { from, to }) => {
    await phone.store.run(rememberSearch, { from, to });
    const entry = label({ from, to });
    if (from.name.toLowerCase() === to?.name.toLowerCase()) return change(model, model.list);
    return change(model, findPin(model, entry) ? model.list : [...new Set([entry, ...model.list])]);
  },
  pin: async (model, phone, { index }) => {
    const entry = model.list[index];
    if (!entry) return;
    await phone.store.run(pinSearch, recents(phone.store)[index]);
    model.removed = null;
    if (model.pinned.length === 5) return;
    change(
      model,
      model.list.filter((other) => !isSameTrip(other, entry)),
      [...model.pinned, entry]
    );
  },
  unpin: async (model, phone, { index, isUndone }) => {
    const entry = model.pinned[index];
    if (!entry) return;
    const { list, pinned } = model;
    await phone.store.run(unpinSearch, pins(phone.store)[index]);
    model.removed = null;
    change(model, [entry, ...list], pinned.toSpliced(index, 1));
    if (!isUndone) return;
    await phone.store.run(({ get }) => get(toastState).action.onPress());
    change(model, list, pinned);
  },
  remove: async (model, phone, { index }) => {
    if (index >= model.list.length) return;
    await phone.store.run(removeRecent, recents(phone.store)[index].id);
    model.removed = { index, entry: model.list[index] };
    change(
      model,
      model.list.filter((entry) => entry !== model.removed.entry)
    );
  },
  undo: async (model, phone) => {
    if (!model.removed) return;
    await phone.store.run(({ get }) => get(toastState).action.onPress());
    const { index, entry } = model.removed;
    model.removed = null;
    if (!model.list.includes(entry) && !findPin(model, entry))
      change(model, model.list.toSpliced(index, 0, entry));
  },
  clear: async (model, phone) => {
    await phone.store.run(clearRecents);
    change(model, []);
  },
  restart: async (model, phone) => {
    phone.store = await phone.store.restart();
    Object.assign(model, model.disk, { removed: null });
  },
  flipDisk: (model) => {
    model.diskWorks = !model.diskWorks;
    setDiskWorks(model.diskWorks);
  },
};

const WEIGHTS = {
  search: 24,
  remove: 4,
  undo: 4,
  pin: 9,
  unpin: 3,
  restart: 3,
  flipDisk: 2,
  clear: 1,
};

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) }))
  ),
  from: place,
  to: fc.option(place),
  index: fc.nat(5),
  isUndone: fc.boolean(),
});

test('through any searches, pins, removals, undos, restarts and failed writes, the list is the model', async () => {
  let [longest, mostPins] = [0, 0];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (sequence) => {
      setDiskWorks(true);
      await AsyncStorage.clear();
      const phone = { store: await launchStore() };
      const model = {
        list: [],
        pinned: [],
        disk: { list: [], pinned: [] },
        diskWorks: true,
        removed: null,
      };
      for (const each of sequence) {
        await steps[each.name](model, phone, each);
        expect(listed(phone.store)).toEqual(model.list);
        expect(pins(phone.store).map(label)).toEqual(model.pinned);
        mostPins = Math.max(mostPins, model.pinned.length);
        longest = Math.max(longest, model.list.length);
      }
      phone.store.quit();
    }),
    { seed: 6, numRuns: 30 }
  );
  expect([longest, mostPins]).toEqual([10, 5]);
});

test('a search in the first instant after launch joins the saved list, however slow the disk', async () => {
  let store = await launchStore();
  await store.run(rememberSearch, typed('Ara'));
  const realMultiGet = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementationOnce(async (keys) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return realMultiGet(keys);
  });

  store = await store.restart();
  await store.run(rememberSearch, typed('Bero'));
  expect(listed(await store.restart())).toEqual(['bero>', 'ara>']);
});

test('a list that cannot be read holds the launch back, and is not overwritten', async () => {
  const store = await launchStore();
  await store.run(rememberSearch, typed('Ara'));
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('I/O error'));
  await expect(openStorage()).rejects.toThrow('I/O error');
  expect(listed(await store.restart())).toEqual(['ara>']);
});

test('one damaged entry costs only itself', async () => {
  const entry = (name) => ({ id: name, ...typed(name), searchedAt: 1 });
  const data = [entry('Ara'), { id: 'x', from: 7 }, entry('Chas')];
  await AsyncStorage.setItem('recentSearches', JSON.stringify({ format: 1, data }));
  expect(listed(await launchStore())).toEqual(['ara>', 'chas>']);
});
