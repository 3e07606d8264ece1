// Checks 11 and 12 are in notices.test.js, beside the stand-in for notifications.

import { screen, waitFor } from '@testing-library/react-native';

import { bus, UNVERIFIED } from '../../../rules/test/support/bus';
import {
  becomeAnotherPhone,
  choose,
  expectScore,
  fillRoute,
  fromMenu,
  myInstallId,
  saveRoute,
  storedStops,
  turnSwitch,
  voteButton,
  writesSeen,
} from '../support/contribute';
import { openQueue } from '../support/moderate';
import {
  enter,
  everyBus,
  firstWords,
  OFFLINE_TAG,
  phone,
  search,
  spoken,
  tap,
  times,
  titles,
  withPhoneAndServer,
} from '../support/phone';
import { server } from '../support/server';

withPhoneAndServer();

const TRIP = 'Dumka 07:00 > Deoghar 09:30';

test('Acceptance 1: an empty search offers to add the route, with From and To filled in', async () => {
  await phone.launch();
  await search('Dumka', 'Deoghar');
  await screen.findByText('No buses found');
  await tap('Add this route');

  await screen.findByLabelText('Stop 1: Dumka');
  expect(screen.getByLabelText('Stop 2: Deoghar')).toBeOnTheScreen();

  await tap('Save route');
  await screen.findByText('Not saved yet. Check stop 1, stop 2.');
  await tap('Stop 1: Dumka');
  await tap(/^Dumka, Jharkhand, no buses yet/);
  await screen.findByLabelText('Stop 1: Dumka, Jharkhand');
  expect(await writesSeen()).toEqual([]);
});

test('Acceptance 2: a new route is unverified in My Contributions and in results', async () => {
  await phone.launch();
  await fromMenu('Add a route');
  await fillRoute('Dumka 07:00 > Basukinath 08:10 > Deoghar 09:30', 'Maa Tara');
  await choose('checkbox', 'Sunday');
  await saveRoute();
  await screen.findByText('Route added. Thank you!');

  await tap('Back');
  await fromMenu('My contributions');
  await screen.findByTestId('route-row');
  expect(spoken('route-row')).toEqual([
    '7:00 AM Dumka to Deoghar, Maa Tara, Mon–Sat, 3 stops, Unverified, score 0.',
  ]);

  await tap('Back');
  await search('Basukinath', 'Deoghar');
  await screen.findByTestId('next-bus');
  expect(everyBus()).toEqual([expect.stringMatching(/8:10 AM.*Unverified/)]);
});

test('Acceptance 3: a stop earlier than the one before blocks the save, until it is after midnight', async () => {
  await phone.launch('/add');
  await fillRoute('Dumka 23:30 > Jama 00:10 > Deoghar 01:30');
  await tap('Save route');
  await screen.findByText(/^This is earlier than the stop before/);
  expect(await writesSeen()).toEqual([]);
  expect(await phone.stored('outbox')).toBeUndefined();

  await turnSwitch('After midnight, at stop 2');
  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  await saveRoute();
  expect(await storedStops()).toEqual([
    'Dumka | Dumka | Jharkhand | 23:30 | 0',
    'Jama | Jama | Jharkhand | 00:10 | 1',
    'Deoghar | Deoghar | Jharkhand | 01:30 | 1',
  ]);
});

