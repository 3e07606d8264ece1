import { cityKey, cityTarget, createSearch, movesIn, standIn } from '@local-bus-timetable/rules';

import {
  boardChoicesState,
  recentSearchesState,
  routeDraftsState,
  savedTimetableState,
  searchFormState,
} from '@/state/atoms';
import { savedPlace } from '@/state/outbox/unsentRoutes';
import { withoutRepeats } from '@/state/searches/searchList';
import { mapIfChanged, withEndsMoved, withTimetableMoved } from '@/state/timetable/moves';

const searchMoved = (search, moves) => {
  const moved = withEndsMoved(search, moves);
  return moved === search ? search : { ...moved, ...createSearch(moved.from, moved.to) };
};

/** A stand that has left its city is no longer a choice there. */
const boardChoiceMoved = (choice, moves) => {
  const [name, state] = choice.cityKey.split('|');
  const before = cityTarget({ city: name, state });
  const city = moves.target(before);
  const stand = choice.stand && moves.target(standIn(before, choice.stand));
  const isInCity = stand && cityKey(stand) === cityKey(city);
  const moved = {
    ...choice,
    cityKey: cityKey(city),
    stand: isInCity ? { id: stand.id, name: stand.name } : undefined,
  };
  return JSON.stringify(moved) === JSON.stringify(choice) ? choice : moved;
};

/** A draft's places have no ids, so those come from the timetable. */
const draftMoved = (draft, moves, timetable) => {
  const stops = mapIfChanged(draft.values.stops, (stop) => {
    const before = stop.place?.city && (savedPlace(timetable, stop.place) ?? stop.place);
    if (!before || moves.place(before) === before) return stop;
    const { name, city, state } = moves.place(before);
    return { ...stop, place: { name, city, state } };
  });
  return stops === draft.values.stops ? draft : { ...draft, values: { ...draft.values, stops } };
};

/** The one place where all that the phone keeps follows what a reply's places say has moved. */
export const followMoves = ({ get, set }, places, { stamp }) => {
  if (places.length === 0) return;
  const moves = movesIn(places);
  const timetable = get(savedTimetableState);
  const each = (move) => (items) => mapIfChanged(items, (item) => move(item, moves, timetable));

  set(savedTimetableState, withTimetableMoved(timetable, moves, stamp));
  set(recentSearchesState, (searches) => withoutRepeats(each(searchMoved)(searches)));
  set(searchFormState, (form) => withEndsMoved(form, moves));
  set(boardChoicesState, each(boardChoiceMoved));
  set(routeDraftsState, each(draftMoved));
};
