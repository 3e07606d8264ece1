import { knownMinute } from '@local-bus-timetable/rules';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Text from '@/components/common/Text';
import { dayLabel, justDueLabel, timeLeft } from '@/data/departureWords';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, placeLabel, sentence } from '@/data/words';
import { colorOfCity } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

const DOT = 16;
const PADDING = 8;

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
  smallDot: { width: DOT - 4, height: DOT - 4, borderWidth: 2 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingVertical: PADDING,
  },
  time: { minWidth: 92 },
  place: { flexGrow: 1, flexBasis: 130, maxWidth: '100%' },
}));

const describeBoarding = ({ departure, justDue, placesById, now }, options) =>
  justDueLabel(justDue, placesById, now, options) ||
  timeLeft(departure, now, options) ||
  dayLabel(departure, { now });

/** The stops as a line, coloured from where the rider boards to where she gets off. */
const StopLine = ({ ride, places, onBoardingLaidOut }) => {
  const styles = useStyles();
  const grey = useTheme().colors.outlineVariant;
  const { route, fromIndex, toIndex } = ride.departure;
  const color = colorOfCity(ride.destination.city);
  const stretchColor = (from) => {
    if (from < 0 || from === route.stops.length - 1) return 'transparent';
    return from >= fromIndex && from < toIndex ? color : grey;
  };
  const marks = (index, options) => {
    if (ride.isHers && index === fromIndex)
      return [t('detail.board'), describeBoarding(ride, options)];
    return ride.isHers && index === toIndex ? [t('detail.alight')] : [];
  };

  return (
    <View role="list" style={styles.list}>
      {route.stops.map((stop, index) => {
        const isRidden = index >= fromIndex && index <= toIndex;
        const tone = isRidden ? 'plain' : 'muted';
        const time = !stop.isUntimed && clockTime(knownMinute(stop));
        const name = placeLabel(places[index]);
        const nextDay = time && stop.dayOffset === 1 && t('detail.nextDay');
        return (
          <View
            key={stop.placeId}
            accessible
            role="listitem"
            aria-label={sentence(
              time || t('detail.untimed'),
              nextDay,
              name,
              ...marks(index, { spoken: true })
            )}
            onLayout={index === fromIndex ? onBoardingLaidOut : undefined}
            style={styles.stop}>
            <View style={styles.rail}>
              <View style={[styles.above, { backgroundColor: stretchColor(index - 1) }]} />
              <View
                style={[
                  styles.dot,
                  !time && styles.smallDot,
                  { borderColor: isRidden ? color : grey },
                ]}
              />
              <View style={[styles.below, { backgroundColor: stretchColor(index) }]} />
            </View>
            <View style={styles.words}>
              <View style={styles.time}>
                <Text variant="title" tone={tone}>
                  {time || '–'}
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
