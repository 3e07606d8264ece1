import { isTimed, staleSince } from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';

import StatusBadge from '@/components/Timetable/StatusBadge';
import Warnings from '@/components/Timetable/Warnings';
import AmberBand from '@/components/common/AmberBand';
import Card from '@/components/common/Card';
import Note from '@/components/common/Note';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {
  dayAndWhen,
  dayLabel,
  destinationName,
  justDueLabel,
  mayStillComeLabel,
  onwardName,
  spellingLabel,
  standLabel,
  timeLeft,
  whenLabel,
} from '@/data/departureWords';
import { arrivalTime, calendarDay } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, doubtLabels, sentence, statusLabel } from '@/data/words';

const styles = StyleSheet.create({
  before: { marginHorizontal: 0, marginBottom: 0, borderRadius: 0 },
  band: { paddingVertical: 6 },
  body: { paddingHorizontal: 14, paddingVertical: 8, gap: 1 },

  words: { flexGrow: 1, flexBasis: 140, maxWidth: '100%' },
});

/** Only a list that is whole can say what is next or last. */
const describeRank = ({ next, last, upcoming, justDue }, { isWhole }, { isNow, isWholeDay }) => {
  if (!isWhole) return t('results.saved');
  const isNoneLeft = upcoming.length + justDue.length === 0;
  return dotted(
    isNoneLeft && t(isNow ? 'results.noneLeft' : 'results.noneThen'),
    t(isWholeDay && !isNoneLeft ? 'results.first' : 'results.next'),
    next === last && t('departure.lastListed')
  );
};

const NextBusCard = ({ buses, answer, time, namesStand, onPress }) => {
  const { placesById, to } = buses;
  const { next, nextVerified } = answer;
  const { route } = next;
  const { now } = time;

  const before = dotted(
    justDueLabel(answer.justDue, placesById, now),
    mayStillComeLabel(answer, placesById)
  );
  const rank = describeRank(answer, buses, time);
  const [day, when] = [dayLabel(next, { now }), whenLabel(next, placesById)];
  const onward = onwardName(next, placesById, to);
  const arrival = arrivalTime(next, now);
  const stale = staleSince(route, now);
  const details = dotted(
    route.operatorName,
    namesStand && standLabel(next, placesById),
    spellingLabel(next, placesById)
  );
  const arrives = arrival && t('results.arrives', { time: arrival });
  const name = t('departure.busTo', { place: destinationName(next, placesById) });
  const [heading, ...lines] = (onward ? [name, details, arrives] : [arrives, details]).filter(
    Boolean
  );
  const warnings = [
    ...doubtLabels(route),
    stale && t('results.stale', { date: calendarDay(stale) }),
  ];
  const surer =
    nextVerified && t('results.nextVerified', { when: dayAndWhen(nextVerified, placesById, now) });
  const spoken = sentence(
    rank,
    day,
    when,
    timeLeft(next, now, { spoken: true }),
    name,
    details,
    arrives,
    statusLabel(route),
    t('departure.score', { score: route.score }),
    ...warnings,
    surer
  );

  return (
    <Card>
      {before !== '' && (
        <Note icon="history" style={styles.before}>
          {before}
        </Note>
      )}
      <Touchable testID="next-bus" label={spoken} onPress={() => onPress(next)}>
        <AmberBand style={styles.band}>
          <Text variant="small" tone="onAmber">
            {rank}
          </Text>
          <Row spread>
            <Text
              variant={isTimed(next) ? 'hero' : 'time'}
              tone="onAmber"
              maxFontSizeMultiplier={2}>
              {when}
            </Text>
            <Text variant="title" tone="onAmber">
              {dotted(day, timeLeft(next, now))}
            </Text>
          </Row>
        </AmberBand>
        <View style={styles.body}>
          <Row spread>
            <Text variant={onward || arrives ? 'title' : 'small'} style={styles.words}>
              {heading}
            </Text>
            <StatusBadge withScore route={route} />
          </Row>
          {lines.map((line) => (
            <Text key={line} variant="small" tone="muted">
              {line}
            </Text>
          ))}
          <Warnings texts={warnings} />
          {surer && (
            <Text variant="strong" tone="good">
              {surer}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
};

export default NextBusCard;
