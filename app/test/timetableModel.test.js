// Random days in a rider's life, against the real server. Whatever happens, a whole answer is true.

import { stopMinute } from '@local-bus-timetable/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { checkKeptLists, refreshList } from '@/state/actions/checks';
import { rememberSearch } from '@/state/actions/recents';
import { refreshRoute } from '@/state/actions/routes';
import { recentSearchesState } from '@/state/atoms';
import { storeAgain } from '@/state/utilities/storage/ownData';

import { bus as sampleBus, manyBuses, stopIn, town } from './support/buses';
import { disk } from './support/disk';
import { withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, typed } from './support/store';

withPhoneAndServer();
afterEach(disk.free);

const MINUTE = 60_000;

const SEARCHES = [
  typed('Dumka'),
  typed('Ranchi'),
  typed('Dumka', 'Deoghar'),
  typed('Dumka', 'Ranchi'),
  typed('Ranchi', 'Jama'),
  typed('Khadgarha', 'Deoghar'),
];

const FAULTS = [
  { kind: 'dropReply' },
  { kind: 'dropRequest', path: 'cursor=' },
  { kind: 'dropReply', path: 'cursor=' },
  { kind: 'dropRequest', path: 'since=' },
  { kind: 'html' },
  { kind: 'status', status: 500 },
];

// So few that most changes touch a saved list, and most edits move a bus from one list to another.
const randomBus = fc
  .constantFrom(
    'Dumka 07:00 > Deoghar 09:30',
    'Dumka 07:10 > Khadgarha, Ranchi 12:00 > Deoghar 18:00',
    'Bus Stand, Dumka 08:00 > Namkum, Ranchi 13:00 > Jama 19:00',
    'Khadgarha, Ranchi 06:00 > Jama 11:00 > Deoghar 12:00',
    'Khadgarha, Ranchi 06:20 > Jama 11:20',
    'Namkum, Ranchi 22:00 > Dumka 04:00+1',
    'Dumka 09:00 > Devghar 11:00'
  )
  .map((stops) => sampleBus(stops));

const NAME_CHANGES = [
  [town('Deoghar'), town('Baidyanath')],
  [town('Devghar'), town('Deoghar')],
  [town('Ranchi'), town('Hatia')],
  [town('Jama'), stopIn('Dumka', 'Jama')],
  [stopIn('Dumka', 'Jama'), town('Jama')],
  [stopIn('Ranchi', 'Khadgarha'), town('Khadgarha')],
  [town('Khadgarha'), stopIn('Ranchi', 'Khadgarha')],
];

const anySearch = fc.constantFrom(...SEARCHES);
const anyBus = fc.constantFrom(0, 1, 2, 3, 4);
const step = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const anyStep = fc.oneof(
  step(7, 'search', { search: anySearch }),
  step(4, 'searchAndFail', { search: anySearch, fault: fc.constantFrom(...FAULTS) }),
  step(4, 'open', { bus: anyBus }),
  step(4, 'add', { sample: randomBus }),
  step(6, 'edit', { bus: anyBus, sample: randomBus }),
  step(2, 'vote', { bus: anyBus }),
  step(1, 'hide', { bus: anyBus }),
  step(1, 'delete', { bus: anyBus }),
  step(4, 'changeName', { change: fc.constantFrom(...NAME_CHANGES) }),
  step(1, 'part'),
  step(1, 'restoreBackup'),
  step(3, 'restart'),
  step(1, 'fillDisk', { room: fc.constantFrom(0, 600, 5000) }),
  step(1, 'breakDisk'),
  step(2, 'freeDisk'),
  step(1, 'putClockBack'),
  step(2, 'waitFiveMinutes')
);

/** Each route's times and trust as one text, and the names of its stops, by its id and revision. */
const describeRoutes = (routes, placesById) =>
  new Map(
    routes.map(({ id, revision, status, score, daysOfService, stops }) => [
      `${id} ${revision}`,
      {
        facts: [status, score, daysOfService, ...stops.map(stopMinute)].join(),
        names: stops.map(({ placeId }) => placesById.get(placeId).name),
      },
    ])
  );

const onPhone = ({ legs, placesById }) =>
  describeRoutes(
    legs.map(({ route }) => route),
    placesById
  );

const onServer = async ({ from, to }) => {
  const url = to ? `/routes?from=${from.name}&to=${to.name}` : `/cities/${from.name}/departures?`;
  const { routes, places } = await server.call('GET', `${url}&spellings=true`);
  return describeRoutes(routes, new Map(places.map((place) => [place.id, place])));
};

