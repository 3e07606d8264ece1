import { isTyped } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';

import { showToast } from './toast';
import { savedTimetableState, recentSearchesState } from '../atoms';
import { listsFor } from '../timetable/lists';
import { withMeaning, withRestored, withSearch } from '../utilities/recentList';

const isUnchanged = (place, said) =>
  !isTyped(place) && ['kind', 'name', 'city', 'state'].every((key) => place[key] === said[key]);

/** The search with what the server has said that each name means, or has been renamed to. */
const meaningOf = (timetable, search) => {
  const fields = listsFor(timetable, search)[0]?.fields;
  const meaning = (side) => {
    const [place, said] = [search[side], fields?.[side]];
    return place && said && !isUnchanged(place, said) ? said : place;
  };
  return { from: meaning('from'), to: meaning('to') };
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

/** Once a typed name has a meaning, or a place a new name, its recent search follows. */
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
