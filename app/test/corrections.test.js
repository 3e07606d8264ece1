// A reply that was made before a write, and arrives after it, must not undo the write.

import { randomUUID } from 'node:crypto';

import { bus, manyBuses } from './support/buses';
import { withPhoneAndServer } from './support/phone';
import { launchSender, routeBody } from './support/sender';
import { server } from './support/server';
import { routeIds, typed } from './support/store';
import { castVote, removeRoute, saveRoute } from '../src/state/actions/contributions';
import { refreshRoute } from '../src/state/actions/routes';
import { refreshSearch } from '../src/state/actions/searches';
import { timetableState } from '../src/state/selectors';
import { readRoute } from '../src/state/utilities/library/heldRoutes';
import readAnswer from '../src/state/utilities/library/readAnswer';
import * as boardRequests from '../src/state/utilities/request/fetchBoard';
import * as searchRequests from '../src/state/utilities/request/fetchSearch';

withPhoneAndServer();

const DUMKA = typed('Dumka');
const DUMKA_TO_DEOGHAR = typed('Dumka', 'Deoghar');

let store;
beforeEach(async () => {
  store = await launchSender();
});
afterEach(() => store.kill());

/** Refreshes a search, and does something while the reply to one of its requests is on its way. */
const refreshAround = async (search, requests, name, meanwhile) => {
  const request = requests[name];
  const spy = jest.spyOn(requests, name).mockImplementationOnce(async (...args) => {
    const reply = await request(...args);
    await meanwhile();
    await store.settle();
    return reply;
  });
  await refreshSearch(store, search);
  spy.mockRestore();
  const answer = readAnswer(store.get(timetableState), search);
  expect(answer.isWhole).toBe(true);
  return answer;
};

describe.each([
  ['search', DUMKA_TO_DEOGHAR, searchRequests, 'default'],
  ['board', DUMKA, boardRequests, 'fetchBoardStart'],
])('while a %s is on its way', (_, ...download) => {
  test("the rider's new bus stays", async () => {
    const id = randomUUID();
    const answer = await refreshAround(...download, () =>
      saveRoute(store, 'add', id, routeBody('Mine'))
    );
    expect(routeIds(answer)).toEqual([id]);
  });

  test("the rider's deleted bus stays gone", async () => {
    const routeId = randomUUID();
    await saveRoute(store, 'add', routeId, routeBody('Mine'));
    const answer = await refreshAround(...download, () => removeRoute(store, { routeId }));
    expect(answer.legs).toEqual([]);
  });
});

test("while a large board's parts arrive, a vote stays counted and a hidden bus stays gone", async () => {
  const [voted, hidden] = await server.seed(
    bus('Dumka 06:55 > Jama 07:30'),
    bus('Dumka 06:56 > Jama 07:31')
  );
  await server.seed(...manyBuses(900, 'Dumka', 'Deoghar', 10));
  const { legs } = await refreshAround(DUMKA, boardRequests, 'fetchBoardPart', async () => {
    await castVote(store, readRoute(store.get(timetableState), voted), 1);
    await server.hide(hidden);
    await refreshRoute(store, hidden).catch(() => {});
  });
  expect(legs).toHaveLength(901);
  expect(legs.find(({ route }) => route.id === voted).route.score).toBe(4);
});
