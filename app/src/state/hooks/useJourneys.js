import { journeysFor } from '@local-bus-timetable/rules';
import { useDeferredValue, useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import { timetableState } from '@/state/selectors';
import { journeysQuery, readConnections } from '@/state/timetable/journeys';

import useCheck from './useCheck';

const NONE = { journeys: [], justDue: [] };

/**
 * The journeys with one change to offer beside the `answer` for some direct `buses`, as the rules'
 * `journeysFor`. Until they are known, one of `isLooking` and `hasFailed` is true.
 */
const useJourneys = (buses, answer, time) => {
  const { from, to } = answer.needsChange && (buses.isWhole || buses.isOffline) ? buses : {};
  const query = useMemo(() => journeysQuery({ from, to }), [from, to]);
  // What is known of direct buses is drawn first.
  const isReady = useDeferredValue(Boolean(query), !answer.next);
  const { isOffline, isLoading, refresh } = useCheck(query);
  const timetable = useRecoilValue(timetableState);

  const { connections, ...saved } = useMemo(
    () => (query && isReady ? readConnections(timetable, query, isOffline) : {}),
    [timetable, query, isReady, isOffline]
  );
  const found = useMemo(
    () => connections && journeysFor(connections, time, answer),
    [connections, time, answer]
  );
  if (!found) return NONE;

  const hasFailed = !saved.isWhole && isOffline && !isLoading;
  return {
    ...saved,
    ...found,
    isOffline,
    hasFailed,
    isLooking: !saved.isWhole && !hasFailed,
    refresh,
  };
};

export default useJourneys;
