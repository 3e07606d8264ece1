import { clockGapState } from '@/state/atoms';
import { chooseServerClock } from '@/state/utilities/clock';

/** Where either clock may be the wrong one, the rider can try the other. */
export const switchClock = ({ get }) => chooseServerClock(!get(clockGapState).usesServer);
