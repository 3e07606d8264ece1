import { screen, waitFor } from '@testing-library/react-native';

import { bus, manyBuses, MONDAYS, UNVERIFIED } from './support/buses';
import { phone, search, spoken, tap, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const TO_DEOGHAR = bus('Dumka 07:00 > Basukinath 07:50 > Deoghar 09:30');
const TO_RANCHI = bus('Dumka 08:00 > Jamtara 10:00 > Ranchi 15:00', UNVERIFIED);

const openBoard = async (city = 'Dumka') => {
  await phone.restart(`/city/${city}`);
  await screen.findAllByTestId('departure-row');
};

const destinations = () => spoken('destination-group').map((label) => label.match(/^To (\w+)/)[1]);
const times = () => spoken('departure-row').map((label) => label.match(/^\S+ .M/)[0]);

test.each(['00:00', '07:30', '23:59'])(
  'Acceptance 10: From alone lists both routes of a city by destination, at %s',
  async (time) => {
    await server.seed(TO_RANCHI, TO_DEOGHAR);
    phone.setClock(`2027-01-06 ${time}`);
    await phone.launch();
    await search('Dumka');
    await screen.findByText('2 buses · 2 destinations');
    expect(destinations()).toEqual(['Deoghar', 'Ranchi']);
    expect(times()).toEqual(['7:00 AM', '8:00 AM']);
  }
);

test('a city where buses only arrive has none, and offers to add one', async () => {
  await server.seed(TO_DEOGHAR);
  await phone.launch('/city/Deoghar');
  await screen.findByText('No buses found');
  expect(screen.getByRole('button', { name: 'Add this route' })).toBeTruthy();
});

test('"Going to" keeps only that town, also one on the way, and clears in one tap', async () => {
  await server.seed(TO_RANCHI, TO_DEOGHAR);
  await openBoard();
  await tap('Going to…');
  await type('Going to', 'ran');
  expect(destinations()).toEqual(['Ranchi']);
  expect(screen.getByText('1 of 2 buses to Ranchi')).toBeTruthy();

  await type('Going to', 'बासुकी');
  expect(spoken('departure-row')).toEqual([expect.stringContaining('Basukinath at 7:50 AM')]);

  await phone.pressBack();
  expect(screen.queryByLabelText('Going to')).toBeNull();
  await tap('Clear filters');
  expect(destinations()).toEqual(['Deoghar', 'Ranchi']);
});

test('stand and day combine, and a bus that calls at two stands is one row', async () => {
  await server.seed(
    bus('Khadgarha, Ranchi 06:40 > Booty More, Ranchi 07:00 > Ramgarh 08:00'),
    bus('Booty More, Ranchi 09:00 > Ramgarh 10:00', MONDAYS),
    bus('ITI, Ranchi 10:00 > Gumla 12:00')
  );
  await openBoard('Ranchi');
  expect(spoken('departure-row')[1]).toMatch(/^7:00 AM to Ramgarh, in 10 minutes.*from Booty More/);
  expect(times()).toHaveLength(3);

  await tap(/^Stand/);
  await tap(/^Booty More/);
  await screen.findByText('2 of 3 buses');
  await tap(/^Day/);
  await tap('Friday');
  await screen.findByText('1 of 3 buses');
  expect(times()).toEqual(['7:00 AM']);

  await tap(/^To Ramgarh/);
  await screen.findByText('Booty More, Ranchi → Ramgarh');
  expect(screen.getByRole('button', { name: 'Friday', selected: true })).toBeTruthy();
});

test('a group shows three rows, opens to all, and stays open through a visit and a tick', async () => {
  await server.seed(
    ...['06', '08', '09', '10', '11'].map((hour) => bus(`Dumka ${hour}:00 > Deoghar 13:00`))
  );
  await openBoard();
  expect(spoken('destination-group')).toEqual([
    'To Deoghar, Next: 8:00 AM, 5 buses, first 6:00 AM, last 11:00 AM.',
  ]);
  expect(times()).toEqual(['8:00 AM', '9:00 AM', '10:00 AM']);

  await tap('Show all 5 to Deoghar');
  await tap(/^11:00 AM to Deoghar.*arrives/);
  await screen.findByLabelText(/Dumka, Board here/);
  await phone.pressBack();
  phone.setClock('2027-01-06 08:01');
  await phone.returnToApp();
  expect(times()).toEqual(['9:00 AM', '10:00 AM', '11:00 AM', '6:00 AM', '8:00 AM']);

  await tap(/^To Deoghar/);
  expect(await screen.findByTestId('next-bus')).toBeTruthy();
});

test("the list by time mixes destinations, and after the last bus come tomorrow's first", async () => {
  await server.seed(TO_RANCHI, TO_DEOGHAR, bus('Dumka 09:00 > Deoghar 11:00'));
  await openBoard();
  await tap('See all by time');
  expect(times()).toEqual(['7:00 AM', '8:00 AM', '9:00 AM']);
  phone.setClock('2027-01-06 07:30');
  await phone.returnToApp();
  expect(spoken('departure-row')).toContainEqual(
    expect.stringMatching(/^7:00 AM to Deoghar, Tomorrow/)
  );

  await tap('Group by destination');
  phone.setClock('2027-01-06 22:00');
  await phone.returnToApp();
  expect(screen.getByText('No more buses today')).toBeTruthy();
  expect(spoken('leaving-soon')[0]).toBe('7:00 AM to Deoghar, Tomorrow, Verified.');
});

test('after one look, the board, its routes and any search from the city work offline', async () => {
  const [, toRanchi] = await server.seed(TO_DEOGHAR, TO_RANCHI);
  await openBoard();
  const online = spoken('departure-row');
  await phone.goOffline();

  await openBoard();
  expect(spoken('departure-row')).toEqual(online);
  expect(screen.getByText(/Offline – cached data/)).toBeTruthy();

  await phone.restart(`/bus/${toRanchi}`);
  await screen.findByText('Jamtara');

  await phone.restart('/results?from=dumka&to=jamtara');
  await screen.findByTestId('next-bus');
  expect(spoken('next-bus')[0]).toContain('Last bus');
  await phone.restart('/results?from=Dumka&to=Pakur');
  await screen.findByText('No buses found');
});

test('the city picker lists saved boards first, then the busiest', async () => {
  await server.seed(TO_DEOGHAR, TO_RANCHI);
  await openBoard('Jamtara');
  await phone.restart();
  await tap('Browse from city');
  await waitFor(() =>
    expect(spoken('suggestion')).toEqual([
      'Jamtara, Jharkhand, 1 bus, saved.',
      'Dumka, Jharkhand, 2 buses.',
      'Basukinath, Jharkhand, 1 bus.',
    ])
  );
  await tap(/^Dumka/);
  expect(await screen.findByText('Buses from Dumka')).toBeTruthy();
});

test('a large board shows its next buses first, and a part of it never passes for the whole', async () => {
  await server.seed(...manyBuses(400, 'Dumka', 'Deoghar'));
  await server.fail({ kind: 'hold', path: 'part=' });
  await openBoard();
  expect(screen.getByText(/Loading the rest: \d+ of 400 buses/)).toBeTruthy();
  expect(spoken('leaving-soon')[0]).toMatch(/^6:50 AM to Deoghar, Leaving now/);

  await phone.goOffline();
  await openBoard();
  await screen.findByText(/Only part of this board is saved: \d+ of 400 buses/);
  expect(spoken('destination-group')[0]).not.toContain('last');

  await phone.goOnline();
  await screen.findByText('400 buses · 1 destination');
});
