import { cityKey } from '@local-bus-timetable/rules';

import { placeLabel, placeName, stateName } from '@/data/words';

/** A place's name, with its city or state only where that is not the board's own. */
const nameOnBoard = (place, city) => {
  if (cityKey(place) === cityKey(city)) return placeName(place);
  return place.state === city.state
    ? placeLabel(place)
    : `${placeLabel(place)}, ${stateName(place.state)}`;
};

export default nameOnBoard;
