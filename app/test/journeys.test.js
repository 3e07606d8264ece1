import { byId, journeysFor, toTime } from '@local-bus-timetable/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { refreshList } from '@/state/actions/checks';
import { timetableState } from '@/state/selectors';
import { journeysQuery, readConnections } from '@/state/timetable/journeys';
import { listsFor } from '@/state/timetable/lists';

import { bus, UNVERIFIED, WEEKDAYS_ONLY } from './support/buses';
import { disk } from './support/disk';
import { expectSpoken, phone, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, typed } from './support/store';
import { everyJourney, journeyText, randomMeetingBus } from '../../rules/test/support/everyJourney';
import { randomMinute } from '../../rules/test/support/timetable';

withPhoneAndServer();

const DEOGHAR_TO_PAKUR = '/results?from=Deoghar&to=Pakur';

const seedTwoJourneys = () =>
  server.seed(
    bus('Deoghar 08:30 > Bus Stand, Dumka 10:35 > Rampurhat 12:30'),
    bus('Bus Stand, Dumka 11:15 > Pakur 13:05', UNVERIFIED),
    bus('Deoghar 12:10 > Godda 14:30', WEEKDAYS_ONLY),
    bus('Kargil Chowk, Godda 15:05 > Pakur ? > Sahibganj 19:00')
  );

const openJourneys = async (link = DEOGHAR_TO_PAKUR) => {
  await phone.restart(link);
  await screen.findAllByTestId('journey-row');
};

