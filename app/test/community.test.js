import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
  choose,
  fromMenu,
  myContributions,
  myInstallId,
  saveRoute,
  setTime,
  writesSeen,
} from './support/contribute';
import { phone, search, spoken, tap, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { bus, UNVERIFIED } from '../../rules/test/support/bus';

withPhoneAndServer();

const TRIP = 'Dumka 07:00 > Deoghar 09:30';

const voteButton = (side) => screen.getByRole('button', { name: new RegExp(`^Vote ${side}`) });
const expectScore = (score) =>
  waitFor(() => expect(screen.getByTestId('score')).toHaveTextContent(score));

const becomeAnotherPhone = async (link) => {
  await phone.quit();
  await AsyncStorage.clear();
  await phone.launch(link);
};

const openQueue = async () => {
  await server.control('moderator', { installId: await myInstallId() });
  await phone.restart();
  await waitFor(async () => expect((await phone.stored('config')).isModerator).toBe(true));
  await fromMenu('Moderator queue');
};

const report = (routeId, note) =>
  server.call('POST', '/reports', { routeId, reason: 'wrong_time', note });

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
  await screen.findByText('Hidden by riders');
  expect(spoken('route-row')).toEqual([expect.stringMatching(/^7:00 AM Dumka to Deoghar.*Hidden/)]);
  expect(screen.getAllByTestId('report')).toHaveLength(3);

  await tap('Restore');
  await tap('Restore route');
  await screen.findByText('Nothing needs a moderator');
  await tap('Back');
  await search('Dumka', 'Deoghar');
  await screen.findByTestId('next-bus');
  expect(spoken('departure-row')).toEqual([expect.stringMatching(/Unverified, score 0/)]);
});

test('Acceptance 8: a vote cast offline uploads on reconnecting, and counts once', async () => {
  const [id] = await server.seed(bus(TRIP, UNVERIFIED));
  await phone.launch(`/bus/${id}`);
  await expectScore('+0');
  await phone.goOffline();
  await tap(/^Vote down/);
  await screen.findByText('Waiting to upload');
  await tap(/^Vote up/);
  await waitFor(() => expect(voteButton('up')).toBeSelected());

  await phone.goOnline();
  await expectScore('+1');
  await waitFor(() => expect(screen.queryByText('Waiting to upload')).toBeNull());
  expect(await writesSeen()).toEqual(['PUT /routes/:id/vote 200']);

  await phone.goOffline();
  await phone.restart(`/bus/${id}`);
  await expectScore('+1');
  expect(voteButton('up')).toBeSelected();
  expect(voteButton('down')).not.toBeSelected();
});

test('a vote on a route that has since been edited is refused, and the new times are shown', async () => {
  const author = randomUUID();
  const { route } = await server.call('POST', '/routes', bus(TRIP).body, author);
  await phone.launch(`/bus/${route.id}`);
  await expectScore('+0');
  await server.call('PUT', `/routes/${route.id}`, bus('Dumka 07:45 > Deoghar 09:30').body, author);
  await tap(/^Vote up/);
  await screen.findByText('Not accepted');
  await screen.findByText('7:45 AM');
  expect(voteButton('up')).not.toBeSelected();

  await tap(/^Vote up/);
  await expectScore('+1');
  await waitFor(() => expect(screen.queryByText('Not accepted')).toBeNull());
});

