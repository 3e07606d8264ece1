// The one clock behind every countdown: the phone's, checked against the server's.

import { indiaMinute } from '@local-bus-timetable/rules';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const WRONG_FROM_MINUTES = 2;
/** Past this, the server's clock is as likely to be the wrong one. */
const CORRECTED_UP_TO_MINUTES = 60;

const listeners = new Set();
let serverAheadMs;
let isServerChosen = false;
let lastStart;

/** When the app started, by the phone's clock. It moves when that is set, and in a deep sleep. */
const appStart = () => Date.now() - performance.now();

/** Sleep looks like a clock put forward, so that counts only where it closes the gap. */
const followPhoneClock = () => {
  const jump = appStart() - lastStart;
  lastStart = appStart();
  if (serverAheadMs === undefined || Math.abs(jump) < MINUTE_MS) return;
  if (jump < 0 || Math.abs(serverAheadMs - jump) < MINUTE_MS) serverAheadMs -= jump;
};

const readClock = () => {
  const minutesApart = Math.round(Math.abs(serverAheadMs ?? 0) / MINUTE_MS);
  const isWrong = minutesApart >= WRONG_FROM_MINUTES;
  const isInDoubt = minutesApart > CORRECTED_UP_TO_MINUTES;
  const usesServer = isWrong && (!isInDoubt || isServerChosen);
  return {
    nowMs: Date.now() + (usesServer ? serverAheadMs : 0),
    gap: isWrong
      ? { serverAhead: Math.sign(serverAheadMs) * minutesApart, isInDoubt, usesServer }
      : null,
  };
};

const tellListeners = () => listeners.forEach((listener) => listener());

/**
 * Call as a request starts, and call the result with the `Date` of our server's reply. One that took
 * over `longestMs` was read late, after the app had been asleep, and tells nothing.
 */
export const expectServerDate = (longestMs) => {
  const sentAt = Date.now();
  return (header) => {
    const took = Date.now() - sentAt;
    if (!Date.parse(header) || took < 0 || took > longestMs) return;
    lastStart = appStart();
    serverAheadMs = Date.parse(header) - Date.now();
    tellListeners();
  };
};

export const chooseServerClock = (isChosen) => {
  isServerChosen = isChosen;
  tellListeners();
};

/** An atom effect that ticks on each minute, and on return to the app, where timers had stopped. */
const followsClock =
  (update) =>
  ({ setSelf, parentStoreID_UNSTABLE: snapshotOf }) => {
    // Recoil also runs effects in snapshots, and never cleans up after them there.
    if (snapshotOf !== undefined) return update(setSelf, readClock());
    let timer;
    const tick = () => {
      clearTimeout(timer);
      followPhoneClock();
      const clock = readClock();
      update(setSelf, clock);
      timer = setTimeout(tick, MINUTE_MS - (clock.nowMs % MINUTE_MS));
    };
    tick();
    listeners.add(tick);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
      listeners.delete(tick);
      if (listeners.size === 0) [serverAheadMs, isServerChosen] = [undefined, false];
    };
  };

export const followsMinute = followsClock((setSelf, { nowMs }) => setSelf(indiaMinute(nowMs)));

export const followsClockGap = followsClock((setSelf, { gap }) => setSelf(gap));
