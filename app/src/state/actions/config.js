import { configState, isConfigLiveState, libraryState, ownRoutesState } from '../atoms';
import { emptyLibrary } from '../utilities/library/library';
import fetchConfig from '../utilities/request/fetchConfig';

/** Offline, the saved configuration stands. */
export const refreshConfig = async ({ get, set }) => {
  const { reply } = await fetchConfig().catch(() => ({}));
  if (!reply) return;
  // The demo and a real server can share an address, and sample buses must not pass for real ones.
  if (get(configState)?.isDemo && !reply.isDemo) {
    set(libraryState, emptyLibrary);
    set(ownRoutesState, []);
  }
  set(configState, reply);
  set(isConfigLiveState, true);
};
