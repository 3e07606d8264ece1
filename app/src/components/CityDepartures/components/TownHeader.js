import { lastListedFrom } from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';

import PlaceAvatar from '@/components/Timetable/PlaceAvatar';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import SectionTitle from '@/components/common/SectionTitle';
import Text from '@/components/common/Text';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';

import PlaceRow from './PlaceRow';
import nameOnBoard from './nameOnBoard';

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 4,
  },
  words: { flex: 1 },
});

/** The town whose buses are listed, and its other spellings that have buses of their own. */
const TownHeader = ({ board, onChoose }) => {
  const { town, twins, legs, city, hasEveryBus, time } = board;
  const last = hasEveryBus && legs.length > 0 && lastListedFrom(legs, time.start);
  return (
    <>
      <Card style={styles.card}>
        <PlaceAvatar place={town.target} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="title">
            {t('departure.to', { place: nameOnBoard(town.target, city) })}
          </Text>
          <Text variant="small" tone="muted">
            {dotted(
              t(board.isWhole ? 'bus.count' : 'board.group.soFar', { count: legs.length }),
              last && t('board.lastListed', { time: clockTime(last) })
            )}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t('board.goingTo.anywhere')}
          onPress={() => onChoose(undefined)}
        />
      </Card>
      {twins.length > 0 && <SectionTitle>{t('board.goingTo.otherSpelling')}</SectionTitle>}
      {twins.map((twin, index) => (
        <PlaceRow
          key={twin.key}
          place={twin}
          board={board}
          isFirst={index === 0}
          isLast={index === twins.length - 1}
          onPress={onChoose}
        />
      ))}
    </>
  );
};

export default TownHeader;
