import { screen } from '@testing-library/react-native';

import { bus, UNVERIFIED, WEEKDAYS_ONLY } from './support/buses';
import { comeBackAt, expectSpoken, phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const open = async (from, to, filters = '') => {
  await phone.restart(`/results?from=${from}&to=${to}${filters}`);
  await screen.findByTestId('next-bus');
};

const heading = (name) => screen.findByRole('heading', { name });
const rowTimes = () => spoken('departure-row').map((row) => row.split(' to ')[0]);

test('a bus is named by where it ends, unless that is where she is going', async () => {
  await server.seed(
    bus('Ranchi 08:40 > Ramgarh 09:40 > Bus Stand, Hazaribagh 11:05 > Koderma 13:00'),
    bus('Ranchi 09:20 > Korra, Hazaribagh 11:40 > Patna 17:00'),
    bus('Ranchi 09:50 > Korra, Hazaribagh 12:10', { operatorName: 'Shiv' })
  );
  await open('Ranchi', 'Hazaribagh');
  for (const words of ['Bus to Koderma', 'to Patna', 'Shiv · Last listed', '3 buses'])
    expect(screen.getByText(words)).toBeTruthy();
  expect(spoken('departure-row')[1]).toMatch(/^9:50 AM to Hazaribagh.*Verified/);

  await tap(/^Next bus/);
  await heading('Bus to Koderma');
  await heading('8:40 AM from Ranchi');
});

test('the list ends with a way to add another bus between the same places', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await open('Dumka', 'Deoghar');
  await tap('Add another bus');
  expect(await screen.findByLabelText('Stop 2: Deoghar, Jharkhand')).toBeTruthy();
});

test('a late bus that has a second stand is plainly the same bus, and each late bus is named', async () => {
  await server.seed(
    bus('Bus Stand, Dumka 08:40 > Tin Bazar, Dumka 08:50 > Deoghar 10:30'),
    bus('Bus Stand, Dumka 08:48 > Deoghar 10:40')
  );
  await open('Dumka', 'Deoghar');
  await comeBackAt('08:46');
  expect(
    screen.getByText(
      '8:40 AM was due 6 min ago at Bus Stand, and may be late. Then Tin Bazar, 8:50 AM'
    )
  ).toBeTruthy();
  await comeBackAt('08:52');
  expect(screen.getByText('8:40 AM, 8:48 AM were just due, and may be late')).toBeTruthy();
});

test("today's hours start from now, and run on past midnight", async () => {
  await server.seed(
    bus('Dumka 00:30 > Deoghar 02:00', { daysOfService: 8 }),
    bus('Dumka 23:45 > Deoghar 01:00+1')
  );
  phone.setClock('2027-01-06 23:30');
  await open('Dumka', 'Deoghar');
  await tap('Other time');
  expect(screen.queryByRole('button', { name: /^11.PM/ })).toBeNull();
  await tap(/^12.AM/);
  expect(spoken('next-bus')[0]).toMatch(/Tomorrow, 12:30 AM, in 1 hour/);
});

test('for 15 minutes the last bus may be late, and only then is none left', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await open('Dumka', 'Deoghar');
  await comeBackAt('07:07');
  expect(screen.getByText('7:00 AM was due 7 min ago, and may be late')).toBeTruthy();
  expect(spoken('next-bus')[0]).toMatch(/^Next bus, Tomorrow/);

  await comeBackAt('07:16');
  expect(screen.queryByText(/may be late/)).not.toBeOnTheScreen();
  expect(spoken('next-bus')[0]).toMatch(/^No more buses listed today, Next bus, Tomorrow/);
});

test('the day and the hour survive reversing the trip', async () => {
  await server.seed(
    ...['08:00', '18:00'].map((time) => bus(`Dumka ${time} > Deoghar 21:00`)),
    ...['09:00', '19:00'].map((time) => bus(`Deoghar ${time} > Dumka 22:00`))
  );
  await open('Dumka', 'Deoghar');
  await tap('Other time');
  await tap('Sunday');
  await tap('5 PM');
  await expectSpoken('next-bus', [/Sunday, 6:00 PM/]);
  await heading(/^Before 5.PM.· Sunday/);
  expect(rowTimes()).toEqual(['8:00 AM']);

  await tap('Reverse the trip');
  await expectSpoken('next-bus', [/Sunday, 7:00 PM/]);
  expect(rowTimes()).toEqual(['9:00 AM']);
});

