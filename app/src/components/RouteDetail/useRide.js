import {
  byId,
  findJustDue,
  findLeg,
  findTripUnderWay,
  nextDeparture,
  signboardOf,
} from '@local-bus-timetable/rules';

import useChosenTime from '@/components/Timetable/useChosenTime';

/** The part of the route that the link says she rides or, if it says none, the whole of it. */
const useRide = ({ route, places }, params) => {
  const { now, start, isNow } = useChosenTime();
  const placesById = byId(places);
  const linked = findLeg(route, new Set([params.board]), params.alight && new Set([params.alight]));
  const leg = linked ?? findLeg(route, new Set([route.stops[0].placeId]));
  const departure = nextDeparture(leg, start);
  const { destination, via } = signboardOf(departure, placesById);
  return {
    now,
    placesById,
    departure,
    destination,
    // The list that she came from knew which towns are busy.
    via: placesById.get(params.via) ?? via,
    isHers: Boolean(linked),
    justDue: isNow && findJustDue([leg], now),
    underWay: isNow && findTripUnderWay(leg, now),
  };
};

export default useRide;
