import { createSearch } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useRecoilState } from 'recoil';

import { placeLabel } from '../../../data/words';
import { searchFormState } from '../../../state/atoms';
import { GUTTER } from '../../../styles/theme';
import themedStyles from '../../../styles/themedStyles';
import { useOpenSearch } from '../../Timetable/useOpeners';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import Row from '../../common/Row';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import FieldError from '../../form/FieldError';

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, gap: 8 },
  grow: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingLeft: 2,
  },
  rule: { height: 1, backgroundColor: colors.outlineVariant },
  swap: { backgroundColor: colors.background },
  actions: { marginHorizontal: GUTTER, marginBottom: 4 },
  search: { flexGrow: 1, maxWidth: 220 },
}));

const Field = ({ side, icon, label, placeholder, place, error }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const value = place ? placeLabel(place) : placeholder;
  return (
    <Touchable
      label={`${label}: ${error || value}`}
      style={styles.field}
      onPress={() => navigation.navigate('PickPlace', { side })}>
      <Icon name={icon} size={20} />
      <View style={styles.grow}>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text tone={place ? 'plain' : 'muted'}>{value}</Text>
        <FieldError message={error} />
      </View>
    </Touchable>
  );
};

const SearchForm = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const [{ from, to }, setForm] = useRecoilState(searchFormState);
  const [wasTried, setWasTried] = useState(false);
  const search = () => {
    setWasTried(!from);
    if (from) openSearch(createSearch(from, to));
  };

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.grow}>
          <Field
            side="from"
            icon="circleOutline"
            label="From"
            placeholder="Town or stop"
            place={from}
            error={wasTried && !from && 'Choose where you start'}
          />
          <View style={styles.rule} />
          <Field
            side="to"
            icon="mapMarker"
            label="To (optional)"
            placeholder="Any destination"
            place={to}
          />
        </View>
        <IconButton
          icon="swapVertical"
          label="Swap From and To"
          style={styles.swap}
          onPress={() => setForm({ from: to, to: from })}
        />
      </Card>
      <Row spread style={styles.actions}>
        <Button onPress={() => navigation.navigate('PickCity')}>Browse from city</Button>
        <Button filled style={styles.search} onPress={search}>
          Search
        </Button>
      </Row>
    </>
  );
};

export default SearchForm;
