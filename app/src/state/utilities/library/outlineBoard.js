import { busesByCity, groupByDestination, standsOf } from '@local-bus-timetable/rules';

import { remembered } from './remembered';

/** What a board's screen works out from all of its buses. Home has it done before the tap. */
const outlineBoard = ({ legs, placesById, from }) =>
  remembered(legs, 'outline', () => ({
    groups: groupByDestination(legs, placesById, from),
    busesAt: busesByCity(legs, placesById),
    namesStand: standsOf(legs).length > 1,
  }));

export default outlineBoard;
