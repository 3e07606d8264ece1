import {
  cityKey,
  cityTarget,
  filterBoard,
  findReached,
  groupByDestination,
  isVerified,
  legsTo,
  placesReached,
  reachedTwins,
  standsOf,
  stopTarget,
} from '@local-bus-timetable/rules';
import { useCallback, useMemo } from 'react';

import { useOpenDeparture } from '@/components/Timetable/useOpeners';
import { placeName } from '@/data/words';

/** Up to this many buses, a board shows them all in full. */
export const SMALL_BOARD = 20;

const NO_LEGS = [];

/** What the filters leave of a board, and all else that its lists share. */
const useBoard = (answer, { time, start, standId, to }) => {
  const { from, legs: allLegs, placesById, isWhole, hasEveryBus } = answer;
  const { city: name, state } = from;
  const city = useMemo(() => cityTarget({ city: name, state }), [name, state]);
  const allReached = useMemo(
    () => placesReached(allLegs, placesById, city),
    [allLegs, placesById, city]
  );
  const leaving = useMemo(
    () => filterBoard(allLegs, { standId, start }),
    [allLegs, standId, start]
  );
  const reached = useMemo(
    () => (leaving === allLegs ? allReached : placesReached(leaving, placesById, city)),
    [leaving, allLegs, allReached, placesById, city]
  );
  const groups = useMemo(
    () => groupByDestination(leaving, placesById, city, placeName),
    [leaving, placesById, city]
  );
  const town = useMemo(() => to && findReached(allReached, to), [allReached, to]);
  const twins = useMemo(
    () => (town ? reachedTwins(allReached, town.target) : []),
    [allReached, town]
  );
  const busesAt = useCallback(
    (place) => allReached.byKey.get(cityKey(place))?.legs.length ?? 0,
    [allReached]
  );
  const openDeparture = useOpenDeparture(time.day !== time.today);

  // The same object until the buses, the filters or the minute change, so that a check redraws no row.
  return useMemo(() => {
    const legsReaching = (place) => {
      const filtered = reached.byKey.get(place?.key);
      return filtered ? legsTo(filtered) : NO_LEGS;
    };
    return {
      city,
      placesById,
      isWhole,
      time,
      start,
      standId,
      /** Before any filter. */
      allLegs,
      allReached,
      /** The places that buses reach from the chosen stand, on the chosen day and from the hour. */
      reached,
      legsReaching,
      groups,
      town,
      twins,
      /** Whether a bus can be called the last, or none said to be left. */
      hasEveryBus: hasEveryBus && twins.length === 0,
      /** The buses that pass every filter. */
      legs: to ? legsReaching(town) : leaving,
      busesAt,
      namesStand: !standId && standsOf(allLegs).length > 1,
      marksUnverified: allLegs.length <= SMALL_BOARD || allLegs.some(isVerified),
      /** The search from the chosen stand or the city, on the same day and from the same hour. */
      searchTo: (place) => ({
        from: placesById.has(standId) ? stopTarget(placesById.get(standId)) : city,
        to: place,
        filters: time.params,
      }),
      openDeparture,
    };
  }, [
    city,
    placesById,
    isWhole,
    hasEveryBus,
    time,
    start,
    standId,
    to,
    allLegs,
    allReached,
    leaving,
    reached,
    groups,
    town,
    twins,
    busesAt,
    openDeparture,
  ]);
};

export default useBoard;
