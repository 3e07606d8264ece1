import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Modal } from 'react-native';

import {
  choose,
  fillRoute,
  myContributions,
  myInstallId,
  pressBackInDialog,
  saveRoute,
  setTime,
  setTown,
  storedStops,
  turnSwitch,
  writesSeen,
} from './support/contribute';
import { disk } from './support/disk';
import { becomeModerator } from './support/moderate';
import { phone, search, spoken, tap, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { bus } from '../../rules/test/support/bus';

withPhoneAndServer();
afterEach(disk.free);

const TRIP = 'Dumka 07:00 > Deoghar 09:30';

const addMine = async (stops = TRIP) =>
  (await server.call('POST', '/routes', bus(stops).body, await myInstallId())).route.id;

test('stops can be moved and removed, and a place or the days cannot be wrong', async () => {
  await phone.launch('/add');
  await fillRoute('Dumka 07:00 > Deoghar 09:30 > Jama 08:00 > dumka 10:00');
  for (const day of screen.getAllByRole('checkbox')) fireEvent.press(day);
  await tap('Save route');
  await screen.findByText(/^This place is already a stop on this route.*as two trips/);
  expect(screen.getByText('Choose at least one day of the week.')).toBeOnTheScreen();

  await choose('checkbox', 'Monday');
  await tap('Remove stop 4');
  await tap('Move stop 3 up');
  await saveRoute();
  expect((await storedStops()).map((stop) => stop.split(' ')[0])).toEqual([
    'Dumka',
    'Jama',
    'Deoghar',
  ]);
});

test('a town gives its known stands, and a new place is asked for its city and state', async () => {
  await server.seed(bus('Private Stand, Deoghar 07:00 > Godda 09:00'));
  await phone.launch('/add?from=Deoghar&fromCity=Deoghar&fromState=Jharkhand&to=Block Mod');
  await tap('Name the stand in Deoghar');
  await tap(/^Private Stand/);

  await tap('Stop 2: Block Mod');
  await tap(/as a new place$/);
  await tap('Use this place');
  await screen.findByText('Say which of these it is.');
  await choose('radio', 'A stop in a city');
  await tap(/^City:/);
  await type('City', 'Chandan');
  await tap(/as typed$/);
  await tap('State: Choose the state');
  await choose('radio', 'Bihar');
  await tap('Use this place');
  await screen.findByLabelText('Stop 2: Block Mod, Chandan, Bihar');

  await setTime(1, '07:00');
  await setTime(2, '08:00');
  await saveRoute();
  expect(await storedStops()).toEqual([
    'Private Stand | Deoghar | Jharkhand | 07:00 | 0',
    'Block Mod | Chandan | Bihar | 08:00 | 0',
  ]);
});

test('Back closes the picker step by step, and then asks before a half-filled form is lost', async () => {
  await phone.launch('/add');
  await setTown(1, 'Dumka');
  await tap(/^Stop 2:/);
  fireEvent.changeText(await screen.findByPlaceholderText(/a town or stop/), 'Nonihat');
  await tap(/as a new place$/);
  await pressBackInDialog();
  await screen.findByDisplayValue('Nonihat');
  await pressBackInDialog();
  expect(screen.queryByDisplayValue('Nonihat')).not.toBeOnTheScreen();

  await phone.pressBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Stop 1: Dumka, Jharkhand')).toBeOnTheScreen();
  await tap('Back');
  await tap('Discard');
  await screen.findByText('Browse from city');
});

test('a refusal shows a toast and keeps the form, and a server error keeps the route for later', async () => {
  await phone.launch('/add');
  await fillRoute(TRIP, 'Maa Tara');
  await server.fail({ kind: 'status', status: 429, method: 'POST' });
  await tap('Save route');
  await screen.findByText(/^Your route was not accepted. You have reached today's limit/);
  await screen.findByText(/It is also kept in My contributions/);
  expect(screen.getByDisplayValue('Maa Tara')).toBeOnTheScreen();

  await server.fail({ kind: 'status', status: 500, method: 'POST' });
  await saveRoute();
  await screen.findByText(/^The server has a problem. Your route is saved on this phone/);
  expect(screen.getAllByText('Waiting to upload')[0]).toBeOnTheScreen();

  await server.mend();
  phone.setClock('2027-01-06 06:52');
  await phone.returnToApp();
  await screen.findByText('Unverified');
  expect((await myContributions()).routes).toMatchObject([{ operatorName: 'Maa Tara' }]);
});

test('a route that the phone cannot store is not called saved, and is not sent', async () => {
  await phone.launch('/add');
  await fillRoute(TRIP);
  disk.refuseEveryWrite();
  await tap('Save route');
  await screen.findAllByText(/storage is full, so nothing was saved/);
  expect(await writesSeen()).toEqual([]);

  disk.free();
  await saveRoute();
  expect(await writesSeen()).toEqual(['POST /routes 201']);
});

test("two routes past the day's limit are both kept, to be sent on another day", async () => {
  await phone.launch();
  for (let hour = 10; hour < 20; hour += 1) await addMine(`Dumka ${hour}:00 > Godda ?`);
  await phone.restart('/add');
  await fillRoute(TRIP);
  await tap('Save route');
  await screen.findByText(/It is also kept in My contributions/);
  await setTime(1, '8');
  await tap('Save route');
  await waitFor(async () => expect((await phone.stored('outbox'))[1]?.refusal).toBeDefined());

  await server.control('clock', { now: new Date().getTime() + 2 * 86_400_000 });
  await phone.restart('/contributions');
  for (const button of await screen.findAllByText('Send again')) fireEvent.press(button);
  await waitFor(async () => expect((await myContributions()).routes).toHaveLength(12));
});

const timesOnScreen = () =>
  screen.getAllByLabelText(/^Time at stop \d$/).map(({ props }) => props.value);

test("a link with a stop's right time moves the whole route, and its days across midnight", async () => {
  await phone.launch();
  const { body } = bus('Dumka 23:40 > Deoghar 01:00+1', { daysOfService: 1 });
  const { route } = await server.call('POST', '/routes', body, await myInstallId());
  await server.call('PUT', `/routes/${route.id}/vote`, { value: 1 });
  await phone.restart(`/add?edit=${route.id}&placeId=${route.stops[1].placeId}&time=01:30`);
  await tap('Save route');
  await tap('Save and clear');
  await screen.findByTestId('score');
  expect((await myContributions()).routes).toMatchObject([
    { daysOfService: 2, stops: [{ time: '00:10' }, { time: '01:30', dayOffset: 0 }] },
  ]);
});

test('a corrected copy offers to move later stops, and choosing a listed bus hides the wrong one', async () => {
  const ids = await server.seed(
    bus('Dumka 07:00 > Jama 07:30 > Deoghar 09:30'),
    bus('Dumka 07:20 > Deoghar ?')
  );
  await phone.launch();
  await becomeModerator(`/add?copy=${ids[0]}`);
  for (const text of ['', '7', '7.', '7.2', '7.20']) await setTime(1, text);
  await tap('Move the later stops with it');
  expect(timesOnScreen()).toEqual(['7.20', '07:50', '09:50']);
  await tap('Save route');
  await tap('Yes, vote for it');
  await screen.findByTestId('score');
  const { routes } = await server.call('GET', '/routes?from=Dumka&to=Deoghar');
  expect(routes.map(({ id }) => id)).toEqual([ids[1]]);
});

test('one question follows another in the same modal', async () => {
  await server.seed(bus(TRIP));
  await phone.launch('/add');
  await fillRoute('Dumka 07:00 > Deoghar 06:00');
  await turnSwitch('After midnight, at stop 2');
  await tap('Save route');
  await screen.findByText(/^Does it take 23 h/);
  const modal = screen.UNSAFE_getByType(Modal);
  await tap('Yes, it does');
  await screen.findByTestId('double');
  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

test('a refused delete says that the route stays, and a report on a deleted bus offers no Edit', async () => {
  await phone.launch();
  const [mine, author] = [await addMine(), randomUUID()];
  const { route } = await server.call('POST', '/routes', bus('Godda 07:00 > Pakur ?').body, author);
  await phone.restart(`/bus/${route.id}`);
  await tap('Report wrong info');
  await choose('radio', 'Duplicate');
  await server.call('DELETE', `/routes/${route.id}`, undefined, author);
  await tap('Send report');
  await screen.findAllByText(/no longer listed/);

  await phone.restart('/contributions');
  await tap('Delete');
  for (const value of [1, 1, 1]) await server.call('PUT', `/routes/${mine}/vote`, { value });
  await tap('Delete route');
  await screen.findByText('Not deleted');
  await screen.findByText('Verified');
  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
  await tap('Dismiss');
  await waitFor(async () =>
    expect(await phone.stored('outbox')).toMatchObject([{ kind: 'report' }])
  );
  expect(screen.getByTestId('route-row')).toBeOnTheScreen();
});

test('an edit warns that votes are cleared, and the open results follow it and a delete', async () => {
  await phone.launch();
  await server.call('PUT', `/routes/${await addMine()}/vote`, { value: 1 });
  await search('Dumka', 'Deoghar');
  fireEvent.press(await screen.findByTestId('next-bus'));
  await tap('Edit');
  await setTime(1, '07:15');
  await tap('Save route');
  await screen.findByText('Clear 1 vote?');
  await tap('Save and clear');
  expect(await screen.findByTestId('score')).toHaveTextContent('0');

  await tap('Back');
  expect(spoken('next-bus')).toEqual([expect.stringMatching(/7:15 AM/)]);
  fireEvent.press(screen.getByTestId('next-bus'));
  await tap('Delete');
  await tap('Delete route');
  await screen.findByText('Route deleted');
  await screen.findByText('No buses found');
  expect((await myContributions()).routes).toEqual([]);
});

test("a link to edit another rider's route opens no form", async () => {
  const [id] = await server.seed(bus(TRIP));
  await phone.launch(`/add?edit=${id}`);
  await screen.findByText("This is another rider's route");
  expect(screen.queryByText('Save route')).not.toBeOnTheScreen();
});

test('an edit made offline is kept with the reason if the route was verified meanwhile', async () => {
  await phone.launch();
  const id = await addMine();
  await phone.restart('/contributions');
  await tap('Edit');
  await phone.goOffline();
  await type(/^Operator/, 'Maa Tara');
  await saveRoute();
  await phone.quit();
  await server.mend();
  for (let voter = 0; voter < 3; voter += 1)
    await server.call('PUT', `/routes/${id}/vote`, { value: 1 });

  await phone.goOnline();
  await phone.launch('/contributions');
  await screen.findByText(/^A verified route can't be changed/);
  await screen.findByText('Verified');
  await tap('Edit');
  await screen.findByDisplayValue('Maa Tara');
  await tap('Back');
  await tap('Discard');
  await tap('Yes, discard');
  await waitFor(() => expect(screen.queryByText('Edit')).not.toBeOnTheScreen());
  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
});
