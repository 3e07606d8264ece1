import { withSightings } from '@local-bus-timetable/rules';

import { savedTimetableState, sightingsState } from '@/state/atoms';
import { couldBeSame } from '@/state/searches/sameSearch';
import { homeSearchesState } from '@/state/selectors';
import readBuses from '@/state/timetable/readBuses';

/** Adds each pinned trip's new buses to those that it is held to. The one that she has `opened` starts afresh. */
export const noteSightings = ({ get, set }, opened) => {
  const before = get(sightingsState);
  const trips = get(homeSearchesState).filter(({ isPinned, to }) => isPinned && to);
  const after = trips.map((trip) => {
    const isOpened = opened && couldBeSame(trip, opened);
    const seen = (!isOpened && before.find(({ id }) => id === trip.id)?.seen) || [];
    const { legs, isWhole } = readBuses(get(savedTimetableState), trip);
    return { id: trip.id, seen: isWhole ? withSightings(seen, legs) : seen };
  });
  if (JSON.stringify(after) !== JSON.stringify(before)) set(sightingsState, after);
};
