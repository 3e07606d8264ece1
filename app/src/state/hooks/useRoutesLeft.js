import { useRecoilValue } from 'recoil';

import { refreshRoutesLeft, routesLeftAt } from '@/state/actions/limits';
import { nowState, outboxState, routesLeftState } from '@/state/atoms';

import useAction from './useAction';
import useRefresh from './useRefresh';

/** How many more routes the server will take today, after those that wait to be sent. */
const useRoutesLeft = () => {
  const waiting = useRecoilValue(outboxState).filter(
    ({ action, refusal }) => action === 'add' && !refusal
  );
  useRefresh(useAction(refreshRoutesLeft));
  const left = routesLeftAt(useRecoilValue(routesLeftState), useRecoilValue(nowState));
  return Math.max(0, left - waiting.length);
};

export default useRoutesLeft;
