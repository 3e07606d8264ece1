import { groupBy, oncePerObject, placeLookup } from '../lookups.js';
import { formerNames } from '../meanings.js';
import { cityKey, isNamedAsCity } from '../names.js';
import { cityTarget, stopTarget, targetKey } from '../targets.js';

/**
 * The suggestions for a town and for its stops, but for what has no buses. The town stands for an
 * only stop of its own name.
 */
export const suggestionsOfTown = (town, stops) => {
  if (town.buses === 0) return [];
  const served = stops.filter(({ buses }) => buses > 0);
  return served.length === 1 && isNamedAsCity(served[0]) ? [town] : [town, ...served];
};

/** A suggestion that is also found by these names. */
export const withOtherNames = (suggestion, names) => {
  const otherNames = [...new Set(names)].filter((name) => name !== suggestion.name);
  return otherNames.length > 0 ? { ...suggestion, otherNames } : suggestion;
};

/** Each city and stop that the routes call at, with the number that do. Hidden ones don't count. */
export const suggestionsFrom = (routes, places) => {
  const byKey = new Map();
  const tally = (target, place) => {
    const key = targetKey(target);
    if (!byKey.has(key))
      byKey.set(key, withOtherNames({ ...target, buses: 0 }, formerNames(target, place)));
    return byKey.get(key);
  };
  const talliesOf = oncePerObject((place) => [
    tally(cityTarget(place), place),
    tally(stopTarget(place), place),
  ]);
  const placesById = placeLookup(places);

  for (const route of routes) {
    if (route.status === 'hidden') continue;
    // A bus that calls at two stops of a city is still one bus.
    const counted = new Set();
    for (const { placeId } of route.stops)
      for (const each of talliesOf(placesById.get(placeId))) counted.add(each);
    for (const each of counted) each.buses += 1;
  }
  return [...groupBy(byKey.values(), cityKey).values()].flatMap(([town, ...stops]) =>
    suggestionsOfTown(town, stops)
  );
};
