import { useDeferredValue } from 'react';

/** For what is off the screen: it is drawn, and redrawn, once all that is in view has been. */
const Later = ({ children }) => useDeferredValue(children, null);

export default Later;
