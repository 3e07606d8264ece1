import { clockGapState } from '../atoms';
import { chooseServerClock } from '../utilities/clock';

/** Where either clock may be the wrong one, the rider can try the other. */
export const switchClock = ({ get }) => chooseServerClock(!get(clockGapState).usesServer);
