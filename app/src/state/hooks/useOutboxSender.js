import { useEffect, useRef, useState } from 'react';
import { useRecoilValue } from 'recoil';

import useAction from './useAction';
import { useOnWakeUp } from './useWakeUps';
import { deliverNext } from '../actions/delivery';
import { hurryWrites } from '../actions/outbox';
import { isOnlineState, nowState, outboxState } from '../atoms';
import { nextWrite } from '../outbox/queue';

/** The one sender: while there is a connection, it sends each write in turn as it falls due. */
const useOutboxSender = () => {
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

export default useOutboxSender;
