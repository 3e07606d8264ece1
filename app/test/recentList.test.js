import { cityTarget, typedPlace } from '@local-bus-timetable/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { launchStore, typed } from './support/store';
import { clearRecents, rememberSearch, removeRecent } from '../src/state/actions/recents';
import { recentSearchesState, toastState } from '../src/state/atoms';
import openStorage from '../src/state/utilities/storage/openStorage';

const TOWNS = ['Ara', 'Bero', 'Chas', 'Dumka'];

const spellings = [
  (name) => typedPlace(name),
  (name) => typedPlace(` ${name.toUpperCase()} `),
  (city) => cityTarget({ city, state: 'Jharkhand' }),
];

const label = ({ from, to }) => `${from.name}>${to?.name ?? ''}`.toLowerCase();
const listed = (store) => store.get(recentSearchesState).map(label);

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

// The model is two lists of labels, the one on screen and the one on the disk.
const change = (model, list) => {
  model.list = list.slice(0, 10);
  if (model.diskWorks) model.disk = model.list;
};

const steps = {
  search: async (model, phone, { from, to }) => {
    await phone.store.run(rememberSearch, { from, to });
    change(model, [...new Set([label({ from, to }), ...model.list])]);
  },
  remove: async (model, phone, { index }) => {
    if (index >= model.list.length) return;
    await phone.store.run(removeRecent, phone.store.get(recentSearchesState)[index].id);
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
    if (!model.list.includes(entry)) change(model, model.list.toSpliced(index, 0, entry));
  },
  clear: async (model, phone) => {
    await phone.store.run(clearRecents);
    change(model, []);
  },
  restart: async (model, phone) => {
    phone.store = await phone.store.restart();
    Object.assign(model, { list: model.disk, removed: null });
  },
  flipDisk: (model) => {
    model.diskWorks = !model.diskWorks;
    setDiskWorks(model.diskWorks);
  },
};

const WEIGHTS = { search: 24, remove: 4, undo: 4, restart: 3, flipDisk: 2, clear: 1 };

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) }))
  ),
  from: place,
  to: fc.option(place),
  index: fc.nat(5),
});

test('through any searches, removals, undos, restarts and failed writes, the list is the model', async () => {
  let longest = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (sequence) => {
      setDiskWorks(true);
      await AsyncStorage.clear();
      const phone = { store: await launchStore() };
      const model = { list: [], disk: [], diskWorks: true, removed: null };
      for (const each of sequence) {
        await steps[each.name](model, phone, each);
        expect(listed(phone.store)).toEqual(model.list);
        longest = Math.max(longest, model.list.length);
      }
      phone.store.quit();
    }),
    { seed: 6, numRuns: 30 }
  );
  expect(longest).toBe(10);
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
