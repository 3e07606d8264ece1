import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import { checkIfDue, hurryCheck, lastCheckOf, refreshList } from '@/state/actions/checks';
import { checksState, isOnlineState, nowState, savedTimetableState } from '@/state/atoms';
import { Refusal } from '@/state/utilities/network/errors';

import useAction from './useAction';

/** Keeps a query's list checked while its screen is in view, and says how that is going. */
const useCheck = (query, { isWhole, isUrgent = false, isPaused } = {}) => {
  const [check, hurry, refresh] = [
    useAction(checkIfDue),
    useAction(hurryCheck),
    useAction(refreshList),
  ];
  const now = useRecoilValue(nowState);
  const isOnline = useRecoilValue(isOnlineState);
  // As text, and not through an effect event, which React leaves stale in a memoized row.
  const inView = useIsFocused() && !isPaused && query && JSON.stringify(query);

  useEffect(() => {
    if (inView) check(JSON.parse(inView), { isUrgent });
  }, [check, inView, isUrgent, now, isOnline, isWhole]);

  // Once she has left, the rest of a long list gives way to whatever she opens next.
  useEffect(
    () => () => {
      if (inView && isUrgent) hurry(JSON.parse(inView), false);
    },
    [hurry, inView, isUrgent]
  );

  const timetable = useRecoilValue(savedTimetableState);
  const checks = useRecoilValue(checksState);
  const { running, error } = (query && lastCheckOf(timetable, checks, query)) ?? {};
  return {
    refresh: () => refresh(query),
    error,
    isRefused: error instanceof Refusal,
    isLoading: Boolean(running),
    isOffline: !isOnline || Boolean(error),
  };
};

export default useCheck;
