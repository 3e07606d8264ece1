import {
  dayOf,
  destinationOf,
  isUpcoming,
  isVerified,
  leavingSoon,
} from '@local-bus-timetable/rules';
import { memo } from 'react';
import { ScrollView } from 'react-native';

import { clockTime, dayName } from '../../../data/timeWords';
import { placeLabel, sentence, statusLabel } from '../../../data/words';
import { colorOfCity, GUTTER } from '../../../styles/theme';
import themedStyles from '../../../styles/themedStyles';
import { endsOf, timeLeft } from '../../Timetable/describeDeparture';
import Button from '../../common/Button';
import SectionTitle from '../../common/SectionTitle';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';

const TILES = 5;

const useStyles = themedStyles((colors) => ({
  strip: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 10 },
  tile: {
    minWidth: 116,
    maxWidth: 220,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 12,
    borderLeftWidth: 6,
    backgroundColor: colors.surface,
  },
}));

const LeavingSoon = ({ legs, placesById, city, now, isWhole, namesStand, onOpen, onShowAll }) => {
  const styles = useStyles();
  const departures = leavingSoon(legs, now, TILES);
  const isDayOver = !isUpcoming(departures[0], now);
  const laterTitle = isWhole ? 'No more buses today' : 'Next saved buses';

  return (
    <>
      <SectionTitle action={<Button onPress={onShowAll}>See all by time</Button>}>
        {isDayOver ? laterTitle : 'Leaving soon'}
      </SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}>
        {departures.map((departure, index) => {
          const { route, leavesAt } = departure;
          const destination = destinationOf(placesById.get(route.stops.at(-1).placeId), city);
          const stand = namesStand && `from ${endsOf(departure, placesById).boardAt.name}`;
          const when = (options) =>
            isUpcoming(departure, now)
              ? timeLeft(departure, now, options)
              : dayName(dayOf(leavesAt), dayOf(now));
          return (
            <Touchable
              // By position, so that a keystroke in the filter redraws tiles and makes none.
              key={index}
              testID="leaving-soon"
              label={sentence(
                `${clockTime(leavesAt)} to ${placeLabel(destination)}`,
                when({ spoken: true }),
                stand,
                statusLabel(route)
              )}
              style={[styles.tile, { borderLeftColor: colorOfCity(destination.city) }]}
              onPress={() => onOpen(departure)}>
              <Text variant="time">{clockTime(leavesAt)}</Text>
              <Text>{placeLabel(destination)}</Text>
              {stand && (
                <Text variant="small" tone="muted">
                  {stand}
                </Text>
              )}
              <Text variant="strong" tone="accent">
                {when()}
                {!isVerified(departure) && (
                  <Text variant="badge" tone="caution">
                    {` · ${statusLabel(route)}`}
                  </Text>
                )}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
};

export default memo(LeavingSoon);
