import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { bus, manyBuses, MONDAYS, UNVERIFIED } from './support/buses';
import {
  comeBackAt,
  expectSpoken,
  firstWords,
  phone,
  spoken,
  tap,
  times,
  type,
  withPhoneAndServer,
} from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const TO_DEOGHAR = bus('Dumka 07:00 > Basukinath 07:50 > Deoghar 09:30');
const TO_RANCHI = bus('Dumka 08:00 > Jamtara 10:00 > Ranchi 15:00', UNVERIFIED);
/** Enough buses that the board's towns start closed. */
const TO_SAHIBGANJ = manyBuses(24, 'Dumka', 'Sahibganj');

const openBoard = async (link = 'Dumka') => {
  await phone.restart(`/city/${link}`);
  await screen.findByRole('button', { name: 'By town' });
};

const towns = () => firstWords('destination-group');

const headings = () =>
  screen.getAllByRole('heading').map(({ props }) => props.children.replaceAll('\u00a0', ' '));

describe('a board with no buses leads to adding one', () => {
  test('and says so if buses only arrive there', async () => {
    await server.seed(TO_DEOGHAR);
    await phone.launch('/city/Deoghar');
    await screen.findByText('Buses arrive at Deoghar, but none is listed leaving it.');
    await tap('Add this route');
    await screen.findByLabelText(/^Stop 1.*Deoghar/);

    await phone.restart('/browse');
    await waitFor(() => expect(firstWords('suggestion')).toEqual(['Basukinath', 'Dumka']));
  });

  test('and claims no arrivals if there are none', async () => {
    await phone.launch('/city/Pakur?state=Jharkhand&kind=city');
    await screen.findByText(/^None is listed leaving/);
    expect(screen.getByRole('button', { name: 'Add this route' })).toBeTruthy();
  });
});

describe('towns', () => {
  test('destinations come first, by the buses that end there, and count those that pass through', async () => {
    await server.seed(
      ...TO_SAHIBGANJ,
      TO_DEOGHAR,
      TO_RANCHI,
      bus('Dumka 10:00 > Basukinath 10:50'),
      bus('Dumka 09:00 > Basukinath 09:50 > Deoghar 11:30')
    );
    await openBoard();
    expect(towns()).toEqual(['Sahibganj', 'Deoghar', 'Basukinath', 'Ranchi', 'Jamtara']);
    expect(headings()).toContain('On the way');
    expect(spoken('destination-group')[2]).toBe(
      'Basukinath, 7:00 AM, in 10 minutes, Verified, 3 buses, then 9:00 AM, 10:00 AM.'
    );
    expect(screen.getAllByText('Unverified')).toHaveLength(2);
    expect(times()).toEqual([]);
  });

  test('one opens in place, stays open through a visit and a tick, and leads to its search', async () => {
    await server.seed(
      ...TO_SAHIBGANJ,
      ...['06', '09', '10'].map((hour) => bus(`Dumka ${hour}:00 > Deoghar 13:00`)),
      bus('Dumka 08:00 > Deoghar 13:00', UNVERIFIED)
    );
    await openBoard();
    await tap(/^Deoghar/);
    expect(times()).toEqual(['9:00 AM', '10:00 AM', '8:00 AM']);
    await tap(/^9:00\sAM to Deoghar/);
    await screen.findByLabelText(/Dumka.*Board here/);
    await phone.pressBack();

    await comeBackAt('09:30');
    expect(times()).toEqual(['10:00 AM']);
    await tap('3 earlier today');
    expect(times()).toEqual(['10:00 AM', '6:00 AM', '9:00 AM', '8:00 AM']);
    await tap('Open as a search');
    await expectSpoken('next-bus', [/^Next bus, Last listed, 10:00 AM/]);
  });

  test('"Going to" narrows in either script, finds stops, and opens the very name', async () => {
    await server.seed(TO_RANCHI, TO_DEOGHAR, bus('Dumka 09:00 > Kargil Chowk, Godda 11:00'));
    await openBoard();
    await type('Going to', 'बासुकी');
    await expectSpoken('destination-group', [/^Basukinath/]);
    expect(times()).toEqual([]);
    await type('Going to', 'karg');
    await expectSpoken('destination-group', [/^Kargil Chowk, Godda/]);
    await type('Going to', ' JAMTARA');
    await expectSpoken('departure-row', [/^8:00 AM to Ranchi.*arrives 10:00 AM/]);
    await tap('Clear text');
    await waitFor(() => expect(towns().slice(0, 3)).toEqual(['Deoghar', 'Godda', 'Ranchi']));
  });

  test('a town with no buses is never taken for one that is only like it, and its bus can be added', async () => {
    await server.seed(bus('Dumka 07:00 > Kottayi 09:00'));
    await openBoard('Dumka?to=Kottayam');
    await screen.findByText('No buses listed to “Kottayam”');
    expect(headings()).toContain('Did you mean…');
    expect([towns(), times()]).toEqual([['Kottayi'], []]);
    await tap('Add this route');
    await screen.findByLabelText(/^Stop 2: Kottayam/);
  });

  test('trips within the city come last, and a bus that has left one stand names the next', async () => {
    await server.seed(
      bus('Khadgarha, Ranchi 09:00 > Dhurwa, Ranchi 09:40'),
      bus('Khadgarha, Ranchi 20:50 > Booty More, Ranchi 21:10 > Ramgarh 22:00')
    );
    phone.setClock('2027-01-06 21:00');
    await openBoard('Ranchi');
    expect(towns()).toEqual(['Ramgarh', 'Dhurwa']);
    expect(headings()).toContain('Within Ranchi');
    expect(spoken('destination-group')[0]).toMatch(/9:10 PM, in 10 minutes.*from Booty More/);
    expect(spoken('departure-row')[0]).toMatch(/^9:10 PM.*from Booty More, Last listed/);
  });

  test("another day's time has its day, and last night's bus may still reach an untimed stand", async () => {
    await server.seed(bus('Ranchi 22:00 > Jama ? > Dumka 05:00+1', MONDAYS));
    await openBoard('Jama');
    expect(spoken('destination-group')[0]).toMatch(/^Dumka, Monday, Between 10:00 PM and 5:00 AM/);
    await tap(/^Time: /);
    await tap('Tuesday');
    await tap(/^1\sAM/);
    await expectSpoken('departure-row', [/^Between 10:00 PM and 5:00 AM/]);
  });
});

