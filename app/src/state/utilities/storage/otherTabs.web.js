import { decode } from './formats';

/**
 * Calls back with what another tab has stored under the key, and with the text that is there now.
 * Returns a function that stops it.
 */
const watchOtherTabs = (key, onChange) => {
  const listener = (event) =>
    event.key === key && onChange(decode(key, event.newValue), window.localStorage.getItem(key));
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};

export default watchOtherTabs;
