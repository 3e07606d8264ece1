import { withTheirPlaces } from '@local-bus-timetable/rules';
import { useEffect, useEffectEvent } from 'react';
import { useRecoilValue } from 'recoil';

import { refreshRoute } from '@/state/actions/routes';
import { isOnlineState, outboxState, ownRoutesState } from '@/state/atoms';
import { routeWrites } from '@/state/outbox/queue';
import { UNSENT, unsentRouteOf } from '@/state/outbox/unsentRoutes';
import { timetableState } from '@/state/selectors';
import { readRoute } from '@/state/timetable/routes';

import useAction from './useAction';
import useRefresh from './useRefresh';

/** A hidden route is never saved, so a moderator sees it straight from the reply. */
const hiddenCopy = (reply) =>
  reply?.route.status === 'hidden' ? withTheirPlaces([reply.route], reply.places)[0] : undefined;

export const useSavedRoute = (id) => {
  const timetable = useRecoilValue(timetableState);
  return id ? readRoute(timetable, id) : undefined;
};

/**
 * The saved route at once, refreshed behind it. `write` is the first of the rider's own changes to
 * it that the server has not accepted, and `asEntered` is the route as she last entered it.
 */
const useRouteDetail = (id) => {
  const timetable = useRecoilValue(timetableState);
  const isOnline = useRecoilValue(isOnlineState);
  const own = useRecoilValue(ownRoutesState).find(({ route }) => route.id === id);
  const writes = routeWrites(useRecoilValue(outboxState), id);
  const [write] = writes;
  const asEntered = write?.payload && unsentRouteOf(write, timetable);
  const isUnsent = write?.action === 'add';

  const fetchDetail = useAction(refreshRoute);
  const { isLoading, reply, error, refresh } = useRefresh(
    async () => (isUnsent ? undefined : fetchDetail(id)),
    id
  );

  const entry = timetable.routes.get(id);
  // A route that has left a list may only have been edited.
  const hasLeftAList = Boolean(entry?.path);
  const askAgain = useEffectEvent(() => isLoading || refresh());
  useEffect(() => {
    if (hasLeftAList) askAgain();
  }, [hasLeftAList]);

  const isGone = error?.status === 404 || error?.status === 400;
  const isBeingDeleted = entry?.stamp === UNSENT && !entry.route;
  const saved =
    readRoute(timetable, id) ?? own ?? asEntered ?? (isGone ? undefined : hiddenCopy(reply));
  return {
    ...(!isBeingDeleted && saved),
    write,
    asEntered,
    isMine: Boolean(own ?? write),
    blockable: reply?.blockable,
    rightTime: reply?.route.revision === saved?.route.revision ? reply?.rightTime : undefined,
    isLoading,
    isGone: isGone || isBeingDeleted,
    isOffline: !isOnline || (Boolean(error) && !isGone),
    error,
    refresh,
  };
};

export default useRouteDetail;
