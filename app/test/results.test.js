import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DEADLINE_MS } from '@/state/utilities/network/callServer';

import { bus, UNVERIFIED, WEEKDAYS_ONLY } from './support/buses';
import {
  enter,
  everyBus,
  OFFLINE_TAG,
  phone,
  search,
  spoken,
  tap,
  type,
  withPhoneAndServer,
} from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const DUMKA_TO_DEOGHAR = '/results?from=Dumka&to=Deoghar';

const openResults = async (link = DUMKA_TO_DEOGHAR) => {
  await phone.restart(link);
  await screen.findByTestId('next-bus');
};

const sectionTitles = () =>
  screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);

test('first launch shows the disclaimer, and every request carries the stored install ID', async () => {
  await phone.launch();
  expect(screen.getByText(/no link to any government or transport authority/)).toBeTruthy();
  await search('Dumka', 'Deoghar');
  await screen.findByText('No buses found');
  await phone.restart(DUMKA_TO_DEOGHAR);

  const { installId } = await phone.stored('install');
  expect(new Set((await server.log()).map((call) => call.installId))).toEqual(new Set([installId]));
});

test('Search asks for From, and swap changes the two round', async () => {
  await phone.launch();
  await enter('To', 'Dumka');
  await tap('Search');
  await screen.findByText('Choose where you start');
  await tap('Swap From and To');
  expect(await screen.findByRole('button', { name: 'From: Dumka' })).toBeTruthy();
});

test('the next bus is read out in full words, and opens its stops with both ends marked', async () => {
  await server.seed(
    bus('Pakur 05:00 > Bus Stand, Dumka 07:01 > Jama 07:30 > Deoghar 09:30 > Jasidih 10:00', {
      ...UNVERIFIED,
      operatorName: 'Shiv Travels',
    }),
    bus('Bus Stand, Dumka 18:10 > Deoghar 20:00')
  );
  await openResults();
  expect(spoken('next-bus')).toEqual([
    'Next bus, 7:01 AM, in 11 minutes, Bus to Jasidih, Shiv Travels, Arrives 9:30 AM, Unverified, score 0, Next verified bus: 6:10 PM.',
  ]);
  expect(spoken('departure-row')).toEqual([
    '6:10 PM to Deoghar, Last listed, arrives 8:00 PM, Verified, score 3.',
  ]);
  expect(sectionTitles()).toEqual(['Later']);

  await tap(/^Next bus/);
  expect(await screen.findByLabelText(/Bus Stand, Dumka, Board here, in 11 minutes/)).toBeTruthy();
  expect(screen.getByLabelText(/Deoghar, Get off here/)).toBeTruthy();
  expect(screen.getByText('Shiv Travels · Every day')).toBeTruthy();
  expect(screen.getByText(/Arrive 5–10 minutes early/)).toBeTruthy();
});

test('on return to the app, a bus that has gone moves to "Earlier today" with no request', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await openResults();
  await phone.goOffline();
  const searches = async () => (await server.log()).filter(({ url }) => url.startsWith('/routes'));
  const before = await searches();

  phone.setClock('2027-01-06 07:00');
  await phone.returnToApp();
  expect(spoken('next-bus')[0]).toContain('Leaving now');

  phone.setClock('2027-01-06 07:16');
  await phone.returnToApp();
  expect(sectionTitles()).toEqual(['Earlier today']);
  expect(spoken('next-bus')[0]).toMatch(/^No more buses listed today, Next bus, Tomorrow, 7:00 AM/);
  expect(await searches()).toEqual(before);
});

test('resumed on Saturday, a weekday bus is given with its day, and the chip finds it', async () => {
  await server.seed(bus('Dumka 23:30 > Deoghar 00:40+1', WEEKDAYS_ONLY));
  phone.setClock('2027-01-08 23:00');
  await openResults();
  expect(spoken('next-bus')[0]).toContain('12:40 AM next day');

  phone.setClock('2027-01-09 06:00');
  await phone.returnToApp();
  expect(spoken('next-bus')[0]).toMatch(/^No more buses listed today, Next bus, Monday, 11:30 PM/);
  await tap('Other time');
  await tap('Monday');
  await tap('All day');
  expect(spoken('next-bus')[0]).toMatch(/^First bus, Last listed, Monday, 11:30 PM/);
});

test.each([
  ['times out', { kind: 'hold' }],
  ['gets a 500', { kind: 'status', status: 500 }],
  ['gets a login page', { kind: 'html' }],
])('saved buses show first, and all remain when the refresh %s', async (_, fault) => {
  await server.seed(...['07', '08', '09'].map((hour) => bus(`Dumka ${hour}:00 > Deoghar 11:00`)));
  await openResults();
  await server.fail(fault);
  const realSetTimeout = setTimeout;
  global.setTimeout = (run, ms) => realSetTimeout(run, ms === DEADLINE_MS ? 300 : ms);

  await openResults();
  await screen.findByText(OFFLINE_TAG);
  global.setTimeout = realSetTimeout;
  await phone.goOffline();
  await openResults();
  expect(everyBus()).toHaveLength(3);
});

