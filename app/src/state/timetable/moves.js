// Brings what was saved before a place moved into line. `moves` are the rules' `movesIn`.

import { distinctBy, placeIdsOf, targetKey } from '@local-bus-timetable/rules';

import { keyOf } from './layout';
import { keyWithEnds } from './lists';
import { placeGroups } from './timetable';

/** The same array if `change` changes none of its items. */
export const mapIfChanged = (items, change) => {
  const changed = items.map(change);
  return changed.every((item, index) => item === items[index]) ? items : changed;
};

/** A search, or anything else with its two ends. The same object if neither moved. */
export const withEndsMoved = (search, moves) => {
  const [from, to] = [search.from, search.to].map(moves.target);
  return from === search.from && to === search.to ? search : { ...search, from, to };
};

const withListMoved = (list, moves, wasKnown) => {
  const places = mapIfChanged(list.places, moves.place);
  const fields = withEndsMoved(list.fields, moves);
  if (fields === list.fields) return places === list.places ? list : { ...list, places };

  // A place that was merged into another has that one's buses too, which this list lacks.
  const isMerged = (side) =>
    fields[side] &&
    targetKey(fields[side]) !== targetKey(list.fields[side]) &&
    wasKnown(fields[side]);
  const isWhole = list.isWhole && !['from', 'to'].some(isMerged);
  const keys = [...new Set([keyWithEnds(list.keys[0], fields), ...list.keys])];
  return { ...list, keys, fields, places, isWhole, version: undefined };
};

/** Only what was learnt before `stamp` is moved. */
export const withTimetableMoved = (timetable, moves, stamp) => {
  const wasKnown = (target) =>
    placeGroups(timetable).some((places) => placeIdsOf(target, places).size > 0);
  const lists = mapIfChanged(timetable.lists, (list) =>
    list.stamp < stamp ? withListMoved(list, moves, wasKnown) : list
  );
  const entries = [...timetable.routes].flatMap(([id, entry]) => {
    const places = entry.route && entry.stamp < stamp && mapIfChanged(entry.places, moves.place);
    return places && places !== entry.places ? [[id, { ...entry, places }]] : [];
  });
  if (lists === timetable.lists && entries.length === 0) return timetable;
  return {
    ...timetable,
    lists: distinctBy(lists, keyOf),
    routes: entries.length > 0 ? new Map([...timetable.routes, ...entries]) : timetable.routes,
  };
};
