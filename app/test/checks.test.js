// Online, no list on a screen goes five minutes unchecked.

import { act, screen, waitFor } from '@testing-library/react-native';

import { bus, manyBuses } from './support/buses';
import { comeBackAt, everyBus, phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const RESULTS = '/results?from=Dumka&to=Deoghar';
const BOARD = '/city/Dumka';

const listRequests = async () =>
  (await server.log()).filter(({ url }) => /^\/(routes\?|cities\/)/.test(url));
const times = () => everyBus().map((row) => row.match(/\d+:\d\d [AP]M/)[0]);
const recentRow = () => spoken('recent-search')[0];

const open = async (link, text = /7:30/) => {
  ticks.clear();
  await phone.launch(link);
  await screen.findAllByText(text);
};

// A jest spy on the timers would be taken for fake ones.
const realSetTimeout = setTimeout;
const ticks = new Set();
beforeAll(() => {
  globalThis.setTimeout = (callback, ...rest) => {
    if (callback.name === 'tick') ticks.add(callback);
    return realSetTimeout(callback, ...rest);
  };
});
afterAll(() => {
  globalThis.setTimeout = realSetTimeout;
});

/** Moves the clock, and fires the timers that the app has set for the next minute. */
const letTimePassTo = (time) => {
  phone.setClock(`2027-01-06 ${time}`);
  return act(async () => ticks.forEach((tick) => tick()));
};

let early;
beforeEach(async () => {
  [early] = await server.seed(
    bus('Dumka 07:30 > Deoghar 09:30'),
    bus('Dumka 09:00 > Deoghar 11:00')
  );
});

test('a bus that was hidden leaves Home as soon as the app is launched', async () => {
  await open(RESULTS);
  await server.hide(early);
  await phone.restart();
  await waitFor(() => expect(recentRow()).toMatch(/^Dumka to Deoghar, 9:00 AM/));
});

describe.each([RESULTS, BOARD])('%s', (link) => {
  test.each([
    ['left open', () => letTimePassTo('06:54')],
    ['left open as the clock is put back', () => letTimePassTo('06:20')],
    ['returned to', () => comeBackAt('06:55')],
    [
      'reconnected',
      async () => {
        await phone.goOffline();
        await letTimePassTo('06:55');
        await phone.goOnline();
      },
    ],
  ])('follows the server when it is %s', async (_, wait) => {
    await open(link);
    expect(times()).toEqual(['7:30 AM', '9:00 AM']);
    await server.hide(early);
    await server.seed(bus('Dumka 08:15 > Deoghar 10:15'));
    await wait();
    await waitFor(() => expect(times()).toEqual(['8:15 AM', '9:00 AM']));
  });
});

test('Home, left open, checks a row every four minutes and no oftener', async () => {
  await open(RESULTS);
  await tap('Back');
  await server.hide(early);
  for (const time of ['06:51', '06:52', '06:53']) await letTimePassTo(time);
  expect(await listRequests()).toHaveLength(1);
  await letTimePassTo('06:54');
  await waitFor(() => expect(recentRow()).toMatch(/^Dumka to Deoghar, 9:00 AM/));
  expect(await listRequests()).toHaveLength(2);
});

test('a search with one unknown name has no buses on Home, and is not called unsaved', async () => {
  await open('/results?from=Dumka&to=Nowhere', 'No buses found');
  await phone.goOffline();
  await phone.restart();
  expect(recentRow()).toMatch(/^Dumka to Nowhere, No buses found yet/);
});

test('a recent search that failed is fetched as soon as the server is back', async () => {
  await server.fail({ kind: 'status', status: 500 });
  await open(RESULTS, /^Nothing is saved/);
  await tap('Back');
  await server.mend();
  await waitFor(async () => {
    await phone.returnToApp();
    expect(recentRow()).toMatch(/^Dumka to Deoghar, 7:30 AM/);
  });
});

test('a board that was cut short is called partial in the picker and on its screen', async () => {
  await server.seed(...manyBuses(300, 'Dumka', 'Jama'));
  await server.fail({ kind: 'dropRequest', path: 'cursor=' });
  await open(BOARD, /\d+ of 302/);
  await phone.goOffline();
  await phone.restart('/browse');
  expect(spoken('suggestion')).toEqual([expect.stringMatching(/302 buses, partly saved/)]);
  await tap(/^Dumka/);
  await screen.findAllByText(/\d+ of 302/);
});

test('behind a Wi-Fi login page, Home has the offline tag with the age, and loses nothing', async () => {
  await open(RESULTS);
  await server.fail({ kind: 'html' });
  phone.setClock('2027-03-17 06:50');
  await phone.restart();
  await screen.findByText(/^Offline – cached data.*saved 2 months ago/);
  expect(recentRow()).toMatch(/^Dumka to Deoghar, 7:30 AM/);
});

test('while a new list is cut short, Home gives the age of the old one that it shows', async () => {
  await open(BOARD);
  await server.control('reset');
  await server.seed(...manyBuses(300, 'Dumka', 'Jama'));
  await server.fail({ kind: 'dropRequest', path: 'cursor=' });
  phone.setClock('2027-03-17 06:50');
  await phone.restart();
  await screen.findByText(/^Offline – cached data.*saved 2 months ago/);
  expect(recentRow()).toMatch(/7:30 AM.*to Deoghar/);
});
