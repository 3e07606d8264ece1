import axios from 'axios';

import { t } from '@/data/translate';

const takesOver = (worker) =>
  new Promise((resolve, reject) =>
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('The download failed.'));
    })
  );

/** A build's script has a name of its own. The query takes the request past the service worker. */
const isServersBuild = async () => {
  const { data: page } = await axios.get('/index.html?latest', { timeout: 10_000 });
  return page.includes(document.querySelector('script[src^="/_expo/"]').getAttribute('src'));
};

/** In a browser, the server is the store. A reload alone would give the app that is kept offline. */
const fetchUpdate = async () => {
  try {
    if (await isServersBuild()) return t('update.notYet');
    const registration = await navigator.serviceWorker?.getRegistration();
    await registration?.update();
    const incoming = registration?.installing ?? registration?.waiting;
    if (incoming) await takesOver(incoming);
    window.location.reload();
  } catch {
    return t('update.downloadFailed');
  }
};

export default fetchUpdate;
