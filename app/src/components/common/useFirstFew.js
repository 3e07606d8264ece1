import { useDeferredValue, useMemo } from 'react';

/** A list's first few items, so that they are on screen sooner, and then all of them. */
const useFirstFew = (items, count) => {
  const isFirstDraw = useDeferredValue(false, true);
  return useMemo(() => (isFirstDraw ? items.slice(0, count) : items), [items, count, isFirstDraw]);
};

export default useFirstFew;