test('offline, part of an answer says so, and no answer does not say that there is no bus', async () => {
  await server.seed(
    bus('Dumka 06:00 > Jama 06:20 > Deoghar 09:30'),
    bus('Dumka 12:00 > Jama 12:20')
  );
  await openResults();
  await phone.goOffline();

  await openResults('/results?from=Dumka&to=Jama');
  expect(screen.getByText(/There may be more/)).toBeTruthy();
  expect(spoken('next-bus')[0]).toMatch(/^Saved bus, Tomorrow/);

  await phone.restart('/results?from=Deoghar&to=Dumka');
  await screen.findByText('Nothing is saved for this search');
  expect(screen.queryByText('No buses found')).not.toBeOnTheScreen();
});

test('pulling down fetches a bus that was added meanwhile, and one tap reverses the trip', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'), bus('Deoghar 10:00 > Dumka 12:30'));
  await openResults();
  await server.seed(bus('Dumka 08:00 > Deoghar 10:30'));
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(everyBus()).toHaveLength(2);

  await tap('Reverse the trip');
  await waitFor(() => expect(spoken('next-bus')).toEqual([expect.stringContaining('10:00 AM')]));
});

test('the rider chooses between towns of one name, whose buses are never mixed', async () => {
  await server.seed(
    bus('Fatehpur 07:00 > Dumka 08:00'),
    bus('Fatehpur [Bihar] 09:00 > Dumka 13:00')
  );
  await phone.launch('/results?from=fatehpur&to=Dumka');
  await tap(/^Fatehpur, Bihar/);
  await screen.findByTestId('next-bus');
  expect(everyBus()).toEqual([expect.stringMatching(/9:00 AM/)]);
});

test('a picked stop means that stop alone, with the rest of its city on offer', async () => {
  await server.seed(
    bus('Khadgarha, Ranchi 07:00 > Gumla 09:00'),
    bus('ITI, Ranchi 08:00 > Gumla 10:00')
  );
  await phone.launch();
  await tap(/^From/);
  await type('From', 'khadg');
  await tap(/^Khadgarha, Ranchi/);
  await enter('To', 'Gumla');
  await tap('Search');
  await screen.findByTestId('next-bus');
  expect(everyBus()).toHaveLength(1);

  await tap('1 more from other stops in Ranchi');
  await waitFor(() => expect(everyBus()).toHaveLength(2));
});

test('loose spellings are offered one correction of both, and are never swapped for it', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await phone.launch('/results?from=Dumak&to=Deoghr');
  await screen.findByText('No buses found');
  await tap(/^Dumka to Deoghar, Jharkhand/);
  expect(await screen.findByTestId('next-bus')).toBeTruthy();
});

test('a search that got no answer is tried again with the next minute', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await server.fail({ kind: 'dropRequest' });
  await phone.launch(DUMKA_TO_DEOGHAR);
  await screen.findByText('Nothing is saved for this search');
  await server.mend();
  phone.setClock('2027-01-06 06:51');
  await phone.returnToApp();
  expect(await screen.findByTestId('next-bus')).toBeTruthy();
});

describe('the picker', () => {
  const firstOffer = () => spoken('suggestion')[0];

  test.each(['Devghar', 'Deogar', 'देवघर'])(
    'offers Deoghar first for %s, online and offline',
    async (text) => {
      await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
      await phone.launch('/pick/to');
      await type('To', text);
      await waitFor(() => expect(firstOffer()).toBe('Deoghar, Jharkhand, 1 bus.'));

      await openResults();
      await phone.goOffline();
      await phone.restart('/pick/to');
      await type('To', text);
      expect(firstOffer()).toBe('Deoghar, Jharkhand.');
    }
  );

  test('knows the district seats on a fresh install with no network', async () => {
    await phone.goOffline();
    await phone.launch('/pick/from');
    await type('From', 'हजारीबाग');
    expect(firstOffer()).toBe('Hazaribagh, Jharkhand.');
  });

  test('puts the very name that was typed above saved places that are only like it', async () => {
    await server.seed(bus('Barhi 07:00 > Deoghar 09:30'));
    await openResults('/results?from=Barhi&to=Deoghar');
    await phone.restart('/pick/from');
    await type('From', 'barh');
    await screen.findByRole('button', { name: /^Barhiya, Bihar/ });
    await type('From', 'barhiya');
    expect(firstOffer()).toMatch(/^Barhiya, Bihar/);
  });

  test("adds the server's places below the saved ones, and drops a late answer", async () => {
    await server.seed(bus('Dumka 07:00 > Deoghar 09:30'), bus('Deori 07:00 > Pakur 09:30'));
    await openResults();
    await server.fail({ kind: 'hold', path: 'q=pak' });
    await phone.restart('/pick/from');
    await type('From', 'pak');
    await waitFor(async () => expect((await server.log()).at(-1).fault).toBe('hold'));

    await type('From', 'deo');
    const atOnce = spoken('suggestion');
    await screen.findByRole('button', { name: /^Deori, Jharkhand/ });
    await server.release();
    await server.log();
    expect(atOnce).toEqual(['Deoghar, Jharkhand.']);
    expect(firstOffer()).toBe('Deoghar, Jharkhand, 1 bus.');
    expect(screen.queryByText('Pakur')).not.toBeOnTheScreen();
  });
});
