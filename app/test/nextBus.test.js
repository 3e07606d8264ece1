import { screen } from '@testing-library/react-native';

import { bus, UNVERIFIED, WEEKDAYS_ONLY } from './support/buses';
import { phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const open = async (from, to, filters = '') => {
  await phone.restart(`/results?from=${from}&to=${to}${filters}`);
  await screen.findAllByTestId('departure-row');
};

const at = async (time) => {
  phone.setClock(`2027-01-06 ${time}`);
  await phone.returnToApp();
};

const heading = (name) => screen.findByRole('heading', { name });
const rowTimes = () => spoken('departure-row').map((row) => row.split(' to ')[0]);

test('a bus is named by where it ends, with a main town on the way, wherever it shows', async () => {
  await server.seed(
    bus(
      'Ranchi 08:40 > Ormanjhi 09:00 > Ramgarh 09:40 > Bus Stand, Hazaribagh 11:05 > Koderma 13:00'
    ),
    bus('Ranchi 09:20 > Korra, Hazaribagh 11:40 > Patna 17:00')
  );
  await open('Ranchi', 'Hazaribagh');
  expect(spoken('next-bus')[0]).toContain('Bus to Koderma, via Ramgarh');
  expect(spoken('departure-row')).toEqual([
    expect.stringMatching(/^8:40 AM to Koderma, .*via Ramgarh, arrives Bus Stand 11:05 AM/),
    expect.stringMatching(/^9:20 AM to Patna, .*arrives Korra 11:40 AM/),
  ]);
  expect(screen.getByText('2 buses · 8:40 AM to 9:20 AM')).toBeTruthy();

  await tap(/^Next bus/);
  await heading('Bus to Koderma');
  await heading('8:40 AM from Ranchi');
  expect(screen.getByText('via Ramgarh')).toBeTruthy();
});

test('for 15 minutes the last bus may be late, and only then is none left', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await open('Dumka', 'Deoghar');
  await at('07:07');
  expect(screen.getByText('7:00 AM was due 7 min ago, and may be late')).toBeTruthy();
  expect(spoken('next-bus')[0]).toMatch(/^Next bus, Tomorrow/);

  await at('07:16');
  expect(screen.queryByText(/may be late/)).not.toBeOnTheScreen();
  expect(spoken('next-bus')[0]).toMatch(/^No more buses listed today, Next bus, Tomorrow/);
});

test('the day and the hour survive reversing the trip', async () => {
  await server.seed(
    ...['08:00', '18:00'].map((time) => bus(`Dumka ${time} > Deoghar 21:00`)),
    ...['09:00', '19:00'].map((time) => bus(`Deoghar ${time} > Dumka 22:00`))
  );
  await open('Dumka', 'Deoghar');
  await tap('Day: Today');
  await tap('Sunday');
  await tap('Time: All day');
  await tap('5 PM');
  await heading('After 5 PM');
  expect(rowTimes()).toEqual(['6:00 PM', '8:00 AM']);

  await tap('Reverse the trip');
  await screen.findByLabelText(/^7:00.PM to Dumka/);
  await screen.findByRole('button', { name: 'Day: Sunday' });
  expect(rowTimes()).toEqual(['7:00 PM', '9:00 AM']);
});

test("an hour after the day's last bus says so, and a broken hour in a link is now", async () => {
  await server.seed(bus('Dumka 08:00 > Deoghar 10:00'));
  await open('Dumka', 'Deoghar', '&after=17:30');
  expect(screen.getByText('No buses listed after 5:30 PM')).toBeTruthy();
  await open('Dumka', 'Deoghar', '&after=25:99&day=x');
  expect(spoken('next-bus')[0]).toContain('in 1 hour 10 minutes');
});

test('an unverified bus that leaves before a verified one is named above the rows', async () => {
  await server.seed(
    bus('Dumka 07:00 > Deoghar 09:00'),
    bus('Dumka 08:00 > Deoghar 10:00', UNVERIFIED),
    bus('Dumka 12:00 > Deoghar 14:00'),
    bus('Dumka 13:00 > Deoghar 15:00', UNVERIFIED)
  );
  await open('Dumka', 'Deoghar');
  expect(rowTimes()).toEqual(['7:00 AM', '12:00 PM', '8:00 AM', '1:00 PM']);
  expect(screen.getByRole('button', { name: 'Unverified: 8:00 AM' })).toBeTruthy();
});

test('an untimed stop is given the times around it, and never one of its own', async () => {
  await server.seed(
    bus('Bolpur 08:30 > Labpur ? > Kirnahar 10:15 > Kandi ?'),
    bus('Labpur 11:00 > Kandi 12:00')
  );
  await open('Labpur', 'Kandi');
  expect(spoken('next-bus')[0]).toMatch(
    /^Next bus with a known time, Last listed bus, 11:00 AM.*may come sooner: Between 8:30 and 10:15 AM/
  );
  expect(spoken('departure-row')[0]).toBe(
    'Between 8:30 and 10:15 AM to Kandi, Local bus, via Kirnahar, arrival not known, Verified, score 3.'
  );

  await tap(/^Between/);
  await screen.findByLabelText('Time not known, Labpur, Board here.');
  expect(screen.getByLabelText('Time not known, Kandi, Get off here.')).toBeTruthy();
});

test('Route Detail gives the days as they are at her stop', async () => {
  await server.seed(bus('Ranchi 21:00 > Jamtara 01:30+1 > Dumka 03:00+1', WEEKDAYS_ONLY));
  await open('Jamtara', 'Dumka');
  await tap(/Next bus/);
  expect(await screen.findByText('Local bus · Tue–Sat at Jamtara')).toBeTruthy();
});

test('while the trip is under way, Route Detail says when it is due', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30 > Jasidih 10:00'));
  await open('Dumka', 'Deoghar');
  await tap(/^Next bus/);
  await heading('Bus to Jasidih');
  expect(screen.queryByText(/^Due at/)).not.toBeOnTheScreen();
  await at('08:50');
  expect(screen.getByText('Due at Deoghar at 9:30 AM, in 40 min, if on time')).toBeTruthy();
  await at('09:31');
  expect(screen.queryByText(/^Due at/)).not.toBeOnTheScreen();
});

test.each(['Dumka', 'Nowhere'])('from %s to itself says that they are the same', async (name) => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await phone.launch(`/results?from=${name}&to=${name.toUpperCase()}`);
  await screen.findByText('From and To are the same place');
  expect(screen.queryByText(/Did you mean/)).not.toBeOnTheScreen();
});

test('between two stops of one city, no other stops are offered', async () => {
  await server.seed(
    bus('Kanke, Ranchi 07:00 > Doranda, Ranchi 07:30 > Hatia, Ranchi 08:00'),
    bus('Hatia, Ranchi 09:00 > Kanke, Ranchi 10:00')
  );
  await open('Kanke', 'Doranda');
  expect(screen.queryByText(/other stops/)).not.toBeOnTheScreen();
});
