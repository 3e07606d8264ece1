import { signboardOf } from '@local-bus-timetable/rules';
import { View } from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { standLabel } from '@/data/departureWords';
import { t } from '@/data/translate';
import { placeName, sentence } from '@/data/words';
import themedStyles from '@/styles/themedStyles';

import TimeRemarks from './TimeRemarks';
import describeTime from './describeTime';

const useStyles = themedStyles((colors) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 7, marginBottom: 5 },
  time: {
    minWidth: '33.3%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 15,
    // The gap between two times is a border, so that a thumb on it still counts.
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.background,
  },
  unverified: { backgroundColor: colors.cautionContainer },
}));

/** A closed group's next buses, each of which opens its route. */
const GroupTimes = ({ departures, destination, board }) => {
  const styles = useStyles();
  const { placesById, busesAt, namesStand, openDeparture } = board;
  return (
    <View style={styles.times}>
      {departures.map((departure) => {
        const time = describeTime(departure, board);
        return (
          <Touchable
            key={departure.route.id}
            testID="group-time"
            label={sentence(
              t('departure.spokenTo', { time: time.when, place: placeName(destination) }),
              namesStand && !time.laterStand && standLabel(departure, placesById),
              ...time.spokenDetails
            )}
            style={[styles.time, time.warning && styles.unverified]}
            onPress={() =>
              openDeparture(departure, signboardOf(departure, placesById, busesAt).via)
            }>
            <Text variant={time.isTimed ? 'title' : 'strong'} tone={time.tone}>
              {time.when}
            </Text>
            <TimeRemarks {...time} />
          </Touchable>
        );
      })}
    </View>
  );
};

export default GroupTimes;