const journeyRows = () =>
  screen
    .queryAllByTestId('journey-row')
    .map(({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel).replaceAll('\u00a0', ' ')
    );

const leavingTimes = () => journeyRows().map((words) => words.match(/^.*?[AP]M/)[0]);

const journeyCalls = async () => (await server.log()).filter(({ url }) => /^\/journeys/.test(url));

test('with no direct bus, journeys come under the empty state, and each bus opens', async () => {
  await seedTwoJourneys();
  await openJourneys();
  expect(screen.getByText('No buses found')).toBeTruthy();
  expect(screen.getByText(/Buses don't wait for each other/)).toBeTruthy();
  expect(journeyRows()).toEqual([
    '8:30 AM to Rampurhat, Verified, Change at Bus Stand, Dumka, ' +
      'wait 40 minutes, 11:15 AM to Pakur, Unverified, arrives 1:05 PM.',
    '12:10 PM to Godda, Verified, Get off at Godda, and go to Kargil Chowk, ' +
      '35 minutes between buses, 3:05 PM to Sahibganj, Verified.',
  ]);

  fireEvent.press(screen.getAllByTestId('journey-row')[1]);
  fireEvent.press(screen.getAllByTestId('journey-bus')[3]);
  expect(await screen.findByLabelText(/Kargil Chowk.*Board here/)).toBeTruthy();
  expect(screen.getByLabelText(/Pakur.*Get off here/)).toBeTruthy();
});

test('journeys follow the day and the hour, and then go on to the next day', async () => {
  await seedTwoJourneys();
  await openJourneys(`${DEOGHAR_TO_PAKUR}&after=09:00`);
  expect(leavingTimes()).toEqual(['12:10 PM']);

  phone.setClock('2027-01-08 15:00');
  await openJourneys();
  expect(leavingTimes()).toEqual(['Tomorrow, 8:30 AM']);

  await tap('Other time');
  await tap('Monday');
  await tap('All day');
  expect(leavingTimes()).toEqual(['Monday, 8:30 AM', 'Monday, 12:10 PM']);
});

test('saved journeys work offline, and lose a bus that has been hidden once online', async () => {
  const [first] = await seedTwoJourneys();
  await openJourneys();
  await phone.goOffline();
  await server.mend();
  await server.hide(first);
  await phone.goOffline();
  await openJourneys();
  expect(leavingTimes()).toEqual(['8:30 AM', '12:10 PM']);
  expect(screen.getAllByText(/Offline – cached data/)).toHaveLength(1);

  await phone.goOnline();
  await waitFor(() => expect(leavingTimes()).toEqual(['12:10 PM']));
});

test('offline, buses saved from other searches make a journey, and there may be better', async () => {
  await seedTwoJourneys();
  for (const link of ['/results?from=Deoghar&to=Dumka', '/results?from=Dumka&to=Pakur']) {
    await phone.restart(link);
    await screen.findByTestId('next-bus');
  }
  await phone.goOffline();
  await openJourneys();
  expect(leavingTimes()).toEqual(['8:30 AM']);
  expect(screen.getByText(/There may be better journeys/)).toBeTruthy();
});

test('a journey is offered only where it beats a direct bus that is long in coming', async () => {
  await seedTwoJourneys();
  await server.seed(bus('Deoghar 07:00 > Pakur 11:00'));
  await phone.launch(DEOGHAR_TO_PAKUR);
  await screen.findByTestId('next-bus');
  expect([journeyRows(), await journeyCalls()]).toEqual([[], []]);

  phone.setClock('2027-01-06 09:00');
  await openJourneys();
  expect(leavingTimes()).toEqual(['12:10 PM']);
  expect(spoken('departure-row')).toHaveLength(1);

  phone.setClock('2027-01-06 13:00');
  await phone.restart(DEOGHAR_TO_PAKUR);
  await screen.findByTestId('next-bus');
  expect(journeyRows()).toEqual([]);
});

test('a recent or pinned search with no direct bus shows its next journey on Home', async () => {
  await seedTwoJourneys();
  await openJourneys();
  await phone.goOffline();
  await phone.restart();
  const row = 'Deoghar to Pakur, 8:30 AM, Unverified, change at Dumka.';
  expect(spoken('recent-search')).toEqual([row]);

  await phone.goOnline();
  await server.seed(bus('Pakur 09:00 > Godda 11:00'), bus('Godda 11:30 > Deoghar 14:00'));
  await tap('Options for Deoghar to Pakur');
  await tap('Pin');
  const back = expect.stringMatching(/^Pakur to Deoghar, 9:00 AM.*change at Godda/);
  await waitFor(() => expect(spoken('pinned-search')).toEqual([row, back]));
});

test("after the day's last direct bus, Home names a journey under tomorrow's", async () => {
  await seedTwoJourneys();
  await server.seed(bus('Deoghar 06:00 > Pakur 10:00'));
  await openJourneys();
  await phone.restart();
  const row = /^Deoghar to Pakur, Tomorrow, 6:00 AM.*8:30 AM, changing at Dumka/;
  await waitFor(() => expect(spoken('recent-search')).toEqual([expect.stringMatching(row)]));
});

test('a town that no bus of a board reaches leads to its journeys', async () => {
  await seedTwoJourneys();
  await phone.launch('/city/Deoghar?to=Pakur&toState=Jharkhand');
  await tap('Look for a way with one change');
  await screen.findAllByTestId('journey-row');
});

test('the empty state does not wait for the journeys', async () => {
  await seedTwoJourneys();
  await server.fail({ kind: 'hold', path: '^/journeys' });
  await phone.launch(DEOGHAR_TO_PAKUR);
  await screen.findByRole('button', { name: 'Add this route' });
  await waitFor(async () => expect(await journeyCalls()).toHaveLength(1));
  expect(journeyRows()).toEqual([]);
  expect(screen.getByText('Looking for a way with one change…')).toBeTruthy();
  await act(server.release);
  await screen.findAllByTestId('journey-row');
});

test('journeys that cannot be fetched say so, and can be tried again', async () => {
  await seedTwoJourneys();
  await server.fail({ kind: 'status', status: 500, path: '^/journeys' });
  await phone.launch(DEOGHAR_TO_PAKUR);
  await screen.findByText("Couldn't look for a way with one change");
  await server.mend();
  await tap('Retry');
  expect(await screen.findAllByTestId('journey-row')).toHaveLength(2);
});

test("a pinned trip's journeys are saved before they are needed", async () => {
  await seedTwoJourneys();
  await server.seed(bus('Deoghar 07:00 > Pakur 11:00'));
  await phone.launch(DEOGHAR_TO_PAKUR);
  await screen.findByTestId('next-bus');
  await tap(/^Pin/);
  await waitFor(async () => expect(await disk.entries('timetable/list/whole/+')).toHaveLength(2));

  await phone.goOffline();
  phone.setClock('2027-01-06 11:40');
  await phone.restart();
  await expectSpoken('pinned-search', [
    /Tomorrow, 7:00 AM.*12:10 PM, changing at Godda/,
    /No buses/,
  ]);
});

test('a long list of journeys starts with five', async () => {
  const hours = [7, 8, 9, 10, 11, 12, 13];
  await server.seed(
    ...hours.flatMap((hour) => {
      const at = (minutes) => toTime(hour * 60 + minutes);
      return [bus(`Deoghar ${at(0)} > Dumka ${at(60)}`), bus(`Dumka ${at(80)} > Pakur ${at(140)}`)];
    })
  );
  await openJourneys();
  expect(journeyRows()).toHaveLength(5);
  await tap('Show 2 more');
  expect(journeyRows()).toHaveLength(7);
});

test('the journeys that the phone saves are those of brute force, online and offline', async () => {
  const towns = ['Dumka', 'Godda', 'Pakur', 'Jama', 'Deoghar'];
  await server.seed(...fc.sample(randomMeetingBus, { seed: 8, numRuns: 40, unbiased: true }));
  const boards = await Promise.all(
    towns.map((town) => server.call('GET', `/cities/${town}/departures`))
  );
  const [routes, places] = ['routes', 'places'].map((field) =>
    byId(boards.flatMap((board) => board[field]))
  );
  const searches = ['Tin Bazar', 'Godda', 'Jama']
    .flatMap((from) => ['Hat Para', 'Deoghar'].map((to) => typed(from, to)))
    .map((search) => ({ ...search, kind: 'journeys' }));

  let found = 0;
  const compare = (store, seed) =>
    searches.forEach((search) => {
      const timetable = store.get(timetableState);
      const { from, to } = listsFor(timetable, search)[0].fields;
      const { connections } = readConnections(timetable, journeysQuery({ from, to }));
      for (const now of fc.sample(randomMinute, { seed, numRuns: 4, unbiased: true })) {
        const { journeys } = journeysFor(connections, { now }, { needsChange: true });
        expect(journeys.map(journeyText).sort()).toEqual(
          everyJourney([...routes.values()], places, from, to, now)
        );
        found += journeys.length;
      }
    });

  const online = await launchStore();
  for (const search of searches) await online.run(refreshList, search);
  compare(online, 1);
  await phone.goOffline();
  const offline = await online.restart();
  compare(offline, 2);
  offline.quit();
  expect(found).toBeGreaterThan(30);
});
