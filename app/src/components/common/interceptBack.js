import { oncePerObject } from '@local-bus-timetable/rules';
import { BackHandler } from 'react-native';

const handlersOn = oncePerObject(() => new Set());

/**
 * Gives Back to the latest `onBack`, until the function that this returns is called. Meanwhile iOS's
 * swipe is off, since it can only take the whole screen away.
 */
const interceptBack = (onBack, navigation) => {
  const handlers = handlersOn(navigation).add(onBack);
  navigation.setOptions({ gestureEnabled: false });
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => {
    subscription.remove();
    handlers.delete(onBack);
    navigation.setOptions({ gestureEnabled: handlers.size === 0 });
  };
};

export default interceptBack;
