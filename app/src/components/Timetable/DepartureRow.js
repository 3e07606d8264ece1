import { isTimed, stopsOf } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/common/Card';
import Edge from '@/components/common/Edge';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {
  dayLabel,
  goneLabel,
  onwardName,
  otherStandLabel,
  setsOutLabel,
  spellingLabel,
  timeLeft,
  whenLabel,
} from '@/data/departureWords';
import { arrivalTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, doubtLabels, placeLabel, sentence, statusLabel } from '@/data/words';

import StatusBadge from './StatusBadge';
import Warnings from './Warnings';

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 54,
    paddingVertical: 6,
    paddingLeft: 24,
    paddingRight: 10,
  },
});

/**
 * One bus, as a slice of a card. It leaves out the town that she is going `to`, and the `usualStand`.
 * `remark` ends its second line.
 */
const DepartureRow = (props) => {
  const { departure, placesById, time, to, usualStand, countsDown, remark } = props;
  const { isUnderEarlier, isFirst, isLast, onPress, testID = 'departure-row' } = props;
  const { route } = departure;
  const { destination } = stopsOf(departure, placesById);

  const when = whenLabel(departure, placesById);
  const setsOut = setsOutLabel(departure, placesById);
  const arrival = arrivalTime(departure, time.now);
  const gone = goneLabel(departure, time.now);
  const left = countsDown && timeLeft(departure, time.now);
  const onward = onwardName(departure, placesById, to);
  const timing = dotted(dayLabel(departure, time), !isUnderEarlier && gone);
  const details = dotted(
    otherStandLabel(departure, placesById, usualStand),
    spellingLabel(departure, placesById),
    remark
  );
  const facts = dotted(
    setsOut,
    timing,
    route.operatorName,
    onward && t('departure.to', { place: onward }),
    details
  );
  const spoken = sentence(
    t('departure.spokenTo', { time: when, place: placeLabel(destination) }),
    timing,
    timeLeft(departure, time.now, { spoken: true }),
    route.operatorName,
    details,
    arrival && t('departure.arrives', { time: arrival }),
    statusLabel(route),
    t('departure.score', { score: route.score }),
    ...doubtLabels(route)
  );

  return (
    <Card isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID={testID}
        label={spoken}
        style={styles.row}
        onPress={() => onPress(departure)}>
        <Edge city={!gone && destination.city} />
        <Row spread>
          <Text variant={isTimed(departure) ? 'time' : 'title'} tone={gone ? 'muted' : 'plain'}>
            {setsOut ? whenLabel(departure, placesById, 'short') : when}
            {arrival && <Text variant="small" tone="muted">{` →\u00a0${arrival}`}</Text>}
          </Text>
          <StatusBadge withScore route={route} />
        </Row>
        {Boolean(left || facts) && (
          <Text variant="small" tone="muted">
            {left && <Text variant="strong" tone="accent">{`${left}  `}</Text>}
            {facts}
          </Text>
        )}
        <Warnings texts={doubtLabels(route)} />
      </Touchable>
    </Card>
  );
};

export default memo(DepartureRow);
