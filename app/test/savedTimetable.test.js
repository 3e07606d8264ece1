import { answerFor } from '@local-bus-timetable/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { checkKeptLists, hurryCheck, refreshList } from '@/state/actions/checks';
import { rememberSearch } from '@/state/actions/recents';
import { refreshRoute } from '@/state/actions/routes';
import { recentSearchesState, savedTimetableState } from '@/state/atoms';
import { inOrderOf, listKey, withList } from '@/state/timetable/lists';
import { readRoute } from '@/state/timetable/routes';
import { emptyTimetable } from '@/state/timetable/timetable';
import * as listRequests from '@/state/utilities/request/fetchList';

import { bus, manyBuses } from './support/buses';
import { disk } from './support/disk';
import { phone, withPhoneAndServer } from './support/phone';
import { until } from './support/sender';
import { server } from './support/server';
import { launchStore, routeIds, typed } from './support/store';
import { at, randomName, randomPartlyTimedBus } from '../../rules/test/support/timetable';

withPhoneAndServer();

const DUMKA = typed('Dumka');
const DUMKA_TO_DEOGHAR = typed('Dumka', 'Deoghar');

const ids = ({ routes }) => routes.map(({ id }) => id).sort();
const serverSearch = (from, to) => server.call('GET', `/routes?from=${from}&to=${to}`);
const serverBoard = (city) => server.call('GET', `/cities/${city}/departures`);
const byId = (a, b) => a.id.localeCompare(b.id);
const routesOf = ({ legs }) => legs.map(({ route }) => route).sort(byId);
const openRoute = (store, id) => refreshRoute(store, id).catch(() => {});
const search = (store, asked) => {
  rememberSearch(store, asked);
  return refreshList(store, asked);
};

/** The requests that some work makes. */
const requestsOf = async (work) => {
  const calls = (await server.log()).length;
  await work();
  return (await server.log()).slice(calls);
};

const realFetchList = listRequests.default;
const beforeEachRequest = (meanwhile) =>
  jest.spyOn(listRequests, 'default').mockImplementation(async (...args) => {
    await meanwhile(...args);
    return realFetchList(...args);
  });
afterEach(() => listRequests.default.mockRestore?.());

test('over the same routes, any search gives the same buses offline as online', async () => {
  const pairs = fc.array(fc.tuple(randomName, randomName), { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(randomPartlyTimedBus, { minLength: 3, maxLength: 12 }),
      pairs,
      async (buses, pairs) => {
        await Promise.all([AsyncStorage.clear(), server.control('reset')]);
        await server.seed(...buses);
        let store = await launchStore();
        for (const city of ['Dumka', 'Ranchi', 'Deoghar', 'Jama'])
          await store.run(refreshList, typed(city));
        store = await store.restart();

        for (const [from, to] of pairs) {
          const online = await serverSearch(from, to);
          expect(routesOf(store.answer(typed(from, to)))).toEqual(online.routes.sort(byId));
        }
        store.quit();
      }
    ),
    { seed: 4, numRuns: 12 }
  );
});

test('ten busy searches are each whole, and a launch online checks them and loses none', async () => {
  const towns = 'Ara Bero Chas Dumri Gola Hura Itki Jama Kuru Lota'.split(' ');
  const searches = towns.map((town) => typed(town, 'Ranchi'));
  let store = await launchStore();
  for (const [index, town] of towns.entries()) {
    await server.seed(...manyBuses(288, town, 'Ranchi'));
    await store.run(search, searches[index]);
  }
  const expectAllWhole = () =>
    searches.map(store.answer).forEach(({ isWhole, legs }) => {
      expect([isWhole, legs.length]).toEqual([true, 288]);
      expect(answerFor(legs, { now: at('2027-01-07 07:31') }).next.leavesAt).toBe(
        at('2027-01-07 07:35')
      );
    });

  phone.setClock('2027-01-07 07:31');
  store = await store.restart();
  expectAllWhole();
  const checks = await requestsOf(() => store.run(checkKeptLists));
  expect(checks.map(({ status }) => status)).toEqual(towns.map(() => 304));
  store = await store.restart();
  expectAllWhole();
});

