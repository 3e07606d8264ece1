import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';

import { diskIsIdle } from './disk';
import { server } from './server';
import App from '../../App';

const realNow = Date.now;
const listeners = { network: new Set(), appState: new Set(), back: new Set() };
let isConnected;
let app;

const listen = (set, listener) => {
  set.add(listener);
  return { remove: () => set.delete(listener) };
};

const setConnected = (value) =>
  act(async () => {
    isConnected = value;
    listeners.network.forEach((listener) => listener({ isConnected }));
  });

/** The phone around the app: its clock, network, storage and buttons. */
export const phone = {
  /** Takes India's time, as "2027-01-06 06:50". That day is a Wednesday. The clock then runs on. */
  setClock: (time) => {
    const offset = Date.parse(`${time.replace(' ', 'T')}:00+05:30`) - realNow();
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offset);
  },
  /** Starts the app, at a link such as "/city/Dumka" if one is given. */
  launch: async (link) => {
    Linking.getInitialURL = async () => (link ? `localbus:/${link}` : null);
    app = render(<App />);
    await screen.findAllByRole('button');
  },
  quit: async () => {
    // React finishes what it has deferred, as it would before any thumb could close the app.
    await new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
    await act(diskIsIdle);
    app?.unmount();
    app = undefined;
  },
  restart: async (link) => {
    await phone.quit();
    await phone.launch(link);
  },
  returnToApp: () => act(async () => listeners.appState.forEach((listener) => listener('active'))),
  goOffline: async () => {
    await server.fail({ kind: 'dropRequest' });
    await setConnected(false);
  },
  goOnline: async () => {
    await server.mend();
    await setConnected(true);
  },
  pressBack: () => act(async () => [...listeners.back].reverse().some((listener) => listener())),
  stored: async (key) => JSON.parse(await AsyncStorage.getItem(key))?.data,
};

/** Gives each test of a file a fresh install and an empty server, on Wednesday at 06:50. */
export const withPhoneAndServer = () => {
  beforeAll(server.start);
  afterAll(server.stop);
  beforeEach(async () => {
    isConnected = true;
    NetInfo.addEventListener.mockImplementation((listener) => {
      listener({ isConnected });
      return listen(listeners.network, listener).remove;
    });
    AppState.addEventListener = (event, listener) => listen(listeners.appState, listener);
    BackHandler.addEventListener = (event, listener) => listen(listeners.back, listener);
    phone.setClock('2027-01-06 06:50');
    await AsyncStorage.clear();
    await server.control('reset');
  });
  afterEach(phone.quit);
};

/** Presses the one button of that name. A label outranks words inside some other button. */
export const tap = async (name) => {
  const buttons = await screen.findAllByRole('button', { name });
  const labelled = screen.queryAllByLabelText(name).filter((node) => buttons.includes(node));
  const [button, ...others] = labelled.length > 0 ? labelled : buttons;
  expect(others).toHaveLength(0);
  fireEvent.press(button);
};

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Fills From or To on Home with text as it is typed. */
export const enter = async (side, text) => {
  await tap(new RegExp(`^${side}\\b.*:`));
  await type(side, text);
  await tap(/as typed$/);
};

export const search = async (from, to) => {
  await enter('From', from);
  if (to) await enter('To', to);
  await tap('Search');
};

/** A long list reuses its rows in any order, and puts each on the screen by its index. */
const indexInList = (node) =>
  node ? (node.type === 'View' && node.props.index) || indexInList(node.parent) : 0;

/** What a screen reader would say of each element with this test id, from the top down. */
export const spoken = (testId) =>
  screen
    .queryAllByTestId(testId)
    .sort((a, b) => indexInList(a) - indexInList(b))
    .map((node) => node.props.accessibilityLabel.replaceAll('\u00a0', ' '));

/** The same for every bus on Results: the card's, and then the rows. */
export const everyBus = () => [...spoken('next-bus'), ...spoken('departure-row')];

export const OFFLINE_TAG = /Offline – cached data/;

export const titles = () =>
  spoken('recent-search').map((label) => label.match(/^(?:All buses from |\w+ to )\w+/)[0]);

export const firstWords = (testId) => spoken(testId).map((label) => label.split(',')[0]);

export const times = (testId = 'departure-row') =>
  spoken(testId).map((label) => label.match(/^\S+ .M/)[0]);

export const expectSpoken = (testId, labels) =>
  waitFor(() =>
    expect(spoken(testId)).toEqual(
      labels.map((label) => (label.test ? expect.stringMatching(label) : label))
    )
  );

/** She comes back to the app at that time on Wednesday. */
export const comeBackAt = (time) => {
  phone.setClock(`2027-01-06 ${time}`);
  return phone.returnToApp();
};
