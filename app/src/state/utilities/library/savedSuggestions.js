import {
  cityKey,
  createMatcher,
  DISTRICT_SEATS,
  oncePerObject,
  suggestionsFrom,
} from '@local-bus-timetable/rules';

import { newestCopies } from './heldRoutes';
import { placeList } from './library';

const savedSuggestions = oncePerObject((library) => {
  const routes = [...newestCopies(library, [...library.boards.values()]).values()];
  return suggestionsFrom(routes, placeList(library));
});

// Ranked as if it had a bus, since it surely has, but shown with no count.
const uncounted = (city) => ({ ...city, buses: 1, isUncounted: true });

/** Finds the district seats, and the cities and stops of the buses that the phone holds. */
export const savedPlaceMatcher = oncePerObject((library) =>
  createMatcher([...DISTRICT_SEATS.map(uncounted), ...savedSuggestions(library)])
);

/** The cities whose board is saved, last opened first, each with its count of departures. */
export const savedBoardCities = ({ boards }) =>
  [...boards.values()].reverse().map(({ city, buses }) => ({ ...city, buses }));

/** Finds those cities, and the others that held buses call at, whose departures are not known. */
export const savedCityMatcher = oncePerObject((library) => {
  const others = savedSuggestions(library)
    .filter(
      ({ kind, city, state }) => kind === 'city' && !library.boards.has(cityKey({ city, state }))
    )
    .map(uncounted);
  return createMatcher([...savedBoardCities(library), ...others]);
});
