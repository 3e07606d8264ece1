import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { phone, spoken, tap, withPhoneAndServer } from './support/phone';
import storedByFirstRelease from './support/stored-1.0.0.json';

withPhoneAndServer();

test('what version 1.0.0 stored opens whole, with no network', async () => {
  await AsyncStorage.multiSet(Object.entries(storedByFirstRelease));
  await phone.goOffline();
  await phone.launch();
  expect(spoken('recent-search')).toEqual([
    'Pakur to Godda, 8:00 AM, in 1 hour 10 minutes, then tomorrow 8:00 AM, available offline.',
    'All buses from Dumka, 7:00 AM, in 10 minutes, to Deoghar, available offline.',
  ]);

  await tap(/^All buses from Dumka/);
  await screen.findByText('2 buses · 2 destinations');
  expect(spoken('departure-row')).toEqual([
    expect.stringMatching(/^7:00 AM to Deoghar.*माँ Travels, via Jama.*score 4/),
    expect.stringMatching(/^11:30 PM to Ranchi.*5:00 AM next day/),
  ]);

  await phone.quit();
  for (const key of ['install', 'ownVotes'])
    expect(await AsyncStorage.getItem(key)).toBe(storedByFirstRelease[key]);
  expect(await phone.stored('outbox')).toMatchObject([{ kind: 'vote', payload: { value: -1 } }]);
});
