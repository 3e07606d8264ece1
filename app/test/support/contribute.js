import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { phone, tap, type } from './phone';
import { server } from './server';

export const choose = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const fromMenu = async (title) => {
  await tap('Menu');
  await tap(title);
};

/** Android gives its Back to the topmost dialog, and not to the app's listeners. */
export const pressBackInDialog = () =>
  act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

/** Names a stop as a new town, which needs no connection. */
export const setTown = async (number, name) => {
  await tap(new RegExp(`^Stop ${number}:`));
  fireEvent.changeText(await screen.findByPlaceholderText(/a town or stop/), name);
  await tap(/as a new place$/);
  await choose('radio', 'A town or village of its own');
  await tap(/^State:/);
  await choose('radio', 'Jharkhand');
  await tap('Use this place');
  await screen.findByLabelText(`Stop ${number}: ${name}, Jharkhand`);
};

export const turnSwitch = (name) => choose('switch', name);

/** "?" marks the stop as untimed. */
export const setTime = (number, time) =>
  time === '?'
    ? turnSwitch(`Time not known, at stop ${number}`)
    : type(`Time at stop ${number}`, time);

/** Fills the open form from "Dumka 07:00 > Deoghar 09:30". */
export const fillRoute = async (stops, operatorName) => {
  if (operatorName) await type(/^Operator/, operatorName);
  for (const [index, stop] of stops.split(' > ').entries()) {
    if (index >= 2) await tap('Add a stop');
    const [town, time] = stop.split(' ');
    await setTown(index + 1, town);
    await setTime(index + 1, time);
  }
};

export const saveRoute = async () => {
  await tap('Save route');
  await screen.findByTestId('score');
};

export const myInstallId = async () => (await phone.stored('install')).installId;

/** What the server holds of this phone's routes and reports. */
export const myContributions = async () =>
  server.call('GET', '/me/contributions', undefined, await myInstallId());

/** The writes that reached the server's door, as "POST /routes 201". */
export const writesSeen = async () =>
  (await server.log())
    .filter(({ method }) => method !== 'GET')
    .map(({ method, url, status }) => `${method} ${url.replace(/[\da-f-]{36}/, ':id')} ${status}`);

export const storedStops = async () => {
  const { routes, places } = await myContributions();
  return routes[0].stops.map(({ placeId, time, dayOffset }) => {
    const { name, city, state } = places.find(({ id }) => id === placeId);
    return [name, city, state, time, dayOffset].join(' | ');
  });
};

export const voteButton = (side) =>
  screen.getByRole('button', { name: new RegExp(`^Vote ${side}`) });

export const expectScore = (score) =>
  waitFor(() => expect(screen.getByTestId('score')).toHaveTextContent(score));

export const becomeAnotherPhone = async (link) => {
  await phone.quit();
  await AsyncStorage.clear();
  await phone.launch(link);
};
