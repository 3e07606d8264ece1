import { cityKey, cityTarget, findDoubles, placeKey, typedPlace } from '@local-bus-timetable/rules';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSavedBuses } from '@/state/hooks/useBuses';
import useSuggestions, { PLACES } from '@/state/hooks/useSuggestions';

/** How long Save waits for the server's buses, before it goes by what is saved. */
const PATIENCE_MS = 2000;

/** A stop's name alone may fit other towns' stops too, so its id is looked up. */
const useKnownStop = (place) => {
  const { suggestions, isLoading } = useSuggestions(
    place ? `${place.name} ${place.city}` : '',
    PLACES
  );
  const stop = suggestions.find((each) => each.id && placeKey(each) === placeKey(place));
  return { stop, isLoading };
};

/** From the first city to the last or, inside one city, between the two stops. */
const useSearchBetween = (ends) => {
  const isInOneCity = ends && cityKey(ends[0]) === cityKey(ends[1]);
  const known = [useKnownStop(isInOneCity && ends[0]), useKnownStop(isInOneCity && ends[1])];
  const [from, to] = (ends || []).map((place, index) =>
    isInOneCity ? (known[index].stop ?? typedPlace(place.name, place.state)) : cityTarget(place)
  );
  const text = JSON.stringify(from && { from, to });
  return {
    search: useMemo(() => text && JSON.parse(text), [text]),
    isSettled: !known.some(({ isLoading }) => isLoading),
  };
};

/**
 * The listed buses that the `bodies` probably repeat, but for the `original` that they replace. The
 * buses between the form's two ends are fetched while she types, so that Save seldom waits for them.
 */
const useDoubles = (control, bodies, { isWanted, original }) => {
  const compute = (stops) => [stops[0].place, stops.at(-1).place];
  const ends = useWatch({ control, name: 'stops', compute });
  const { search, isSettled } = useSearchBetween(
    isWanted && ends.every((place) => place?.city) && ends
  );
  const buses = useSavedBuses(search);

  const isAsked = isWanted && Boolean(bodies);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (!isAsked) return undefined;
    const timer = setTimeout(setHasWaited, PATIENCE_MS, true);
    return () => {
      clearTimeout(timer);
      setHasWaited(false);
    };
  }, [isAsked]);

  if (!isAsked) return { found: [], isLooking: false };
  const { legs, placesById, isWhole, isLoading, isOffline } = buses;
  const others = legs.filter(({ route }) => route.id !== original?.id);
  return {
    found: findDoubles(bodies, others, placesById),
    isLooking: (isLoading || !isWhole || !isSettled) && !isOffline && !hasWaited,
  };
};

export default useDoubles;
