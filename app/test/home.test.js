import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { RefreshControl } from 'react-native';

import { bus, UNVERIFIED } from './support/buses';
import {
  expectSpoken,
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

const daily = (from, to, times, options) =>
  times.map((time) => bus(`${from} ${time} > ${to} 23:00`, options));

const open = async (link) => {
  await phone.restart(link);
  await screen.findByRole('button', { name: /^(Unpin|Pin) this search/ });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
};

const visit = async (from, to) => {
  await open(`/results?from=${from}&to=${to}`);
  await tap('Back');
};

const titles = (testId) => spoken(testId).map((label) => label.split(',')[0]);

test('a pinned trip shows both directions, offline too, and Clear leaves it', async () => {
  await server.seed(
    ...daily('Dumka', 'Deoghar', ['07:00', '09:00', '09:50', '13:00', '18:10']),
    ...daily('Deoghar', 'Dumka', ['08:30', '19:00'])
  );
  await visit('Pakur', 'Godda');
  await open('/results?from=Dumka&to=Deoghar');
  await tap('Pin this search');
  await tap('Back');
  const rows = [
    'Dumka to Deoghar, 7:00 AM, in 10 minutes, Verified, then 9:00 AM, last 6:10 PM.',
    'Deoghar to Dumka, 8:30 AM, Verified, last 7:00 PM.',
  ];
  await expectSpoken('pinned-search', rows);
  expect(screen.getByText('then 9:00 · last 6:10 PM')).toBeTruthy();
  expect(titles('recent-search')).toEqual(['Pakur to Godda']);

  await tap('Clear recent searches');
  await tap('Clear all');
  await phone.goOffline();
  await phone.restart();
  await expectSpoken('pinned-search', rows);
  expect(spoken('recent-search')).toEqual([]);
});

test('a bus that has left its first stand says which stand its time is for', async () => {
  await server.seed(bus('Khadgarha, Ranchi 07:00 > Booty More, Ranchi 07:15 > Ramgarh 08:00'));
  await visit('Ranchi', 'Ramgarh');
  await expectSpoken('recent-search', [
    expect.stringMatching(/7:00 AM, in 10 minutes, Verified, Last/),
  ]);
  phone.setClock('2027-01-06 07:05');
  await phone.returnToApp();
  await expectSpoken('recent-search', [
    expect.stringMatching(
      /7:15 AM, in 10 minutes, Verified, from Booty.*7:00 AM was due 5 minutes ago at Khadgarha/
    ),
  ]);
});

test("a stand that has only its town's name is not named", async () => {
  await server.seed(
    ...daily('Ranchi', 'Ramgarh', ['07:00']),
    ...daily('Khadgarha, Ranchi', 'Ramgarh', ['08:00', '09:00'])
  );
  await visit('Ranchi', 'Ramgarh');
  await expectSpoken('recent-search', [/7:00 AM, in 10 minutes, Verified, then 8:00 AM/]);
});

test('unpinning has Undo, and a sixth pin is refused', async () => {
  const towns = ['Ara', 'Bero', 'Chas', 'Gola', 'Itki', 'Jama'];
  for (const town of towns) await visit('Dumka', town);
  for (const town of towns) {
    await tap(`Options for Dumka to ${town}`);
    await tap('Pin');
  }
  await screen.findByText(/Up to 5 searches can be pinned/);
  expect(titles('recent-search')).toEqual(['Dumka to Jama']);
  const pinned = titles('pinned-search');
  expect(pinned).toHaveLength(10);

  await tap('Options for Bero to Dumka');
  await tap('Unpin');
  expect(titles('recent-search')).toEqual(['Dumka to Bero', 'Dumka to Jama']);
  await tap('Undo');
  expect(titles('pinned-search')).toEqual(pinned);
});

test('a server with no buses invites the first, and an unread notice shows its title', async () => {
  const installId = randomUUID();
  await server.control('moderator', { installId });
  await server.call(
    'POST',
    '/announcements',
    { title: 'No buses on Holi', body: 'None.' },
    installId
  );
  await phone.launch();
  await screen.findByRole('heading', { name: 'No buses yet' });
  await tap('No buses on Holi');
  await screen.findByTestId('notice');
  await tap('Back');
  expect(screen.queryByText('No buses on Holi')).toBeNull();
});

test('a row gives each time once, and tells a late, an unverified and an untimed bus', async () => {
  await server.seed(
    ...daily('Dumka', 'Deoghar', ['06:43', '08:36', '08:36', '10:00']),
    bus('Godda 00:40 > Pakur 02:00', { ...UNVERIFIED, daysOfService: 4 }),
    bus('Ranchi 08:30 > Mandar ? > Kuru 10:15')
  );
  await visit('Mandar', 'Kuru');
  await visit('Godda', 'Pakur');
  await visit('Dumka', 'Deoghar');
  await expectSpoken('recent-search', [
    'Dumka to Deoghar, 8:36 AM, Verified, then 10:00 AM, 6:43 AM was due 7 minutes ago, and may be late.',
    'Godda to Pakur, Next Wednesday, 12:40 AM, Unverified.',
    'Mandar to Kuru, Between 8:30 and 10:15 AM, Verified, Last listed.',
  ]);
});

test('a pull checks Home now, and so does a tap on the offline tag', async () => {
  await server.seed(...daily('Dumka', 'Deoghar', ['09:00']));
  await visit('Dumka', 'Deoghar');
  await server.seed(...daily('Dumka', 'Deoghar', ['08:00']));
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await waitFor(() => expect(spoken('recent-search')[0]).toContain('Deoghar, 8:00 AM'));

  await server.fail({ kind: 'html' });
  phone.setClock('2027-03-17 07:00');
  await phone.restart();
  await screen.findByText('Offline – cached data · saved 2 months ago');
  await server.mend();
  await tap(/^Offline/);
  await waitFor(() => expect(screen.queryByText(OFFLINE_TAG)).not.toBeOnTheScreen());
});

test('a board comes back with its stand, for the present moment and for any town', async () => {
  await server.seed(
    bus('Tower Chowk, Dumka 07:00 > Deoghar 10:00'),
    bus('Bus Stand, Dumka 08:00 > Jama 08:30'),
    bus('Bus Stand, Dumka 09:00 > Deoghar 11:00')
  );
  await open('/city/Dumka?to=Deoghar&after=17:00');
  await tap(/^Stand/);
  await tap(/^Bus Stand/);
  await phone.restart();
  await expectSpoken('recent-search', [
    'All buses from Dumka, 8:00 AM, Verified, from Bus Stand, to Jama.',
  ]);

  await tap(/^All buses from Dumka/);
  await expectSpoken('departure-row', [/^9:00 AM to Deoghar/, /^8:00 AM to Jama/]);
});

test('searches with the same name are told apart, on Results and on Home', async () => {
  const between = (state) => ({
    ...bus('Aurangabad 07:00 > Jalna 09:00').body,
    stops: ['Aurangabad', 'Patna'].map((name, index) => ({
      place: { name, city: name, state: index ? 'Bihar' : state },
      time: `0${index + 7}:00`,
    })),
  });
  await server.seed({ body: between('Bihar') }, { body: between('Maharashtra') });
  const [id] = await server.seed(bus('Dumka 07:00 > Jama 07:30'));
  const { route } = await server.call('GET', `/routes/${id}`);
  await visit('Dumka', 'Jama');
  await visit(route.stops[0].placeId, 'Jama');
  await visit('Aurangabad&fromState=Bihar', 'Patna');
  await open('/results?from=Aurangabad&fromState=Maharashtra&to=Patna');
  await screen.findByText('Aurangabad (Maharashtra) → Patna');
  await tap('Back');
  expect(titles('recent-search')).toEqual([
    'Aurangabad (Maharashtra) to Patna',
    'Aurangabad (Bihar) to Patna',
    'Dumka stop to Jama',
    'Dumka to Jama',
  ]);
});

test('a corrected spelling replaces the mistake, in the form and on the list', async () => {
  await server.seed(...daily('Dumka', 'Deoghar', ['09:00']));
  await phone.launch();
  await search('Dumka', 'Deoghan');
  await tap(/^Dumka to Deoghar/);
  await screen.findByTestId('next-bus');
  await tap('Back');
  expect(titles('recent-search')).toEqual(['Dumka to Deoghar']);
  expect(screen.getByRole('button', { name: 'To (optional): Deoghar' })).toBeTruthy();
});

test('a first launch offers the busiest cities, and so does an empty picker', async () => {
  await server.seed(
    ...daily('Dumka', 'Deoghar', ['09:00']),
    ...daily('Ranchi', 'Gumla', ['08:00', '10:00'])
  );
  const cities = ['Ranchi, Jharkhand, 2 buses.', 'Dumka, Jharkhand, 1 bus.'];
  await phone.launch();
  await expectSpoken('suggestion', cities);
  await tap(/^From/);
  await screen.findByText('Busiest cities');
  await expectSpoken('suggestion', cities);
  await type('From', 'x');
  await tap('Back');
  await tap(/^Ranchi/);
  await screen.findByText('Buses from Ranchi');
});

test('one tap turns Home to Hindi, which is remembered', async () => {
  await server.seed(...daily('Dumka', 'Basukinath', ['07:08', '17:30']));
  await visit('Dumka', 'Basukinath');
  await tap('Change the language to हिंदी');
  for (const words of ['दुमका → Basukinath', 'सुबह 7:08', '18 मिनट में', /^फिर शाम 5:30/]) {
    await screen.findByText(words);
  }
  await phone.restart();
  await tap('भाषा बदलें: English');
  await screen.findByText('Dumka → Basukinath');
});
