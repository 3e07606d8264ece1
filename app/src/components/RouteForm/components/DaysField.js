import { describeDays, weekdayBit, WEEKDAYS } from '@local-bus-timetable/rules';
import { useController } from 'react-hook-form';

import { Chip } from '../../common/Chips';
import FieldError from '../../common/FieldError';
import Line from '../../common/Line';
import Text from '../../common/Text';

const DaysField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'daysOfService' });
  return (
    <>
      <Text variant="small" tone="muted">
        Days that it leaves the first stop: {describeDays(field.value) || 'none'}
      </Text>
      <Line role="group" aria-label="Days of service">
        {WEEKDAYS.map((name, weekday) => {
          const runs = Boolean(field.value & weekdayBit(weekday));
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              aria-checked={runs}
              isSelected={runs}
              onPress={() => field.onChange(field.value ^ weekdayBit(weekday))}>
              {name.slice(0, 3)}
            </Chip>
          );
        })}
      </Line>
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

export default DaysField;
