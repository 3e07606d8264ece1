import { asTarget, createSearch, isTyped, searchKey, targetKey } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import LoadFailed from '@/components/common/LoadFailed';
import Message from '@/components/common/Message';
import Row from '@/components/common/Row';
import SectionTitle from '@/components/common/SectionTitle';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';
import { formLink } from '@/links';

import DidYouMean from './DidYouMean';
import OfflineTag from './OfflineTag';
import SuggestionRow from './SuggestionRow';
import { useOpenSearch } from './useOpeners';

const SIDES = ['from', 'to'];

const styles = StyleSheet.create({ row: { rowGap: 8 }, words: { flexGrow: 1, flexBasis: 120 } });

/** Small, so that the other ways to get there are in view under it. */
const NoneListed = ({ reason, onAdd }) => (
  <Card padded aria-live="polite">
    <Row spread style={styles.row}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {t('results.empty.title')}
        </Text>
        <Text variant="small" tone="muted">
          {reason}
        </Text>
      </View>
      <Button filled onPress={onAdd}>
        {t('results.empty.add')}
      </Button>
    </Row>
  </Card>
);

const isSamePlace = (from, to) => searchKey({ from, to }) === searchKey({ from: to, to: from });

/** Why a search or a board has no rows, and what to do next. Children are further ways on. */
const NoBuses = ({ buses, reason: noneListed = t('results.empty.noDirect'), children }) => {
  const { search, choices, choicesFor, isWhole, isOffline, error, fetchedAt, refresh } = buses;
  const navigation = useNavigation();
  const openSearch = useOpenSearch('replace');
  const choose = (suggestion) => {
    const { from, to } = { ...search, [choicesFor]: asTarget(suggestion) };
    openSearch(createSearch(from, to), search);
  };
  const addRoute = () =>
    navigation.navigate(
      ...formLink({ from: buses.from ?? search.from, to: buses.to ?? search.to })
    );

  if (choices) {
    return (
      <ScrollView>
        <SectionTitle>{t('results.empty.which', { name: search[choicesFor].name })}</SectionTitle>
        <Card>
          {choices.map((choice) => (
            <SuggestionRow
              key={targetKey(choice)}
              suggestion={choice}
              onPress={() => choose(choice)}
            />
          ))}
        </Card>
      </ScrollView>
    );
  }
  if (!isWhole && !error) return <Message icon="bus" title={t('results.empty.looking')} />;
  if (buses.isRefused) {
    return (
      <Message icon="alertCircleOutline" title={t('results.empty.refused')} text={error.message} />
    );
  }

  if (search.to && isSamePlace(buses.from ?? search.from, buses.to ?? search.to)) {
    return (
      <Message
        icon="swapVertical"
        title={t('results.empty.samePlace')}
        text={t('results.empty.samePlaceAdvice')}
      />
    );
  }

  const isUnknown = (side) => search[side] && isTyped(buses[side] ?? search[side]);
  const isMisspelt = (side) => isUnknown(side) && !search[side].state;
  const reason = SIDES.some(isMisspelt) ? t('results.empty.spelling') : noneListed;
  // A search that failed casts no doubt on its names.
  const doubtful = SIDES.filter(
    (side) => isWhole && (isUnknown(side) || buses.unserved.includes(side))
  );

  return (
    <ScrollView>
      {isWhole && isOffline && <OfflineTag fetchedAt={fetchedAt} />}

      {isWhole ? (
        <NoneListed reason={reason} onAdd={addRoute} />
      ) : (
        <LoadFailed
          title={t('results.empty.nothingSaved')}
          text={t('results.empty.mayBeBuses', { problem: error.message })}
          onRetry={refresh}>
          <Button onPress={addRoute}>{t('results.empty.add')}</Button>
        </LoadFailed>
      )}
      {doubtful.length > 0 && <DidYouMean buses={buses} doubtful={doubtful} />}
      {children}
    </ScrollView>
  );
};

export default NoBuses;
