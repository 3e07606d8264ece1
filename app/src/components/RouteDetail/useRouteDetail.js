import { useCallback, useEffect, useState } from 'react';
import { useRecoilValue } from 'recoil';

import { refreshRoute } from '../../state/actions/routes';
import { isOnlineState } from '../../state/atoms';
import useAction from '../../state/hooks/useAction';
import { useOnReconnect } from '../../state/hooks/useWakeUps';
import { timetableState } from '../../state/selectors';
import { readRoute } from '../../state/utilities/library/heldRoutes';
import { byId } from '../../state/utilities/library/library';

/** A hidden route is never saved, so its author and moderators see it straight from the reply. */
const hiddenCopy = (reply) =>
  reply?.route.status === 'hidden'
    ? {
        route: reply.route,
        places: reply.route.stops.map(({ placeId }) => byId(reply.places).get(placeId)),
      }
    : undefined;

/** The saved route at once, refreshed behind it. */
const useRouteDetail = (id) => {
  const saved = readRoute(useRecoilValue(timetableState), id);
  const isOnline = useRecoilValue(isOnlineState);
  const fetchDetail = useAction(refreshRoute);
  const [{ isLoading, reply, error }, setStatus] = useState({ isLoading: true });

  const load = useCallback(() => {
    fetchDetail(id).then(
      (reply) => setStatus({ reply }),
      (error) => setStatus({ error })
    );
  }, [fetchDetail, id]);
  useEffect(load, [load]);
  const refresh = () => {
    setStatus((status) => ({ ...status, isLoading: true }));
    load();
  };
  useOnReconnect(refresh);

  const isGone = error?.status === 404 || error?.status === 400;
  return {
    ...(saved ?? hiddenCopy(reply)),
    isLoading,
    isGone,
    isOffline: !isOnline || (Boolean(error) && !isGone),
    error,
    refresh,
  };
};

export default useRouteDetail;
