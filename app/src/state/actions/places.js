import { recentSearchesState, savedTimetableState } from '@/state/atoms';
import { placeGroups } from '@/state/timetable/timetable';

/** The stop with this id, from a recent search or else from the saved buses. */
export const findStop = ({ get }, id) => {
  const among = (places) => places.find((place) => place?.id === id);
  const recentPlaces = get(recentSearchesState).flatMap(({ from, to }) => [from, to]);
  return among(recentPlaces) ?? among(placeGroups(get(savedTimetableState)).flat());
};
