import axios from 'axios';

import { followLanguage } from './data/translate';

// A screen reader chooses its voice by this.
followLanguage((language) => document.documentElement.setAttribute('lang', `${language}-IN`));

// A browser would write each search to its disk, whatever the request's headers say.
Object.assign(axios.defaults, { adapter: 'fetch', fetchOptions: { cache: 'no-store' } });

const anyOf = (digits) => digits[crypto.getRandomValues(new Uint8Array(1))[0] % digits.length];

// Over plain HTTP, as on a local network, browsers have neither this nor a service worker.
crypto.randomUUID ??= () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'
    .replace(/x/g, () => anyOf('0123456789abcdef'))
    .replace('y', anyOf('89ab'));

// Offline, the app works as it did, and the next opening tries again.
const ignore = () => {};

const keepAppOffline = async () => {
  const registration = await navigator.serviceWorker.register('/serviceWorker.js');
  // The browser looks for a new version only on opening, and an installed app stays open for days.
  const look = () => document.hidden || registration.update().catch(ignore);
  document.addEventListener('visibilitychange', look);
  for (const event of ['focus', 'online']) window.addEventListener(event, look);
};

// Expo's dev server builds no service worker.
if (!__DEV__ && navigator.serviceWorker) keepAppOffline().catch(ignore);