test('the report sheet checks its input, keeps it after a refusal, and is closed first by Back', async () => {
  const [id] = await server.seed(bus(TRIP));
  await phone.launch(`/bus/${id}`);
  await tap('Report wrong info');
  await phone.pressBack();
  await tap('Report wrong info');
  await type('Note (optional)', 'क'.repeat(301));
  await tap('Send report');
  await screen.findByText('Choose a reason.');
  expect(screen.getByText('Keep the note to 300 characters.')).toBeOnTheScreen();

  await choose('radio', 'Wrong stop');
  await type('Note (optional)', 'It skips Jama');
  await phone.pressBack();
  await tap('Keep editing');
  await server.fail({ kind: 'status', status: 429, method: 'POST', times: 1 });
  await tap('Send report');
  await screen.findByText(/^Your report was not accepted/);
  await screen.findByText(/^You have reached today's limit/);
  expect(screen.getByDisplayValue('It skips Jama')).toBeOnTheScreen();

  await tap('Send report');
  await screen.findByText('Report sent. Thank you!');
  await phone.restart('/contributions');
  expect(await screen.findByTestId('contribution')).toHaveTextContent(
    /^Wrong stopOpen7:00 AM Dumka → Deoghar · .*It skips Jama$/
  );
});

test('feedback that fails five times is marked as failed, and Retry sends it', async () => {
  await server.fail({ kind: 'status', status: 500, method: 'POST' });
  await phone.launch('/about');
  await type('Your feedback', 'Please add Santali');
  await tap('Send feedback');
  await screen.findByText(/Your feedback is saved on this phone/);
  for (let attempts = 2; attempts <= 5; attempts += 1) {
    await phone.restart('/contributions');
    await waitFor(async () => expect(await phone.stored('outbox')).toMatchObject([{ attempts }]));
  }
  await screen.findByText('Upload failed');

  await server.mend();
  await tap('Retry');
  await screen.findByText('Open');
  expect((await myContributions()).reports).toMatchObject([
    { routeId: null, reason: 'other', note: 'Please add Santali' },
  ]);
});

test("one's own hidden route stays readable offline, and is in no search", async () => {
  await phone.launch();
  const { route } = await server.call('POST', '/routes', bus(TRIP).body, await myInstallId());
  await search('Dumka', 'Deoghar');
  await screen.findByTestId('next-bus');
  await server.hide(route.id);
  await phone.restart('/contributions');
  await screen.findByText('Hidden');

  await phone.goOffline();
  await phone.restart('/contributions');
  await tap(/^7:00.AM Dumka to Deoghar/);
  await screen.findByText('9:30 AM');
  expect(screen.queryByText('Edit')).toBeNull();
  await phone.restart('/results?from=Dumka&to=Deoghar');
  await screen.findByText('Nothing is saved for this search');
});

test('a moderator fixes a route by hiding it and adding a copy, and closes the reports', async () => {
  const [id] = await server.seed(bus(TRIP, { operatorName: 'Maa Tara' }));
  await report(id, 'It leaves at 7:20');
  await phone.launch();
  await openQueue();
  await screen.findByText('It leaves at 7:20');

  await server.fail({ kind: 'status', status: 500, method: 'POST', times: 1 });
  await tap('Hide');
  await screen.findByText(/^The server has a problem/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Hide' })).toBeEnabled());
  await tap('Hide');
  await screen.findByText('Hidden');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled());
  await tap('Add a corrected copy');
  await setTime(1, '07:20');
  await saveRoute();
  await tap('Back');
  await tap('Mark resolved');
  await screen.findByText('Hidden by a moderator');

  const { routes } = await server.call('GET', '/routes?from=Dumka&to=Deoghar');
  expect(routes).toMatchObject([{ operatorName: 'Maa Tara', stops: [{ time: '07:20' }, {}] }]);
});

test('other installs get no queue, from the menu or by its link', async () => {
  await report(...(await server.seed(bus(TRIP))), 'Private words');
  await phone.launch('/moderator');
  await screen.findByText('For moderators only');
  await tap('Back');
  await tap('Menu');
  await screen.findByText('My contributions');
  expect(screen.queryByText('Moderator queue')).toBeNull();
});

test('an announcement whose reply is lost is kept in the form, and posted once', async () => {
  await phone.launch();
  await openQueue();
  await tap('Post an announcement');
  await type('Title', 'Bridge closed');
  await type('Message', 'Buses go by Jama this week.');
  await server.fail({ kind: 'dropReply', method: 'POST', times: 1 });
  await tap('Post to everyone');
  await screen.findByRole('alert', { name: /^Can't reach the server/ });

  await tap('Post to everyone');
  expect(await screen.findByTestId('notice')).toHaveTextContent(/^Bridge closedBuses go by Jama/);
  expect(await writesSeen()).toEqual(['POST /announcements 201', 'POST /announcements 200']);
});
