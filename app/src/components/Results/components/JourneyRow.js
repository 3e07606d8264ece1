import { stopsOf } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import DepartureRow from '@/components/Timetable/DepartureRow';
import StatusBadge from '@/components/Timetable/StatusBadge';
import Warnings from '@/components/Timetable/Warnings';
import AmberBand from '@/components/common/AmberBand';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { dayLabel, destinationName, timeLeft, whenLabel } from '@/data/departureWords';
import { changeLabel, journeyArrival } from '@/data/journeyWords';
import { t } from '@/data/translate';
import { dotted, doubtLabels, isTrusted, sentence, statusLabel } from '@/data/words';

const SPOKEN = { spoken: true };

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingVertical: 8 },
  change: { flexDirection: 'row', gap: 8, paddingHorizontal: 24, paddingVertical: 6 },
  grow: { flex: 1 },
});

const describeBus = (departure, placesById) => {
  const place = destinationName(departure, placesById);
  const time = whenLabel(departure, placesById);
  return [
    t('departure.spokenTo', { time, place }),
    statusLabel(departure.route),
    ...doubtLabels(departure.route),
  ];
};

/** One journey: its two buses if it `isOpen`, else a line that opens it. `isNext` gives it the band. */
const JourneyRow = (props) => {
  const { journey, placesById, now, isNext, isOpen, isFirst, isLast, onOpen, onPress } = props;
  const { first, second } = journey;
  const otherDay = dayLabel(first, { now });
  const arrival = journeyArrival(journey, now);
  const when = whenLabel(first, placesById);
  const tone = isNext ? 'onAmber' : 'plain';
  const spoken = sentence(
    otherDay,
    ...describeBus(first, placesById),
    timeLeft(first, now, SPOKEN),
    changeLabel(journey, placesById, SPOKEN),
    ...describeBus(second, placesById),
    arrival && t('departure.arrives', { time: arrival })
  );
  const heading = (
    <Row spread>
      <Text variant="time" tone={tone}>
        {arrival ? `${when} → ${arrival}` : when}
      </Text>
      <Text variant="strong" tone={tone}>
        {dotted(otherDay, isNext && timeLeft(first, now))}
      </Text>
    </Row>
  );

  if (!isOpen) {
    const doubted = [first, second].find(({ route }) => !isTrusted(route));
    return (
      <Card isFirst={isFirst} isLast={isLast}>
        <Touchable
          testID="journey-row"
          label={spoken}
          aria-expanded={false}
          style={styles.heading}
          onPress={() => onOpen(journey)}>
          <Row>
            <View style={styles.grow}>{heading}</View>
            <Icon name="chevronDown" />
          </Row>
          <Row>
            <Text variant="small" tone="muted">
              {changeLabel(journey, placesById)}
            </Text>
            {doubted && <StatusBadge route={doubted.route} />}
          </Row>
          <Warnings
            texts={[...new Set([first, second].flatMap(({ route }) => doubtLabels(route)))]}
          />
        </Touchable>
      </Card>
    );
  }

  const Heading = isNext ? AmberBand : View;
  const time = { now, start: first.sortsAt };
  const bus = { placesById, time, onPress, isFirst: false, testID: 'journey-bus' };
  return (
    <View testID="journey-row" role="group" aria-label={spoken}>
      <Card isFirst={isFirst} isLast={false}>
        <Heading style={styles.heading}>{heading}</Heading>
      </Card>
      <DepartureRow {...bus} departure={first} isLast={false} />
      <Card isFirst={false} isLast={false}>
        <View style={styles.change}>
          <Icon name="swapHorizontal" size={18} />
          <Text variant="strong" style={styles.grow}>
            {changeLabel(journey, placesById)}
          </Text>
        </View>
      </Card>
      <DepartureRow
        {...bus}
        departure={second}
        usualStand={stopsOf(second, placesById).boardAt}
        isLast={isLast}
      />
    </View>
  );
};

export default memo(JourneyRow);