test('By time names a bus that was just due and, after the last bus, the next', async () => {
  await server.seed(TO_RANCHI, TO_DEOGHAR, bus('Dumka 08:45 > Deoghar 11:00'));
  await openBoard();
  await tap('By time');
  expect(times()).toEqual(['7:00 AM', '8:00 AM', '8:45 AM']);
  await comeBackAt('07:30');
  expect(times()).toEqual(['8:00 AM', '8:45 AM', '7:00 AM']);

  await comeBackAt('08:50');
  expect(screen.getByText('8:45 AM to Deoghar was due 5 min ago, and may be late')).toBeTruthy();
  expect(screen.queryByText(/No more buses listed today/)).toBeNull();
  await comeBackAt('22:00');
  expect(screen.getByText('No more buses listed today · Next bus: tomorrow 7:00 AM')).toBeTruthy();
});

test('a city too large to store opens on its stands, and the chosen one works offline', async () => {
  await server.seed(
    bus('Kaloor, Kochi 07:00 > Edappally, Kochi 07:20 > Aluva, Kochi 08:00'),
    bus('Kaloor, Kochi 07:30 > Aluva, Kochi 08:30')
  );
  const tinyPhone = axios.interceptors.request.use((request) =>
    request.params?.maxBytes ? { ...request, params: { ...request.params, maxBytes: 1 } } : request
  );
  await phone.launch('/city/Kochi');
  await screen.findByRole('button', { name: /^All stands, 2 buses, 1 MB/ });
  await tap('Edappally, 1 bus.');
  await expectSpoken('destination-group', [/^Aluva, 7:20 AM.*1 bus/]);

  await phone.goOffline();
  await phone.restart();
  await tap(/^All buses from Kochi, 7:20.AM.*from Edappally/);
  await expectSpoken('destination-group', [/^Aluva, 7:20 AM, in 30 minutes/]);

  await phone.goOnline();
  await tap(/^Stand: /);
  await tap(/^All stands/);
  await expectSpoken('destination-group', [/^Aluva, 7:00 AM.*2 buses, from Kaloor/]);
  axios.interceptors.request.eject(tinyPhone);
});

