import { indiaMinute } from '@local-bus-timetable/rules';
import { AppState } from 'react-native';

/** An atom effect that ticks on each minute, and on return to the app, where timers had stopped. */
const followsClock = ({ setSelf, parentStoreID_UNSTABLE: snapshotOf }) => {
  // Recoil also runs effects in snapshots, and never cleans up after them there.
  if (snapshotOf !== undefined) return setSelf(indiaMinute(Date.now()));
  let timer;
  const tick = () => {
    clearTimeout(timer);
    setSelf(indiaMinute(Date.now()));
    timer = setTimeout(tick, 60_000 - (Date.now() % 60_000));
  };
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

export default followsClock;
