import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bus } from './support/buses';
import { becomeModerator } from './support/moderate';
import {
  expectSpoken,
  phone,
  search,
  spoken,
  tap,
  type,
  withPhoneAndServer,
} from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const storedSearches = async () =>
  (await phone.stored('recentSearches')).map(({ from, to }) => `${from.name}>${to?.name}`);

describe('the spellings of one town', () => {
  beforeEach(async () => {
    phone.setClock('2027-01-06 12:00');
    await server.seed(
      bus('Dumka 07:00 > Deoghar 09:30'),
      bus('Dumka 12:20 > Devghar 14:00'),
      bus('Dumka 15:00 > Deoghar 17:00')
    );
  });

  test('give one answer on the board, in Results and on Home, offline too', async () => {
    await phone.launch('/city/Dumka');
    await expectSpoken('destination-group', [/^Deoghar, 12:20 PM.*3 buses/]);
    await phone.goOffline();
    await phone.restart('/results?from=Dumka&to=Devghar');
    await expectSpoken('next-bus', [/^Next bus, 12:20 PM.*Listed as Devghar/]);
    expect(spoken('departure-row')[0]).toMatch(/^3:00 PM to Deoghar, Last listed/);
    await tap('Back');
    await expectSpoken('recent-search', [/^Dumka to Deoghar, 12:20 PM/, /12:20 PM/]);
  });

  test('are offered once by the picker, with all their buses', async () => {
    await phone.launch('/pick/to');
    await type('To', 'devghar');
    await screen.findByRole('button', { name: /^Deoghar.*3 buses/ });
    expect(screen.queryByRole('button', { name: /^Devghar/ })).toBeNull();
  });

  test("include the app's own Hindi", async () => {
    await phone.launch();
    await search('दुमका', 'देवघर');
    await screen.findByText('3 buses');
    await phone.restart('/city/दुमका');
    expect(await screen.findByTestId('destination-group')).toBeTruthy();
  });

  test('include a name that only sounds so, and the title says as much', async () => {
    await phone.launch('/results?from=Doomka&to=Deoghar');
    await screen.findByText('3 buses · for “Doomka”');
    expect(screen.getByText('Dumka → Deoghar')).toBeTruthy();
  });

  test.each([
    ['Same town', 'Merge', 3],
    ['Different towns', 'Part them', 2],
  ])('are shown to a moderator, who can say "%s"', async (verdict, confirmation, buses) => {
    await phone.launch();
    await becomeModerator('/names');
    await screen.findByText('Deoghar (2 buses) · Devghar (1 bus)');
    await tap(verdict);
    await tap(confirmation);
    await waitFor(() => expect(screen.queryByTestId('pair')).not.toBeOnTheScreen());
    const { routes } = await server.call('GET', '/routes?from=Dumka&to=Deoghar&spellings=true');
    expect(routes).toHaveLength(buses);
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

test('a misspelling is offered each search once', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30 > Bus Stand, Deoghar 09:40'));
  await phone.launch('/results?from=Dumka&to=Deoghan');
  await screen.findByRole('button', { name: /^Dumka to Bus Stand, Deoghar/ });
  expect(screen.getAllByRole('button', { name: /^Dumka to Deoghar/ })).toHaveLength(1);
  await tap(/^Dumka to Deoghar, Jharkhand/);
  await screen.findByTestId('next-bus');
  await waitFor(async () => expect(await storedSearches()).toEqual(['Dumka>Deoghar']));
});

test('nothing is suggested in place of a search that failed', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await server.fail({ kind: 'status', status: 500, path: '/routes' });
  await phone.launch();
  await search('Dumka', 'Deoghan');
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
      bus('Dumkapur 08:00 > Godhar 10:00 > Godda 10:10'),
      bus('Dumkapur 09:00 > Pakur 11:00')
    );
    await phone.launch();
    await server.control('moderator', { installId: (await phone.stored('install')).installId });
    await phone.restart('/moderator');
    await tap("Moderator's tools");
    await tap('Rename or merge a place');
  });

  test('says how many buses a merge moves, and merges only when told to', async () => {
    await pick(/^Place or city:/, 'Place or city', 'Dumkapur');
    await pick('Merge into…', 'Merge into', 'Dumka');
    await screen.findByText("This moves 2 buses. It can't be undone.");
    expect(await cityOfBoard('Dumkapur')).toBe('Dumkapur');
    await tap('Merge');
    await screen.findByText('Merged');
    expect(await cityOfBoard('Dumkapur')).toBe('Dumka');
  });

  test('shows the route that a merge would give one stop twice', async () => {
    await pick(/^Place or city:/, 'Place or city', 'Godhar');
    await type('New name', 'godda');
    await tap('Rename…');
    await screen.findByText("These can't be merged");
    await tap('See route 1');
    await screen.findByText(/10:10/);
  });

  test('keeps the new name when the reply is lost, so that it can be sent again', async () => {
    await pick(/^Place or city:/, 'Place or city', 'Dumkapur');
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
    expect(await cityOfBoard('Dumkapur')).toBe('Santhal Nagar');
  });
});
