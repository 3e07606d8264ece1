import {
  cityTarget,
  findState,
  isPlaceId,
  isTyped,
  stopTarget,
  typedPlace,
} from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import { findStop } from '@/state/actions/places';
import useAction from '@/state/hooks/useAction';

/** One side of a search, from a link's id or name. Undefined if the link leaves it out. */
const useLinkedPlace = (text, state, kind) => {
  const lookUp = useAction(findStop);
  return useMemo(() => {
    if (typeof text !== 'string' || !text.trim()) return undefined;
    const stop = isPlaceId(text) && lookUp(text);
    if (stop) return stopTarget(stop);
    const typed = typedPlace(text, findState(String(state)));
    return kind === 'city' && isTyped(typed) && typed.state
      ? cityTarget({ city: text, state: typed.state })
      : typed;
  }, [text, state, kind, lookUp]);
};

export default useLinkedPlace;