const liveThrough = async (firstBuses, steps, seen) => {
  const author = new Map();
  const post = async ({ body }, id = randomUUID()) => {
    author.set(id, author.get(id) ?? randomUUID());
    await server.call('POST', '/routes', { ...body, id }, author.get(id));
  };
  const backup = firstBuses.map((sample) => [sample, randomUUID()]);
  const startServer = async () => {
    await server.control('reset');
    // Enough that Dumka's lists come in pages.
    await server.seed(...manyBuses(260, 'Dumka', 'Deoghar'));
    for (const [sample, id] of backup) await post(sample, id);
  };
  const idOf = (bus) => [...author.keys()][bus % author.size];
  // A bus that is hidden or deleted refuses further changes.
  const attempt = (call) => call.catch((error) => expect(error.response.status).toBeLessThan(500));
  const asAuthor = (method, bus, body) =>
    attempt(server.call(method, `/routes/${idOf(bus)}`, body, author.get(idOf(bus))));

  let clock = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => clock);
  disk.free();
  await Promise.all([AsyncStorage.clear(), startServer()]);
  let store = await launchStore();
  const search = async (asked) => {
    await store.run(rememberSearch, asked);
    await store.run(refreshList, asked);
  };

  let moves = 0;
  const changesOnServer = {
    add: ({ sample }) => post(sample),
    edit: ({ bus, sample }) => asAuthor('PUT', bus, sample.body),
    vote: ({ bus }) => attempt(server.call('PUT', `/routes/${idOf(bus)}/vote`, { value: 1 })),
    hide: ({ bus }) => attempt(server.hide(idOf(bus))),
    delete: ({ bus }) => asAuthor('DELETE', bus),
    changeName: ({ change: [from, to] }) =>
      attempt(server.changeName({ from, to, isMerge: true }).then(() => (moves += 1))),
    part: () => attempt(server.partTowns(town('Deoghar'), town('Devghar'))),
    // A server that has forgotten a rename can't tell a phone to undo it.
    restoreBackup: () => moves === 0 && startServer(),
  };
  const calls = {
    search: (each) => search(each.search),
    searchAndFail: async (each) => {
      await server.fail(each.fault);
      await search(each.search);
      await server.mend();
    },
    open: ({ bus }) => store.run((state) => refreshRoute(state, idOf(bus)).catch(() => {})),
    waitFiveMinutes: () => store.run(checkKeptLists),
  };
  const others = {
    restart: async () => (store = await store.restart()),
    fillDisk: ({ room }) => disk.fill(room),
    breakDisk: disk.refuseEveryWrite,
    freeDisk: () => {
      disk.free();
      return store.run(storeAgain);
    },
    putClockBack: () => {},
  };

  /** After each step: the phone's time, and the server's answer to each search. */
  const history = [];
  let lastCall = 0;
  for (const each of [...steps, { kind: 'waitFiveMinutes' }]) {
    const { kind } = each;
    // The odd millisecond keeps each step's time its own, even after the clock is put back.
    clock += 1 + MINUTE * ({ waitFiveMinutes: 5, putClockBack: -600 }[kind] ?? 0);
    await (changesOnServer[kind] ?? calls[kind] ?? others[kind])(each);
    if (calls[kind]) lastCall = history.length;
    const isAsBefore = history.length > 0 && !changesOnServer[kind];
    const truths = isAsBefore ? history.at(-1).truths : await Promise.all(SEARCHES.map(onServer));
    history.push({ clock, truths, moves });

    SEARCHES.forEach((asked, index) => {
      const answer = store.answer(asked);
      if (answer.total) seen.arriving += 1;
      if (!answer.isWhole) return;
      // It is the server's answer at the time that it claims, but for what the phone learnt since.
      const claimed = history.findIndex((moment) => moment.clock === answer.fetchedAt);
      expect(claimed).toBeGreaterThanOrEqual(0);
      const since = history.slice(claimed, lastCall + 1).map((moment) => moment.truths[index]);
      const shown = onPhone(answer);
      // A stop that moves into the town brings along its buses as they were saved.
      const hasMoved = history[claimed].moves < history[lastCall].moves;
      const neverTrue = [...shown].filter(
        ([key, { facts }]) => !hasMoved && !since.some((truth) => truth.get(key)?.facts === facts)
      );
      const leftOut = [...since[0].keys()].filter(
        (key) => !shown.has(key) && since.every((truth) => truth.has(key))
      );
      expect({ asked, neverTrue, leftOut }).toEqual({ asked, neverTrue: [], leftOut: [] });
      expect(answer.legs).toHaveLength(shown.size);
      seen.whole += 1;
      if (since[0] !== since.at(-1)) seen.withLaterWords += 1;
    });

    if (kind !== 'waitFiveMinutes') continue;
    for (const recent of store.get(recentSearchesState)) {
      expect(store.answer(recent).isWhole).toBe(true);
      expect(onPhone(store.answer(recent))).toEqual(await onServer(recent));
      seen.current += 1;
    }
  }
  seen.moves += moves;
  store.quit();
};

test("a whole answer is the server's at the time that it claims, and within five minutes the server's now", async () => {
  const seen = { whole: 0, arriving: 0, withLaterWords: 0, current: 0, moves: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(randomBus, { minLength: 3, maxLength: 3 }),
      fc.array(anyStep, { minLength: 40, maxLength: 40 }),
      (buses, steps) => liveThrough(buses, steps, seen)
    ),
    {
      seed: Number(process.env.MODEL_SEED ?? 13),
      numRuns: Number(process.env.MODEL_RUNS ?? 12),
      endOnFailure: true,
      includeErrorInReport: true,
    }
  );
  expect(seen.whole).toBeGreaterThan(500);
  expect(seen.arriving).toBeGreaterThan(0);
  expect(seen.withLaterWords).toBeGreaterThan(100);
  expect(seen.moves).toBeGreaterThan(10);
  expect(seen.current).toBeGreaterThan(30);
}, 600_000);
