// What Home and the lists say of buses that have changed, or that riders doubt.

import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { bus, town, UNVERIFIED } from './support/buses';
import { writesSeen } from './support/contribute';
import { comeBackAt, expectSpoken, phone, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const RESULTS = '/results?from=Dumka&to=Deoghar';

const vote = (id, value) => server.call('PUT', `/routes/${id}/vote`, { value });

test('a pinned trip says what has gone or moved, each way, until she opens it', async () => {
  const author = randomUUID();
  const [gone, voted] = await server.seed(
    bus('Dumka 17:10 > Deoghar 19:00'),
    bus('Dumka 08:00 > Deoghar 10:00')
  );
  const { route } = await server.call(
    'POST',
    '/routes',
    bus('Deoghar 17:10 > Dumka 19:00').body,
    author
  );
  await phone.launch(RESULTS);
  await screen.findByTestId('next-bus');
  await tap(/^Pin/);
  await tap('Back');
  await expectSpoken('pinned-search', [/8:00 AM/, /5:10 PM/]);

  await vote(voted, 1);
  await server.changeName({ from: town('Deoghar'), to: town('Baidyanath') });
  await phone.restart();
  await expectSpoken('pinned-search', [
    /^Dumka to Baidyanath.*last 5:10 PM\.$/,
    /^Baidyanath.*Last listed\.$/,
  ]);

  await server.hide(gone);
  await server.call(
    'PUT',
    `/routes/${route.id}`,
    bus('Baidyanath 17:25 > Dumka 19:00').body,
    author
  );
  await phone.restart();
  await expectSpoken('pinned-search', [/5:10 PM is no longer listed/, /5:10 PM is now 5:25 PM/]);

  await phone.goOffline();
  await phone.restart();
  await tap(/^Dumka to Baidyanath/);
  await tap('Back');
  await expectSpoken('pinned-search', [/Last listed\.$/, /5:10 PM is now 5:25 PM/]);
});

test('a doubted bus says so on the card, on Home and on the board, and when it was last confirmed', async () => {
  const [id] = await server.seed(bus('Dumka 07:00 > Deoghar 09:00'));
  for (const value of [-1, -1, -1]) await vote(id, value);
  for (const note of ['Sold', 'Gone'])
    await server.call('POST', '/reports', { routeId: id, reason: 'discontinued', note });
  const doubted = /Disputed.*2 riders say it no longer runs/;
  phone.setClock('2040-01-04 06:50');
  await phone.launch('/city/Dumka');
  await expectSpoken('departure-row', [doubted]);

  await phone.goOffline();
  await phone.restart(RESULTS);
  await expectSpoken('next-bus', [/Disputed.*no longer runs, Not confirmed since/]);
  await tap('Back');
  await expectSpoken('recent-search', [doubted, doubted]);
});

describe("Home's question", () => {
  const QUESTION = 'Did the 7:20 AM run?';

  const openBus = async (options = UNVERIFIED) => {
    await server.control('clock', { now: Date.now() });
    await server.seed(
      bus('Dumka 07:20 > Deoghar 09:00', options),
      bus('Dumka 09:00 > Deoghar 11:00', UNVERIFIED)
    );
    await phone.launch(RESULTS);
    await tap(/^Next bus/);
    await screen.findByTestId('score');
    await phone.restart();
  };

  test('comes half an hour after the bus, works offline, and is asked once a day', async () => {
    await openBus();
    await phone.goOffline();
    await comeBackAt('07:49');
    expect(screen.queryByTestId('question')).toBeNull();
    await comeBackAt('08:10');
    await screen.findByText(QUESTION);
    await tap('Yes');
    await phone.goOnline();
    await waitFor(async () => expect(await writesSeen()).toEqual(['PUT /routes/:id/vote 200']));

    await phone.restart(RESULTS);
    await tap(/^Next bus/);
    await screen.findByTestId('score');
    await phone.restart();
    await comeBackAt('10:00');
    expect(screen.queryByTestId('question')).toBeNull();
  });

  test('opens the report sheet for No, and sends nothing by itself', async () => {
    await openBus();
    await comeBackAt('08:00');
    await tap('No');
    await screen.findByRole('radio', { name: 'Bus discontinued' });
    await phone.restart();
    expect(screen.queryByTestId('question')).toBeNull();
    expect(await writesSeen()).toEqual([]);
  });

  test('lasts until the next day ends', async () => {
    await openBus();
    phone.setClock('2027-01-07 23:59');
    await phone.returnToApp();
    expect(screen.getByText('Dumka → Deoghar · yesterday')).toBeTruthy();
    phone.setClock('2027-01-08 00:00');
    await phone.returnToApp();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is not asked of a bus that riders have just verified', async () => {
    await openBus({});
    await comeBackAt('08:00');
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});
