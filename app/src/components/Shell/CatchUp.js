import { refreshConfig } from '../../state/actions/config';
import { keepRecentsReady } from '../../state/actions/keepReady';
import useAction from '../../state/hooks/useAction';
import { useOnWakeUp } from '../../state/hooks/useWakeUps';

const catchUp = (store, moment) => {
  if (moment !== 'return') refreshConfig(store);
  keepRecentsReady(store);
};

/** The work that goes on behind the screens. No screen waits for it. */
const CatchUp = () => {
  useOnWakeUp(useAction(catchUp));
  return null;
};

export default CatchUp;
