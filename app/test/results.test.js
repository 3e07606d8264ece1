import { screen } from '@testing-library/react-native';

import { phone, search, spoken, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { bus } from '../../rules/test/support/bus';

withPhoneAndServer();

test('Acceptance 7: a search made once works in airplane mode, tagged as cached', async () => {
  await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await phone.launch();
  await search('Dumka', 'Deoghar');
  await screen.findByTestId('next-bus');
  expect(screen.queryByText(/Offline – cached data/)).toBeNull();

  await phone.goOffline();
  await phone.restart();
  await search('dumka', 'DEOGHAR');

  await screen.findByText(/Offline – cached data/);
  expect(spoken('departure-row')).toEqual([
    expect.stringMatching(/^7:00 AM to Deoghar, in 10 minutes/),
  ]);
});
