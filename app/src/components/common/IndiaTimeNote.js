import { useRecoilValue } from 'recoil';

import Note from './Note';
import { clockTime, isPhoneOnIndiaTime } from '../../data/timeWords';
import { nowState } from '../../state/atoms';

const IndiaTimeNote = () => {
  const now = useRecoilValue(nowState);
  if (isPhoneOnIndiaTime()) return null;
  return <Note icon="clockOutline">All times are India time, now {clockTime(now)}</Note>;
};

export default IndiaTimeNote;
