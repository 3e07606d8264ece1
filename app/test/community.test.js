import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';

import {
  choose,
  expectScore,
  myContributions,
  myInstallId,
  voteButton,
  writesSeen,
} from './support/contribute';
import { phone, search, tap, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { bus, UNVERIFIED } from '../../rules/test/support/bus';

withPhoneAndServer();

const TRIP = 'Dumka 07:00 > Deoghar 09:30';

test('a vote on a route that has since been edited is refused, and the new times are shown', async () => {
  const author = randomUUID();
  const { route } = await server.call('POST', '/routes', bus(TRIP).body, author);
  await phone.launch(`/bus/${route.id}`);
  await expectScore('0');
  await server.call('PUT', `/routes/${route.id}`, bus('Dumka 07:45 > Deoghar 09:30').body, author);
  await tap(/^Vote up/);
  await screen.findByText('Not accepted');
  await screen.findByText('7:45 AM');
  expect(voteButton('up')).not.toBeSelected();
  expect(screen.queryByText('Send again')).not.toBeOnTheScreen();

  await tap(/^Vote up/);
  await expectScore('+1');
  await waitFor(() => expect(screen.queryByText('Not accepted')).not.toBeOnTheScreen());
});

test('a bus says how many votes it needs and when it was confirmed, and can be confirmed again', async () => {
  const [id] = await server.seed(bus(TRIP, UNVERIFIED));
  await server.control('clock', { now: Date.parse('2026-11-20T12:00+05:30') });
  await phone.launch(`/bus/${id}`);
  await screen.findByText('Needs 3 more votes to be verified');
  await tap(/^Vote up/);
  await screen.findByText(/^Last confirmed 20.Nov.2026/);

  await server.control('clock', { now: Date.now() });
  await tap(/^Vote up/);
  await screen.findByText('Confirmed today');
  await tap(/^Vote up/);
  expect(screen.getByText('Needs 2 more votes to be verified')).toBeOnTheScreen();
  expect(await writesSeen()).toHaveLength(2);
});

test('a wrong time asks for the right one at her stop, offline too, and then shows as a doubt', async () => {
  await server.seed(bus('Dumka 19:00 > Jama 19:30 > Deoghar 21:30'));
  await phone.launch('/results?from=Jama&to=Deoghar');
  fireEvent.press(await screen.findByTestId('next-bus'));
  await phone.goOffline();
  await tap('Report wrong info');
  await choose('radio', 'Wrong time');
  await type('Right time at Jama (optional)', '7.30');
  await tap('Send report');
  await screen.findByText(/^That is the listed time/);
  await type('Right time at Jama (optional)', '745');
  await screen.findByText(/^You are reporting 7:45.PM/);
  await tap('Send report');
  await screen.findByText(/^Your report is saved on this phone/);

  await phone.goOnline();
  await screen.findAllByText(/^1 rider says/);
  const { reports } = await myContributions();
  const { route } = await server.call('GET', `/routes/${reports[0].routeId}`);
  expect(reports).toMatchObject([{ placeId: route.stops[1].placeId, time: '19:45' }]);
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
  await tap(/^Wrong stop, Open/);
  await screen.findByText('Are these times right?');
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
  expect(screen.getByText('A moderator hid this route.')).toBeOnTheScreen();

  await phone.goOffline();
  await phone.restart('/contributions');
  await tap(/^7:00.AM Dumka to Deoghar/);
  await screen.findByText('9:30 AM');
  expect(screen.getAllByText('A moderator hid this route.').at(-1)).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
  await phone.restart('/results?from=Dumka&to=Deoghar');
  await screen.findByText('No buses found');
});

const sendRefusedReport = async (note) => {
  await tap('Report wrong info');
  await choose('radio', 'Wrong time');
  await type('Note (optional)', note);
  await type(/^Right time/, '7.10 pm');
  await server.fail({ kind: 'status', status: 429, method: 'POST', times: 1 });
  await tap('Send report');
  await screen.findByText('Keep for later');
};

test('a refused report is gone once it is discarded, and one that is kept can be edited', async () => {
  const [id] = await server.seed(bus(TRIP));
  await phone.launch(`/bus/${id}`);
  await sendRefusedReport('');
  await tap('Cancel');
  await tap('Discard');
  await sendRefusedReport('It leaves at 7:10');
  await tap('Keep for later');

  await phone.restart('/contributions');
  expect(await screen.findAllByTestId('contribution')).toHaveLength(1);
  await tap('Edit');
  await screen.findByDisplayValue('It leaves at 7:10');
  await type('Note (optional)', 'It leaves at 7:20');
  await tap('Send report');
  await screen.findByText('Open');
  expect((await myContributions()).reports).toMatchObject([
    { note: 'It leaves at 7:20', time: '19:10' },
  ]);
  expect(await phone.stored('outbox')).toEqual([]);
});

test('what is typed while feedback is being sent stays in the form', async () => {
  await phone.launch('/about');
  await type('Your feedback', 'Please add Santali.');
  await server.fail({ kind: 'hold', method: 'POST', times: 1 });
  await tap('Send feedback');
  await waitFor(async () => expect(await writesSeen()).toHaveLength(1));
  await type('Your feedback', 'Please add Santali. And Mundari.');
  await server.release();
  await screen.findByDisplayValue('And Mundari.');
  await tap('Send feedback');
  await waitFor(() => expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue(''));
  await tap('Send feedback');
  const { reports } = await myContributions();
  expect(screen.queryByText('Write your feedback first.')).not.toBeOnTheScreen();
  expect(reports).toMatchObject([{ note: 'And Mundari.' }, { note: 'Please add Santali.' }]);
});

test('a write that is waiting between attempts can be sent at once', async () => {
  const [id] = await server.seed(bus(TRIP, UNVERIFIED));
  await phone.launch(`/bus/${id}`);
  await server.fail({ kind: 'dropRequest', method: 'PUT', times: 1 });
  await tap(/^Vote up/);
  await tap('Send now');
  await expectScore('+1');
});

test("a stored refusal and its subject show in the present language, and release 1.0's where they can", async () => {
  const [id] = await server.seed(bus(TRIP));
  await phone.launch(`/bus/${id}`);
  await expectScore('+3');
  await server.hide(id);
  await tap(/^Vote up/);
  await screen.findByText(/^Your vote was not accepted/);
  await phone.quit();
  const [refused] = await phone.stored('outbox');
  const released = {
    ...refused,
    id: randomUUID(),
    routeId: randomUUID(),
    subject: '6:00 AM Pakur → Godda',
    refusal: 'This route has been edited. Check it again, then vote.',
  };
  await AsyncStorage.multiSet([
    ['outbox', JSON.stringify({ format: 1, data: [released, refused] })],
    ['language', JSON.stringify({ format: 1, data: 'hi' })],
  ]);

  await phone.launch('/contributions');
  await screen.findByText(/^सुबह.7:00 दुमका → देवघर/);
  expect(screen.getByText('यह बस अब सूची में नहीं है।')).toBeOnTheScreen();
  expect(screen.getByText(/^6:00 AM Pakur → Godda/)).toBeOnTheScreen();
  expect(screen.getByText(/^यह रूट बदल गया है/)).toBeOnTheScreen();
  expect(screen.queryByText('दोबारा भेजें')).not.toBeOnTheScreen();
});

test("the rules for posting open offline from above Send, and About links to the server's pages", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await phone.launch('/about');
  await phone.goOffline();
  await choose('link', /you agree to the rules for posting/);
  await screen.findByText(/^Post nothing abusive/);
  await tap('Close');
  await choose('link', 'Privacy policy');
  await choose('link', /^Rules for posting/);
  expect(openURL.mock.calls.flat()).toEqual(
    ['/privacy', '/posting-rules?lang=en'].map((path) => process.env.EXPO_PUBLIC_SERVER_URL + path)
  );
});
