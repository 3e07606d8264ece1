import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While something is open on a screen, Android's Back closes it and leaves the screen alone. */
const useCloseOnBack = (isOpen, close) => {
  const isOnTop = useIsFocused() && isOpen;
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!isOnTop) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOnTop]);
};

export default useCloseOnBack;
