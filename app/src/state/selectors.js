import { distinctBy, isTyped, targetKey } from '@local-bus-timetable/rules';
import { selector } from 'recoil';

import {
  hasUnstoredDataState,
  outboxState,
  ownReportsState,
  ownRoutesState,
  recentSearchesState,
  savedTimetableState,
  timetableDiskState,
} from './atoms';
import listContributions from './outbox/listContributions';
import { waitingRouteWrites, withUnsent } from './outbox/unsentRoutes';
import { directionsOf, pinnedOf, recentsOf } from './searches/searchList';
import { journeysToKeep } from './timetable/journeys';
import { savedCities } from './timetable/savedSuggestions';
import { namedTwins } from './timetable/twins';

// By default a selector keeps every value that it ever had.
const derived = (key, get) =>
  selector({
    key,
    get,
    cachePolicy_UNSTABLE: { eviction: 'most-recent' },
    dangerouslyAllowMutability: true,
  });

const waitingRoutesState = derived('waitingRoutes', ({ get }) =>
  waitingRouteWrites(get(outboxState))
);

/** All that the phone can search. */
export const timetableState = derived('timetable', ({ get }) =>
  withUnsent(get(savedTimetableState), get(waitingRoutesState))
);

export const recentPlacesState = derived('recentPlaces', ({ get }) => {
  const places = get(recentSearchesState)
    .flatMap(({ from, to }) => [from, to])
    .filter((place) => place && !isTyped(place));
  return distinctBy(places, targetKey);
});

/** Home's searches: each `pinned` one as its directions, and then the `recents`. */
export const homeSectionsState = derived('homeSections', ({ get }) => {
  const searches = get(recentSearchesState);
  return { pinned: pinnedOf(searches).map(directionsOf), recents: recentsOf(searches) };
});

/** A search for each row on Home, the pinned ones first. */
export const homeSearchesState = derived('homeSearches', ({ get }) => {
  const { pinned, recents } = get(homeSectionsState);
  return [...pinned.flat(), ...recents];
});

// The searches' twins and journeys. As text, so that what follows changes only when they do.
const relatedTextState = derived('relatedText', ({ get }) => {
  const timetable = get(savedTimetableState);
  return JSON.stringify(
    get(homeSearchesState).flatMap((search) => [
      ...namedTwins(timetable, search),
      ...journeysToKeep(timetable, search),
    ])
  );
});

/** The searches whose lists are checked behind the screens and evicted last, most wanted first. */
export const keptSearchesState = derived('keptSearches', ({ get }) => [
  ...get(homeSearchesState),
  ...JSON.parse(get(relatedTextState)),
]);

export const savedCitiesState = derived('savedCities', ({ get }) =>
  savedCities(get(savedTimetableState))
);

export const contributionsState = derived('contributions', ({ get }) =>
  listContributions({
    ownRoutes: get(ownRoutesState),
    ownReports: get(ownReportsState),
    outbox: get(outboxState),
    timetable: get(savedTimetableState),
  })
);

export const isStorageFullState = derived(
  'isStorageFull',
  ({ get }) => get(timetableDiskState).isFull || get(hasUnstoredDataState)
);
