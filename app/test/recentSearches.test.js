import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { bus, UNVERIFIED } from './support/buses';
import {
  enter,
  phone,
  search,
  spoken,
  tap,
  titles,
  type,
  withPhoneAndServer,
} from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

/** Opens a search by its link, waits for the answer, and goes back to Home. */
const visit = async (from, to) => {
  await phone.restart(to ? `/results?from=${from}&to=${to}` : `/city/${from}`);
  await screen.findAllByText(/^(No buses found|Nothing is saved.*|Add another bus|By town)$/);
  await waitFor(() => {
    // Buses from other saved lists can show before its own check has started.
    expect(screen.queryAllByText(/There may be more/).length).toBe(0);
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });
  await tap('Back');
};

const searchesSince = async (calls) =>
  (await server.log()).slice(calls).filter(({ url }) => /^\/(routes|cities)/.test(url));

test('each row says its next bus plainly, offline, and moves on with the clock', async () => {
  await server.seed(
    bus('Dumka 07:05 > Deoghar 09:30'),
    bus('Dumka 08:30 > Deoghar 10:30'),
    bus('Deoghar 05:00 > Dumka 07:00', UNVERIFIED)
  );
  await visit('Dumka', 'Deoghar');
  await visit('Deoghar', 'Dumka');
  await visit('Dumka');
  await visit('Pakur', 'Godda');
  await phone.goOffline();
  await visit('Gumla', 'Ranchi');
  await phone.restart();
  await screen.findByText(/^to Deoghar/);

  expect(spoken('recent-search')).toEqual([
    'Gumla to Ranchi, Not saved: needs a connection.',
    'Pakur to Godda, No buses found yet.',
    'All buses from Dumka, 7:05 AM, in 15 minutes, Verified, to Deoghar.',
    'Deoghar to Dumka, Tomorrow, 5:00 AM, Unverified.',
    'Dumka to Deoghar, 7:05 AM, in 15 minutes, Verified, then 8:30 AM.',
  ]);
  phone.setClock('2027-01-06 07:06');
  await phone.returnToApp();
  expect(spoken('recent-search').at(-1)).toContain(
    '8:30 AM, Verified, Last listed, 7:05 AM was due 1 minute ago'
  );
});

test('tapping a search moves it to the top, also after a restart', async () => {
  for (const city of ['Ara', 'Bero', 'Chas']) await visit(city, 'Dumka');
  await tap(/^Ara to Dumka/);
  await screen.findByText('No buses found');
  await tap('Back');
  const expected = ['Ara to Dumka', 'Chas to Dumka', 'Bero to Dumka'];
  expect(titles()).toEqual(expected);
  await phone.restart();
  expect(titles()).toEqual(expected);
});

test('a removal can be undone, and picking a place without searching saves nothing', async () => {
  for (const city of ['Chas', 'Bero', 'Ara']) await visit(city, 'Dumka');
  const removeBero = async () => {
    await tap('Options for Bero to Dumka');
    await tap('Remove');
  };
  await removeBero();
  await tap('Undo');
  expect(titles()).toEqual(['Ara to Dumka', 'Bero to Dumka', 'Chas to Dumka']);

  await removeBero();
  await enter('From', 'Gumla');
  await phone.restart();
  expect(titles()).toEqual(['Ara to Dumka', 'Chas to Dumka']);
});

test("a row's menu runs the return trip, or puts the search in the form", async () => {
  await visit('Dumka', 'Deoghar');
  await tap('Options for Dumka to Deoghar');
  await tap('Change this search');
  expect(screen.getByRole('button', { name: 'To (optional): Deoghar' })).toBeTruthy();

  await tap('Options for Dumka to Deoghar');
  await tap('Return trip');
  await tap('Back');
  expect(titles()).toEqual(['Deoghar to Dumka', 'Dumka to Deoghar']);
});

test('clearing asks first, and touches nothing else on the phone', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await visit('Dumka', 'Deoghar');
  await phone.goOffline();
  await tap(/^Dumka to Deoghar/);
  await tap(/^Next bus/);
  await tap(/^Vote up/);
  await phone.restart();
  const everythingElse = async () =>
    AsyncStorage.multiGet(
      (await AsyncStorage.getAllKeys()).filter(
        (key) => !['recentSearches', 'question'].includes(key)
      )
    );
  const before = await everythingElse();
  expect(await phone.stored('outbox')).toHaveLength(1);

  await tap('Clear recent searches');
  await tap('Cancel');
  expect(titles()).toHaveLength(1);
  await tap('Clear recent searches');
  await tap('Clear all');
  await phone.restart();

  expect(titles()).toEqual([]);
  expect(await everythingElse()).toEqual(before);
  expect(await phone.stored('question')).toEqual({});
});

