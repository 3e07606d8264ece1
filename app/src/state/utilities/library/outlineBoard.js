import {
  busesByCity,
  groupByDestination,
  oncePerObject,
  standsOf,
} from '@local-bus-timetable/rules';

const memoryOf = oncePerObject(() => ({}));

/** What a board's screen works out from all of its buses. Home has it done before the tap. */
const outlineBoard = ({ legs, placesById, from }) =>
  (memoryOf(legs).outline ??= {
    groups: groupByDestination(legs, placesById, from),
    busesAt: busesByCity(legs, placesById),
    namesStand: standsOf(legs).length > 1,
  });

export default outlineBoard;
