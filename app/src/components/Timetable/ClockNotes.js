import { useRecoilValue } from 'recoil';

import Note from '@/components/common/Note';
import { clockTime, isPhoneOnIndiaTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { nowState } from '@/state/atoms';

import ClockGap from './ClockGap';

/** Says why the times on show may not match the phone's own clock. */
const ClockNotes = () => {
  const now = useRecoilValue(nowState);
  return (
    <>
      <ClockGap />
      {!isPhoneOnIndiaTime() && (
        <Note icon="clockOutline">{t('common.indiaTime', { time: clockTime(now) })}</Note>
      )}
    </>
  );
};

export default ClockNotes;
