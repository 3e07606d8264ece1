import { stopMinute, timeField } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import TimeField from './TimeField';
import { placeLabel } from '../../../data/words';
import Button from '../../common/Button';
import Card from '../../common/Card';
import IconButton from '../../common/IconButton';
import Row from '../../common/Row';
import SwitchRow from '../../common/SwitchRow';
import Text from '../../common/Text';
import FieldError from '../../form/FieldError';
import PickerField from '../../form/PickerField';
import { isWholeTown } from '../formValues';

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  tools: { flexDirection: 'row', marginRight: -10 },
});

const UNPLACED = 'Tap the name to say where this place is.';

const hasTime = (stop) => timeField.safeParse(stop?.time).success;

const describePlace = (place) =>
  place?.city ? `${placeLabel(place)}, ${place.state}` : place?.name;

const placeError = (place, error) => {
  if (error && place && !place.city) return UNPLACED;
  return (error?.name ?? error?.city ?? error?.state ?? error)?.message;
};

/** One stop of the form. A move or removal that is not possible has no handler. */
const StopCard = ({ number, stop, before, errors, ...on }) => {
  const { place } = stop;
  const goesBack = hasTime(stop) && hasTime(before) && stopMinute(stop) < stopMinute(before);
  const tool = (icon, label, onPress) => (
    <IconButton icon={icon} label={label} disabled={!onPress} onPress={onPress || undefined} />
  );

  return (
    <Card padded testID="stop" style={styles.card}>
      <PickerField
        label={`Stop ${number}`}
        heading={
          <Row spread>
            <Text variant="strong">Stop {number}</Text>
            <View style={styles.tools}>
              {tool('arrowUp', `Move stop ${number} up`, on.onUp)}
              {tool('arrowDown', `Move stop ${number} down`, on.onDown)}
              {tool('deleteOutline', `Remove stop ${number}`, on.onRemove)}
            </View>
          </Row>
        }
        placeholder="Choose a town or stop"
        value={describePlace(place)}
        hint={place && !place.city && UNPLACED}
        error={placeError(place, errors?.place)}
        onPress={on.onPickPlace}
      />
      <Row spread>
        <TimeField
          label={`Time at stop ${number}`}
          value={stop.time}
          startAt={hasTime(before) ? before.time : undefined}
          isWrong={Boolean(errors?.time)}
          onChange={on.onTime}
        />
        {place && isWholeTown(place) && (
          <Button label={`Name the stand in ${place.city}`} onPress={on.onPickStand}>
            Name the stand
          </Button>
        )}
      </Row>
      <FieldError message={(errors?.time ?? errors?.dayOffset)?.message} />
      {(goesBack || stop.dayOffset === 1) && (
        <SwitchRow
          title="After midnight"
          label={`After midnight, at stop ${number}`}
          isOn={stop.dayOffset === 1}
          onChange={on.onMidnight}
        />
      )}
    </Card>
  );
};

// The form hands out fresh copies of all 150 stops at each keystroke, so they are compared by content.
const showsTheSame = (props, next) => JSON.stringify(props) === JSON.stringify(next);

export default memo(StopCard, showsTheSame);
