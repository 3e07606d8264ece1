import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { bus, manyBuses } from './support/buses';
import { phone, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, routeIds, typed } from './support/store';
import { randomBus, randomName } from '../../rules/test/support/timetable';
import { rememberSearch } from '../src/state/actions/recents';
import { refreshRoute } from '../src/state/actions/routes';
import { refreshSearch } from '../src/state/actions/searches';
import { libraryState, unstoredListsState } from '../src/state/atoms';
import { putBoard } from '../src/state/utilities/library/saveBoards';
import * as boardRequests from '../src/state/utilities/request/fetchBoard';

withPhoneAndServer();

const DUMKA = typed('Dumka');
const DUMKA_TO_DEOGHAR = typed('Dumka', 'Deoghar');

const ids = ({ routes }) => routes.map(({ id }) => id).sort();
const serverSearch = (from, to) => server.call('GET', `/routes?from=${from}&to=${to}`);
const serverBoard = (city) => server.call('GET', `/cities/${city}/departures`);
const keysOf = async (kind) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`timetable/${kind}/`));

const realMultiSet = AsyncStorage.multiSet.getMockImplementation();
afterEach(() => AsyncStorage.multiSet.mockImplementation(realMultiSet));

test('over the same routes, any search gives the same buses offline as online', async () => {
  const pairs = fc.array(fc.tuple(randomName, randomName), { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(randomBus, { minLength: 3, maxLength: 12 }),
      pairs,
      async (buses, pairs) => {
        await Promise.all([AsyncStorage.clear(), server.control('reset')]);
        await server.seed(...buses);
        let store = await launchStore();
        for (const city of ['Dumka', 'Ranchi', 'Deoghar', 'Jama'])
          await store.run(refreshSearch, typed(city));
        store = await store.restart();

        for (const [from, to] of pairs) {
          const online = await serverSearch(from, to);
          const { legs } = store.answer(typed(from, to));
          const byId = (a, b) => a.id.localeCompare(b.id);
          expect(legs.map(({ route }) => route).sort(byId)).toEqual(online.routes.sort(byId));
        }
        store.quit();
      }
    ),
    { seed: 4, numRuns: 12 }
  );
});

test('a board that changes between its parts ends with each of its buses exactly once', async () => {
  const known = await server.seed(...manyBuses(900, 'Dumka', 'Deoghar', 10));
  const fetchPart = boardRequests.fetchBoardPart;
  const change = fc.oneof(
    fc.record({ hide: fc.nat(known.length - 1) }),
    fc.record({ add: fc.integer({ min: 0, max: 23 }) }),
    fc.constant({})
  );
  let changesMade = 0;
  let store = await launchStore();

  await fc.assert(
    fc.asyncProperty(
      fc.array(change, { minLength: 4, maxLength: 4 }),
      fc.boolean(),
      async (changes, isFresh) => {
        if (isFresh) {
          await AsyncStorage.clear();
          store = await store.restart();
        }
        await server.seed(bus('Dumka 06:55 > Jama 07:30'));
        const pending = [...changes];
        const spy = jest
          .spyOn(boardRequests, 'fetchBoardPart')
          .mockImplementation(async (...args) => {
            const { hide, add } = pending.shift() ?? {};
            if (hide !== undefined) await server.hide(known[hide]);
            if (add !== undefined)
              await server.seed(bus(`Dumka ${String(add).padStart(2, '0')}:15 > Jama 23:30`));
            if ((hide ?? add) !== undefined) changesMade += 1;
            return fetchPart(...args);
          });
        // The first may end on the version that it began with; the second then catches up.
        await store.run(refreshSearch, DUMKA);
        spy.mockRestore();
        const answer = store.answer(DUMKA);
        expect(answer.isWhole).toBe(true);
        expect(new Set(routeIds(answer)).size).toBe(answer.board.buses);
        expect(answer.legs).toHaveLength(answer.board.buses);

        await store.run(refreshSearch, DUMKA);
        expect(routeIds(store.answer(DUMKA))).toEqual(ids(await serverBoard('Dumka')));
      }
    ),
    { seed: 5, numRuns: 6 }
  );
  expect(changesMade).toBeGreaterThan(6);
});

