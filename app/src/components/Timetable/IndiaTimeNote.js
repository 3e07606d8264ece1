import { useRecoilValue } from 'recoil';

import { clockTime, isPhoneOnIndiaTime } from '../../data/timeWords';
import { t } from '../../data/translate';
import { nowState } from '../../state/atoms';
import Note from '../common/Note';

const IndiaTimeNote = () => {
  const now = useRecoilValue(nowState);
  if (isPhoneOnIndiaTime()) return null;
  return <Note icon="clockOutline">{t('common.indiaTime', { time: clockTime(now) })}</Note>;
};

export default IndiaTimeNote;
