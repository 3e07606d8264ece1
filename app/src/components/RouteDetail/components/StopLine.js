import {
  dayOf,
  findLeg,
  isUpcoming,
  MINUTES_PER_DAY,
  nextDeparture,
  stopMinute,
} from '@local-bus-timetable/rules';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useRecoilValue } from 'recoil';

import { clockTime, dayName } from '../../../data/timeWords';
import { dotted, placeLabel, sentence } from '../../../data/words';
import { nowState } from '../../../state/atoms';
import { colorOfCity } from '../../../styles/theme';
import themedStyles from '../../../styles/themedStyles';
import { timeLeft } from '../../Timetable/describeDeparture';
import Text from '../../common/Text';

const DOT = 16;
const PADDING = 10;

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: 14, paddingVertical: 6 },
  stop: { flexDirection: 'row', gap: 12 },
  rail: { width: DOT, alignItems: 'center' },
  above: { width: 4, height: PADDING + 3 },
  below: { width: 4, flex: 1 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 4,
    backgroundColor: colors.surface,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingVertical: PADDING,
  },
  time: { minWidth: 78 },
  place: { flexGrow: 1, flexBasis: 140, maxWidth: '100%' },
}));

/** When the bus next leaves the boarding stop: on the chosen day, or else from now. */
const describeBoarding = (leg, now, day, options) => {
  const next = nextDeparture(leg, day > dayOf(now) ? day * MINUTES_PER_DAY : now);
  return isUpcoming(next, now)
    ? timeLeft(next, now, options)
    : dayName(dayOf(next.leavesAt), dayOf(now));
};

/** The stops as a line, coloured from where the rider boards to where she gets off. */
const StopLine = ({ route, places, boardId, alightId, day, onBoardingLaidOut }) => {
  const styles = useStyles();
  const grey = useTheme().colors.outlineVariant;
  const now = useRecoilValue(nowState);
  const lastIndex = route.stops.length - 1;
  const leg = findLeg(route, new Set([boardId]), alightId && new Set([alightId]));
  const { board, alight } = leg?.boardings[0] ?? { board: 0, alight: lastIndex };
  const color = colorOfCity(places[alight].city);
  const stretchColor = (from) => {
    if (from < 0 || from === lastIndex) return 'transparent';
    return from >= board && from < alight ? color : grey;
  };
  const marks = (index, options) => {
    if (leg && index === board) return ['Board here', describeBoarding(leg, now, day, options)];
    return leg && index === alight ? ['Get off here'] : [];
  };

  return (
    <View role="list" style={styles.list}>
      {route.stops.map((stop, index) => {
        const isRidden = index >= board && index <= alight;
        const tone = isRidden ? 'plain' : 'muted';
        const [time, name] = [clockTime(stopMinute(stop)), placeLabel(places[index])];
        const nextDay = stop.dayOffset === 1 && 'next day';
        return (
          <View
            key={stop.placeId}
            accessible
            role="listitem"
            aria-label={sentence(time, nextDay, name, ...marks(index, { spoken: true }))}
            onLayout={index === board ? onBoardingLaidOut : undefined}
            style={styles.stop}>
            <View style={styles.rail}>
              <View style={[styles.above, { backgroundColor: stretchColor(index - 1) }]} />
              <View style={[styles.dot, { borderColor: isRidden ? color : grey }]} />
              <View style={[styles.below, { backgroundColor: stretchColor(index) }]} />
            </View>
            <View style={styles.words}>
              <View style={styles.time}>
                <Text variant="title" tone={tone}>
                  {time}
                </Text>
                {nextDay && (
                  <Text variant="small" tone="muted">
                    {nextDay}
                  </Text>
                )}
              </View>
              <View style={styles.place}>
                <Text tone={tone}>{name}</Text>
                {marks(index).length > 0 && (
                  <Text variant="strong" tone="accent">
                    {dotted(...marks(index))}
                  </Text>
                )}
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
};

export default StopLine;
