import { dayDue, dayOf, isVerified, signboardOf } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import DepartureRow from '@/components/Timetable/DepartureRow';
import StatusBadge from '@/components/Timetable/StatusBadge';
import AmberBand from '@/components/common/AmberBand';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { timeLeft, whenLabel } from '@/data/departureWords';
import { changeLabel, journeyArrival, journeyArrivalLabel } from '@/data/journeyWords';
import { dayName } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, placeLabel, sentence, statusLabel } from '@/data/words';

const SPOKEN = { spoken: true };

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingVertical: 8 },
  change: { flexDirection: 'row', gap: 8, paddingHorizontal: 24, paddingVertical: 6 },
  grow: { flex: 1 },
});

const describeBus = (departure, placesById) => {
  const place = placeLabel(signboardOf(departure, placesById).destination);
  const time = whenLabel(departure, placesById);
  return [t('departure.spokenTo', { time, place }), statusLabel(departure.route)];
};

/** One journey: its two buses if it `isOpen`, else a line that opens it. `isNext` gives it the band. */
const JourneyRow = (props) => {
  const { journey, placesById, now, day, isNext, isOpen, isFirst, isLast, onOpen, onPress } = props;
  const { first, second } = journey;
  const dueOn = dayDue(first, now);
  const otherDay = dueOn > day && dayName(dueOn, dayOf(now));
  const arrival = journeyArrival(journey);
  const when = whenLabel(first, placesById);
  const tone = isNext ? 'onAmber' : 'plain';
  const spoken = sentence(
    otherDay,
    ...describeBus(first, placesById),
    timeLeft(first, now, SPOKEN),
    changeLabel(journey, placesById, SPOKEN),
    ...describeBus(second, placesById),
    journeyArrivalLabel(journey)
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
    const doubted = [first, second].find((departure) => !isVerified(departure));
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
              {dotted(changeLabel(journey, placesById), !arrival && t('departure.arrivalNotKnown'))}
            </Text>
            {doubted && <StatusBadge route={doubted.route} />}
          </Row>
        </Touchable>
      </Card>
    );
  }

  const Heading = isNext ? AmberBand : View;
  const bus = { placesById, now, day: dueOn, onPress, isFirst: false, isInJourney: true };
  return (
    <View testID="journey-row" role="group" aria-label={spoken}>
      <Card isFirst={isFirst} isLast={false}>
        <Heading style={styles.heading}>{heading}</Heading>
      </Card>
      <DepartureRow {...bus} departure={first} namesStand isLast={false} />
      <Card isFirst={false} isLast={false}>
        <View style={styles.change}>
          <Icon name="swapHorizontal" size={18} />
          <Text variant="strong" style={styles.grow}>
            {changeLabel(journey, placesById)}
          </Text>
        </View>
      </Card>
      <DepartureRow {...bus} departure={second} namesArrival isLast={isLast} />
    </View>
  );
};

export default memo(JourneyRow);