test('Acceptance 4: the votes of three other installs verify a route, and its badge follows', async () => {
  const [id] = await server.seed(bus(TRIP, UNVERIFIED));
  for (const score of ['+1', '+2', '+3']) {
    await becomeAnotherPhone(`/bus/${id}`);
    await screen.findByText('Unverified');
    await tap(/^Vote up/);
    await expectScore(score);
  }
  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

test("Acceptance 5: the vote buttons are disabled on one's own route, offline too", async () => {
  await phone.launch();
  const { route } = await server.call('POST', '/routes', bus(TRIP).body, await myInstallId());
  const expectDisabled = async () => {
    await screen.findByText("You can't vote on a route that you added");
    expect(voteButton('up')).toBeDisabled();
    expect(voteButton('down')).toBeDisabled();
  };
  await phone.restart(`/bus/${route.id}`);
  await expectDisabled();

  await phone.goOffline();
  await phone.restart(`/bus/${route.id}`);
  await expectDisabled();
});

test('Acceptance 6: reports from three installs hide a route, and it joins the queue', async () => {
  const [id] = await server.seed(bus(TRIP));
  for (const reason of ['Wrong time', 'Bus discontinued', 'Duplicate']) {
    await becomeAnotherPhone(`/bus/${id}`);
    await tap('Report wrong info');
    await choose('radio', reason);
    await tap('Send report');
    await screen.findByText('Report sent. Thank you!');
  }
  await screen.findByText('This bus is no longer listed');

  await openQueue();
  await screen.findByText('Hidden 1');
  expect(spoken('route-row')).toEqual([expect.stringMatching(/^7:00 AM Dumka to Deoghar.*Hidden/)]);
  expect(screen.getAllByText('1 report')).toHaveLength(3);

  await tap('Restore');
  await tap('Restore route');
  await screen.findByText('Nothing needs a moderator');
  await tap('Back');
  await search('Dumka', 'Deoghar');
  await screen.findByTestId('next-bus');
  expect(everyBus()).toEqual([expect.stringMatching(/Unverified, score 0/)]);
});

test('Acceptance 7: a search made once works in airplane mode, tagged as cached', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'), bus('Dumka 07:00 > Deoghar 09:00'));
  await phone.launch();
  await search('Dumka', 'Deoghar');
  await screen.findByTestId('next-bus');
  const online = everyBus();
  expect(online).toEqual([
    expect.stringContaining('Arrives 9:00 AM'),
    expect.stringContaining('arrives 9:30 AM'),
  ]);
  expect(screen.queryByText(OFFLINE_TAG)).not.toBeOnTheScreen();

  await phone.goOffline();
  await phone.restart();
  await search(' dumka', 'DEOGHAR');

  await screen.findByText(OFFLINE_TAG);
  expect(everyBus()).toEqual(online);
});

test('Acceptance 8: a vote cast offline uploads on reconnecting, and counts once', async () => {
  const [id] = await server.seed(bus(TRIP, UNVERIFIED));
  await phone.launch(`/bus/${id}`);
  await expectScore('0');
  await phone.goOffline();
  await tap(/^Vote down/);
  await screen.findByText('Waiting to upload');
  await tap(/^Vote up/);
  await waitFor(() => expect(voteButton('up')).toBeSelected());

  await phone.goOnline();
  await expectScore('+1');
  await waitFor(() => expect(screen.queryByText('Waiting to upload')).not.toBeOnTheScreen());
  expect(await writesSeen()).toEqual(['PUT /routes/:id/vote 200']);

  await phone.goOffline();
  await phone.restart(`/bus/${id}`);
  await expectScore('+1');
  expect(voteButton('up')).toBeSelected();
  expect(voteButton('down')).not.toBeSelected();
});

test('Acceptance 9: after 11 searches on an empty database, the last 10 show, newest first', async () => {
  const towns = 'Ara Bero Chas Dumri Gola Hura Itki Jama Kuru Lota Mandu'.split(' ');
  await phone.launch();
  await screen.findByText('No buses yet');
  await enter('From', 'Dumka');
  for (const town of towns) {
    await enter('To', town);
    await tap('Search');
    await screen.findByText('No buses found');
    await tap('Back');
  }
  expect(titles()).toEqual(
    towns
      .slice(1)
      .reverse()
      .map((town) => `Dumka to ${town}`)
  );
});

test.each(['00:00', '07:30', '23:59'])(
  'Acceptance 10: From alone lists both routes of a city by destination, at %s',
  async (time) => {
    await server.seed(
      bus('Dumka 08:00 > Jamtara 10:00 > Ranchi 15:00', UNVERIFIED),
      bus('Dumka 07:00 > Basukinath 07:50 > Deoghar 09:30')
    );
    phone.setClock(`2027-01-06 ${time}`);
    await phone.launch();
    await search('Dumka');
    await screen.findByText('2 buses');
    expect(firstWords('destination-group').slice(0, 2)).toEqual(['Deoghar', 'Ranchi']);
    expect(times()).toEqual(['7:00 AM', '8:00 AM']);
  }
);
