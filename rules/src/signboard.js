import { cityKey } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

/**
 * A departure's places: where it is boarded, where she gets off, and the `destination` on its
 * signboard, which is the last stop's city or, if that is where she boards, the last stop.
 */
export const stopsOf = ({ route: { stops }, fromIndex, toIndex }, placesById) => {
  const [boardAt, alightAt, last] = [fromIndex, toIndex, -1].map((index) =>
    placesById.get(stops.at(index).placeId)
  );
  const destination = cityKey(last) === cityKey(boardAt) ? stopTarget(last) : cityTarget(last);
  return { boardAt, alightAt, destination };
};
