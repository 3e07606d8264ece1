import { useRecoilValue } from 'recoil';

import { clockTime, isPhoneOnIndiaTime } from '../../data/timeWords';
import { nowState } from '../../state/atoms';
import Note from '../common/Note';

const IndiaTimeNote = () => {
  const now = useRecoilValue(nowState);
  if (isPhoneOnIndiaTime()) return null;
  return <Note icon="clockOutline">All times are India time, now {clockTime(now)}</Note>;
};

export default IndiaTimeNote;
