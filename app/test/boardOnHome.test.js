// A board's row on Home keeps to the stand and the town that the board was left on.

import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { bus } from './support/buses';
import { phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const city = (name) => ({ kind: 'city', name, city: name, state: 'Jharkhand' });
const stand = (name) => ({ ...city('Dumka'), kind: 'stop', name });

const rename = async (from, to) => {
  const installId = randomUUID();
  await server.control('moderator', { installId });
  await server.call('POST', '/moderation/names', { from, to }, installId);
};

const expectRow = (words) => waitFor(() => expect(spoken('recent-search')[0]).toMatch(words));

const leaveGoingTo = async (town) => {
  await phone.launch(`/city/Dumka?to=${town}`);
  await waitFor(async () =>
    expect((await phone.stored('recentSearches'))[0].goingTo.name).toBe(town)
  );
};

beforeEach(async () => {
  phone.setClock('2027-01-06 12:00');
  await server.seed(
    bus('Dumka 07:00 > Deoghar 09:30'),
    bus('Dumka 12:20 > देवघर 14:00'),
    bus('Dumka 12:10 > Pakur 15:00'),
    bus('Tower, Dumka 13:00 > Goda 15:00')
  );
});

test("it points to its town's other spelling, which has a sooner bus", async () => {
  await leaveGoingTo('Deoghar');
  await phone.restart();
  await expectRow(/7:00 AM.*going to Deoghar.*Dumka to देवघर, 1 bus, next 12:20 PM/);
});

test('once its town is renamed, it gives any bus, and does not say that there is none', async () => {
  await leaveGoingTo('Goda');
  await phone.restart();
  await expectRow(/1:00 PM.*going to Goda/);
  await rename(city('Goda'), city('Mahagama'));
  await phone.restart();
  await expectRow(/12:10 PM.*to Pakur, 4 buses/);
});

test('and so it does once its stand is renamed', async () => {
  await phone.launch('/city/Dumka');
  await tap(/^Stand/);
  await tap(/^Tower/);
  await screen.findByRole('button', { name: /^Stand.*Tower/ });
  await phone.restart();
  await expectRow(/1:00 PM.*Tower/);
  await rename(stand('Tower'), stand('Tin Bazar'));
  await phone.restart();
  await expectRow(/12:10 PM.*to Pakur, 4 buses/);
});
