import { NavigationContext } from '@react-navigation/native';
import { use, useId } from 'react';

/** Two presses this close, in time and on the screen, are one double tap. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DP = 12;

let lastTap;

/** Nothing for a press by keyboard or screen reader, which has no place on the screen. */
const readTap = ({ pageX, pageY, timestamp, timeStamp } = {}) =>
  // The touch's own time, as a slow phone handles the second tap long after it was made.
  pageX ? { x: pageX, y: pageY, time: timestamp ?? timeStamp } : undefined;

const isDoubleTap = (first, second) =>
  second.time - first.time < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DP;

/**
 * `onPress`, but for the second half of a double tap that lands on what the first half uncovered or
 * on a screen that it left. Tapping one button twice still counts twice.
 */
const useGuardedPress = (onPress) => {
  const target = useId();
  const navigation = use(NavigationContext);
  if (!onPress) return undefined;
  return (event) => {
    const tap = readTap(event?.nativeEvent);
    const isMeant = lastTap?.target === target && navigation?.isFocused() !== false;
    if (tap && lastTap && isDoubleTap(lastTap, tap) && !isMeant) return;
    lastTap = tap && { ...tap, target };
    onPress(event);
  };
};

export default useGuardedPress;
