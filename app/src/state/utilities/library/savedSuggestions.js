import { cityKey, createMatcher, oncePerObject, suggestionsFrom } from '@local-bus-timetable/rules';

import { newestCopies } from './heldRoutes';
import { knownPlaces } from './library';

const savedSuggestions = oncePerObject((library) => {
  const routes = [...newestCopies(library, [...library.boards.values()]).values()];
  return suggestionsFrom(routes, [...knownPlaces(library).values()]);
});

/** Finds the cities and stops of the buses that the phone holds. */
export const savedPlaceMatcher = oncePerObject((library) =>
  createMatcher(savedSuggestions(library))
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
    .map((city) => ({ ...city, isUncounted: true }));
  return createMatcher([...savedBoardCities(library), ...others]);
});
