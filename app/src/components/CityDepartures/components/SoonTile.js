import { dayOf, destinationOf, isUpcoming, isVerified } from '@local-bus-timetable/rules';

import { clockTime, dayName } from '../../../data/timeWords';
import { placeLabel, sentence, statusLabel } from '../../../data/words';
import { colorOfCity } from '../../../styles/theme';
import themedStyles from '../../../styles/themedStyles';
import { endsOf, timeLeft } from '../../Timetable/describeDeparture';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';

const useStyles = themedStyles((colors) => ({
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

const SoonTile = ({ departure, placesById, city, now, namesStand, onOpen }) => {
  const styles = useStyles();
  const { route, leavesAt } = departure;
  const destination = destinationOf(placesById.get(route.stops.at(-1).placeId), city);
  const stand = namesStand && `from ${endsOf(departure, placesById).boardAt.name}`;
  const when = (options) =>
    isUpcoming(departure, now)
      ? timeLeft(departure, now, options)
      : dayName(dayOf(leavesAt), dayOf(now));
  return (
    <Touchable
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
};

export default SoonTile;
