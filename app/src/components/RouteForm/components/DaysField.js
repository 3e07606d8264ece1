import { describeDays, weekdayBit, WEEKDAYS } from '@local-bus-timetable/rules';
import { useController } from 'react-hook-form';

import Button from '../../common/Button';
import Row from '../../common/Row';
import Text from '../../common/Text';
import FieldError from '../../form/FieldError';

const DaysField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'daysOfService' });
  return (
    <>
      <Text variant="small" tone="muted">
        Days that it leaves the first stop: {describeDays(field.value) || 'none'}
      </Text>
      <Row role="group" aria-label="Days of service">
        {WEEKDAYS.map((name, weekday) => {
          const runs = Boolean(field.value & weekdayBit(weekday));
          return (
            <Button
              key={name}
              role="checkbox"
              label={name}
              aria-checked={runs}
              outlined
              filled={runs}
              onPress={() => field.onChange(field.value ^ weekdayBit(weekday))}>
              {name.slice(0, 3)}
            </Button>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

export default DaysField;
