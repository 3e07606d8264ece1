import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import interceptBack from './interceptBack';

/** While something is open on a screen, Back closes it and leaves the screen alone. */
const useCloseOnBack = (isOpen, close) => {
  const navigation = useNavigation();
  const isOnTop = useIsFocused() && isOpen;
  const onBack = useEffectEvent(close);
  useEffect(
    () => (isOnTop ? interceptBack(() => onBack(), navigation) : undefined),
    [isOnTop, navigation]
  );
};

export default useCloseOnBack;
