import { useState } from 'react';

import useAction from '@/state/hooks/useAction';

const runAction = (store, action, ...args) => action(store, ...args);

/** `decide(action, ...args)` runs a moderator's action, and is busy until `onChange` has shown it. */
const useDecision = (onChange) => {
  const run = useAction(runAction);
  const [isBusy, setIsBusy] = useState(false);
  const decide = async (...call) => {
    setIsBusy(true);
    await run(...call);
    await onChange();
    setIsBusy(false);
  };
  return { isBusy, decide };
};

export default useDecision;
