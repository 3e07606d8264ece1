import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWholeTown } from '@/components/RouteForm/formValues';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import PickerField from '@/components/form/PickerField';
import { t } from '@/data/translate';
import { cityName, placeLabel, stateName } from '@/data/words';

import StopTime from './StopTime';

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 8 },
  tools: { flexDirection: 'row', marginRight: -10 },
  stand: { alignSelf: 'flex-start', marginTop: -12, marginBottom: -4, paddingHorizontal: 0 },
});

const describePlace = (place) =>
  place?.city ? `${placeLabel(place)}, ${stateName(place.state)}` : place?.name;

const placeError = (place, error) => {
  if (error && place && !place.city) return t('form.unplaced');
  return (error?.name ?? error?.city ?? error?.state ?? error)?.message;
};

/** One stop of the form. A move or removal that is not possible has no handler. */
const StopCard = ({ onPickPlace, onPickStand, onUp, onDown, onRemove, ...props }) => {
  const { number, stop, errors } = props;
  const { place } = stop;
  const label = t('form.stop', { number });
  const tool = (icon, words, onPress) => (
    <IconButton icon={icon} label={words} disabled={!onPress} onPress={onPress || undefined} />
  );

  return (
    <Card padded testID="stop" style={styles.card}>
      <PickerField
        label={label}
        heading={
          <Row spread>
            <Text variant="strong">{label}</Text>
            <View style={styles.tools}>
              {tool('arrowUp', t('form.moveUp', { number }), onUp)}
              {tool('arrowDown', t('form.moveDown', { number }), onDown)}
              {tool('deleteOutline', t('form.remove', { number }), onRemove)}
            </View>
          </Row>
        }
        placeholder={t('form.choosePlace')}
        value={describePlace(place)}
        hint={place && !place.city && t('form.unplaced')}
        error={placeError(place, errors?.place)}
        onPress={onPickPlace}
      />
      {place && isWholeTown(place) && (
        <Button
          icon="plus"
          label={t('form.nameStandIn', { city: cityName(place) })}
          style={styles.stand}
          onPress={onPickStand}>
          {t('form.nameStand')}
        </Button>
      )}
      <StopTime {...props} />
    </Card>
  );
};

// The form hands out fresh copies of all 150 stops at each keystroke, so they are compared by content.
const showsTheSame = (props, next) => JSON.stringify(props) === JSON.stringify(next);

export default memo(StopCard, showsTheSame);