test('a recent search of which only one name is known has the answer that it was given', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  const store = await launchStore();
  await store.run(search, typed('dumka', 'Nowhere'));
  const [recent] = store.get(recentSearchesState);
  expect(recent.from.kind).toBe('city');
  expect(store.answer(recent)).toMatchObject({ isWhole: true, legs: [] });
});

describe('what is learnt after a list', () => {
  const author = randomUUID();
  const add = async (stops) =>
    (await server.call('POST', '/routes', bus(stops).body, author)).route.id;

  test('a bus opened by its link joins the search, and leaves it when it is deleted', async () => {
    const listed = await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
    const store = await launchStore();
    await store.run(search, DUMKA_TO_DEOGHAR);
    const id = await add('Dumka 08:00 > Deoghar 10:30');
    await store.run(openRoute, id);
    expect(routeIds(store.answer(DUMKA_TO_DEOGHAR))).toEqual([...listed, id].sort());

    await server.call('DELETE', `/routes/${id}`, undefined, author);
    await store.run(search, DUMKA_TO_DEOGHAR);
    expect(routeIds(store.answer(DUMKA_TO_DEOGHAR))).toEqual(listed);
    expect(routeIds(store.answer(DUMKA))).toEqual(listed);
    expect(readRoute(store.get(savedTimetableState), id)).toBeUndefined();
  });

  test('an edited route loses its old stops everywhere', async () => {
    const id = await add('Dumka 07:00 > Deoghar 09:30');
    const store = await launchStore();
    for (const each of [DUMKA, DUMKA_TO_DEOGHAR]) await store.run(search, each);
    await server.call('PUT', `/routes/${id}`, bus('Pakur 07:00 > Godda 09:30').body, author);

    await store.run(search, typed('Pakur', 'Godda'));
    expect(store.answer(DUMKA).legs).toEqual([]);
    expect(store.answer(DUMKA_TO_DEOGHAR).legs).toEqual([]);
  });

  test('a route that leaves one list stays, as edited, in another', async () => {
    const id = await add('Dumka 07:00 > Deoghar 09:30');
    const store = await launchStore();
    await store.run(search, DUMKA_TO_DEOGHAR);
    await server.call('PUT', `/routes/${id}`, bus('Pakur 07:00 > Godda 09:30').body, author);
    for (const each of [typed('Pakur'), DUMKA_TO_DEOGHAR]) await store.run(search, each);
    expect(routeIds(store.answer(typed('Pakur')))).toEqual([id]);
  });

  test('a route that a restored backup takes back to its old stops is listed there', async () => {
    const id = await add('Pakur 07:00 > Godda 09:30');
    await server.call('PUT', `/routes/${id}`, bus('Dumka 07:00 > Deoghar 09:30').body, author);
    const store = await launchStore();
    await store.run(search, DUMKA_TO_DEOGHAR);
    await server.control('reset');
    await server.call('POST', '/routes', { ...bus('Pakur 07:00 > Godda 09:30').body, id }, author);
    for (const each of [typed('Pakur'), DUMKA_TO_DEOGHAR]) await store.run(search, each);
    expect(routeIds(store.answer(typed('Pakur')))).toEqual([id]);
    expect(store.answer(DUMKA_TO_DEOGHAR).legs).toEqual([]);
  });

  test('the later copy wins and a 404 removes both, even with the clock put back', async () => {
    const [id] = await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
    let store = await launchStore();
    await store.run(search, DUMKA_TO_DEOGHAR);
    await server.call('PUT', `/routes/${id}/vote`, { value: 1 });
    phone.setClock('2026-01-06 06:50');
    store = await store.restart();
    await store.run(search, DUMKA);
    expect(store.answer(DUMKA_TO_DEOGHAR).legs[0].route.score).toBe(4);

    await server.hide(id);
    phone.setClock('2025-01-06 06:50');
    await store.run(openRoute, id);
    expect((await store.restart()).answer(DUMKA)).toMatchObject({ isWhole: true, legs: [] });
  });

  test('500 single routes are saved, the least recently fetched go, and no list loses a bus', async () => {
    const [first, last] = await server.seed(
      bus('Dumka 07:00 > Deoghar 09:30'),
      bus('Jama 07:00 > Sarath 09:30'),
      ...manyBuses(510, 'Ranchi', 'Gumla')
    );
    let store = await launchStore();
    await store.run(openRoute, first);
    await store.run(search, typed('Ranchi', 'Gumla'));
    await store.run(openRoute, last);
    store = await store.restart();

    expect(store.get(savedTimetableState).routes.size).toBe(500);
    expect(store.answer(DUMKA_TO_DEOGHAR).legs).toEqual([]);
    expect(store.answer(typed('Jama', 'Sarath'))).toMatchObject({
      isWhole: false,
      legs: { length: 1 },
    });
    expect(store.answer(typed('Ranchi', 'Gumla'))).toMatchObject({
      isWhole: true,
      legs: { length: 510 },
    });
  });
});

