import { parseTime, toTime } from '@local-bus-timetable/rules';
import { useState } from 'react';

import TimePicker from './TimePicker';
import { clockTime } from '../../../data/timeWords';
import Icon from '../../common/Icon';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import useFieldStyles from '../../form/useFieldStyles';

// The picker deals in dates. Only the face of the clock matters, on a day when no zone changes it.
const toDate = (time) => new Date(2026, 0, 14, 0, parseTime(time));
const fromDate = (date) => toTime(date.getHours() * 60 + date.getMinutes());

/** `value` is "HH:MM" or empty. While it is empty, the picker opens at `startAt`. */
const TimeField = ({ label, value, startAt = '07:00', isWrong, onChange }) => {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? clockTime(parseTime(value)) : 'Set time';
  return (
    <>
      <Touchable
        label={`${label}: ${shown}`}
        style={[styles.box, styles.inRow, isWrong && styles.wrong]}
        onPress={() => setIsOpen(true)}>
        <Icon name="clockOutline" size={20} />
        <Text variant={value ? 'title' : 'body'} tone={value ? 'plain' : 'muted'}>
          {shown}
        </Text>
      </Touchable>
      {isOpen && (
        <TimePicker
          title={label}
          initial={toDate(value || startAt)}
          onPick={(date) => onChange(fromDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default TimeField;
