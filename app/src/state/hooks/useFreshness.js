import { useRecoilValue } from 'recoil';

import { lastCheckOf } from '@/state/actions/checks';
import { checksState, isOnlineState, savedTimetableState } from '@/state/atoms';
import { homeSearchesState } from '@/state/selectors';
import { listsFor } from '@/state/timetable/lists';
import { Refusal } from '@/state/utilities/network/errors';

/** An older whole list answers while a new one arrives. */
const shownList = (timetable, search) => {
  const lists = listsFor(timetable, search);
  return lists.find(({ isWhole }) => isWhole) ?? lists[0];
};

/** How far Home's rows can be trusted. `fetchedAt` is that of the oldest, if any is saved. */
const useFreshness = () => {
  const searches = useRecoilValue(homeSearchesState);
  const timetable = useRecoilValue(savedTimetableState);
  const allChecks = useRecoilValue(checksState);
  const isOnline = useRecoilValue(isOnlineState);
  const checks = searches.flatMap((search) => lastCheckOf(timetable, allChecks, search) ?? []);
  const times = searches.flatMap((search) => shownList(timetable, search)?.fetchedAt ?? []);
  return {
    fetchedAt: times.length > 0 ? Math.min(...times) : undefined,

    isOffline: !isOnline || checks.some(({ error }) => error && !(error instanceof Refusal)),
  };
};

export default useFreshness;
