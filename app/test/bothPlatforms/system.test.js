// Where the app meets the phone's system: its language, keyboard, gestures and ripples.

import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Keyboard, Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { bus } from '../support/buses';
import { phone, tap, type, withPhoneAndServer } from '../support/phone';
import { server } from '../support/server';

withPhoneAndServer();

const openReportSheet = async () => {
  const [id] = await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await phone.launch(`/bus/${id}`);
  await tap('Report wrong info');
};

const canSwipeBack = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen').at(-1).props.gestureEnabled;

test("the app follows a change of the phone's language when she returns to it", async () => {
  await phone.launch();
  getLocales.mockReturnValue([{ languageCode: 'hi' }]);
  await phone.returnToApp();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  expect(screen.queryByText('Search')).toBeNull();
  await phone.returnToApp();
  expect(screen.getByText('Search')).toBeTruthy();
});

test('a dialog puts the keyboard away, so that its first tap counts', async () => {
  await openReportSheet();
  await type(/^Note/, 'Late');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await phone.pressBack();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('the back swipe is off for as long as a sheet is open', async () => {
    await openReportSheet();
    expect(canSwipeBack()).toBe(false);
    await type(/^Note/, 'Late');
    // A dialog comes and goes over the sheet.
    await phone.pressBack();
    await phone.pressBack();
    expect(canSwipeBack()).toBe(false);
    await type(/^Note/, '');
    await tap('Cancel');
    expect(canSwipeBack()).toBe(true);
  });
} else {
  test("a button's ripple is drawn over its fill, and never as its background", async () => {
    jest.replaceProperty(TouchableRipple.render, 'supported', true);
    await phone.launch();
    const { props } = screen.getByRole('button', { name: 'Search' });
    expect(props.nativeForegroundAndroid).toMatchObject({ borderless: false });
    expect(props.nativeBackgroundAndroid).toBeUndefined();
  });
}
