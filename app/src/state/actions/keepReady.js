import { refreshSearch } from './searches';
import { libraryState, recentSearchesState } from '../atoms';
import { findLists } from '../utilities/library/readAnswer';
import { whenNothingIsUrgent } from '../utilities/network/priority';

const FRESH_FOR_MS = 6 * 60 * 60 * 1000;

const isDue = (library, search) => {
  const { saved, board } = findLists(library, search);
  if (!saved || (search.to ? saved : board)?.isOutdated) return true;
  // A time in the future means that the phone's clock was wrong.
  return Math.abs(Date.now() - saved.fetchedAt) >= FRESH_FOR_MS;
};

const refreshStale = async (store) => {
  for (const { id } of store.get(recentSearchesState)) {
    await whenNothingIsUrgent();
    const recent = store.get(recentSearchesState).find((each) => each.id === id);
    if (!recent || !isDue(store.get(libraryState), recent)) continue;
    const { isUnreachable } = await refreshSearch(store, recent, { isQuiet: true });
    if (isUnreachable) return;
  }
};

const lastPasses = new WeakMap();

/** Refreshes stale recent searches one at a time, and gives up as soon as the network does. */
export const keepRecentsReady = (store) => {
  const pass = Promise.resolve(lastPasses.get(store.get)).then(() => refreshStale(store));
  lastPasses.set(store.get, pass);
};
