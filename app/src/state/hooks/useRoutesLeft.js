import { useRecoilValue } from 'recoil';

import { refreshRoutesLeft, routesLeftAt } from '@/state/actions/limits';
import { nowState, outboxState, routesLeftState } from '@/state/atoms';

import useAction from './useAction';
import useRefresh from './useRefresh';

const useRoutesLeft = () => {
  useRefresh(useAction(refreshRoutesLeft));
  return routesLeftAt(
    useRecoilValue(routesLeftState),
    useRecoilValue(nowState),
    useRecoilValue(outboxState)
  );
};

export default useRoutesLeft;
