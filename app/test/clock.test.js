import { screen, waitFor } from '@testing-library/react-native';

import { bus } from './support/buses';
import { phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const ABOUT_THE_CLOCK = /phone's clock|This phone says/;

/** It is truly 06:50, and a bus leaves at 07:00. */
const openWithPhoneAt = async (time) => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await server.control('date', { now: Date.parse('2027-01-06T06:50:01+05:30') });
  phone.setClock(`2027-01-06 ${time}`);
  await phone.launch('/results?from=Dumka&to=Deoghar');
  await screen.findByTestId('next-bus');
};

const expectCard = (words) => waitFor(() => expect(spoken('next-bus')[0]).toContain(words));

test.each([
  ['06:51', 'in 9 minutes'],
  ['06:49', 'in 11 minutes'],
])('a clock that is a minute out, at %s, is left alone', async (time, countdown) => {
  await openWithPhoneAt(time);
  await expectCard(countdown);
  expect(screen.queryByText(ABOUT_THE_CLOCK)).not.toBeOnTheScreen();
});

test.each([
  ['07:02', '12 min fast'],
  ['06:38', '12 min slow'],
  ['07:49', '59 min fast'],
  ['05:51', '59 min slow'],
])("at %s the server's time is used, even offline, since the clock is %s", async (time, gap) => {
  await openWithPhoneAt(time);
  await expectCard('7:00 AM, in 10 minutes');
  expect(screen.getByText(new RegExp(`clock is ${gap}`))).toBeTruthy();

  await phone.goOffline();
  await tap('Back');
  await waitFor(() => expect(spoken('recent-search')[0]).toContain('in 10 minutes'));
});

test("five and a half hours out, the phone's time is used and the server's is on offer", async () => {
  await openWithPhoneAt('01:20');
  await expectCard('7:00 AM, Bus to');
  await tap(/^This phone says 1:20.AM, and the server 6:50.AM, Use the server's time/);
  await expectCard('in 10 minutes');
  await tap(/^This phone says 1:20.AM, and the server 6:50.AM, Use the phone's time/);
  await expectCard('7:00 AM, Bus to');
});

test.each(['07:02', '06:38', '01:20'])(
  'a clock at %s that is put right with no network is not corrected twice',
  async (time) => {
    await openWithPhoneAt(time);
    await screen.findByText(ABOUT_THE_CLOCK);
    await phone.goOffline();

    phone.setClock('2027-01-06 06:50');
    await phone.returnToApp();
    await expectCard('in 10 minutes');
    expect(screen.queryByText(ABOUT_THE_CLOCK)).not.toBeOnTheScreen();
  }
);

test('a fast clock stays corrected after the phone has slept', async () => {
  await openWithPhoneAt('07:02');
  await phone.goOffline();
  phone.setClock('2027-01-06 07:07');
  await phone.returnToApp();
  await expectCard('in 5 minutes');
});
