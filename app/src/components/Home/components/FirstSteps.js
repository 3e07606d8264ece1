import { createSearch } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import BusiestCities from '@/components/Timetable/BusiestCities';
import { useOpenSearch } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';

const styles = StyleSheet.create({ add: { marginTop: 8 } });

/** For a rider who has searched for nothing yet: the busiest cities or, with none, an invitation. */
const FirstSteps = () => {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();

  return (
    <BusiestCities
      title={t('home.busiest')}
      count={4}
      onPick={(city) => openSearch(createSearch(city))}
      whenNone={
        <Card padded>
          <Text role="heading" aria-level={2} variant="title">
            {t('home.empty.title')}
          </Text>
          <Text variant="small" tone="muted">
            {t('home.empty.text')}
          </Text>
          <Button filled style={styles.add} onPress={() => navigation.navigate('RouteForm')}>
            {t('home.addRoute')}
          </Button>
        </Card>
      }
    />
  );
};

export default FirstSteps;