describe('filters', () => {
  const RANCHI = [
    bus('Khadgarha, Ranchi 06:40 > Booty More, Ranchi 07:00 > Ramgarh 08:00'),
    bus('Booty More, Ranchi 18:00 > Ramgarh 19:00', MONDAYS),
    bus('Booty More, Ranchi 17:30 > Ramgarh 18:30 > Barhi 20:00'),
    bus('Booty More, Ranchi 17:45 > Bero 19:00'),
    bus('ITI, Ranchi 18:00 > Gumla 20:00'),
  ];
  const chooseStand = async (name) => {
    await tap(/^Stand: /);
    await tap(name);
  };

  test('stand, day, hour and town combine, and each bus is listed once', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi?view=time');
    expect(times()).toHaveLength(5);
    await chooseStand(/^Booty More, 4 buses/);
    await screen.findByText('4 buses · Booty More');
    await tap(/^Time: /);
    await tap('Friday');
    await tap(/^5\sPM$/);
    expect(times()).toEqual(['5:30 PM', '5:45 PM', '7:00 AM', '6:00 PM']);
    await type('Going to', 'b');
    await waitFor(() => expect(times()).toEqual(['5:30 PM', '5:45 PM']));
    await type('Going to', 'ramgarh');
    await waitFor(() => expect(times()).toEqual(['5:30 PM', '7:00 AM', '6:00 PM']));
  });

  test('the view and the stand are remembered for each city', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi');
    await tap('By time');
    await chooseStand(/^ITI, 1 bus/);
    await openBoard('Ramgarh');
    expect(screen.getByRole('button', { name: 'By town', selected: true })).toBeTruthy();
    await openBoard('Ranchi');
    expect(screen.getByRole('button', { name: 'By time', selected: true })).toBeTruthy();
    expect(times()).toEqual(['6:00 PM']);

    await chooseStand(/^All stands/);
    await openBoard('Ranchi');
    expect(times()).toHaveLength(5);
  });

  test('a stand keeps its name when its only bus is hidden', async () => {
    const ids = await server.seed(...RANCHI);
    await openBoard('Ranchi');
    await chooseStand(/^ITI, 1 bus/);
    await server.hide(ids.at(-1));
    await openBoard('Ranchi');
    await screen.findByText('No buses listed from this stand');
    expect(screen.getByRole('button', { name: 'Stand: ITI' })).toBeTruthy();
    await tap('Choose another stand');
    await tap(/^All stands/);
    await screen.findByText('4 buses');
  });

  test('a link with nonsense in it still opens the board', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi?view=x&after=25:99&day=soon&stand=nowhere&to=%3F');
    await tap('Clear text');
    await waitFor(() => expect(towns()[0]).toBe('Ramgarh'));
  });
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
  expect(spoken('next-bus')[0]).toContain('Last listed');
  await phone.restart('/results?from=Dumka&to=Pakur');
  await screen.findByText('No buses found');
});

test('a large board shows its next buses first, and a part of it never passes for the whole', async () => {
  await server.seed(...manyBuses(400, 'Dumka', 'Deoghar'));
  await server.fail({ kind: 'hold', path: 'cursor=' });
  await openBoard();
  expect(screen.getByText(/^\d+ of 400 buses so far/)).toBeTruthy();
  expect(spoken('destination-group')[0]).toMatch(/^Deoghar, 6:50 AM, Verified, \d+ buses so far/);

  await phone.goOffline();
  await openBoard();
  await screen.findByText(/^Offline.* \d+ of 400 buses/);
  expect(spoken('destination-group')[0]).toContain('so far');

  await phone.goOnline();
  await screen.findByText('400 buses');
  expect(spoken('destination-group')[0]).toContain('Leaving now');
});

describe('the city picker', () => {
  test('lists saved boards first, then the busiest', async () => {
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

  test('offline, says which cities are saved whole, and which have only some buses', async () => {
    await server.seed(TO_DEOGHAR, TO_RANCHI);
    await openBoard('Jamtara');
    await phone.restart('/results?from=Dumka&to=Deoghar');
    await screen.findByTestId('next-bus');
    await phone.goOffline();
    await phone.restart('/browse');
    expect(spoken('suggestion')).toEqual([
      'Jamtara, Jharkhand, 1 bus, saved.',
      'Dumka, Jharkhand, partly saved.',
    ]);
    await tap(/^Dumka/);
    await screen.findByText(/There may be more buses/);
    expect(towns().slice(0, 2)).toEqual(['Deoghar', 'Ranchi']);
  });

  test('offline with nothing saved, offers a city that opens when the signal returns', async () => {
    await server.seed(TO_DEOGHAR);
    await phone.goOffline();
    await phone.launch('/browse');
    await screen.findByText(/^Offline, and no city is saved yet/);
    await tap(/^Dumka/);
    await screen.findByText('Nothing is saved for this search');
    await phone.goOnline();
    await screen.findByTestId('departure-row');
  });
});
