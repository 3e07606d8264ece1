import { isTyped } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';

import { showToast } from './toast';
import { savedTimetableState, recentSearchesState } from '../atoms';
import { listsFor } from '../timetable/lists';
import { withMeaning, withRestored, withSearch } from '../utilities/recentList';

/** The search with each typed name replaced by what the server has said that it means. */
const meaningOf = (timetable, { from, to }) => {
  const said = listsFor(timetable, { from, to })[0]?.fields;
  return {
    from: (isTyped(from) && said?.from) || from,
    to: (to && isTyped(to) && said?.to) || to,
  };
};

/** `inPlaceOf` is a misspelt or ambiguous search that this one corrects. */
export const rememberSearch = ({ get, set }, search, inPlaceOf = search) => {
  const entry = {
    id: randomUUID(),
    ...meaningOf(get(savedTimetableState), search),
    searchedAt: Date.now(),
  };
  set(recentSearchesState, (recents) => withSearch(recents, entry, inPlaceOf));
};

/** Once a typed name has a meaning, its recent search keeps that meaning. */
export const settleRecent = ({ get, set }, search) => {
  const meaning = meaningOf(get(savedTimetableState), search);
  set(recentSearchesState, (recents) => withMeaning(recents, search, meaning));
};

export const removeRecent = (store, id) => {
  const recents = store.get(recentSearchesState);
  const index = recents.findIndex((recent) => recent.id === id);
  if (index < 0) return;
  store.set(
    recentSearchesState,
    recents.filter((recent) => recent.id !== id)
  );
  showToast(store, 'Search removed', {
    label: 'Undo',
    onPress: () => store.set(recentSearchesState, (later) => withRestored(later, recents, index)),
  });
};

export const clearRecents = ({ set }) => set(recentSearchesState, []);
