import { destinationOf } from './board.js';
import { isDistrictSeat } from './districtSeats.js';
import { cityKey } from './names.js';

/**
 * A bus's name as a rider at its boarding stop knows it: { destination, via }. `via` is a stop in the
 * main town before she gets off: a district seat, else the busiest by `busesAt(place)`, else a timed
 * one near the middle.
 */
export const signboardOf = (
  { route: { stops }, fromIndex, toIndex },
  placesById,
  busesAt = () => 0
) => {
  const placeAt = (index) => placesById.get(stops.at(index).placeId);
  const ends = [fromIndex, toIndex, -1].map((index) => cityKey(placeAt(index)));
  const towns = [];
  for (let index = fromIndex + 1; index < toIndex; index += 1) {
    const place = placeAt(index);
    if (ends.includes(cityKey(place))) continue;
    towns.push({
      place,
      isSeat: isDistrictSeat(place),
      buses: busesAt(place),
      isTimed: !stops[index].isUntimed,
      offMiddle: Math.abs(2 * index - fromIndex - toIndex),
    });
  }
  towns.sort(
    (a, b) =>
      b.isSeat - a.isSeat || b.buses - a.buses || b.isTimed - a.isTimed || a.offMiddle - b.offMiddle
  );
  return { destination: destinationOf(placeAt(-1), placeAt(fromIndex)), via: towns[0]?.place };
};

/** The place where a departure is boarded, and the one where the rider gets off. */
export const stopsOf = ({ route, fromIndex, toIndex }, placesById) => ({
  boardAt: placesById.get(route.stops[fromIndex].placeId),
  alightAt: placesById.get(route.stops[toIndex].placeId),
});

/** The places that are the same for all of these departures: any of { boardAt, alightAt, via }. */
export const sharedPlaces = (departures, placesById, busesAt) => {
  const sharedBy = (find) => {
    const [first] = departures.slice(0, 1).map(find);
    return departures.every((each) => find(each)?.id === first?.id) ? first : undefined;
  };
  return {
    boardAt: sharedBy((each) => stopsOf(each, placesById).boardAt),
    alightAt: sharedBy((each) => stopsOf(each, placesById).alightAt),
    via: sharedBy((each) => signboardOf(each, placesById, busesAt).via),
  };
};