describe('a list in pages', () => {
  let known;
  let store;
  beforeEach(async () => {
    known = await server.seed(...manyBuses(900, 'Dumka', 'Deoghar', 10));
    store = await launchStore();
  });
  const isPage = ({ url }) => url.includes('cursor=');
  const failAfterPages = (count) =>
    server.fail(
      { kind: 'delay', ms: 0, path: 'cursor=', times: count },
      { kind: 'dropReply', path: 'cursor=' }
    );

  test('finishes though the server changes before each request, and takes each page once', async () => {
    let turn = 0;
    beforeEachRequest(async () => {
      turn += 1;
      await server.call('PUT', `/routes/${known[turn * 97]}/vote`, { value: 1 });
      await server.hide(known[turn * 61]);
      await server.seed(bus(`Dumka ${10 + turn}:15 > Jama 23:30`));
    });
    const requests = await requestsOf(() => store.run(search, DUMKA));
    const asked = requests.filter(({ url }) => url.startsWith('/cities'));
    expect(asked.filter(isPage).length).toBeGreaterThan(1);
    expect(asked.filter((request) => !isPage(request))).toHaveLength(2);
    expect(store.answer(DUMKA).isWhole).toBe(true);
    expect(routesOf(store.answer(DUMKA))).toEqual((await serverBoard('Dumka')).routes.sort(byId));
  });

  test('is partial until its last page, and goes on from where it was cut off, after a restart too', async () => {
    await failAfterPages(1);
    const first = await requestsOf(() => store.run(search, DUMKA));
    store = await store.restart();
    expect(store.answer(DUMKA)).toMatchObject({ isWhole: false, total: 900 });
    expect(store.answer(DUMKA).legs.length).toBeGreaterThan(100);
    expect(store.answer(DUMKA_TO_DEOGHAR).isWhole).toBe(false);

    await server.mend();
    const second = await requestsOf(() => store.run(checkKeptLists));
    const cursorOf = ({ url }) => url.split('cursor=')[1];
    expect(cursorOf(second.find(isPage))).toBe(cursorOf(first.at(-1)));
    expect(routeIds(store.answer(DUMKA))).toEqual([...known].sort());
  });

  test('costs one request and one page of the disk after a vote', async () => {
    await store.run(search, DUMKA);
    const before = new Map(await disk.entries('timetable/piece'));
    await server.call('PUT', `/routes/${known[5]}/vote`, { value: 1 });
    expect(await requestsOf(() => store.run(search, DUMKA))).toHaveLength(1);

    const after = await disk.entries('timetable/piece');
    expect(after.filter(([key]) => !before.has(key))).toHaveLength(1);
    expect(after).toHaveLength(before.size);
    expect(routesOf(store.answer(DUMKA))).toEqual((await serverBoard('Dumka')).routes.sort(byId));
  });

  test('stays whole while another database replaces it, whose fetched pages are kept', async () => {
    await store.run(search, DUMKA);
    await server.control('reset');
    const others = await server.seed(...manyBuses(900, 'Dumka', 'Jama', 10));
    await failAfterPages(1);
    const first = await requestsOf(() => store.run(search, DUMKA));
    store = await store.restart();
    expect(store.answer(DUMKA).isWhole).toBe(true);
    expect(routeIds(store.answer(DUMKA))).toEqual([...known].sort());

    await server.mend();
    const second = await requestsOf(() => store.run(search, DUMKA));
    expect(second.find(isPage).url).toBe(first.at(-1).url);
    expect(routeIds(store.answer(DUMKA))).toEqual([...others].sort());
    expect(await disk.entries('timetable/list')).toHaveLength(1);
  });

  test('of a search has the next buses first, and once she leaves it holds up no other', async () => {
    await server.seed(bus('Pakur 07:00 > Godda 09:30'));
    await store.run(rememberSearch, typed('Pakur', 'Godda'));
    await server.fail({ kind: 'hold', path: 'cursor=' });
    const download = search(store, DUMKA_TO_DEOGHAR);
    await until(async () => (await server.log()).some(isPage));
    const { legs, isWhole } = store.answer(DUMKA_TO_DEOGHAR);
    expect(isWhole).toBe(false);
    expect(answerFor(legs, { now: at('2027-01-06 06:50') }).next.leavesAt).toBe(
      at('2027-01-06 06:51')
    );

    hurryCheck(store, DUMKA_TO_DEOGHAR, false);
    checkKeptLists(store);
    await server.release();
    await until(() => store.answer(typed('Pakur', 'Godda')).isWhole);
    expect(store.answer(DUMKA_TO_DEOGHAR).isWhole).toBe(false);

    await server.mend();
    await server.release();
    await download;
    expect(routeIds(store.answer(DUMKA_TO_DEOGHAR))).toEqual(
      ids(await serverSearch('Dumka', 'Deoghar'))
    );
  });

  test('that is too large to store is fetched in full only for a rider who is looking at it', async () => {
    jest.spyOn(listRequests, 'default').mockImplementation(async (...args) => {
      const { reply } = await realFetchList(...args);
      return { reply: reply?.total ? { ...reply, total: 90_000 } : reply };
    });
    await store.run(rememberSearch, DUMKA);
    expect(await requestsOf(() => store.run(checkKeptLists))).toHaveLength(1);
    await store.run(search, DUMKA);
    expect(store.answer(DUMKA).isWhole).toBe(true);
  });
});

