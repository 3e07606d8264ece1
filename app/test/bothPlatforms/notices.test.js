import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { Unreachable } from '@/state/utilities/network/errors';
import { fetchToken } from '@/state/utilities/push/push';

import { bus } from '../../../rules/test/support/bus';
import { fillRoute, fromMenu, myInstallId, writesSeen } from '../support/contribute';
import { phone, search, tap, withPhoneAndServer } from '../support/phone';
import { server } from '../support/server';

let mockSystem;

// Every use of the library is noted, even a look at one of its names.
jest.mock('expo-notifications', () => {
  const subscribe = (name) => (listener) => {
    mockSystem[name] = listener;
    return { remove: () => delete mockSystem[name] };
  };
  const library = {
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: async (id) => mockSystem.steps.push(`channel ${id}`),
    requestPermissionsAsync: async () => {
      mockSystem.steps.push('question');
      return { granted: mockSystem.granted };
    },
    getPermissionsAsync: async () => ({ granted: mockSystem.granted }),
    getExpoPushTokenAsync: async () => {
      await mockSystem.tokenDelay;
      if (mockSystem.tokenError) throw mockSystem.tokenError;
      return { data: 'ExponentPushToken[phone]' };
    },
    setNotificationHandler: () => {},
    addNotificationReceivedListener: subscribe('arrive'),
    addNotificationResponseReceivedListener: subscribe('tap'),
    getLastNotificationResponse: () => mockSystem.lastTap,
    clearLastNotificationResponse: () => delete mockSystem.lastTap,
  };
  mockSystem.wasTouched = true;
  return new Proxy(library, {
    get: (target, name) => {
      mockSystem.wasTouched = true;
      return target[name];
    },
  });
});

withPhoneAndServer();

beforeEach(() => {
  mockSystem = { granted: true, wasTouched: false, steps: [] };
  Constants.expoConfig.extra.pushProjectId = 'project';
});

const announce = async (title) => {
  const installId = randomUUID();
  await server.control('moderator', { installId });
  const body = { title, body: 'Buses go by Jama.' };
  return (await server.call('POST', '/announcements', body, installId)).announcement;
};

const asPush = ({ id, createdAt, title, body }) => ({
  request: { content: { title, body, data: { announcement: { id, createdAt } } } },
});

const enableAlerts = async (outcome) => {
  await phone.launch('/notices');
  await tap('Enable update alerts');
  await screen.findByText(outcome);
};

const whenConfigIsIn = () =>
  waitFor(async () => expect(await phone.stored('config')).toBeDefined());

test('Acceptance 12: nothing touches notifications until "Enable update alerts" is tapped', async () => {
  await phone.launch();
  await whenConfigIsIn();
  await tap('Notices');
  await screen.findByText('No notices yet');
  await phone.returnToApp();
  expect(mockSystem.wasTouched).toBe(false);

  await tap('Enable update alerts');
  await screen.findByText(/^Update alerts are on/);
  expect(mockSystem.steps).toEqual(['channel updates', 'question']);
  expect(await writesSeen()).toEqual(['POST /push-token 200']);
});

test('Acceptance 11: below the minimum version, a prompt blocks the app and opens the store', async () => {
  await server.control('versions', { min: '1.10.0', latest: '1.10.0' });
  await phone.launch();
  await screen.findByText('Update required');
  await phone.pressBack();
  expect(screen.getAllByRole('button')).toHaveLength(1);

  fireEvent.press(screen.getByText('Update now'));
  expect(openURL).toHaveBeenLastCalledWith(`https://store.example/${Platform.OS}`);
  openURL.mockRejectedValueOnce(new Error('No app can open this'));
  fireEvent.press(await screen.findByText('Update now'));
  await screen.findByText(/^The store won't open/);
});

test('an app that is too old still shows saved buses when the server is out of reach', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await phone.launch();
  await search('Dumka', 'Deoghar');
  await screen.findByTestId('next-bus');
  await server.control('versions', { min: '2.0.0', latest: '2.0.0' });
  await phone.restart();
  await screen.findByText('Update required');

  await server.fail({ kind: 'dropRequest' });
  await phone.restart('/results?from=Dumka&to=Deoghar');
  await screen.findByText(/Offline – cached data/);
  expect(screen.queryByText('Update required')).not.toBeOnTheScreen();
  await tap('Back');
  await tap('Notices');
  await screen.findByText('Update required');
});

test('the prompt lets a half-filled form be saved, and the outbox goes on behind it', async () => {
  await server.control('versions', { min: '2.0.0', latest: '2.0.0' });
  await phone.goOffline();
  await phone.launch('/add');
  await fillRoute('Dumka 07:00 > Deoghar 09:30');
  await phone.goOnline();
  await whenConfigIsIn();
  expect(screen.queryByText('Update required')).not.toBeOnTheScreen();

  await server.fail({ kind: 'dropRequest', method: 'POST', times: 1 });
  await tap('Save route');
  await screen.findByText('Update required');
  phone.setClock('2027-01-06 06:52');
  await phone.returnToApp();
  await waitFor(async () => expect(await writesSeen()).toContain('POST /routes 201'));
});

