import { BackHandler } from 'react-native';

/** Gives Back to the latest `onBack`, until the function that this returns is called. */
const interceptBack = (onBack) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};

export default interceptBack;
