import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phone, tap, type, withPhoneAndServer } from '../support/phone';

withPhoneAndServer();

test("a time is typed as people write it, or chosen on the phone's clock", async () => {
  await phone.launch('/add');
  await type('Time at stop 1', 'शाम 5.30');
  await screen.findByText('5:30 PM');

  const date = new Date('2026-01-14T19:05:00');
  await tap('Time at stop 2: choose on a clock');
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.getByTestId('time-wheels'), 'valueChange', {}, date);
    await tap('Set');
  }
  await screen.findByText('7:05 PM');
});
