import { decode } from './disk';

/** Calls back with what another tab stores under the key. Returns a function that stops it. */
const watchOtherTabs = (key, onChange) => {
  const listener = (event) => event.key === key && onChange(decode(event.newValue));
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};

export default watchOtherTabs;
