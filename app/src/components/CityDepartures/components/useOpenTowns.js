import { useMemo, useState } from 'react';

/** Up to this many buses, a board's destinations start open. */
const SMALL_BOARD = 20;

/**
 * How far each reached place is open: false, 'upcoming' or 'all'. Each `text` in "Going to" has its
 * own, and starts with only the `exact` place open.
 */
const useOpenTowns = ({ legs, isWhole }, text, exact) => {
  // Decided once, so that a bus added later closes nothing.
  const [isSmall, setIsSmall] = useState();
  if (isSmall === undefined && isWhole) setIsSmall(legs.length <= SMALL_BOARD);
  const [chosen, setChosen] = useState(new Map());

  return useMemo(() => {
    const startsOpen = (place) => (text ? place === exact : isSmall && place.ending > 0);
    return {
      of: (place) => chosen.get(text)?.[place.key] ?? (startsOpen(place) ? 'upcoming' : false),
      set: ({ key }, extent) =>
        setChosen(new Map(chosen).set(text, { ...chosen.get(text), [key]: extent })),
    };
  }, [chosen, text, exact, isSmall]);
};

export default useOpenTowns;
