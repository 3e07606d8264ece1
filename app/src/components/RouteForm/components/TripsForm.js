import { zodResolver } from '@hookform/resolvers/zod';
import {
  HALF_DAY,
  parseTime,
  readTimesInOrder,
  splitTimes,
  toTypedTime,
} from '@local-bus-timetable/rules';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import tripsSchema from '@/components/RouteForm/tripsSchema';
import Card from '@/components/common/Card';
import { Chip } from '@/components/common/Chips';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import TextField from '@/components/form/TextField';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { placeLabel, searchTitle } from '@/data/words';
import { saveTrips } from '@/state/actions/contributions';
import useAction from '@/state/hooks/useAction';

import FormScreen from './FormScreen';
import NameAndDays from './NameAndDays';
import timeKeyboard from './timeKeyboard';

const styles = StyleSheet.create({ chips: { rowGap: 6 } });

/** More trips over a known route's stops: only their departures are typed, as a stand's board has them. */
const TripsForm = ({ values, draft }) => {
  const form = useForm({ resolver: zodResolver(tripsSchema), defaultValues: values });
  const typed = splitTimes(useWatch({ control: form.control, name: 'times' }));
  const minutes = readTimesInOrder(typed);
  const [first, ...later] = values.stops;

  // The tap is written into the text, so that the text alone says what will be saved.
  const switchHalf = (index) => {
    const texts = typed.map((text, at) =>
      at === index ? toTypedTime(minutes[at] + HALF_DAY) : text
    );
    form.setValue('times', texts.join(', '), { shouldDirty: true, shouldValidate: true });
  };

  const saveAction = useAction(saveTrips);
  const save = async (bodies) => {
    const { isStored, problem, overLimit } = await saveAction(bodies);
    if (!isStored) return { problem };
    if (overLimit.length > 0) {
      const times = overLimit.map(({ stops }) => toTypedTime(parseTime(stops[0].time))).join(', ');
      draft.setAside({ ...form.getValues(), times });
    }
    const isAllDone = !problem && overLimit.length === 0 && draft.about;
    return { next: isAllDone ? ['RouteDetail', { id: draft.about }] : ['Contributions'] };
  };

  return (
    <FormScreen
      form={form}
      draft={draft}
      subtitle={searchTitle({ from: first.place, to: later.at(-1).place })}
      saveLabel={t('form.trips.save', { count: typed.length })}
      onSave={save}>
      <Card padded>
        <TextField
          control={form.control}
          name="times"
          label={t('form.trips.leavesAt', { place: placeLabel(first.place) })}
          keyboardType={timeKeyboard}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!draft.values}
        />
        <Row testID="trips" style={styles.chips}>
          {minutes.map(
            (minute, index) =>
              minute !== undefined && (
                <Chip key={index} onPress={() => switchHalf(index)}>
                  {clockTime(minute)}
                </Chip>
              )
          )}
        </Row>
        <Text variant="small" tone="muted">
          {t(typed.length > 0 ? 'form.trips.tapHint' : 'form.trips.hint')}
        </Text>
        {later.some((stop) => !stop.isUntimed) && (
          <Text variant="small" tone="muted">
            {t('form.trips.timesFollow')}
          </Text>
        )}
      </Card>
      <NameAndDays control={form.control} />
    </FormScreen>
  );
};

export default TripsForm;
