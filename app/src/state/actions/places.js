import { savedTimetableState, recentSearchesState } from '../atoms';
import { findPlace } from '../timetable/timetable';

/** The stop with this id, from a recent search or else from the saved buses. */
export const findStop = ({ get }, id) =>
  get(recentSearchesState)
    .flatMap(({ from, to }) => [from, to])
    .find((place) => place?.id === id) ?? findPlace(get(savedTimetableState), id);
