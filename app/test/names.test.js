import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bus } from './support/buses';
import { phone, search, spoken, tap, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const city = (name) => ({ kind: 'city', name, city: name, state: 'Jharkhand' });

const merge = (from, to) => server.changeName({ from: city(from), to: city(to), isMerge: true });

const expectPointer = (words) =>
  waitFor(() => expect(spoken('other-spelling')).toEqual([expect.stringMatching(words)]));

const storedSearches = async () =>
  (await phone.stored('recentSearches')).map(({ from, to }) => `${from.name}>${to?.name}`);

describe('other spellings', () => {
  beforeEach(async () => {
    phone.setClock('2027-01-06 12:00');
    await server.seed(
      bus('Dumka 07:00 > Deoghar 09:30'),
      bus('Dumka 12:20 > देवघर 14:00'),
      bus('Dumka 15:00 > देवघर 17:00'),
      bus('Doomka 13:00 > Godda 15:00')
    );
  });

  test('are pointed to with their buses, offline too, and no bus is called the last', async () => {
    await phone.launch('/results?from=Dumka&to=Deoghar');
    await expectPointer(/Dumka to देवघर, 2 buses, next 12:20 PM/);
    expect(spoken('next-bus')[0]).not.toMatch(/No more|Last/);

    await phone.goOffline();
    await phone.restart('/results?from=Dumka&to=Deoghar');
    await expectPointer(/Dumka to देवघर, 2 buses, next 12:20 PM/);
    await tap(/another spelling/);
    await expectPointer(/Dumka to Deoghar, 1 bus, next tomorrow 7:00 AM/);
    expect(screen.queryByText(/Last listed bus/)).not.toBeOnTheScreen();
  });

  test('take the place of "No buses found"', async () => {
    await phone.launch('/results?from=Dumka&to=Godda');
    await expectPointer(/Doomka to Godda, 1 bus, next 1:00 PM/);
    expect(screen.queryByText('No buses found')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add this route' })).toBeTruthy();
  });

  test('are saved with a board, and found in it for a search that was never made online', async () => {
    await phone.launch('/city/Dumka');
    await expectPointer(/Doomka, 1 bus, next 1:00 PM/);
    await phone.goOffline();
    await phone.restart('/results?from=Dumka&to=Deoghar');
    await expectPointer(/Dumka to देवघर, 2 buses/);
    await phone.restart('/results?from=Dumka&to=Godda');
    await expectPointer(/Doomka to Godda, 1 bus/);
  });

  test('show on Home, offline too, in place of a claim that there is no bus', async () => {
    await phone.launch('/results?from=Dumka&to=Godda');
    await expectPointer(/Doomka to Godda, 1 bus/);
    await phone.goOffline();
    await phone.restart();
    await screen.findByTestId('recent-search');
    expect(spoken('recent-search')[0]).toMatch(/Doomka to Godda, 1 bus, next 1:00 PM/);
    expect(spoken('recent-search')[0]).not.toMatch(/No buses/);
  });

  test('give way to the buses themselves after a merge, which recent searches follow', async () => {
    await phone.launch('/results?from=Dumka&to=देवघर');
    await expectPointer(/Dumka to Deoghar, 1 bus/);
    await merge('देवघर', 'Deoghar');

    await phone.restart();
    await waitFor(async () => expect(await storedSearches()).toEqual(['Dumka>Deoghar']));
    await phone.goOffline();
    await phone.restart('/results?from=Dumka&to=Deoghar');
    await waitFor(() => expect(spoken('departure-row')).toHaveLength(3));
    expect(spoken('other-spelling')).toEqual([]);
  });

  test('keep their buses in a saved search that has not heard of the merge', async () => {
    await phone.launch('/results?from=Dumka&to=देवघर');
    await screen.findByTestId('next-bus');
    await merge('देवघर', 'Deoghar');
    await server.fail({ kind: 'dropRequest', path: encodeURIComponent('देवघर') });
    await phone.restart('/results?from=Dumka&to=Deoghar');
    await waitFor(() => expect(spoken('departure-row')).toHaveLength(3));

    await phone.goOffline();
    await phone.restart('/results?from=Dumka&to=देवघर');
    await waitFor(() => expect(spoken('departure-row')).toHaveLength(2));
  });

  test('are gone from a pinned search after a merge', async () => {
    await phone.launch('/results?from=Doomka&to=Godda');
    await screen.findByTestId('next-bus');
    await tap(/^Pin/);
    await merge('Doomka', 'Dumka');
    await phone.restart();
    await waitFor(() => expect(spoken('pinned-search')[0]).toMatch(/^Dumka to Godda.*1:00 PM/));
    await waitFor(async () => expect(await storedSearches()).toEqual(['Dumka>Godda']));
  });
});

test('a picked town with no buses is not taken for a stop of its name', async () => {
  await server.seed(bus('Kadma, Jamshedpur 07:00 > Ranchi 10:00'));
  await phone.launch('/results?from=Kadma&fromState=Jharkhand&to=Ranchi');
  await screen.findByTestId('next-bus');

  await phone.restart('/pick/from');
  await type('From', 'kadma');
  await tap(/^Kadma, Jharkhand, no buses yet/);
  await tap(/^To\b.*:/);
  await type('To', 'ranchi');
  await tap(/^Ranchi, Jharkhand/);
  await tap('Search');
  await screen.findByText('No buses found');
  await tap('Add this route');
  expect(await screen.findByRole('button', { name: /Stop 1.*Kadma/ })).toBeTruthy();
  expect(screen.queryByText(/Jamshedpur/)).not.toBeOnTheScreen();
});

test('a likely place stays above a distant town that has the very name typed, and no buses', async () => {
  await server.seed(bus('Ranchi 07:00 > Dumka 13:00'));
  await phone.launch('/pick/from');
  await type('From', 'ran');
  await screen.findByRole('button', { name: /^Ran, Gujarat/ });
  expect(spoken('suggestion')[0]).toMatch(/^Ranchi/);
});

test('a misspelling is offered each search once, and the one that sounds the same with its buses', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30 > Bus Stand, Deoghar 09:40'));
  await phone.launch('/results?from=Dumka&to=Devghar');
  await screen.findByRole('button', { name: /^Dumka to Bus Stand, Deoghar/ });
  expect(screen.getAllByRole('button', { name: /^Dumka to Deoghar/ })).toHaveLength(1);
  await tap(/^Dumka to Deoghar, Jharkhand, 1 bus, next 7:00\sAM/);
  await screen.findByTestId('next-bus');
  await waitFor(async () => expect(await storedSearches()).toEqual(['Dumka>Deoghar']));
});

test('nothing is suggested in place of a search that failed', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await server.fail({ kind: 'status', status: 500, path: '/routes' });
  await phone.launch();
  await search('Dumka', 'Deoghr');
  await screen.findByText('Nothing is saved for this search');
  await server.log();
  expect(screen.queryByText('Did you mean…')).not.toBeOnTheScreen();
});

