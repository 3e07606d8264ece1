import { act, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';

import { phone, tap, withPhoneAndServer } from './support/phone';

withPhoneAndServer();

test("a stop's picker asks for the keyboard only once it is on the screen", async () => {
  await phone.launch('/add');
  const { focus } = TextInput.prototype;
  focus.mockClear();
  await tap(/^Stop 1:/);
  const modal = screen.UNSAFE_getByType(Modal);
  expect(modal.findByType(TextInput).props.autoFocus).toBe(false);
  expect(focus).not.toHaveBeenCalled();

  await act(async () => modal.props.onShow());
  expect(focus).toHaveBeenCalledTimes(1);
});
