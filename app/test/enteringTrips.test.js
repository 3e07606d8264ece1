import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  choose,
  fillRoute,
  fromMenu,
  myContributions,
  myInstallId,
  saveRoute,
  setTime,
  setTown,
  turnSwitch,
  writesSeen,
} from './support/contribute';
import { phone, search, tap, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { bus } from '../../rules/test/support/bus';

withPhoneAndServer();

const RURAL_BUS = 'Dumka 07:00 > Jama ? > Deoghar 09:30';

/** This phone's routes on the server, newest first, written as `bus` takes them. */
const myTrips = async () => {
  const { routes, places } = await myContributions();
  const describe = ({ placeId, time, dayOffset, isUntimed }) => {
    const { name } = places.find(({ id }) => id === placeId);
    return `${name} ${isUntimed ? '?' : time + (dayOffset ? '+1' : '')}`;
  };
  return routes.map(({ stops }) => stops.map(describe).join(' > '));
};

const addMine = async (stops) =>
  (await server.call('POST', '/routes', bus(stops).body, await myInstallId())).route.id;

test('a blank time is an error until its stop is marked as untimed, and an edit shows no stand-in', async () => {
  await phone.launch('/add');
  await fillRoute('Dumka 07:00 > Deoghar ');
  expect(screen.queryByLabelText('Time not known, at stop 1')).not.toBeOnTheScreen();
  await tap('Save route');
  await screen.findByText('Not saved yet. Check stop 2.');
  await turnSwitch('Time not known, at stop 2');
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 07:00 > Deoghar ?']);

  await tap('Edit');
  await turnSwitch('Time not known, at stop 2');
  expect(screen.getByLabelText('Time at stop 2')).toHaveDisplayValue('');
});

test('a likely afternoon is offered, and a gap of over twelve hours is questioned', async () => {
  await phone.launch('/add');
  await fillRoute('Dumka 11:00 > Jama ? > Ranchi 5:00');
  await screen.findByText('Did you mean 5:00 PM?');
  await turnSwitch('After midnight, at stop 3');
  await tap('Save route');
  await screen.findByText('Does it take 18 h from Dumka to Ranchi?');
  await tap('Keep editing');
  expect(await writesSeen()).toEqual([]);

  await tap(/^Did you mean 5:00/);
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 11:00 > Jama ? > Ranchi 17:00']);
});

test('a stop that is moved up to before midnight is the one that is pointed at', async () => {
  await phone.launch('/add');
  await fillRoute('Dumka 22:00 > Ranchi 04:30');
  await turnSwitch('After midnight, at stop 2');
  await tap('Add a stop');
  await setTown(3, 'Jamtara');
  await setTime(3, '23:10');
  await tap('Move stop 3 up');
  await tap('Save route');
  await screen.findByText('Not saved yet. Check stop 2.');
  await turnSwitch('After midnight, at stop 2');
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 22:00 > Jamtara 23:10 > Ranchi 04:30+1']);
});

test.each(['online', 'offline'])(
  'a known town is offered before a new one is made, whose state is not assumed, %s',
  async (connection) => {
    await phone.launch('/add?from=Gaya&fromCity=Gaya&fromState=Bihar');
    if (connection === 'offline') await phone.goOffline();
    const enterTown = async (name) => {
      await tap(/^Stop 2:/);
      const input = await screen.findByPlaceholderText(/a town or stop/);
      fireEvent.changeText(input, name);
      fireEvent(input, 'submitEditing');
    };
    await enterTown('dumka');
    await screen.findByText('Is it one of these?');
    await tap(/^Dumka, Jharkhand/);
    await screen.findByLabelText('Stop 2: Dumka, Jharkhand');

    await enterTown('Nonihat');
    await choose('radio', 'A town or village of its own');
    await tap('Use this place');
    await screen.findByText('Choose a state.');
    await tap(/^State:/);
    const states = screen.getAllByRole('radio');
    expect(states[0]).toHaveAccessibleName('Bihar');
    expect(states[1]).toHaveAccessibleName('Jharkhand');
  }
);

test('an author can respell a place that only her route uses', async () => {
  await phone.launch();
  await phone.restart(`/add?edit=${await addMine('Dumka 07:00 > noni hat ?')}`);
  await tap(/^Stop 2:/);
  fireEvent.changeText(await screen.findByPlaceholderText(/a town or stop/), 'Nonihat');
  await tap('Spell it “Nonihat”');
  await tap('Use this place');
  await screen.findByLabelText('Stop 2: Nonihat, Jharkhand');
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 07:00 > Nonihat ?']);
  await screen.findByText('Bus to Nonihat');
});

const saveTrips = async (label) => {
  await tap(label);
  await waitFor(() => expect(screen.queryByTestId('trips')).not.toBeOnTheScreen());
};

const departures = async () =>
  (await myTrips())
    .map((trip) => trip.split(' ')[1])
    .sort()
    .join(' ');

test("ten departures on anyone's route take one field and two taps", async () => {
  const [id] = await server.seed(bus(RURAL_BUS, { operatorName: 'Maa Tara', daysOfService: 63 }));
  await phone.launch(`/bus/${id}`);
  await tap('Add more trips');
  await type('Leaves Dumka at', '7.30, 9, 11.15, 12, 2.30, 4 5.30 7, 9, 11');
  await saveTrips('Save 10 trips');
  await waitFor(async () =>
    expect(await departures()).toBe('07:30 09:00 11:15 12:00 14:30 16:00 17:30 19:00 21:00 23:00')
  );
  expect((await myTrips())[0]).toBe('Dumka 23:00 > Jama ? > Deoghar 01:30+1');
  expect((await myContributions()).routes[0]).toMatchObject({
    operatorName: 'Maa Tara',
    daysOfService: 63,
  });
});

test('return trips show what was read, a tap changes it, and a wrong time is named', async () => {
  const [id] = await server.seed(bus(RURAL_BUS));
  await phone.launch(`/add?back=${id}`);
  await tap('Save trips');
  await screen.findByText('Enter a time.');
  await type('Leaves Deoghar at', '3, 25');
  await screen.findByText(/^“25” is not a time/);
  await type('Leaves Deoghar at', '3 pm, 15:00');
  await screen.findByText('3:00 PM is there twice.');

  await type('Leaves Deoghar at', '3, 5.30');
  await tap(/^3:00.AM/);
  expect(screen.getByTestId('trips')).toHaveTextContent('3:00 PM5:30 PM');
  await saveTrips('Save 2 trips');
  expect(await myTrips()).toEqual([
    'Deoghar 17:30 > Jama ? > Dumka ?',
    'Deoghar 15:00 > Jama ? > Dumka ?',
  ]);
});

test('saving a new route offers more trips, and one question covers all their doubles', async () => {
  await server.seed(bus('Dumka 09:02 > Deoghar ?'));
  await phone.launch('/add');
  await fillRoute('Dumka 07:00 > Deoghar ?');
  await saveRoute();
  fireEvent.press(screen.getAllByText('Add more trips')[1]);
  await type('Leaves Dumka at', '7, 8, 9');
  await tap('Save 3 trips');
  await screen.findByText(/^Are 2 of yours these buses/);
  await saveTrips('Yes, vote for them');
  expect(await departures()).toBe('07:00 08:00');
  expect((await writesSeen()).filter((write) => /vote/.test(write))).toEqual([
    'PUT /routes/:id/vote 200',
  ]);
});

test('a double is found between two stops whose names other towns have too', async () => {
  const inTown = (town) => bus(`Bus Stand, ${town} 07:00 > College, ${town} 07:20`);
  await server.seed(inTown('Pakur'), inTown('Dumka'));
  const end = (side, name) => `${side}=${name}&${side}City=Dumka&${side}State=Jharkhand`;
  await phone.launch(`/add?${end('from', 'Bus Stand')}&${end('to', 'College')}`);
  await setTime(1, '7.02');
  await setTime(2, '?');
  await tap('Save route');
  expect(await screen.findByTestId('double')).toHaveTextContent(/7:00 AM.*Bus Stand, Dumka/);
});

test("a double is found under a town's other spelling", async () => {
  const [, id] = await server.seed(bus('Dumka 07:00 > Nonihat ?'), bus('Dumka 09:00 > Noneehat ?'));
  await phone.launch(`/add?like=${id}`);
  await type('Leaves Dumka at', '7');
  await tap('Save 1 trip');
  expect(await screen.findByTestId('double')).toHaveTextContent(/7:00 AM/);
});

test('a likely double is shown before saving, and she can vote for it instead', async () => {
  await server.seed(bus('Bus Stand, Dumka 07:03 > Deoghar 09:00', { operatorName: 'Maa Tara' }));
  await phone.launch('/add');
  await fillRoute(RURAL_BUS);
  await tap('Save route');
  expect(await screen.findByTestId('double')).toHaveTextContent(/7:03 AM.*Maa Tara/);
  await tap('Yes, vote for it');
  await waitFor(() => expect(screen.getByTestId('score')).toHaveTextContent('+4'));
  expect(await writesSeen()).toEqual(['PUT /routes/:id/vote 200']);
  expect(await phone.stored('routeDrafts')).toEqual([]);
});

test('offline, a double is found among saved buses and her own waiting ones, and can be added anyway', async () => {
  await server.seed(bus(RURAL_BUS));
  await phone.launch();
  await search('Dumka', 'Deoghar');
  fireEvent.press(await screen.findByTestId('next-bus'));
  await phone.goOffline();
  const addTrip = async (time) => {
    await tap('Add more trips');
    await type('Leaves Dumka at', time);
    await tap('Save 1 trip');
  };
  await addTrip('7:05');
  await screen.findByText('Is it this bus, which is already listed?');
  await saveTrips('No, add mine anyway');

  await addTrip('7:08');
  await saveTrips('Yes, I have added it');
  expect(await phone.stored('outbox')).toHaveLength(1);
});

test('the limit shows once three are left, and trips past it are drafts for another day', async () => {
  await phone.launch();
  for (let hour = 10; hour < 15; hour += 1) await addMine(`Dumka ${hour}:00 > Godda ?`);
  const link = `/add?like=${await addMine(RURAL_BUS)}`;
  await phone.restart(link);
  await waitFor(async () => expect((await phone.stored('routesLeft'))?.count).toBe(4));
  expect(screen.queryByText(/today/)).not.toBeOnTheScreen();
  await phone.goOffline();
  await type('Leaves Dumka at', '8');
  await saveTrips('Save 1 trip');

  await phone.restart(link);
  await screen.findByText('You can add 3 more routes today');
  await type('Leaves Dumka at', '9, 10, 11, 2.30, 5');
  await saveTrips('Save 5 trips');
  await screen.findByText(/^3 trips are saved.* 2 trips past today's limit are kept/);
  await phone.restart(link);
  await screen.findByText(/^You have reached today's limit/);
  await type('Leaves Dumka at', '6');
  await saveTrips('Save 1 trip');
  await phone.goOnline();
  await waitFor(async () => expect(await myTrips()).toHaveLength(10));

  await server.control('clock', { now: new Date().getTime() + 2 * 86_400_000 });
  await phone.restart('/contributions');
  expect(await screen.findAllByTestId('draft')).toHaveLength(2);
  await tap(/2:30 pm, 5:00 pm/);
  await waitFor(async () => expect((await phone.stored('routesLeft')).count).toBe(10));
  await saveTrips('Save 2 trips');
  expect(await departures()).toMatch(/14:30 17:00$/);
  expect(screen.getByTestId('draft')).toHaveTextContent(/6:00 am/);
});

test('a half-filled route is still there after the app is closed, until it is saved', async () => {
  await phone.launch('/add');
  await fillRoute('Dumka 07:00 > Jama ? > Deoghar 9:', 'Maa Tara');
  await tap('Move stop 2 down');
  await phone.restart();
  await fromMenu('Add a route');
  await screen.findByText('You left this unsaved.');
  expect(screen.getByDisplayValue('Maa Tara')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time at stop 2')).toHaveDisplayValue('9:');

  await setTime(2, '9:30');
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 07:00 > Deoghar 09:30 > Jama ?']);
  await phone.restart('/add');
  await screen.findByLabelText('Stop 1: Choose a town or stop');
});

test('starting again drops only the draft that she sees, and the others can be found', async () => {
  await phone.launch('/add');
  await type(/^Operator/, 'Maa Tara');
  await phone.restart('/add?from=Pakur&to=Godda');
  await type(/^Operator/, 'Pagal Baba');
  await phone.restart('/add');
  await screen.findByDisplayValue('Pagal Baba');
  await tap('Start again');
  await type(/^Operator/, 'Krishna Rath');
  await tap('Back');
  await tap('Discard');

  await fromMenu('My contributions');
  await tap(/Maa Tara/);
  await screen.findByDisplayValue('Maa Tara');
  await tap('Back');
  await tap('Discard');
  await tap('Yes, discard');
  await screen.findByText('Nothing here yet');
});

test("release 1.1's draft of another trip opens with all its stops", async () => {
  const stops = bus('Dumka 10:30 > Deoghar 13:15').body.stops.map((stop) => ({
    ...stop,
    isUntimed: false,
  }));
  const data = [
    { purpose: 'like', about: 'gone', values: { operatorName: '', daysOfService: 1, stops } },
  ];
  await phone.launch('/add');
  await type(/^Operator/, 'Maa Tara');
  await phone.quit();
  const stored = JSON.parse(await AsyncStorage.getItem('routeDrafts'));
  await AsyncStorage.setItem('routeDrafts', JSON.stringify({ ...stored, data }));

  await phone.launch('/contributions');
  await tap(/^Dumka → Deoghar/);
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 10:30 > Deoghar 13:15']);
  expect(await phone.stored('routeDrafts')).toEqual([]);
});
