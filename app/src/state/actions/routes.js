import { noteCorrection, readAfterCorrections } from './corrections';
import { libraryState, ownRoutesState, ownVotesState } from '../atoms';
import { forgetRoutes } from '../utilities/library/forget';
import { withTheirPlaces } from '../utilities/library/library';
import { saveDetail } from '../utilities/library/saveAnswers';
import { urgently } from '../utilities/network/priority';
import { withOwnRoute, withOwnVote } from '../utilities/ownRecords';
import fetchRoute from '../utilities/request/fetchRoute';

/** Takes in the server's latest word on one route, from a read or a write. */
export const receiveDetail = ({ set }, detail) => {
  const { route, places, isMine, myVote } = detail;
  set(libraryState, (library) => saveDetail(library, detail, Date.now()));
  set(ownVotesState, (votes) => withOwnVote(votes, route, myVote));
  if (isMine) set(ownRoutesState, (own) => withOwnRoute(own, withTheirPlaces([route], places)[0]));
};

export const forgetRoute = ({ set }, id) => {
  noteCorrection({ set });
  set(libraryState, (library) => forgetRoutes(library, [id]));
  set(ownRoutesState, (own) => own.filter(({ route }) => route.id !== id));
};

export const refreshRoute = async (store, id) => {
  try {
    const { reply } = await urgently(
      readAfterCorrections(store, (current) => current(fetchRoute(id)))
    );
    receiveDetail(store, reply);
    return reply;
  } catch (error) {
    if (error.status === 404) forgetRoute(store, id);
    throw error;
  }
};
