// The disk fills at random moments. Whatever is then asked of it, no list goes for what is wanted less.

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { refreshKeptLists, refreshList } from '@/state/actions/checks';
import { pinSearch } from '@/state/actions/pins';
import { rememberSearch } from '@/state/actions/recents';
import { refreshRoute } from '@/state/actions/routes';
import { homeSearchesState } from '@/state/selectors';
import { storeAgain } from '@/state/utilities/storage/ownData';

import { manyBuses } from './support/buses';
import { disk } from './support/disk';
import { withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, typed } from './support/store';

withPhoneAndServer();
afterEach(disk.free);

const BUSES = { Dumka: 60, Ranchi: 120, Pakur: 5, Chas: 30, Jama: 90 };

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...'search search search pin open addBuses addBuses fill free restart'.split(' ')
  ),
  city: fc.constantFrom(...Object.keys(BUSES)),
  amount: fc.constantFrom(1, 20, 100),
});

/** How much room the rider's own data takes on the disk, and each city's whole board. */
const measureDisk = async () => {
  const entries = new Map(await disk.entries());
  const sizeOf = (keys) => keys.reduce((sum, key) => sum + key.length + entries.get(key).length, 0);
  const sizes = { own: sizeOf([...entries.keys()].filter((key) => !key.startsWith('timetable/'))) };
  for (const city of Object.keys(BUSES)) {
    const key = `timetable/list/whole/${city.toLowerCase()}|Jharkhand>`;
    const header = entries.has(key) && JSON.parse(entries.get(key)).data;
    sizes[city] = header ? sizeOf([key, header.places, ...header.packs]) : 0;
  }
  return sizes;
};

const liveThrough = async (steps, losses) => {
  disk.free();
  await Promise.all([AsyncStorage.clear(), server.control('reset')]);
  const firstBuses = {};
  for (const [city, count] of Object.entries(BUSES))
    [firstBuses[city]] = await server.seed(...manyBuses(count, city, 'Godda'));
  let store = await launchStore();

  const search = async ({ city }) => {
    await store.run(rememberSearch, typed(city));
    await store.run(refreshList, typed(city));
  };
  const actions = {
    search,
    pin: ({ city }) => store.run(pinSearch, typed(city)),
    open: ({ city }) => store.run(refreshRoute, firstBuses[city]),
    addBuses: async ({ city, amount }) => {
      await server.seed(...manyBuses(amount, city, 'Godda'));
      await store.run(refreshKeptLists);
    },
    fill: ({ amount }) => disk.fill(amount),
    free: () => {
      disk.free();
      return store.run(storeAgain);
    },
    restart: async () => (store = await store.restart()),
  };

  for (const step of steps) {
    const before = await measureDisk();
    await actions[step.kind](step);
    await store.run(() => {});
    const after = await measureDisk();
    const order = ['own', ...store.get(homeSearchesState).map(({ from }) => from.name)];
    order.forEach((city, rank) => {
      if (before[city] === 0 || after[city] > 0) return;
      losses.push(city);
      const wentFor = order.slice(0, rank).filter((each) => after[each] > before[each]);
      expect({ step, city, wentFor }).not.toMatchObject({ wentFor: [] });
      const wantedLess = order.slice(rank).reduce((sum, each) => sum + after[each], 0);
      expect(wantedLess).toBeLessThan(before[city]);
    });
  }
  store.quit();
};

test('a list goes only for something that is wanted more, and only if the others are too small', async () => {
  const losses = [];
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 30 }), (steps) =>
      liveThrough(steps, losses)
    ),
    {
      seed: Number(process.env.MODEL_SEED ?? 29),
      numRuns: Number(process.env.MODEL_RUNS ?? 15),
      endOnFailure: true,
      includeErrorInReport: true,
    }
  );
  expect(losses.length).toBeGreaterThan(3);
}, 600_000);
