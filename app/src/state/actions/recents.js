import { randomUUID } from 'expo-crypto';

import { refreshSearch } from './searches';
import { showToast } from './toast';
import { libraryState, recentSearchesState } from '../atoms';
import readAnswer from '../utilities/library/readAnswer';
import { whenNothingIsUrgent } from '../utilities/network/priority';
import { withRestored, withSearch } from '../utilities/recentList';

const FRESH_FOR_MS = 6 * 60 * 60 * 1000;

export const rememberSearch = ({ set }, { from, to }, asked) => {
  const entry = { id: randomUUID(), from, to, searchedAt: Date.now() };
  set(recentSearchesState, (recents) => withSearch(recents, entry, asked));
};

export const removeRecent = (store, id) => {
  const recents = store.get(recentSearchesState);
  const index = recents.findIndex((recent) => recent.id === id);
  store.set(
    recentSearchesState,
    recents.filter((recent) => recent.id !== id)
  );
  showToast(store, 'Search removed', {
    label: 'Undo',
    onPress: () =>
      store.set(recentSearchesState, (later) => withRestored(later, recents[index], index)),
  });
};

export const clearRecents = ({ set }) => set(recentSearchesState, []);

const isDue = (library, search) => {
  const { saved, board } = readAnswer(library, search);
  if (!saved || (search.to ? saved : board)?.isOutdated) return true;
  // A time in the future means that the phone's clock was wrong.
  return Math.abs(Date.now() - saved.fetchedAt) >= FRESH_FOR_MS;
};

const refreshing = new WeakSet();

/** Refreshes stale recent searches one at a time, and gives up as soon as the network does. */
export const keepRecentsReady = async (store) => {
  if (refreshing.has(store.get)) return;
  refreshing.add(store.get);
  for (const recent of store.get(recentSearchesState)) {
    await whenNothingIsUrgent();
    const isStillListed = store.get(recentSearchesState).some(({ id }) => id === recent.id);
    if (!isStillListed || !isDue(store.get(libraryState), recent)) continue;
    const { isUnreachable } = await refreshSearch(store, recent, { isQuiet: true });
    if (isUnreachable) break;
  }
  refreshing.delete(store.get);
};
