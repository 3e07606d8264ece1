import {
  dayOf,
  distinctBy,
  isTimeToAsk,
  isTyped,
  targetKey,
  wantsConfirming,
} from '@local-bus-timetable/rules';
import { selector } from 'recoil';

import {
  allStandsOfState,
  boardChoicesState,
  hasUnstoredDataState,
  noticesReadAtState,
  noticesState,
  nowState,
  outboxState,
  ownReportsState,
  ownRoutesState,
  questionState,
  recentSearchesState,
  savedTimetableState,
  timetableDiskState,
} from './atoms';
import listContributions from './outbox/listContributions';
import { waitingRouteWrites, withUnsent } from './outbox/unsentRoutes';
import { queriesFor } from './searches/keptQueries';
import { directionsOf, pinnedOf, recentsOf } from './searches/searchList';
import { readRoute } from './timetable/routes';
import { savedCities } from './timetable/savedSuggestions';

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

// As text, so that what follows changes only when they do.
const keptTextState = derived('keptText', ({ get }) => {
  const known = {
    timetable: get(savedTimetableState),
    boardChoices: get(boardChoicesState),
    allStandsOf: get(allStandsOfState),
  };
  return JSON.stringify(get(homeSearchesState).flatMap((search) => queriesFor(search, known)));
});

/** The queries whose lists are checked behind the screens and evicted last, most wanted first. */
export const keptQueriesState = derived('keptQueries', ({ get }) => JSON.parse(get(keptTextState)));

export const unreadNoticeState = derived('unreadNotice', ({ get }) =>
  get(noticesState).find(({ createdAt }) => createdAt > get(noticesReadAtState))
);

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

/** The bus that Home asks about now, if any, with its `route` and `places`. */
export const busInQuestionState = derived('busInQuestion', ({ get }) => {
  const [{ bus, askedOn }, now] = [get(questionState), get(nowState)];
  if (!bus || askedOn === dayOf(now) || !isTimeToAsk(bus, now)) return undefined;
  const saved = readRoute(get(savedTimetableState), bus.routeId);
  const isHers = get(ownRoutesState).some(({ route }) => route.id === bus.routeId);
  const isAsked =
    saved?.route.revision === bus.revision && !isHers && wantsConfirming(saved.route, now);
  return isAsked ? { ...bus, route: saved.route, places: saved.places } : undefined;
});