test('a changed board costs only its changed part, and a failed refresh leaves it whole', async () => {
  await server.seed(...manyBuses(900, 'Dumka', 'Deoghar', 10));
  const store = await launchStore();
  await store.run(refreshSearch, DUMKA);
  await server.seed(bus('Dumka 12:01 > Jama 12:30'));

  await server.fail({ kind: 'dropRequest', path: 'part=' });
  await store.run(refreshSearch, DUMKA);
  expect(store.answer(DUMKA)).toMatchObject({ isWhole: true, legs: { length: 900 } });

  await server.mend();
  const calls = (await server.log()).length;
  await store.run(refreshSearch, DUMKA);
  expect(store.answer(DUMKA).legs).toHaveLength(901);
  expect(store.answer(DUMKA).board.parts.length).toBeGreaterThan(1);
  expect((await server.log()).slice(calls)).toHaveLength(2);
});

test('the cache holds 500 routes, drops the least recently fetched, and a 304 counts as fetched', async () => {
  await server.seed(
    bus('Dumka 07:00 > Deoghar 09:30'),
    ...manyBuses(300, 'Ranchi', 'Gumla'),
    ...manyBuses(300, 'Pakur', 'Godda')
  );
  let store = await launchStore();
  for (const search of [
    DUMKA_TO_DEOGHAR,
    typed('Ranchi', 'Gumla'),
    DUMKA_TO_DEOGHAR,
    typed('Pakur', 'Godda'),
  ]) {
    await store.run(refreshSearch, search);
  }
  store = await store.restart();

  expect(await keysOf('route')).toHaveLength(500);
  expect(store.answer(DUMKA_TO_DEOGHAR).isWhole).toBe(true);
  expect(store.answer(typed('Ranchi', 'Gumla'))).toMatchObject({
    isWhole: false,
    legs: { length: 199 },
  });

  // With routes missing, an ETag would bring a 304 and leave them missing.
  await store.run(refreshSearch, typed('Ranchi', 'Gumla'));
  expect((await server.log()).map(({ status }) => status)).toEqual([200, 200, 304, 200, 200]);
});

test('an answer of over 500 buses shows whole, and is not taken for whole after a restart', async () => {
  await server.seed(...manyBuses(510, 'Dumka', 'Deoghar'));
  let store = await launchStore();
  await store.run(refreshSearch, DUMKA_TO_DEOGHAR);
  const { legs, wholeLists } = store.answer(DUMKA_TO_DEOGHAR);
  expect(legs).toHaveLength(510);
  expect(store.get(unstoredListsState)).toEqual(wholeLists);
  store = await store.restart();
  expect(store.answer(DUMKA_TO_DEOGHAR).isWhole).toBe(false);
});

test('past 3 MB of boards, the least recently opened goes', async () => {
  const store = await launchStore();
  const board = (city, openedAt) => ({
    city: { kind: 'city', name: city, city, state: 'Jharkhand' },
    places: [],
    parts: [{ id: 'first@1', text: 'x'.repeat(1_200_000) }],
    openedAt,
  });
  const { boards } = [board('Ara', 3), board('Bero', 1), board('Chas', 2)].reduce(
    putBoard,
    store.get(libraryState)
  );
  expect([...boards.values()].map(({ city }) => city.name)).toEqual(['Chas', 'Ara']);
});

test('an edited route loses its old stops everywhere, and its lists are no longer whole', async () => {
  const author = '7a1d1c0e-5b1f-4c55-9d0a-3f0c2b9e7a11';
  const { route } = await server.call(
    'POST',
    '/routes',
    bus('Dumka 07:00 > Deoghar 09:30').body,
    author
  );
  const store = await launchStore();
  await store.run(refreshSearch, DUMKA);
  await store.run(refreshSearch, DUMKA_TO_DEOGHAR);
  await server.call('PUT', `/routes/${route.id}`, bus('Pakur 07:00 > Godda 09:30').body, author);

  await store.run(refreshSearch, typed('Pakur', 'Godda'));
  expect(store.answer(DUMKA)).toMatchObject({ legs: [], isWhole: false });
  expect(store.answer(DUMKA_TO_DEOGHAR).legs).toEqual([]);
});

