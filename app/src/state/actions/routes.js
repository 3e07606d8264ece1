import { libraryState } from '../atoms';
import { forgetRoutes } from '../utilities/library/forget';
import { saveDetail } from '../utilities/library/saveAnswers';
import { urgently } from '../utilities/network/priority';
import fetchRoute from '../utilities/request/fetchRoute';

/** Takes in the server's latest word on one route, from a read or a write. */
export const receiveDetail = ({ set }, detail) =>
  set(libraryState, (library) => saveDetail(library, detail, Date.now()));

export const refreshRoute = async (store, id) => {
  try {
    const { reply } = await urgently(fetchRoute(id));
    receiveDetail(store, reply);
    return reply;
  } catch (error) {
    if (error.status === 404) store.set(libraryState, (library) => forgetRoutes(library, [id]));
    throw error;
  }
};
