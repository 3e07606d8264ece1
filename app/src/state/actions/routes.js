import { deliveriesState, libraryState, ownRoutesState, ownVotesState } from '../atoms';
import { forgetRoutes } from '../utilities/library/forget';
import { saveDetail } from '../utilities/library/saveAnswers';
import { urgently } from '../utilities/network/priority';
import { withOwnRoute, withOwnVote, withTheirPlaces } from '../utilities/ownRecords';
import fetchRoute from '../utilities/request/fetchRoute';

/** Reads again if a write was delivered meanwhile, since the answer may be from before it. */
export const readAfterWrites = async (store, read) => {
  const deliveries = store.get(deliveriesState);
  const answer = urgently(read());
  await answer.catch(() => {});
  return store.get(deliveriesState) === deliveries ? answer : readAfterWrites(store, read);
};

/** Takes in the server's latest word on one route, from a read or a write. */
export const receiveDetail = ({ set }, detail) => {
  const { route, places, isMine, myVote } = detail;
  set(libraryState, (library) => saveDetail(library, detail, Date.now()));
  set(ownVotesState, (votes) => withOwnVote(votes, route, myVote));
  if (isMine) set(ownRoutesState, (own) => withOwnRoute(own, withTheirPlaces([route], places)[0]));
};

export const forgetRoute = ({ set }, id) => {
  set(libraryState, (library) => forgetRoutes(library, [id]));
  set(ownRoutesState, (own) => own.filter(({ route }) => route.id !== id));
};

export const refreshRoute = async (store, id) => {
  try {
    const { reply } = await readAfterWrites(store, () => fetchRoute(id));
    receiveDetail(store, reply);
    return reply;
  } catch (error) {
    if (error.status === 404) forgetRoute(store, id);
    throw error;
  }
};