test('of two copies the later fetched wins, and a 404 forgets both', async () => {
  const [id] = await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  const store = await launchStore();
  await store.run(refreshSearch, DUMKA_TO_DEOGHAR);
  await server.call('PUT', `/routes/${id}/vote`, { value: 1 });
  await store.run(refreshSearch, DUMKA);
  expect(store.answer(DUMKA_TO_DEOGHAR).legs[0].route.score).toBe(4);

  await server.hide(id);
  await store.run((state) => refreshRoute(state, id).catch(() => {}));
  expect((await store.restart()).answer(DUMKA).legs).toEqual([]);
});

test.each([
  '{"format":1,"da',
  'null',
  '{"format":1,"data":{"text":"[[","fetchedAt":1}}',
  '{"format":9,"data":[]}',
])('a value damaged to %s costs only itself', async (damage) => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'), bus('Pakur 07:00 > Godda 09:30'));
  const searches = [DUMKA, typed('Pakur', 'Godda')];
  let store = await launchStore();
  for (const search of searches) await store.run(refreshSearch, search);
  await store.run(rememberSearch, DUMKA);
  const sound = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(sound.length).toBeGreaterThanOrEqual(7);

  for (const [key] of sound) {
    await AsyncStorage.multiSet([...sound, [key, damage]]);
    store = await store.restart();
    const answers = searches.map(store.answer);
    expect(answers.filter(({ isWhole }) => isWhole).length).toBeGreaterThanOrEqual(1);
    expect(answers.filter(({ isWhole, legs }) => isWhole && legs.length === 0)).toEqual([]);
  }
});

test("when the phone is full, boards give way to a daily search and to the rider's own data", async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'), ...manyBuses(140, 'Ranchi', 'Gumla'));
  let store = await launchStore();
  await store.run(refreshSearch, DUMKA_TO_DEOGHAR);
  await store.run(refreshSearch, typed('Ranchi'));
  const sizeWith = (entries) =>
    JSON.stringify({ ...AsyncStorage.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(entries) })
      .length;
  const capacity = sizeWith([]);
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    if (sizeWith(entries) > capacity) throw new Error('database or disk is full');
    return realMultiSet(entries);
  });

  await store.run(rememberSearch, DUMKA_TO_DEOGHAR);
  expect(await phone.stored('recentSearches')).toHaveLength(1);
  expect(store.get(unstoredListsState)).toEqual(store.answer(typed('Ranchi')).wholeLists);
  store = await store.restart();
  expect(store.answer(DUMKA_TO_DEOGHAR).isWhole).toBe(true);
  expect(store.answer(typed('Ranchi')).isWhole).toBe(false);
});

test('one value that cannot be read costs only itself, though reads made together fail together', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  let store = await launchStore();
  await store.run(refreshSearch, DUMKA_TO_DEOGHAR);
  await AsyncStorage.setItem('timetable/part/too-large', '');
  const realMultiGet = AsyncStorage.multiGet.getMockImplementation();
  const getItem = AsyncStorage.getItem.getMockImplementation();
  const isUnreadable = (key) => key.endsWith('too-large');
  let together = [];
  AsyncStorage.multiGet.mockImplementation(async (keys) => {
    const batch = Object.assign(together, [...together, ...keys]);
    await Promise.resolve();
    together = [];
    if (batch.some(isUnreadable)) throw new Error('Row too big to fit into CursorWindow');
    return realMultiGet(keys);
  });
  AsyncStorage.getItem.mockImplementation(async (key) =>
    isUnreadable(key) ? Promise.reject(new Error('Row too big')) : (await realMultiGet([key]))[0][1]
  );

  store = await store.restart().finally(() => {
    AsyncStorage.multiGet.mockImplementation(realMultiGet);
    AsyncStorage.getItem.mockImplementation(getItem);
  });
  expect(store.answer(DUMKA_TO_DEOGHAR).isWhole).toBe(true);
});
