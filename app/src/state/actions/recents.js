import { isTyped } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';

import { t } from '@/data/translate';
import {
  questionState,
  recentSearchesState,
  savedTimetableState,
  searchFormState,
} from '@/state/atoms';
import { couldBeSamePlace } from '@/state/searches/sameSearch';
import {
  pinnedOf,
  recentsOf,
  withMeaning,
  withRestored,
  withSearch,
} from '@/state/searches/searchList';
import { keptQueriesState } from '@/state/selectors';
import { inOrderOf, listsFor } from '@/state/timetable/lists';

import { showToast } from './toast';

/** Puts the saved lists in the order in which they are wanted. */
export const orderLists = ({ get, set }) =>
  set(savedTimetableState, inOrderOf(get(savedTimetableState), get(keptQueriesState)));

/** The lists follow at once, since storing the searches may cost the least wanted its room. */
export const setSearches = (store, searches) => {
  store.set(recentSearchesState, searches);
  orderLists(store);
};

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

/** The search as an entry of the list, run just now. */
export const entryFor = ({ get }, search) => ({
  id: randomUUID(),
  ...meaningOf(get(savedTimetableState), search),
  searchedAt: Date.now(),
});

const correctForm = (form, search, mistake) => {
  const corrected = (side) =>
    form[side] && isTyped(form[side]) && couldBeSamePlace(form[side], mistake[side])
      ? search[side]
      : form[side];
  return { from: corrected('from'), to: corrected('to') };
};

/** `inPlaceOf` is a misspelt or ambiguous search that this one corrects. */
export const rememberSearch = (store, search, inPlaceOf) => {
  const { get, set } = store;
  if (inPlaceOf) set(searchFormState, (form) => correctForm(form, search, inPlaceOf));
  // By now the mistake's entry has the meaning of any name that was spelled rightly.
  const asked = inPlaceOf ? meaningOf(get(savedTimetableState), inPlaceOf) : search;
  setSearches(store, withSearch(get(recentSearchesState), entryFor(store, search), asked));
};

/** Once a typed name has a meaning, or a place a new name, its recent search follows. */
export const settleRecent = ({ get, set }, search) => {
  const meaning = meaningOf(get(savedTimetableState), search);
  set(recentSearchesState, (recents) => withMeaning(recents, search, meaning));
};

export const removeRecent = (store, id) => {
  const list = store.get(recentSearchesState);
  const recents = recentsOf(list);
  const index = recents.findIndex((recent) => recent.id === id);
  if (index < 0) return;
  setSearches(
    store,
    list.filter((entry) => entry.id !== id)
  );
  showToast(store, t('home.removed'), {
    label: t('home.undo'),
    onPress: () => setSearches(store, (later) => withRestored(later, recents, index)),
  });
};

export const clearRecents = (store) => {
  setSearches(store, pinnedOf);
  if (store.get(questionState).bus) store.set(questionState, ({ askedOn }) => ({ askedOn }));
};
