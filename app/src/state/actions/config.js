import { configState, isConfigLiveState, ownRoutesState, savedTimetableState } from '@/state/atoms';
import { emptyTimetable } from '@/state/timetable/timetable';
import fetchConfig from '@/state/utilities/request/fetchConfig';

/** Offline, the saved configuration stands. */
export const refreshConfig = async ({ get, set }) => {
  const { reply } = await fetchConfig().catch(() => ({}));
  if (!reply) return;
  // The demo and a real server can share an address, and sample buses must not pass for real ones.
  if (get(configState)?.isDemo && !reply.isDemo) {
    set(savedTimetableState, emptyTimetable);
    set(ownRoutesState, []);
  }
  set(configState, reply);
  set(isConfigLiveState, true);
};