test("an hour after the day's last bus says so, and a broken hour in a link is now", async () => {
  await server.seed(bus('Dumka 08:00 > Deoghar 10:00'));
  await open('Dumka', 'Deoghar', '&after=17:30');
  expect(spoken('next-bus')[0]).toMatch(/^No buses listed then, Next bus, Tomorrow, 8:00 AM/);
  await open('Dumka', 'Deoghar', '&after=25:99&day=x');
  expect(spoken('next-bus')[0]).toMatch(/^Next bus, Last listed, 8:00 AM/);
});

test('an unverified bus that leaves before a verified one is named above the rows', async () => {
  await server.seed(
    bus('Dumka 07:00 > Deoghar 09:00'),
    bus('Dumka 08:00 > Deoghar 10:00', UNVERIFIED),
    bus('Dumka 12:00 > Deoghar 14:00'),
    bus('Dumka 13:00 > Deoghar 15:00', UNVERIFIED)
  );
  await open('Dumka', 'Deoghar');
  expect(rowTimes()).toEqual(['12:00 PM', '8:00 AM', '1:00 PM']);
  expect(screen.getByRole('button', { name: 'Unverified: 8:00 AM' })).toBeTruthy();
});

test('an untimed stop is given the times around it, and never one of its own', async () => {
  await server.seed(
    bus('Bolpur 08:30 > Labpur ? > Kirnahar 10:15 > Kandi ?'),
    bus('Labpur 11:00 > Kandi 12:00')
  );
  await open('Labpur', 'Kandi');
  expect(spoken('next-bus')).toEqual([
    'Next bus, Between 8:30 and 10:15 AM, Bus to Kandi, Verified, score 3.',
  ]);

  await tap(/^Next bus/);
  await screen.findByLabelText('Time not known, Labpur, Board here.');
  expect(screen.getByLabelText('Time not known, Kandi, Get off here.')).toBeTruthy();
});

test('on a busy untimed road, the next bus is the first that cannot have passed', async () => {
  await server.seed(
    ...['11:05', '13:35', '14:10', '15:00'].map((time) =>
      bus(`Bolpur ${time} > Labpur ? > Kandi ?`)
    )
  );
  phone.setClock('2027-01-06 14:00');
  await open('Labpur', 'Kandi');
  expect(spoken('next-bus')[0]).toMatch(/^Next bus, After 2:10 PM from Bolpur/);
  expect(screen.getByText('May still come: After 1:35 PM from Bolpur')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^After 3:00\sPM from Bolpur/ })).toHaveTextContent(
    /^After 3:00\sPM.*from Bolpur/
  );
});

test('after midnight, an arrival that night is not put on the next day', async () => {
  await server.seed(bus('Bolpur 23:00 > Labpur ? > Kandi 01:30+1'));
  phone.setClock('2027-01-06 00:30');
  await open('Labpur', 'Kandi');
  expect(screen.getByText('Arrives 1:30 AM')).toBeTruthy();
});

test('Route Detail gives the days as they are at her stop', async () => {
  await server.seed(bus('Ranchi 21:00 > Jamtara 01:30+1 > Dumka 03:00+1', WEEKDAYS_ONLY));
  await open('Jamtara', 'Dumka');
  await tap(/Next bus/);
  expect(await screen.findByText('Tue–Sat at Jamtara')).toBeTruthy();
});

test('while the trip is under way, Route Detail says when it is due', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30 > Jasidih 10:00'));
  await open('Dumka', 'Deoghar');
  await tap(/^Next bus/);
  await heading('Bus to Jasidih');
  expect(screen.queryByText(/^Due at/)).not.toBeOnTheScreen();
  await comeBackAt('08:50');
  expect(screen.getByText('Due at Deoghar at 9:30 AM, in 40 min, if on time')).toBeTruthy();
  await comeBackAt('09:31');
  expect(screen.queryByText(/^Due at/)).not.toBeOnTheScreen();
});

test.each(['Dumka', 'Nowhere'])('from %s to itself says that they are the same', async (name) => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await phone.launch(`/results?from=${name}&to=${name.toUpperCase()}`);
  await screen.findByText('From and To are the same place');
  expect(screen.queryByText(/Did you mean/)).not.toBeOnTheScreen();
  await tap('Back');
  expect(spoken('recent-search')).toEqual([]);
});

test('between two stops of one city, no other stops are offered', async () => {
  await server.seed(
    bus('Kanke, Ranchi 07:00 > Doranda, Ranchi 07:30 > Hatia, Ranchi 08:00'),
    bus('Hatia, Ranchi 09:00 > Kanke, Ranchi 10:00')
  );
  await open('Kanke', 'Doranda');
  expect(screen.queryByText(/other stops/)).not.toBeOnTheScreen();
});
