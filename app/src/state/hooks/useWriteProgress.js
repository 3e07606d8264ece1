import { useRecoilValue } from 'recoil';

import { isOnlineState } from '@/state/atoms';
import { canSendAgain, hasFailed, isStuck, MAX_ATTEMPTS } from '@/state/outbox/queue';

/** How far a write of the outbox has got, and whether its author can usefully send it now. */
const useWriteProgress = (write) => {
  const isOnline = useRecoilValue(isOnlineState);
  if (!write) return {};
  return {
    isStuck: isStuck(write),
    hasFailed: hasFailed(write),
    canSend: isStuck(write) ? canSendAgain(write) : isOnline && write.attempts > 0,
    maxAttempts: MAX_ATTEMPTS,
  };
};

export default useWriteProgress;
