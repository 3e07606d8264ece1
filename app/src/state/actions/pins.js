import { t } from '@/data/translate';
import { pinOffersState, recentSearchesState } from '@/state/atoms';
import { isSameTrip } from '@/state/searches/sameSearch';
import {
  findPinned,
  PINNED_SEARCHES,
  pinnedOf,
  withoutPin,
  withPinned,
} from '@/state/searches/searchList';

import { entryFor } from './recents';
import { showToast } from './toast';

export const dropPinOffer = ({ set }, search) =>
  set(pinOffersState, (offers) => offers.filter((offer) => !isSameTrip(search, offer)));

export const pinSearch = (store, search) => {
  const list = store.get(recentSearchesState);
  if (pinnedOf(list).length >= PINNED_SEARCHES) {
    return showToast(store, t('home.pin.full', { count: PINNED_SEARCHES }));
  }
  const entry = entryFor(store, search);
  store.set(
    recentSearchesState,
    withPinned(list, { ...entry, searchedAt: search.searchedAt ?? entry.searchedAt })
  );
  dropPinOffer(store, entry);
  return showToast(store, t('home.pin.done'));
};

export const unpinSearch = (store, search) => {
  const before = store.get(recentSearchesState);
  const pinned = findPinned(before, search);
  if (!pinned) return;
  const after = withoutPin(before, pinned);
  store.set(recentSearchesState, after);
  // While nothing else has changed, Undo also brings back a search that this one pushed out.
  const undo = (list) => (list === after ? before : withPinned(list, pinned));
  showToast(store, t('home.pin.undone'), {
    label: t('home.undo'),
    onPress: () => store.set(recentSearchesState, undo),
  });
};
