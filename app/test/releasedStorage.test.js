import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { refreshList } from '@/state/actions/checks';
import * as atoms from '@/state/atoms';
import { homeSearchesState } from '@/state/selectors';
import { journeysQuery, readConnections } from '@/state/timetable/journeys';
import { readRoute } from '@/state/timetable/routes';
import { UPGRADES } from '@/state/utilities/storage/formats';
import { currentInstallId } from '@/state/utilities/storage/install';
import { storeOwn } from '@/state/utilities/storage/ownData';

import { manyBuses } from './support/buses';
import { disk } from './support/disk';
import { phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, routeIds, typed } from './support/store';
import storedByFirstRelease from './support/stored-1.0.0.json';
import storedBySecondRelease from './support/stored-1.0.1.json';
import storedByThirdRelease from './support/stored-1.1.0.json';
import storedByFourthRelease from './support/stored-1.1.1.json';

withPhoneAndServer();

const launchAndSettle = async () => {
  const store = await launchStore();
  await store.run(() => {});
  return store;
};

test('what version 1.0.0 stored opens whole, with no network', async () => {
  await AsyncStorage.multiSet(Object.entries(storedByFirstRelease));
  await phone.goOffline();
  await phone.launch();
  await screen.findByText(/^to Deoghar/);
  expect(spoken('recent-search')).toEqual([
    'Pakur to Godda, 8:00 AM, Verified, Last listed.',
    'All buses from Dumka, 7:00 AM, in 10 minutes, Verified, to Deoghar.',
  ]);

  await tap(/^All buses from Dumka/);
  await screen.findByText('2 buses');
  expect(spoken('departure-row')).toEqual([
    expect.stringMatching(/^7:00 AM to Deoghar.*माँ Travels.*score 4/),
    expect.stringMatching(/^11:30 PM to Ranchi.*5:00 AM next day/),
  ]);

  await phone.quit();
  for (const key of ['install', 'ownVotes'])
    expect(await AsyncStorage.getItem(key)).toBe(storedByFirstRelease[key]);
  expect(await phone.stored('outbox')).toMatchObject([{ kind: 'vote', payload: { value: -1 } }]);
});

