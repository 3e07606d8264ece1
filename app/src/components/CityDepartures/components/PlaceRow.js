import { cityKey, findFirstToCome } from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';

import PlaceAvatar from '@/components/Timetable/PlaceAvatar';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { t } from '@/data/translate';
import { sentence } from '@/data/words';

import TimeRemarks from './TimeRemarks';
import describeTime from './describeTime';
import nameOnBoard from './nameOnBoard';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
  words: { flexGrow: 1, flexBasis: 150, maxWidth: '100%' },
  time: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});

const describeCount = (count, isWhole) => {
  if (!isWhole) return t('board.group.soFar', { count });
  return count > 0 ? t('bus.count', { count }) : t('board.goingTo.noneMatch');
};

/** A place that the board's buses reach, with the next of those that pass the filters. */
const PlaceRow = ({ place, board, isFirst, isLast, onPress }) => {
  const { target, key } = place;
  const buses = board.reached.byKey.get(key)?.legs.length ?? 0;
  // Across the city, the time depends on where she gets on.
  const needsStand = board.namesStand && cityKey(target) === cityKey(board.city);
  const next = !needsStand && findFirstToCome(board.legsReaching(place), board.time.start);
  const time = next && describeTime(next, board);
  const name = nameOnBoard(target, board.city);
  const count = describeCount(buses, board.isWhole);
  const spokenTime = time && [
    board.isWhole ? t('board.next', { time: time.when }) : time.when,
    ...time.spokenDetails,
  ];

  return (
    <Card isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID="reached-place"
        label={sentence(name, count, ...(spokenTime || []))}
        style={styles.row}
        onPress={() => onPress(target)}>
        <PlaceAvatar place={target} />
        <View style={styles.words}>
          <Text>{name}</Text>
          <Text variant="small" tone="muted">
            {count}
          </Text>
        </View>
        {time && (
          <View style={styles.time}>
            <Text variant={time.isTimed ? 'time' : 'strong'} tone={time.tone}>
              {time.when}
            </Text>
            <TimeRemarks {...time} />
          </View>
        )}
      </Touchable>
    </Card>
  );
};

export default PlaceRow;