test.each([
  ['returning to the app', () => server.mend().then(phone.returnToApp)],
  ['reconnecting', () => phone.goOffline().then(phone.goOnline)],
])('an update check that fails at launch is repeated on %s', async (moment, wakeUp) => {
  await server.control('versions', { min: '1.0.0', latest: '9.0.0' });
  await server.fail({ kind: 'status', status: 500 });
  await phone.launch();
  await waitFor(async () =>
    expect(await server.log()).toContainEqual(expect.objectContaining({ url: '/config' }))
  );
  await wakeUp();
  await screen.findByText('Version 9.0.0 of this app is available.');
});

test('a notice is fetched at launch, marks the bell until it is seen, and is there offline', async () => {
  await announce('Bridge closed');
  await phone.launch();
  await screen.findByLabelText('Notices, with a new one');
  await phone.goOffline();
  await phone.restart();
  await tap('Notices, with a new one');
  await screen.findByText('Bridge closed');
  await phone.restart();
  await screen.findByLabelText('Notices');

  await server.mend();
  await announce('Bridge open');
  await phone.goOnline();
  await screen.findByLabelText('Notices, with a new one');
});

test('a newer version gets a banner, which stays dismissed until there is another', async () => {
  await server.control('versions', { min: '1.0.0', latest: '1.9.0' });
  await phone.launch();
  await tap('Not now');
  await phone.restart();
  expect(screen.queryByText(/^Version/)).not.toBeOnTheScreen();

  await server.control('versions', { min: '1.0.0', latest: '1.10.0' });
  await phone.restart();
  await screen.findByText('Version 1.10.0 of this app is available.');
});

test('with alerts denied, Notices works, and allowing them in settings needs no second question', async () => {
  await announce('Bridge closed');
  mockSystem.granted = false;
  await enableAlerts(/^Notifications are turned off/);
  await screen.findByText('Bridge closed');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  mockSystem.granted = true;
  await phone.returnToApp();
  await screen.findByText(/^Update alerts are on/);
  expect(mockSystem.steps).toEqual(['channel updates', 'question']);
});

test('a build without push says so, and asks for nothing', async () => {
  Constants.expoConfig.extra.pushProjectId = undefined;
  await enableAlerts(/^Alerts are not available/);
  expect(mockSystem.wasTouched).toBe(false);
});

test('a phone that can get no token says so', async () => {
  mockSystem.tokenError = new Error('Google Play services are missing');
  await enableAlerts(/^Alerts are not available/);
  expect(mockSystem.steps).toContain('question');
  expect(await writesSeen()).toEqual([]);
});

test.each([
  [
    'E_REGISTRATION_FAILED',
    'Fetching the token failed: java.io.IOException: SERVICE_NOT_AVAILABLE',
  ],
  ['ERR_NOTIFICATIONS_NETWORK_ERROR', 'Error encountered while fetching Expo token'],
  ['ERR_NOTIFICATIONS_SERVER_ERROR', 'Expected a JSON response from server'],
])('a weak network that gives %s means "try again"', async (code, message) => {
  mockSystem.tokenError = Object.assign(new Error(message), { code });
  await enableAlerts(/^Alerts are allowed/);
  delete mockSystem.tokenError;
  await tap('Try again');
  await screen.findByText(/^Update alerts are on/);
});

test('a token that never comes is given up after ten seconds', async () => {
  mockSystem.tokenDelay = new Promise(() => {});
  jest.useFakeTimers();
  const outcome = fetchToken().catch((error) => error);
  jest.advanceTimersByTime(10_000);
  jest.useRealTimers();
  expect(await outcome).toBeInstanceOf(Unreachable);
});

test('alerts enabled offline start on reconnecting', async () => {
  await phone.goOffline();
  await enableAlerts(/^Alerts are allowed/);
  await phone.goOnline();
  await screen.findByText(/^Update alerts are on/);
});

test('a tapped notification opens Notices, where each notice is listed once, offline too', async () => {
  const fetched = await announce('Bridge closed');
  await enableAlerts(/^Update alerts are on/);
  await screen.findByText('Bridge closed');
  await tap('Back');
  const pushed = await announce('Bridge open');
  await phone.goOffline();
  await act(async () => [fetched, pushed].forEach((notice) => mockSystem.arrive(asPush(notice))));
  await act(async () => mockSystem.tap({ notification: asPush(pushed) }));

  await screen.findByText('Bridge open');
  expect(screen.getAllByText(/^Bridge/).map(({ props }) => props.children)).toEqual([
    'Bridge open',
    'Bridge closed',
  ]);
});

test('a notification that starts the app opens Notices, and only that once', async () => {
  await enableAlerts(/^Update alerts are on/);
  mockSystem.lastTap = { notification: asPush(await announce('Bridge closed')) };
  await phone.restart();
  await screen.findByText('Bridge closed');
  await phone.restart();
  await screen.findByText('Browse from city');
});

test('About says what the app is, and shows the install ID only on request', async () => {
  await phone.launch();
  await fromMenu('About');
  await screen.findByText('Local Bus Timetable, version 1.0.0');
  expect(screen.getByText(/no link to any government/)).toBeOnTheScreen();
  expect(screen.queryByText(await myInstallId())).not.toBeOnTheScreen();
  await tap('Show my install ID');
  await screen.findByText(await myInstallId());
});
