import { parseTime, toTime } from '@local-bus-timetable/rules';
import { useState } from 'react';

import IconButton from '@/components/common/IconButton';
import { t } from '@/data/translate';

import TimePicker from './TimePicker';

// The picker deals in dates. Only the face of the clock matters, on a day when no zone changes it.
const toDate = (time) => new Date(2026, 0, 14, 0, parseTime(time));
const fromDate = (date) => toTime(date.getHours() * 60 + date.getMinutes());

/** Opens the phone's own time picker, for those who would rather not type. */
const ClockButton = ({ label, startAt = '07:00', onPick }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="clockOutline"
        label={t('form.openClock', { label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={label}
          initial={toDate(startAt)}
          onPick={(date) => onPick(fromDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ClockButton;
