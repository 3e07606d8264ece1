import { searchKey } from '@local-bus-timetable/rules';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { useRecoilValue } from 'recoil';

import useAction from './useAction';
import { useOnReconnect } from './useWakeUps';
import { rememberSearch } from '../actions/recents';
import { refreshSearch } from '../actions/searches';
import { isOnlineState, nowState, refreshesState, unstoredListsState } from '../atoms';
import { timetableState } from '../selectors';
import readAnswer from '../utilities/library/readAnswer';
import { Refusal } from '../utilities/network/errors';

/** Whether the whole answer would still be there after a restart with no network. */
export const useIsStored = ({ wholeLists }) => {
  const unstored = useRecoilValue(unstoredListsState);
  return wholeLists.some((key) => !unstored.includes(key));
};

/** Opens a search: gives what is saved at once, refreshes it behind, and records it as recent. */
export const useAnswer = (search) => {
  const key = searchKey(search);
  const answer = readAnswer(useRecoilValue(timetableState), search);
  const { controller, error } = useRecoilValue(refreshesState)[key] ?? {};
  const isOnline = useRecoilValue(isOnlineState);

  const remember = useAction(rememberSearch);
  const refreshAction = useAction(refreshSearch);
  const refresh = () => refreshAction(search);
  const hasOpened = useRef(false);
  const open = useEffectEvent(() => {
    if (hasOpened.current) return;
    hasOpened.current = true;
    remember(search);
    refresh();
  });
  // Both redraw the screen, so they wait until saved buses are drawn, or until the rider leaves.
  const isDrawn = useDeferredValue(true, answer.legs.length === 0);
  useEffect(() => {
    if (isDrawn) open();
    return () => open();
  }, [isDrawn]);
  useOnReconnect(refresh);

  // An answer that never arrived, or that loses a bus while it is open, is asked for each minute.
  const isLacking = useIsFocused() && isOnline && !answer.isWhole && !(error instanceof Refusal);
  const now = useRecoilValue(nowState);
  const makeWhole = useEffectEvent(refresh);
  useEffect(() => {
    if (isLacking) makeWhole();
  }, [isLacking, now]);

  return {
    ...answer,
    search,
    refresh,
    error,
    isLoading: Boolean(controller),
    isOffline: !isOnline || Boolean(error),
    isStored: useIsStored(answer),
  };
};
