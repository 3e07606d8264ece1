import {
  cityKey,
  filterBoard,
  findReached,
  legsTo,
  placesReached,
  reachedTwins,
} from '@local-bus-timetable/rules';
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import { boardChoicesState } from '@/state/atoms';

/** A stand or a town with no bus may only have been renamed, so it narrows nothing. */
const narrow = ({ from, legs, placesById }, stand, goingTo) => {
  const fromStand = filterBoard(legs, { standId: stand?.id });
  const leaving = fromStand.length > 0 ? { legs: fromStand, stand } : { legs };
  if (!goingTo || !from) return { ...leaving, twinTowns: [] };

  const reached = placesReached(leaving.legs, placesById, from);
  const town = findReached(reached, goingTo);
  const twinTowns = reachedTwins(reached, goingTo).map((twin) => ({
    search: { from, to: twin.target },
    legs: legsTo(twin),
  }));
  return { ...leaving, ...(town && { legs: legsTo(town), goingTo }), twinTowns };
};

/**
 * A row's `legs`. Those of a board are narrowed to the `stand` and the town, `goingTo`, that it was
 * left on. `twinTowns` has the legs to that town under its other spellings.
 */
const useRowLegs = ({ to, goingTo }, { from, legs, placesById }) => {
  const choices = useRecoilValue(boardChoicesState);
  const choice = !to && from ? choices.find((each) => each.cityKey === cityKey(from)) : undefined;
  const stand = choice?.stand;
  return useMemo(
    () => narrow({ from, legs, placesById }, stand, goingTo),
    [from, legs, placesById, stand, goingTo]
  );
};

export default useRowLegs;
