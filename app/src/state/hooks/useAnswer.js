import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useRecoilValue } from 'recoil';

import { checkIfDue, hurryCheck, lastCheckOf, refreshSearch } from '@/state/actions/checks';
import { rememberSearch } from '@/state/actions/recents';
import { checksState, isOnlineState, nowState, timetableDiskState } from '@/state/atoms';
import { timetableState } from '@/state/selectors';
import readAnswer from '@/state/timetable/readAnswer';
import { readTwins } from '@/state/timetable/twins';
import { Refusal } from '@/state/utilities/network/errors';

import useAction from './useAction';

const readWithTwins = (timetable, search) => {
  const answer = readAnswer(timetable, search);
  const otherSpellings = readTwins(timetable, search, answer);
  // Only with every bus can a screen say that one is the last, or that none is left.
  return { ...answer, otherSpellings, hasEveryBus: answer.isWhole && otherSpellings.length === 0 };
};

const useReadAnswer = (search) => {
  const timetable = useRecoilValue(timetableState);
  const saved = useMemo(() => search && readWithTwins(timetable, search), [timetable, search]);
  const checks = useRecoilValue(checksState);
  const { unstoredKeys } = useRecoilValue(timetableDiskState);
  const isOnline = useRecoilValue(isOnlineState);
  const refresh = useAction(refreshSearch);

  if (!search) return undefined;
  const { running, error } = lastCheckOf(timetable, checks, search) ?? {};
  return {
    ...saved,
    search,
    refresh: () => refresh(search),
    error,
    isRefused: error instanceof Refusal,
    isLoading: Boolean(running),
    isOffline: !isOnline || Boolean(error),
    /** Whether the whole answer would still be there after a restart with no network. */
    isStored: saved.wholeLists.some((key) => !unstoredKeys.includes(key)),
  };
};

/** Keeps an answer and its twins checked while its screen is in view. */
const useChecks = (answer, { isUrgent }) => {
  const check = useAction(checkIfDue);
  // As text, and not through an effect event, which React leaves stale in a memoized row.
  const searchesInView =
    useIsFocused() &&
    answer &&
    JSON.stringify([answer, ...answer.otherSpellings].map(({ search }) => search));
  const now = useRecoilValue(nowState);
  const isOnline = useRecoilValue(isOnlineState);
  useEffect(() => {
    if (!searchesInView) return;
    const [search, ...twins] = JSON.parse(searchesInView);
    check(search, { isUrgent });
    twins.forEach((twin) => check(twin));
  }, [check, searchesInView, isUrgent, now, isOnline, answer?.isWhole]);
};

/** The answer to a search that is only shown in passing, as on Home. Undefined with no search. */
export const useSavedAnswer = (search) => {
  const answer = useReadAnswer(search);
  useChecks(answer, { isUrgent: false });
  return answer;
};

/** Opens a search: gives what is saved at once, checks it behind, and records it as recent. */
export const useAnswer = (search) => {
  const answer = useReadAnswer(search);
  const remember = useAction(rememberSearch);
  const hasOpened = useRef(false);
  const open = useEffectEvent(() => {
    if (hasOpened.current) return;
    hasOpened.current = true;
    remember(search);
    answer.refresh();
  });
  // Both redraw the screen, so they wait until saved buses are drawn, or until the rider leaves.
  const isDrawn = useDeferredValue(true, answer.legs.length === 0);
  useEffect(() => {
    if (isDrawn) open();
    return () => open();
  }, [isDrawn]);
  useChecks(isDrawn ? answer : undefined, { isUrgent: true });

  // Once she has left, the rest of a long list gives way to whatever she opens next.
  const isFocused = useIsFocused();
  const hurry = useAction(hurryCheck);
  const leave = useEffectEvent(() => hurry(search, false));
  useEffect(
    () => () => {
      if (isFocused) leave();
    },
    [isFocused]
  );
  return answer;
};