test('when the only bus of a search is hidden, it is gone online and then offline', async () => {
  const [id] = await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await visit('Dumka');
  await visit('Dumka', 'Deoghar');
  await server.hide(id);
  await tap(/^Dumka to Deoghar/);
  await screen.findByText('No buses found');
  await tap('Back');
  const expected = [
    'Dumka to Deoghar, No buses found yet.',
    'All buses from Dumka, No buses found yet.',
  ];
  await waitFor(() => expect(spoken('recent-search')).toEqual(expected));

  await phone.goOffline();
  await phone.restart();
  await waitFor(() => expect(spoken('recent-search')).toEqual(expected));
});

test('typed or picked, a search is one entry; a stop of the same name elsewhere is another', async () => {
  await server.seed(
    bus('Bus Stand, Dumka 07:00 > Jama 07:30'),
    bus('Bus Stand, Deoghar 08:00 > Jama 09:30')
  );
  await phone.launch();
  const pickAndSearch = async (text, row) => {
    await tap(/^From/);
    await type('From', text);
    await tap(row);
    await tap('Search');
    await screen.findByTestId('next-bus');
    await tap('Back');
  };
  await search(' DUMKA ', 'jama');
  await screen.findByTestId('next-bus');
  await tap('Back');
  await pickAndSearch('dumk', /^Dumka, Jharkhand/);
  await pickAndSearch('bus st', /^Bus Stand, Dumka/);
  await pickAndSearch('bus st', /^Bus Stand, Deoghar/);

  await phone.goOffline();
  await phone.restart();
  expect(spoken('recent-search')).toEqual([
    expect.stringMatching(/^Bus Stand, Deoghar to Jama, 8:00 AM/),
    expect.stringMatching(/^Bus Stand, Dumka to Jama, 7:00 AM/),
    expect.stringMatching(/^Dumka to Jama, 7:00 AM/),
  ]);
  await tap(/^To/);
  expect(spoken('suggestion')).toEqual([
    'Bus Stand, Deoghar, Jharkhand.',
    'Jama, Jharkhand.',
    'Bus Stand, Dumka, Jharkhand.',
    'Dumka, Jharkhand.',
  ]);
});

test('at launch searches are checked by themselves: a 304 if unchanged, new buses if not', async () => {
  await server.seed(bus('Dumka 17:00 > Deoghar 19:30'));
  await visit('Dumka');
  await visit('Dumka', 'Deoghar');
  await visit('pakur', 'godda');
  await server.seed(bus('Pakur 15:00 > Godda 17:00'));
  const calls = (await server.log()).length;

  phone.setClock('2027-01-06 12:45');
  await phone.restart();
  await waitFor(async () =>
    expect((await searchesSince(calls)).map(({ status }) => status).sort()).toEqual([200, 304, 304])
  );
  await waitFor(() => expect(spoken('recent-search')[0]).toMatch(/^Pakur to Godda, 3:00 PM/));
});

test('a quiet refresh waits for what the rider asked for', async () => {
  await visit('Ara', 'Dumka');
  await visit('Bero', 'Dumka');
  const calls = (await server.log()).length;
  const asked = async () =>
    (await searchesSince(calls)).map(({ url }) => url.match(/from=(\w+)/)[1]);
  await server.fail({ kind: 'hold', path: 'from=Chas' });

  phone.setClock('2027-01-07 06:50');
  await phone.restart('/results?from=Chas&to=Dumka');
  await phone.returnToApp();
  await waitFor(async () => expect(await asked()).toEqual(['Chas']));
  await server.release();
  await waitFor(async () => expect((await asked()).sort()).toEqual(['Ara', 'Bero', 'Chas']));
});

test('a saved board that loses a bus is fetched afresh, and works offline again', async () => {
  const [id] = await server.seed(
    bus('Dumka 07:00 > Deoghar 09:30'),
    bus('Dumka 08:00 > Jama 08:30')
  );
  await visit('Dumka');
  await server.hide(id);
  await phone.restart(`/bus/${id}`);
  await screen.findByText('This bus is no longer listed');
  await tap('Back');
  await waitFor(() => expect(spoken('recent-search')[0]).toMatch(/8:00 AM.*to Jama\.$/));
});
