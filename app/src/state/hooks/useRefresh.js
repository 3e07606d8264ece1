import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useOnReconnect } from './useWakeUps';

/**
 * Runs `load` when a screen opens, when `key` changes and when the connection returns. Gives the
 * last `reply`, which outlasts an `error`.
 */
const useRefresh = (load, key) => {
  const [status, setStatus] = useState({ isLoading: true });
  const latest = useRef(0);
  const run = async () => {
    const turn = ++latest.current;
    const outcome = await load().then(
      (reply) => ({ reply }),
      (error) => ({ error })
    );
    if (turn === latest.current) setStatus(({ reply }) => ({ reply, ...outcome }));
  };
  const refresh = () => {
    setStatus((last) => ({ ...last, isLoading: true }));
    return run();
  };

  const open = useEffectEvent(run);
  useEffect(() => {
    open();
  }, [key]);
  useOnReconnect(refresh);
  return { ...status, refresh };
};

export default useRefresh;
