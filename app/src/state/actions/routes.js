import { withTheirPlaces } from '@local-bus-timetable/rules';

import { ownRoutesState, ownVotesState, savedTimetableState } from '@/state/atoms';
import { withFetchedRoutes, withGoneRoutes } from '@/state/timetable/routes';
import { thisMoment } from '@/state/timetable/timetable';
import { urgently } from '@/state/utilities/network/priority';
import { withOwnRoute, withOwnVote } from '@/state/utilities/ownRecords';
import fetchRoute from '@/state/utilities/request/fetchRoute';

import { followMoves } from './moves';

/** Takes in the server's latest copy of one route, from a read or a write. */
export const receiveDetail = (store, detail, moment = thisMoment()) => {
  const { set } = store;
  const { route, places, isMine, myVote } = detail;
  followMoves(store, places, moment);
  set(savedTimetableState, (timetable) =>
    withFetchedRoutes(timetable, { routes: [route], places }, moment)
  );
  set(ownVotesState, (votes) => withOwnVote(votes, route, myVote));
  if (isMine) set(ownRoutesState, (own) => withOwnRoute(own, withTheirPlaces([route], places)[0]));
};

export const forgetRoute = ({ set }, id, moment = thisMoment()) => {
  set(savedTimetableState, (timetable) => withGoneRoutes(timetable, [{ id }], moment));
  set(ownRoutesState, (own) => own.filter(({ route }) => route.id !== id));
};

export const refreshRoute = async (store, id) => {
  const moment = thisMoment();
  const { reply, error } = await urgently(fetchRoute(id)).catch((error) => ({ error }));
  if (error && error.status !== 404) throw error;
  // The reply may be from before a write that has landed meanwhile.
  if (store.get(savedTimetableState).routes.get(id)?.stamp > moment.stamp)
    return refreshRoute(store, id);
  if (error) {
    forgetRoute(store, id, moment);
    throw error;
  }
  receiveDetail(store, reply, moment);
  return reply;
};
