import { useDeferredValue } from 'react';

/** True for a component's first frame, which can then leave out what may follow. */
const useIsOpening = () => useDeferredValue(false, true);

export default useIsOpening;
