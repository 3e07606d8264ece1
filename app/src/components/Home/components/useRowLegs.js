import { cityKey, filterBoard, findLegs, placeIdsOf } from '@local-bus-timetable/rules';
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import { boardChoicesState } from '../../../state/atoms';

/** A row's buses. Those of a board are narrowed to the `stand` and the town that it was left on. */
const useRowLegs = ({ to, goingTo }, { from, legs, placesById }) => {
  const choices = useRecoilValue(boardChoicesState);
  const stand = !to && from && choices.find((each) => each.cityKey === cityKey(from))?.stand;
  const standId = stand?.id;
  const narrowed = useMemo(() => {
    if (!goingTo || !from) return filterBoard(legs, { standId });
    const idsOf = (target) => placeIdsOf(target, [...placesById.values()]);
    const routes = legs.map(({ route }) => route);
    return findLegs(routes, standId ? new Set([standId]) : idsOf(from), idsOf(goingTo));
  }, [legs, placesById, from, standId, goingTo]);
  return { legs: narrowed, stand };
};

export default useRowLegs;
