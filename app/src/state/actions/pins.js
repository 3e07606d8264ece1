import { t } from '@/data/translate';
import { recentSearchesState } from '@/state/atoms';
import {
  findPinned,
  PINNED_SEARCHES,
  pinnedOf,
  withoutPin,
  withPinned,
} from '@/state/searches/searchList';

import { entryFor, setSearches } from './recents';
import { noteSightings } from './sightings';
import { showToast } from './toast';

export const isPinnedIn = (searches, search) => Boolean(findPinned(searches, search));

export const pinSearch = (store, search) => {
  const list = store.get(recentSearchesState);
  if (pinnedOf(list).length >= PINNED_SEARCHES) {
    return showToast(store, t('home.pin.full', { count: PINNED_SEARCHES }));
  }
  setSearches(store, withPinned(list, entryFor(store, search)));
  noteSightings(store);
  return showToast(store, t('home.pin.done'));
};

export const unpinSearch = (store, search) => {
  const before = store.get(recentSearchesState);
  const pinned = findPinned(before, search);
  if (!pinned) return;
  const after = withoutPin(before, pinned);
  setSearches(store, after);
  // While nothing else has changed, Undo also brings back a search that this one pushed out.
  const undo = (list) => (list === after ? before : withPinned(list, pinned));
  showToast(store, t('home.pin.undone'), {
    label: t('home.undo'),
    onPress: () => setSearches(store, undo),
  });
};
