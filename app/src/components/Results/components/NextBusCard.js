import {
  dayDue,
  dayOf,
  isTimed,
  isUpcoming,
  rideMinutes,
  signboardOf,
  stopsOf,
} from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';

import StatusBadge from '@/components/Timetable/StatusBadge';
import AmberBand from '@/components/common/AmberBand';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { dayAndWhen, timeLeft, viaLabel, whenLabel } from '@/data/departureWords';
import { arrivalTime, clockTime, dayName, duration } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, operatorLabel, placeLabel, placeName, sentence, statusLabel } from '@/data/words';

const ARRIVE_EARLY_MINUTES = 10;
const SPOKEN = { spoken: true };

const styles = StyleSheet.create({
  band: { paddingVertical: 6 },
  body: { paddingHorizontal: 14, paddingVertical: 8, gap: 1 },
});

const describeBoarding = (departure, place, now) => {
  if (!isTimed(departure)) return t('results.untimedAt', { place });
  const beThereAt = departure.leavesAt - ARRIVE_EARLY_MINUTES;
  return beThereAt > now
    ? t('results.beThereBy', { place, time: clockTime(beThereAt) })
    : t('results.beThereNow', { place });
};

const describeArrival = (departure, place, options) => {
  if (departure.arrivesAt === undefined) return t('results.arrivalNotKnown', { place });
  const ride = rideMinutes(departure);
  return dotted(
    t('results.arrives', { place, time: arrivalTime(departure) }),
    ride > 0 && t('results.takes', { duration: duration(ride, options) })
  );
};

/** Only a list that is whole, with no bus under another spelling, can say what is next or last. */
const describeRank = ({ next, justDue, maybeSooner }, { isWhole, hasEveryBus, isLastBus, now }) => {
  if (!isWhole) return [t('results.saved')];
  if (!hasEveryBus) return [t('results.nextUnderName')];
  const isDayOver = !isUpcoming(next, now) && !justDue;
  return [
    isDayOver && t('results.noneLeft'),
    t(maybeSooner ? 'results.nextTimed' : 'results.next'),
    isLastBus && t('results.last'),
  ];
};

const NextBusCard = ({ nextBus, placesById, busesAt, onPress, ...props }) => {
  const { next, nextVerified, maybeSooner } = nextBus;
  const { route } = next;
  const { now } = props;
  const rank = describeRank(nextBus, props);
  const day = dayDue(next, now) > dayOf(now) && dayName(dayDue(next, now), dayOf(now));
  const when = whenLabel(next, placesById);
  const { destination, via } = signboardOf(next, placesById, busesAt);
  const name = t('departure.busTo', { place: placeLabel(destination) });
  const { boardAt, alightAt } = stopsOf(next, placesById);
  const boarding = describeBoarding(next, placeName(boardAt), now);
  const whenIs = (other) => ({ when: dayAndWhen(other, placesById, now, { midSentence: true }) });
  const sooner = maybeSooner && t('results.maybeSooner', whenIs(maybeSooner));
  const surer = nextVerified && t('results.nextVerified', whenIs(nextVerified));

  const spoken = sentence(
    ...rank,
    day,
    when,
    timeLeft(next, now, SPOKEN),
    name,
    viaLabel(via),
    operatorLabel(route),
    statusLabel(route),
    boarding,
    describeArrival(next, placeName(alightAt), SPOKEN),
    sooner,
    surer
  );

  return (
    <Card>
      <Touchable testID="next-bus" label={spoken} onPress={() => onPress(next, via)}>
        <AmberBand style={styles.band}>
          <Text variant="small" tone="onAmber">
            {dotted(...rank)}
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
          <Row>
            <Text variant="title">{name}</Text>
            {via && <Text>{viaLabel(via)}</Text>}
          </Row>
          <Row>
            <Text variant="small">{operatorLabel(route)}</Text>
            <StatusBadge withScore route={route} />
          </Row>
          <Text variant="small" tone="muted">
            {[boarding, describeArrival(next, placeName(alightAt))].join('\n')}
          </Text>
          {sooner && <Text variant="strong">{sooner}</Text>}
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
