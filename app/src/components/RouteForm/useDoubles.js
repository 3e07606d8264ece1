import { cityKey, cityTarget, findDoubles, typedPlace } from '@local-bus-timetable/rules';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSavedBuses } from '@/state/hooks/useBuses';

/** How long Save waits for the server's buses, before it goes by what is saved. */
const PATIENCE_MS = 2000;

const searchBetween = (ends) => {
  if (!ends.every((place) => place?.city)) return undefined;
  const [from, to] =
    cityKey(ends[0]) === cityKey(ends[1])
      ? ends.map(({ name, state }) => typedPlace(name, state))
      : ends.map(cityTarget);
  return { from, to };
};

/**
 * The listed bus that `body` most likely repeats. The buses between the form's two ends are fetched
 * while she types, so that Save seldom waits for them.
 */
const useDoubles = (control, body, isWanted) => {
  const compute = (stops) => [stops[0].place, stops.at(-1).place];
  const ends = useWatch({ control, name: 'stops', compute });
  const search = useMemo(() => searchBetween(ends), [ends]);
  const buses = useSavedBuses(isWanted ? search : undefined);

  const isAsked = isWanted && Boolean(body);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (!isAsked) return undefined;
    const timer = setTimeout(setHasWaited, PATIENCE_MS, true);
    return () => {
      clearTimeout(timer);
      setHasWaited(false);
    };
  }, [isAsked]);

  if (!isAsked) return {};
  const { legs, placesById, isWhole, isLoading, isOffline } = buses;
  return {
    first: findDoubles(body, legs, placesById)[0],
    placesById,
    isLooking: (isLoading || !isWhole) && !isOffline && !hasWaited,
  };
};

export default useDoubles;
