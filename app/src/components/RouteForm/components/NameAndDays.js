import { LIMITS, weekdayBit } from '@local-bus-timetable/rules';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import FieldError from '@/components/form/FieldError';
import TextField from '@/components/form/TextField';
import { daysLabel, weekdayName } from '@/data/timeWords';
import { t } from '@/data/translate';

const styles = StyleSheet.create({ days: { rowGap: 6 } });

const NameAndDays = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'daysOfService' });
  return (
    <Card padded>
      <TextField
        control={control}
        name="operatorName"
        label={t('form.operator')}
        limit={LIMITS.operatorName}
        autoCapitalize="words"
      />
      <Text variant="small" tone="muted">
        {t('form.days', { days: daysLabel(field.value) || t('form.noDays') })}
      </Text>
      <Row role="group" aria-label={t('form.daysOfService')} style={styles.days}>
        {Array.from({ length: 7 }, (_, weekday) => {
          const runs = Boolean(field.value & weekdayBit(weekday));
          return (
            <Button
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday)}
              aria-checked={runs}
              outlined
              filled={runs}
              onPress={() => field.onChange(field.value ^ weekdayBit(weekday))}>
              {weekdayName(weekday, 'abbreviated')}
            </Button>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
};

export default NameAndDays;
