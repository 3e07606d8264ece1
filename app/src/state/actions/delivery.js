import { countRouteSent } from './limits';
import { changeOutbox } from './outbox';
import { forgetRoute, receiveDetail, refreshRoute } from './routes';
import { showToast } from './toast';
import { writeText } from '../../data/contributionWords';
import { isOnlineState, outboxState, ownReportsState } from '../atoms';
import { describeSent, noteAttempt, votesClearedBy } from './writeOutcomes';
import { hasFailed, nextWrite, withFailure, without, withRefusal, withSent } from '../outbox/queue';
import { Refusal } from '../utilities/network/errors';
import { urgently } from '../utilities/network/priority';
import deleteRoute from '../utilities/request/deleteRoute';
import postReport from '../utilities/request/postReport';
import postRoute from '../utilities/request/postRoute';
import putRoute from '../utilities/request/putRoute';
import putVote from '../utilities/request/putVote';

const requests = {
  add: ({ routeId, payload }) => postRoute(routeId, payload),
  edit: ({ routeId, payload }) => putRoute(routeId, payload),
  vote: ({ routeId, payload }) => putVote(routeId, payload),
  report: ({ id, payload }) => postReport(id, payload),
  delete: ({ routeId }) =>
    deleteRoute(routeId).catch((error) => {
      // Its add never arrived, which comes to the same.
      if (error.status === 404) return { reply: {} };
      throw error;
    }),
};

const receiveReply = async (store, write, reply) => {
  const { id, kind, action, routeId, subject } = write;
  if (action === 'add') countRouteSent(store);
  if (action === 'delete') forgetRoute(store, routeId);
  else if (kind !== 'report') receiveDetail(store, reply);
  else {
    const others = store.get(ownReportsState).filter((report) => report.id !== id);
    store.set(ownReportsState, [{ ...reply.report, subject }, ...others]);
  }
  await changeOutbox(store, (outbox) => without(outbox, id));
  if (votesClearedBy(write, reply) > 0) showToast(store, describeSent(write, reply));
};

const receiveError = async (store, write, error) => {
  // Time without a connection uses up no attempt.
  if (!(error instanceof Refusal) && !store.get(isOnlineState)) return;
  await changeOutbox(store, (outbox) =>
    error instanceof Refusal
      ? withRefusal(outbox, write, error.reason)
      : withFailure(outbox, write.id, Date.now())
  );

  const kept = store.get(outboxState).find(({ id }) => id === write.id);
  if (kept?.refusal) showToast(store, writeText(write, 'refused', { reason: error.message }));
  else if (kept && hasFailed(kept)) showToast(store, writeText(write, 'failed'));
};

/** A report or a corrected copy may have hidden a route, and a refusal may mean that it changed. */
const refreshAffected = async (store, { kind, action, routeId, payload }, error) => {
  const id = action === 'add' ? payload.replaces : (error || kind === 'report') && routeId;
  if (id) await refreshRoute(store, id).catch(() => {});
};

/** Makes one attempt at the write that is due, if any. After `signal` aborts, nothing is noted. */
export const deliverNext = async (store, signal) => {
  let write;
  await changeOutbox(store, (outbox) => {
    const next = nextWrite(outbox);
    write = next?.dueAt <= Date.now() ? next : undefined;
    return write && !write.wasSent ? withSent(outbox, write.id) : outbox;
  });
  if (!write || signal.aborted) return;

  const request = requests[write.action ?? write.kind];
  const { reply, error } = await urgently(request(write)).catch((error) => ({ error }));
  if (signal.aborted) return;
  await (error ? receiveError(store, write, error) : receiveReply(store, write, reply));
  noteAttempt(write, { reply, error });
  if (!error || error instanceof Refusal) refreshAffected(store, write, error);
};
