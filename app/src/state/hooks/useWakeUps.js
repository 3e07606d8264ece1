import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useRecoilValue } from 'recoil';

import { isOnlineState } from '@/state/atoms';
import { onAnswerAfterSilence } from '@/state/utilities/network/connection';

/** Calls back when the connection returns. */
export const useOnReconnect = (callback) => {
  const isOnline = useRecoilValue(isOnlineState);
  const wasOnline = useRef(isOnline);
  const reconnected = useEffectEvent(callback);
  useEffect(() => {
    if (isOnline && !wasOnline.current) reconnected();
    wasOnline.current = isOnline;
  }, [isOnline]);
  useEffect(() => onAnswerAfterSilence(() => reconnected()), []);
};

/** Calls back with 'launch', 'return' (to the app) or 'reconnect': the moments to catch up. */
export const useOnWakeUp = (callback) => {
  const wake = useEffectEvent(callback);
  useOnReconnect(() => callback('reconnect'));
  useEffect(() => {
    wake('launch');
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') wake('return');
    });
    return () => subscription.remove();
  }, []);
};
