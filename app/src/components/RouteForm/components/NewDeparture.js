import { parseTime } from '@local-bus-timetable/rules';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { hasTime } from '@/components/RouteForm/formValues';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import FieldError from '@/components/form/FieldError';
import { clockTime, daysLabel } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, operatorLabel, placeLabel, searchTitle } from '@/data/words';

import TimeField from './TimeField';

const styles = StyleSheet.create({ facts: { marginBottom: 8 } });

/** What becomes of the other stops' times. */
const describeRest = (stops) => {
  if (stops.slice(1).every(({ isUntimed }) => isUntimed)) return t('form.trip.noOtherTimes');
  const last = stops.findLast(hasTime);
  if (!last) return t('form.trip.timesFollow');
  const values = { place: placeLabel(last.place), time: clockTime(parseTime(last.time)) };
  return t(last.dayOffset > 0 ? 'form.trip.reachesNextDay' : 'form.trip.reaches', values);
};

/** The short form of a trip on a known route: only its departure is asked for. */
const NewDeparture = ({ form: { control, setValue }, stopsAt, onChangeMore }) => {
  const { operatorName, daysOfService, stops } = useWatch({ control });
  const { errors, isSubmitted } = useFormState({ control });
  const [from, to] = [stops[0].place, stops.at(-1).place];
  const label = t('form.trip.leavesAt', { place: placeLabel(from) });
  const timeError = errors.stops?.[0]?.time?.message;
  return (
    <Card padded>
      <Text variant="title">{searchTitle({ from, to })}</Text>
      <Text variant="small" tone="muted" style={styles.facts}>
        {dotted(
          operatorLabel({ operatorName: operatorName || null }),
          daysLabel(daysOfService),
          t('form.trip.stops', { count: stops.length })
        )}
      </Text>
      <TimeField
        autoFocus
        label={label}
        value={stops[0].time}
        isWrong={Boolean(timeError)}
        onChange={(time) =>
          setValue('stops', stopsAt(time), { shouldDirty: true, shouldValidate: isSubmitted })
        }
      />
      <FieldError message={timeError ?? (errors.stops && t('form.trip.checkStops'))} />
      <Text variant="small" tone="muted">
        {describeRest(stops)}
      </Text>
      <Button icon="pencilOutline" onPress={onChangeMore}>
        {t('form.trip.changeMore')}
      </Button>
    </Card>
  );
};

export default NewDeparture;
