import { createSearch } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useRecoilState } from 'recoil';

import { useOpenSearch } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import FieldError from '@/components/form/FieldError';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';
import { searchFormState } from '@/state/atoms';
import { GUTTER } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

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
  actions: { marginHorizontal: GUTTER, marginBottom: 8, columnGap: 8, rowGap: 8 },
  action: { flexGrow: 1, minWidth: '45%' },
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
            label={t('home.form.from')}
            placeholder={t('home.form.fromHint')}
            place={from}
            error={wasTried && !from && t('home.form.needsFrom')}
          />
          <View style={styles.rule} />
          <Field
            side="to"
            icon="mapMarker"
            label={t('home.form.to')}
            placeholder={t('home.form.toHint')}
            place={to}
          />
        </View>
        <IconButton
          icon="swapVertical"
          label={t('home.form.swap')}
          style={styles.swap}
          onPress={() => setForm({ from: to, to: from })}
        />
      </Card>
      <Row spread style={styles.actions}>
        <Button outlined style={styles.action} onPress={() => navigation.navigate('PickCity')}>
          {t('home.form.browse')}
        </Button>
        <Button filled style={styles.action} onPress={search}>
          {t('home.form.search')}
        </Button>
      </Row>
    </>
  );
};

export default SearchForm;
