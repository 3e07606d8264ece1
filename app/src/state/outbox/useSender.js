import { useEffect, useRef, useState } from 'react';
import { useRecoilValue } from 'recoil';

import { writeText } from '@/data/contributionWords';
import { countRouteSent } from '@/state/actions/limits';
import { changeOutbox, hurryWrites } from '@/state/actions/outbox';
import { forgetRoute, receiveDetail, refreshRoute } from '@/state/actions/routes';
import { showToast } from '@/state/actions/toast';
import { isOnlineState, nowState, outboxState, ownReportsState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import { useOnWakeUp } from '@/state/hooks/useWakeUps';
import { Refusal } from '@/state/utilities/network/errors';
import { urgently } from '@/state/utilities/network/priority';
import deleteRoute from '@/state/utilities/request/deleteRoute';
import postReport from '@/state/utilities/request/postReport';
import postRoute from '@/state/utilities/request/postRoute';
import putRoute from '@/state/utilities/request/putRoute';
import putVote from '@/state/utilities/request/putVote';

import { describeSent, noteAttempt, votesClearedBy } from './outcomes';
import {
  hasFailed,
  nextWrite,
  withFailure,
  without,
  withPause,
  withRefusal,
  withSent,
} from './queue';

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
  if (action === 'add' && !write.payload.replaces) countRouteSent(store);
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
  const withSetback = error.isBusy ? withPause : withFailure;
  await changeOutbox(store, (outbox) =>
    error instanceof Refusal
      ? withRefusal(outbox, write, error.reason)
      : withSetback(outbox, write.id, Date.now())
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
const deliverNext = async (store, signal) => {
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

/** The one sender: while there is a connection, it sends each write in turn as it falls due. */
const useSender = () => {
  const dueAt = nextWrite(useRecoilValue(outboxState))?.dueAt;
  const isOnline = useRecoilValue(isOnlineState);
  // Timers stand still while the phone sleeps, so the wait is measured again as the clock moves.
  const now = useRecoilValue(nowState);
  const deliver = useAction(deliverNext);
  useOnWakeUp(useAction(hurryWrites));

  const sending = useRef(null);
  const [turns, setTurns] = useState(0);
  useEffect(() => () => sending.current?.abort(), []);
  useEffect(() => {
    if (!isOnline || dueAt === undefined || sending.current) return undefined;
    const send = async () => {
      sending.current = new AbortController();
      await deliver(sending.current.signal);
      sending.current = null;
      setTurns(turns + 1);
    };
    const timer = setTimeout(send, Math.max(0, Math.min(dueAt - Date.now(), 60_000)));
    return () => clearTimeout(timer);
  }, [isOnline, dueAt, now, turns, deliver]);
};

export default useSender;
