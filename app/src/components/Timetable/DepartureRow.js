import { dayOf } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { View } from 'react-native';

import StatusBadge from './StatusBadge';
import { describeWhen, endsOf } from './describeDeparture';
import { arrivalTime, clockTime } from '../../data/timeWords';
import { operatorLabel, placeLabel, sentence, statusLabel } from '../../data/words';
import themedStyles from '../../styles/themedStyles';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: 9,
    marginHorizontal: 12,
    paddingLeft: 10,
    borderLeftWidth: 5,
    borderLeftColor: colors.outlineVariant,
  },
  when: { minWidth: 106, maxWidth: '100%' },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
  // With large text there is no room beside the time, and these drop below it.
  details: { flexGrow: 1, flexBasis: 130, gap: 1, maxWidth: '100%' },
}));

/**
 * One bus. `day` is the day on show, `remark` goes under the countdown and `way` under the
 * headline, and `arrivalPlace` names where the arrival is when that is not plain.
 */
const DepartureRow = ({
  departure,
  placesById,
  now,
  day,
  color,
  headline,
  remark,
  way,
  arrivalPlace,
  onPress,
}) => {
  const styles = useStyles();
  const { route, leavesAt } = departure;
  const { left, otherDay } = describeWhen(departure, now, day);
  const isInactive = leavesAt < now || (dayOf(leavesAt) !== day && !left);
  const { alightAt } = endsOf(departure, placesById);
  const arrival = `${arrivalPlace ? `${arrivalPlace} at` : 'arrives'} ${arrivalTime(departure)}`;

  const spoken = sentence(
    `${clockTime(leavesAt)} to ${placeLabel(alightAt)}`,
    otherDay,
    describeWhen(departure, now, day, { spoken: true }).left,
    remark,
    !headline && operatorLabel(route),
    way,
    arrival,
    statusLabel(route),
    `score ${route.score}`
  );

  return (
    <Touchable
      testID="departure-row"
      label={spoken}
      onPress={() => onPress(departure)}
      style={[styles.row, !isInactive && { borderLeftColor: color }]}>
      <View style={styles.when}>
        <Text variant="time" tone={isInactive ? 'muted' : 'plain'}>
          {clockTime(leavesAt)}
        </Text>
        {left && (
          <Text variant="strong" tone="accent">
            {left}
          </Text>
        )}
        {[otherDay, remark].filter(Boolean).map((words) => (
          <Text
            key={words}
            variant={isInactive ? 'small' : 'strong'}
            tone={isInactive ? 'muted' : 'plain'}>
            {words}
          </Text>
        ))}
        <StatusBadge withScore route={route} style={styles.badge} />
      </View>
      <View style={styles.details}>
        <Text>{headline ?? operatorLabel(route)}</Text>
        <Text variant="small" tone="muted">
          {way ? `${way}\n${arrival}` : arrival}
        </Text>
      </View>
    </Touchable>
  );
};

export default memo(DepartureRow);
