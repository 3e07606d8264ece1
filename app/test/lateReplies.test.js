// A reply that was made before a write, and arrives after it, must not undo the write.

import { randomUUID } from 'node:crypto';

import { refreshList } from '@/state/actions/checks';
import { castVote, removeRoute, saveRoute } from '@/state/actions/contributions';
import { refreshRoute } from '@/state/actions/routes';
import { timetableState } from '@/state/selectors';
import readBuses from '@/state/timetable/readBuses';
import { readRoute } from '@/state/timetable/routes';
import * as listRequests from '@/state/utilities/request/fetchList';

import { bus, manyBuses } from './support/buses';
import { withPhoneAndServer } from './support/phone';
import { launchSender, routeBody } from './support/sender';
import { server } from './support/server';
import { routeIds, typed } from './support/store';

withPhoneAndServer();

const DUMKA = typed('Dumka');
const DUMKA_TO_DEOGHAR = typed('Dumka', 'Deoghar');

let store;
beforeEach(async () => {
  store = await launchSender();
});
afterEach(() => store.kill());

/** Refreshes a search, and does something while the reply to one of its requests is on its way. */
const refreshAround = async (search, meanwhile, isTheOne = () => true) => {
  const request = listRequests.default;
  const spy = jest.spyOn(listRequests, 'default').mockImplementation(async (asked, query) => {
    const reply = await request(asked, query);
    if (!isTheOne(query)) return reply;
    spy.mockRestore();
    await meanwhile();
    await store.settle();
    return reply;
  });
  await refreshList(store, search);
  const answer = readBuses(store.get(timetableState), search);
  expect(answer.isWhole).toBe(true);
  return answer;
};

describe.each([
  ['search', DUMKA_TO_DEOGHAR],
  ['board', DUMKA],
])('while a %s is on its way', (_, search) => {
  test("the rider's new bus stays", async () => {
    const id = randomUUID();
    const answer = await refreshAround(search, () =>
      saveRoute(store, 'add', id, routeBody('Mine'))
    );
    expect(routeIds(answer)).toEqual([id]);
  });

  test("the rider's deleted bus stays gone", async () => {
    const routeId = randomUUID();
    await saveRoute(store, 'add', routeId, routeBody('Mine'));
    const answer = await refreshAround(search, () => removeRoute(store, { routeId }));
    expect(answer.legs).toEqual([]);
  });
});

test("while a large board's pages arrive, a vote stays counted and a hidden bus stays gone", async () => {
  const [voted, hidden] = await server.seed(
    bus('Dumka 06:55 > Jama 07:30'),
    bus('Dumka 06:56 > Jama 07:31')
  );
  await server.seed(...manyBuses(900, 'Dumka', 'Deoghar', 10));
  const { legs } = await refreshAround(
    DUMKA,
    async () => {
      await castVote(store, readRoute(store.get(timetableState), voted), 1);
      await server.hide(hidden);
      await refreshRoute(store, hidden).catch(() => {});
    },
    ({ cursor }) => cursor
  );
  expect(legs).toHaveLength(901);
  expect(legs.find(({ route }) => route.id === voted).route.score).toBe(4);
});
