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
import OtherSpellings from './OtherSpellings';
import SuggestionRow from './SuggestionRow';
import { useOpenSearch } from './useOpeners';

const styles = StyleSheet.create({ row: { rowGap: 8 }, words: { flexGrow: 1, flexBasis: 120 } });

/** Small, so that the other ways to get there are in view under it. */
const NoneListed = ({ title = t('results.empty.title'), reason, onAdd }) => (
  <Card padded aria-live="polite">
    <Row spread style={styles.row}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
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
const NoBuses = ({ answer, reason: noneListed = t('results.empty.noDirect'), children }) => {
  const { search, choices, choicesFor, isWhole, isOffline, error, fetchedAt, refresh } = answer;
  const navigation = useNavigation();
  const openSearch = useOpenSearch('replace');
  const choose = (suggestion) => {
    const { from, to } = { ...search, [choicesFor]: asTarget(suggestion) };
    openSearch(createSearch(from, to), search);
  };
  const addRoute = () =>
    navigation.navigate(
      ...formLink({ from: answer.from ?? search.from, to: answer.to ?? search.to })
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
  if (answer.isRefused) {
    return (
      <Message icon="alertCircleOutline" title={t('results.empty.refused')} text={error.message} />
    );
  }

  if (search.to && isSamePlace(answer.from ?? search.from, answer.to ?? search.to)) {
    return (
      <Message
        icon="swapVertical"
        title={t('results.empty.samePlace')}
        text={t('results.empty.samePlaceAdvice')}
      />
    );
  }

  const unknown = ['from', 'to'].filter(
    (side) => search[side] && isTyped(answer[side] ?? search[side])
  );
  const reason = unknown.some((side) => !search[side].state)
    ? t('results.empty.spelling')
    : noneListed;
  // A search that failed casts no doubt on its names.
  const isMisspelt = isWhole && unknown.length > 0;
  const words =
    answer.hasEveryBus || isMisspelt
      ? { reason }
      : { title: t('names.noneUnderSpelling'), reason: t('names.addIfDifferent') };
  return (
    <ScrollView>
      {isWhole && isOffline && <OfflineTag fetchedAt={fetchedAt} />}
      {!isMisspelt && <OtherSpellings answer={answer} />}
      {isWhole ? (
        <NoneListed {...words} onAdd={addRoute} />
      ) : (
        <LoadFailed
          title={t('results.empty.nothingSaved')}
          text={t('results.empty.mayBeBuses', { problem: error.message })}
          onRetry={refresh}>
          <Button onPress={addRoute}>{t('results.empty.add')}</Button>
        </LoadFailed>
      )}
      {isMisspelt && <DidYouMean answer={answer} doubtful={unknown} />}
      {children}
    </ScrollView>
  );
};

export default NoBuses;
