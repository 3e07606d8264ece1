import {
  dayDue,
  dayOf,
  hasGone,
  isTimed,
  isUpcoming,
  signboardOf,
  stopsOf,
} from '@local-bus-timetable/rules';
import { memo } from 'react';
import { View } from 'react-native';

import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {
  arrivalLabel,
  COUNTDOWN_MINUTES,
  standLabel,
  timeLeft,
  viaLabel,
  whenLabel,
} from '@/data/departureWords';
import { dayName } from '@/data/timeWords';
import { t, timeWidth } from '@/data/translate';
import { dotted, operatorLabel, placeLabel, placeName, sentence, statusLabel } from '@/data/words';
import { colorOfCity } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import StatusBadge from './StatusBadge';

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, padding: 8, paddingLeft: 24 },
  edge: {
    position: 'absolute',
    top: 10,
    bottom: 10,
    left: 10,
    width: 5,
    borderRadius: 3,
    backgroundColor: colors.outlineVariant,
  },
  when: { maxWidth: '100%' },
  // With large text there is no room beside the time, and these drop below it.
  details: { flexGrow: 1, flexBasis: 155, maxWidth: '100%' },
}));

/**
 * One bus, as a slice of a card, on the list for `day`. It leaves out what the rows around it share,
 * unless it `namesStand` or `namesArrival`. `remark` goes under the time.
 */
const DepartureRow = (props) => {
  const { departure, placesById, busesAt, now, day, remark, isFirst, isLast, onPress } = props;
  const { namesStand, namesArrival, hidesDestination, hidesVia, isInJourney } = props;
  const styles = useStyles();
  const { route } = departure;
  const { destination, via } = signboardOf(departure, placesById, busesAt);

  const isGone = hasGone(departure, now);
  const isComing = !isGone && day === dayOf(now) && isUpcoming(departure, now);
  const dueOn = isGone ? day : dayDue(departure, now);
  const otherDay = dueOn > day && dayName(dueOn, dayOf(now));
  const isMuted = isGone || (otherDay && !isComing);
  const when = whenLabel(departure, placesById);
  const left = !isInJourney && timeLeft(departure, now, { within: COUNTDOWN_MINUTES });

  const stand = namesStand && standLabel(departure, placesById);
  const arrivalPlace = namesArrival && placeName(stopsOf(departure, placesById).alightAt);
  const arrival = arrivalLabel(departure, arrivalPlace);
  const spoken = sentence(
    t('departure.spokenTo', { time: when, place: placeLabel(destination) }),
    otherDay,
    isComing && timeLeft(departure, now, { spoken: true }),
    remark,
    operatorLabel(route),
    stand,
    viaLabel(via),
    arrival,
    statusLabel(route),
    t('departure.score', { score: route.score })
  );

  return (
    <Card isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID={isInJourney ? 'journey-bus' : 'departure-row'}
        label={spoken}
        style={styles.row}
        onPress={() => onPress(departure, via)}>
        <View
          style={[styles.edge, !isMuted && { backgroundColor: colorOfCity(destination.city) }]}
        />
        <View style={[styles.when, { minWidth: isTimed(departure) ? timeWidth() : '100%' }]}>
          <Text variant={isTimed(departure) ? 'time' : 'title'} tone={isMuted ? 'muted' : 'plain'}>
            {when}
          </Text>
          {left && (
            <Text variant="strong" tone="accent">
              {left}
            </Text>
          )}
          {[otherDay, remark].filter(Boolean).map((words) => (
            <Text key={words} variant="badge" tone={isMuted ? 'muted' : 'plain'}>
              {words}
            </Text>
          ))}
        </View>
        <View style={styles.details}>
          <Row spread>
            <Text>
              {hidesDestination
                ? operatorLabel(route)
                : t('departure.to', { place: placeName(destination) })}
            </Text>
            <StatusBadge withScore route={route} />
          </Row>
          <Text variant="small" tone="muted">
            {dotted(
              !hidesDestination && operatorLabel(route),
              stand,
              !hidesVia && viaLabel(via),
              arrival
            )}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
};

export default memo(DepartureRow);