describe('past the budget', () => {
  let stamp = 0;
  const save = (timetable, city, kept) =>
    withList(
      timetable,
      typed(city),
      {
        keys: [listKey(typed(city))],
        fields: {},
        places: [],
        packs: [{ text: 'x'.repeat(900_000) }],
        isWhole: true,
        stamp: ++stamp,
      },
      kept.map((each) => typed(each))
    );
  const cities = ({ lists }) => lists.map(({ keys }) => keys[0].split('|')[0]);

  test('lists that are not recent go first, the oldest of them first', () => {
    const recents = ['Ara'];
    const saved = ['Ara', 'Bero', 'Chas', 'Dumri'].reduce(
      (each, city) => save(each, city, recents),
      emptyTimetable
    );
    expect(cities(saved)).toEqual(['ara', 'dumri', 'chas']);
  });

  test('a quiet check changes no turn', () => {
    const recents = ['Bero', 'Ara'];
    const saved = ['Chas', 'Ara', 'Bero', 'Ara', 'Chas'].reduce(
      (each, city) => save(each, city, recents),
      emptyTimetable
    );
    expect(cities(saved)).toEqual(['bero', 'ara', 'chas']);
    expect(cities(inOrderOf(saved, [typed('Ara')]))).toEqual(['ara', 'bero', 'chas']);
  });

  test('the oldest recent list leaves the disk whole, and lasts until the app closes', async () => {
    const recents = ['Dumri', 'Chas', 'Bero', 'Ara'];
    const store = await launchStore();
    for (const city of [...recents].reverse())
      await store.run(({ set }) => set(savedTimetableState, (each) => save(each, city, recents)));
    expect(cities(store.get(savedTimetableState))).toEqual(['dumri', 'chas', 'bero', 'ara']);
    const headers = await disk.entries('timetable/list');
    expect(headers.map(([key]) => key.match(/(\w+)\|/)[1])).toEqual(['bero', 'chas', 'dumri']);
    expect(await disk.entries('timetable/piece')).toHaveLength(6);
  });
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
  for (const search of searches) await store.run(refreshList, search);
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

test('one value that cannot be read costs only itself, though reads made together fail together', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  let store = await launchStore();
  await store.run(refreshList, DUMKA_TO_DEOGHAR);
  await AsyncStorage.setItem('timetable/piece/too-large', '');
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
