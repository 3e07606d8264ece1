import { targetKey, isTyped } from '@local-bus-timetable/rules';
import { selector } from 'recoil';

import { libraryState, outboxState, recentSearchesState } from './atoms';
import { waitingRouteWrites, withUnsent } from './utilities/outbox/unsentRoutes';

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
  withUnsent(get(libraryState), get(waitingRoutesState))
);

export const recentPlacesState = derived('recentPlaces', ({ get }) => {
  const places = get(recentSearchesState)
    .flatMap(({ from, to }) => [from, to])
    .filter((place) => place && !isTyped(place));
  return [...new Map(places.map((place) => [targetKey(place), place])).values()];
});

/** Names the saved lists that have lost a bus, and so have to be fetched afresh. */
export const outdatedListsState = derived('outdatedLists', ({ get }) => {
  const { searches, boards } = get(libraryState);
  return [...searches, ...boards]
    .flatMap(([key, { isOutdated }]) => (isOutdated ? key : []))
    .join();
});
