import { t } from '@/data/translate';

const takesOver = (worker) =>
  new Promise((resolve, reject) =>
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('The download failed.'));
    })
  );

/** In a browser, the server is the store. A reload alone would give the app that is kept offline. */
export const fetchUpdate = async () => {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const incoming = registration?.installing ?? registration?.waiting;
  if (incoming) await takesOver(incoming);
  window.location.reload();
};

export const failureText = () => t('update.downloadFailed');
