import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import * as timeWords from '@/data/timeWords';

import { bus } from './support/buses';
import { phone, search, spoken, tap, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

test('when a screen crashes, the rider can go back and has lost nothing', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(timeWords, 'earlierTitle').mockImplementation(() => {
    throw new Error('A fault in one screen');
  });
  await phone.launch();
  await search('Dumka', 'Deoghar');
  await tap('Go back');
  broken.mockRestore();

  expect(screen.getByRole('button', { name: 'From: Dumka' })).toBeTruthy();
  expect(spoken('recent-search')).toEqual([expect.stringMatching(/^Dumka to Deoghar, 7:00 AM/)]);
});

test('when storage cannot be read, the app says so, and opens on a second try', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
  await phone.launch();
  expect(screen.getByText("Can't use this phone's storage")).toBeTruthy();
  await tap('Try again');
  expect(await screen.findByRole('button', { name: 'Search' })).toBeTruthy();
});

describe('on a phone with a notch and a home bar', () => {
  const NOTCH = { top: 47, right: 0, bottom: 34, left: 0 };
  const noNotch = useSafeAreaInsets.getMockImplementation();
  beforeAll(() => useSafeAreaInsets.mockImplementation(() => NOTCH));
  afterAll(() => useSafeAreaInsets.mockImplementation(noNotch));

  const paddingAround = (node, side) =>
    node
      ? ((typeof node.type === 'string' && StyleSheet.flatten(node.props.style)?.[side]) || 0) +
        paddingAround(node.parent, side)
      : 0;

  test.each([
    '/',
    '/pick/from',
    '/browse',
    '/results?from=A&to=B',
    '/city/Dumka',
    '/bus/none',
    '/add',
    '/contributions',
    '/notices',
    '/moderator',
    '/about',
  ])('no control of %s is under either', async (link) => {
    await phone.launch(link);
    for (const button of screen.getAllByRole('button')) {
      expect(paddingAround(button, 'paddingTop')).toBeGreaterThanOrEqual(NOTCH.top);
      expect(paddingAround(button, 'paddingBottom')).toBeGreaterThanOrEqual(NOTCH.bottom);
    }
  });
});

test('a double tap presses nothing that its first half uncovered', async () => {
  const touch = (name, timestamp, pageY) =>
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { timestamp, pageX: 300, pageY },
    });
  await phone.launch();
  touch('Menu', 1000, 40);
  touch('Close', 1200, 44);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  touch('Close', 1500, 44);
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
