import { findNextBus, isUpcoming } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import StatusBadge from '@/components/Timetable/StatusBadge';
import useNamesakes from '@/components/Timetable/useNamesakes';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { COUNTDOWN_MINUTES } from '@/data/departureWords';
import { t } from '@/data/translate';
import { searchTitle, sentence, statusLabel } from '@/data/words';
import { goingToParams, screenFor } from '@/links';
import { nowState } from '@/state/atoms';
import { useSavedAnswer } from '@/state/hooks/useAnswer';
import useJourneys from '@/state/hooks/useJourneys';

import describeRow from './describeRow';
import useRowLegs from './useRowLegs';

const NOT_READ_YET = { legs: [] };

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, justifyContent: 'center', minHeight: 60, paddingVertical: 8, paddingLeft: 14 },
  words: { flexGrow: 1, flexBasis: 130, maxWidth: '100%' },
  when: { alignItems: 'flex-end', maxWidth: '100%' },
});

const linkTo = ({ from, to, goingTo }) =>
  screenFor({ from, to, filters: goingTo && goingToParams(from, goingTo) });

const SearchRow = ({ search, isFirst, isLast, onMenu }) => {
  const navigation = useNavigation();
  const now = useRecoilValue(nowState);
  // A city may have thousands of buses to unpack, so Home is drawn first.
  const isReady = useDeferredValue(true, Boolean(search.to));
  const answer = useSavedAnswer(isReady ? search : undefined);
  const { legs, ...narrowed } = useRowLegs(search, answer ?? NOT_READ_YET);
  const nextBus = useMemo(() => findNextBus(legs, now), [legs, now]);
  const hasBusToday = nextBus && isUpcoming(nextBus.next, now);
  const journeys = useJourneys(hasBusToday ? undefined : answer, now);
  const describe = (options) =>
    answer
      ? describeRow({ ...answer, legs, ...narrowed, journeys }, nextBus, now, options)
      : { remarks: [] };
  const { time, day, left, leavesAt, unverified, facts, remarks } = describe();
  const spoken = describe({ spoken: true });
  const isSoon = left && leavesAt - now < COUNTDOWN_MINUTES;

  // A typed name is shown as the timetable spells it, once that is known.
  const named = { from: answer?.from ?? search.from, to: answer?.to ?? search.to };
  const titled = useNamesakes(named);
  const spokenTitle = searchTitle(titled, true);

  return (
    <Card isFirst={isFirst} isLast={isLast} style={styles.card}>
      <Touchable
        testID={search.isPinned ? 'pinned-search' : 'recent-search'}
        label={sentence(
          spokenTitle,
          day,
          time,
          spoken.left,
          unverified && statusLabel(unverified),
          spoken.facts,
          ...spoken.remarks
        )}
        style={styles.row}
        // It is on the list already, and its screen moves it to the top once the buses are drawn.
        onPress={() => navigation.push(...linkTo(search))}>
        <Row spread>
          <View style={styles.words}>
            <Text>{searchTitle(titled)}</Text>
            <Row>
              {unverified && <StatusBadge route={unverified} />}
              {Boolean(facts) && (
                <Text variant="small" tone="muted">
                  {facts}
                </Text>
              )}
            </Row>
          </View>
          {time && (
            <View style={styles.when}>
              <Text variant="time" tone={answer.isWhole ? 'plain' : 'muted'}>
                {time}
              </Text>
              <Text variant={isSoon ? 'strong' : 'small'} tone={isSoon ? 'accent' : 'muted'}>
                {isSoon ? left : day || left}
              </Text>
            </View>
          )}
        </Row>
        {remarks.map((remark) => (
          <Text key={remark} variant="small" tone="caution">
            {remark}
          </Text>
        ))}
      </Touchable>
      <IconButton
        icon="dotsVertical"
        color="onSurfaceVariant"
        label={t('home.options.label', { search: spokenTitle })}
        onPress={() => onMenu({ ...search, ...named })}
      />
    </Card>
  );
};

export default SearchRow;
