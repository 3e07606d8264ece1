import { cityKey, leavingSoon, minuteOfDay } from '@local-bus-timetable/rules';

import { findInPart, idsCallingAt, partsOf } from './boardParts';
import { legsIn, sourcesFor } from './heldLegs';
import { mayLeaveWithin } from './partHours';

/** The minutes to look ahead, in turn: enough at a busy stand, at a quiet one, and at night. */
const HORIZONS = [10, 60, 360];

/** A few of the held buses from a city, among which is sure to be its next departure. */
const soonestLegs = (library, city, since, now) => {
  const sources = sourcesFor(library, city, undefined, since);
  for (const horizon of HORIZONS) {
    const boards = sources.boards.map((board) => {
      const where = cityKey(board.city) === cityKey(city) ? 'atCity' : 'anywhere';
      const parts = board.parts.filter((part) => mayLeaveWithin(part, where, now, horizon));
      return { ...board, parts };
    });
    const read = partsOf(boards);
    const isSoon = (minute) => minuteOfDay(minute - now) < horizon;
    const legs = legsIn({ ...sources, boards }, idsCallingAt(read, sources.fromIds, isSoon));

    // A bus that calls soon may not run today, or may have a newer copy in a part passed over.
    const [next] = leavingSoon(legs, now, 1);
    const hasAnotherCopy = (part) => !read.includes(part) && findInPart(part, next.route.id);
    if (next?.leavesAt < now + horizon && !partsOf(sources.boards).some(hasAnotherCopy))
      return legs;
  }
  return legsIn(sources);
};

export default soonestLegs;
