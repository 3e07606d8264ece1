// Without it, or offline, the app works as it did, and the next opening tries again.
const ignore = () => {};

const register = async () => {
  const registration = await navigator.serviceWorker.register('/serviceWorker.js');
  // The browser looks for a new version only on opening, and an installed app stays open for days.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(ignore);
  });
};

/** Starts the service worker. Browsers have none over plain HTTP, and Expo's dev server builds none. */
const keepAppOffline = () => {
  if (!__DEV__ && navigator.serviceWorker) register().catch(ignore);
};

export default keepAppOffline;
