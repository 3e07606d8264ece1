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

test("another trip on anyone's route takes three taps and one typed time, and so does the way back", async () => {
  const [id] = await server.seed(bus(RURAL_BUS, { operatorName: 'Maa Tara', daysOfService: 63 }));
  await phone.launch(`/bus/${id}`);
  const press = jest.spyOn(fireEvent, 'press');
  const changeText = jest.spyOn(fireEvent, 'changeText');

  await tap('Add another trip');
  const field = await screen.findByLabelText('Leaves Dumka at');
  fireEvent.press(field);
  fireEvent.changeText(field, '11 pm');
  await screen.findByText(/^It reaches Deoghar at 1:30 AM the next day/);
  await saveRoute();
  expect([press.mock.calls.length, changeText.mock.calls.length]).toEqual([3, 1]);

  await tap('Add the return trip');
  await type('Leaves Deoghar at', '1500');
  await saveRoute();
  expect(await myTrips()).toEqual([
    'Deoghar 15:00 > Jama ? > Dumka ?',
    'Dumka 23:00 > Jama ? > Deoghar 01:30+1',
  ]);
  const same = { operatorName: 'Maa Tara', daysOfService: 63 };
  expect((await myContributions()).routes).toMatchObject([same, same]);
});

test('the rest of another trip can still be changed', async () => {
  const [id] = await server.seed(bus(RURAL_BUS));
  await phone.launch(`/add?like=${id}`);
  await tap('Save route');
  await screen.findByText(/^Enter a time/);
  await type('Leaves Dumka at', '8');
  await tap('Change the stops, name or days');
  await setTime(3, '11');
  await saveRoute();
  expect(await myTrips()).toEqual(['Dumka 08:00 > Jama ? > Deoghar 11:00']);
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
    await tap('Add another trip');
    await type('Leaves Dumka at', time);
    await tap('Save route');
  };
  await addTrip('7:05');
  await screen.findByText('Is it this bus, which is already listed?');
  await tap('No, add mine anyway');
  await screen.findByText('Waiting to upload');

  await addTrip('7:08');
  await screen.findByText('Is it this bus, which you have already added?');
  await tap('Yes, open it');
  await screen.findByTestId('score');
  expect(await phone.stored('outbox')).toHaveLength(1);
});

test("the form says how many of today's routes are left, counting sent and waiting ones", async () => {
  await phone.launch();
  for (let hour = 10; hour < 17; hour += 1) await addMine(`Dumka ${hour}:00 > Deoghar ?`);
  await phone.restart(`/add?like=${await addMine(RURAL_BUS)}`);
  await screen.findByText("You have 2 of today's 10 routes left");
  await type('Leaves Dumka at', '8');
  await saveRoute();

  await phone.goOffline();
  await tap('Add another trip');
  await screen.findByText("You have 1 of today's 10 routes left");
  await type('Leaves Dumka at', '9');
  await saveRoute();
  await phone.restart('/add');
  await screen.findByText(/^You have added today's 10 routes/);

  phone.setClock('2027-01-07 06:00');
  await phone.restart('/add');
  await screen.findByText("You have 9 of today's 10 routes left");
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

test('a half-filled route goes only when she discards it or starts again, not when she begins another', async () => {
  await phone.launch('/add');
  await type(/^Operator/, 'Maa Tara');
  await phone.restart('/add?from=Pakur&to=Godda');
  await type(/^Operator/, 'Pagal Baba');
  await tap('Back');
  await tap('Discard');

  await phone.restart('/add');
  await screen.findByDisplayValue('Maa Tara');
  await tap('Start again');
  expect(screen.getByLabelText(/^Operator/)).toHaveDisplayValue('');
  await phone.restart('/add');
  await screen.findByText('Save route');
  expect(screen.queryByText('You left this unsaved.')).not.toBeOnTheScreen();
});