describe('what version 1.0.1 stored', () => {
  const dataOf = (key) => JSON.parse(storedBySecondRelease[key]).data;
  const oldKeys = async () =>
    (await disk.entries()).filter(([key]) => /^timetable\/(route|search|board)\//.test(key));

  beforeEach(() => AsyncStorage.multiSet(Object.entries(storedBySecondRelease)));
  afterEach(disk.free);

  const expectAllOfIt = (store) => {
    const answers = store.get(atoms.recentSearchesState).map(store.answer);
    expect(answers.map(({ from, isWhole, legs }) => [from?.name, isWhole, legs.length])).toEqual([
      ['Pakur', true, 4],
      ['Dumka', true, 420],
      ['Latehar', true, 1],
      ['Khadgarha', true, 1],
      ['Chatra', true, 0],
      [undefined, true, 0],
      ['Gumla', false, 40],
    ]);
    const [pakur, , , khadgarha, chatra, , gumla] = answers;
    // One waiting write adds a bus, one edits a bus, and one deletes a bus.
    const times = pakur.legs.map(({ route }) => route.stops[0].time).sort();
    expect(times).toEqual(['08:00', '12:15', '16:00', '23:30']);
    expect(khadgarha.moreFromOtherStops).toBe(1);
    expect(chatra.choices).toHaveLength(2);
    expect(gumla.total).toBe(160);

    for (const key of Object.keys(storedBySecondRelease).filter((each) =>
      each.includes('/route/')
    )) {
      const saved = dataOf(key);
      expect(readRoute(store.get(atoms.savedTimetableState), saved.route.id)).toMatchObject({
        route: saved.route,
        places: saved.places,
      });
    }
    expect(currentInstallId()).toBe(dataOf('install').installId);
    const { outboxState, ownRoutesState, ownReportsState, ownVotesState, noticesState } = atoms;
    const { configState, alertsState, dismissedVersionState } = atoms;
    for (const state of [
      ownRoutesState,
      ownReportsState,
      ownVotesState,
      noticesState,
      configState,
      alertsState,
      dismissedVersionState,
    ])
      expect({ data: store.get(state) }).toMatchObject({ data: dataOf(state.key) });
    expect(store.get(outboxState)).toMatchObject(
      dataOf('outbox').map(({ refusal, ...write }) => write)
    );
  };

  test('opens whole, and again once it is stored in the new way', async () => {
    const store = await launchAndSettle();
    expectAllOfIt(store);
    expect(await oldKeys()).toEqual([]);
    expectAllOfIt(await store.restart());
  });

  test('opens whole, again and again, on a disk that refuses every write', async () => {
    disk.refuseEveryWrite();
    expectAllOfIt(await (await launchAndSettle()).restart());
  });

  test('opens whole after it is stored anew on a disk that is nearly full', async () => {
    disk.fill(500);
    expectAllOfIt(await (await launchAndSettle()).restart());
  });

  test('is replaced by what the server has now', async () => {
    const ids = await server.seed(
      ...manyBuses(3, 'Dumka', 'Jama'),
      ...manyBuses(2, 'Gumla', 'Jama')
    );
    let store = await launchAndSettle();
    for (const city of ['Dumka', 'Gumla']) await store.run(refreshList, typed(city));
    store = await store.restart();
    const shown = ['Dumka', 'Gumla'].flatMap((city) => routeIds(store.answer(typed(city))));
    expect(shown.sort()).toEqual(ids.sort());
  });

  test("keeps every other key when one key's format is raised", async () => {
    UPGRADES.dismissedVersion = [(version) => `v${version}`];
    try {
      const store = await launchAndSettle();
      expect(store.get(atoms.dismissedVersionState)).toBe('v1.0.2');
      expect(currentInstallId()).toBe(dataOf('install').installId);
      expect(store.get(atoms.outboxState)).toHaveLength(7);

      await storeOwn('dismissedVersion', 'v1.0.3');
      expect((await store.restart()).get(atoms.dismissedVersionState)).toBe('v1.0.3');
    } finally {
      delete UPGRADES.dismissedVersion;
    }
  });

  test("keeps the install ID and waiting writes of a later format, or that break the form's rules", async () => {
    const outbox = dataOf('outbox');
    outbox[1].payload.operatorName = 'Too long '.repeat(20);
    outbox[1].payload.stops[1].place.state = 'No longer a state';
    outbox[5].payload.reason = 'withdrawn_reason';
    await AsyncStorage.multiSet([
      ['install', JSON.stringify({ format: 2, data: dataOf('install') })],
      ['outbox', JSON.stringify({ format: 2, data: outbox })],
    ]);
    const store = await launchAndSettle();
    expect(currentInstallId()).toBe(dataOf('install').installId);
    expect(store.get(atoms.outboxState).map(({ payload }) => payload)).toEqual(
      outbox.map(({ payload }) => payload)
    );
  });
});

test('what version 1.1.0 stored opens whole, and again after a restart', async () => {
  const expectAllOfIt = (store) => {
    const onHome = store.get(homeSearchesState);
    const answers = [...onHome, typed('Latehar', 'Balumath')].map(store.answer);
    expect(answers.map(({ from, isWhole, legs }) => [from?.name, isWhole, legs.length])).toEqual([
      // A third bus was stored under another spelling. Until a check, there may be more.
      ['Dumka', true, 2],
      ['Deoghar', true, 0],
      ['Gumla', false, 229],
      [undefined, true, 0],
      ['Chatra', true, 0],
      ['Pakur', true, 0],
      // Two of the board's buses were found gone later, and one is waiting to be sent.
      ['Dumka', true, 214],
      ['Latehar', false, 1],
    ]);
    expect(answers.at(-1).legs[0].route).toMatchObject({
      operatorName: 'माँ Travels',
      stops: [{ time: '09:00' }, { isUntimed: true }, { time: '12:00' }],
    });
    const journeys = readConnections(
      store.get(atoms.savedTimetableState),
      journeysQuery(onHome[5])
    );
    expect(journeys).toMatchObject({ isWhole: true, connections: { length: 1 } });
  };

  await AsyncStorage.multiSet(Object.entries(storedByThirdRelease));
  const store = await launchAndSettle();
  expectAllOfIt(store);
  expectAllOfIt(await store.restart());
});

test('what version 1.1.1 stored opens whole: a pin, a board going to a town, a stand, a draft and a vote', async () => {
  await AsyncStorage.multiSet(Object.entries(storedByFourthRelease));
  await phone.goOffline();
  await phone.launch();
  await screen.findByText(/to Gumla/);
  expect([...spoken('pinned-search'), ...spoken('recent-search')]).toEqual([
    'Pakur to Godda, 9:10 AM, Unverified, Last listed.',
    'Godda to Pakur, 2:00 PM, Unverified, Last listed.',
    'Dumka to Godda, 10:00 AM, Unverified, Last listed.',
    'All buses from Ranchi, 9:00 AM, Unverified, from Khadgarha, to Gumla.',
  ]);

  await phone.restart('/contributions');
  await screen.findByText(/माँ Travels/);
  expect(screen.getByText('Vote up')).toBeVisible();
});