describe("the moderator's screen for names", () => {
  const pick = async (button, field, name) => {
    await tap(button);
    fireEvent.changeText(await screen.findByPlaceholderText(`${field}: a town or stop`), name);
    await tap(new RegExp(`^${name}, Jharkhand, \\d`));
  };
  const cityOfBoard = async (name) =>
    (await server.call('GET', `/cities/${name}/departures`)).from.name;

  beforeEach(async () => {
    await server.seed(
      bus('Dumka 07:00 > Godda 09:00'),
      bus('Doomka 08:00 > Goda 10:00 > Godda 10:10'),
      bus('Doomka 09:00 > Pakur 11:00')
    );
    await phone.launch();
    await server.control('moderator', { installId: (await phone.stored('install')).installId });
    await phone.restart('/moderator');
    await tap('Rename or merge a place');
  });

  test('says how many buses a merge moves, and merges only when told to', async () => {
    await pick(/^Place or city:/, 'Place or city', 'Doomka');
    await pick('Merge into…', 'Merge into', 'Dumka');
    await screen.findByText("This moves 2 buses. It can't be undone.");
    expect(await cityOfBoard('Doomka')).toBe('Doomka');
    await tap('Merge');
    await screen.findByText('Merged');
    expect(await cityOfBoard('Doomka')).toBe('Dumka');
  });

  test('shows the route that a merge would give one stop twice', async () => {
    await pick(/^Place or city:/, 'Place or city', 'Goda');
    await type('New name', 'godda');
    await tap('Rename…');
    await screen.findByText("These can't be merged");
    await tap('See route 1');
    await screen.findByText(/10:10/);
  });

  test('keeps the new name when the reply is lost, so that it can be sent again', async () => {
    await pick(/^Place or city:/, 'Place or city', 'Doomka');
    await type('New name', 'Santhal Nagar');
    await tap('Rename…');
    await screen.findByText('2 buses call there.');
    await server.fail({ kind: 'dropReply', path: '/moderation/names' });
    await tap('Rename');
    await screen.findByText(/may have been made/);
    await server.mend();
    await tap('Rename…');
    await tap('Rename');
    await screen.findByText('Renamed');
    expect(await cityOfBoard('Doomka')).toBe('Santhal Nagar');
  });
});
