import { findJustDue, lastListedFrom, leavingSoon } from '@local-bus-timetable/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import PlaceAvatar from '@/components/Timetable/PlaceAvatar';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { justDueLabel, standLabel } from '@/data/departureWords';
import { clockTime, duration } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, sentence } from '@/data/words';

import GroupTimes from './GroupTimes';
import nameOnBoard from './nameOnBoard';

const TIMES_SHOWN = 3;

/** More would take a second line, which would come and go with the buses. */
const FACT_LETTERS = 26;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  words: { flex: 1 },
  // A long name wraps beside the last bus. With large text, that drops below it.
  name: { flexGrow: 1, flexBasis: 100 },
  end: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});

const describeStands = (departures, placesById) => {
  const stands = new Set(departures.map((departure) => standLabel(departure, placesById)));
  if (stands.size > 1) return t('board.group.severalStands');
  return [...stands].find((words) => words.length <= FACT_LETTERS);
};

/** A destination with its count and its last bus and, while it is closed, its next times. */
const Group = ({ group, passing, board, isOpen, isFirst, isLast, setOpen }) => {
  const { destination, legs } = group;
  const { city, placesById, isWhole, hasEveryBus, namesStand, time } = board;
  const departures = leavingSoon(legs, time.start, TIMES_SHOWN);
  const last = hasEveryBus && lastListedFrom(legs, time.start);
  const due = time.isNow && !isOpen && findJustDue(legs, time.now);

  const name = nameOnBoard(destination, city);
  const count = t(isWhole ? 'bus.count' : 'board.group.soFar', { count: legs.length });
  const through = passing > 0 && t('board.group.passing', { count: passing });
  const stands = namesStand && !isOpen && describeStands(departures, placesById);
  const dueWords =
    due &&
    t('board.group.justDue', {
      time: clockTime(due.leavesAt),
      duration: duration(time.now - due.leavesAt),
    });

  return (
    <Card isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID="destination-group"
        label={sentence(
          t('departure.to', { place: name }),
          count,
          last && t('board.lastListed', { time: clockTime(last) }),
          through,
          due && justDueLabel(due, time.now, { spoken: true })
        )}
        aria-expanded={isOpen}
        style={styles.header}
        onPress={() => setOpen(group, !isOpen)}>
        <PlaceAvatar place={destination} />
        <View style={styles.words}>
          <Row spread>
            <Text variant="title" style={styles.name}>
              {name}
            </Text>
            <View style={styles.end}>
              {last && (
                <Text variant="small" tone="muted">
                  {t('board.group.last', { time: clockTime(last) })}
                </Text>
              )}
              <Icon
                name={isOpen ? 'chevronUp' : 'chevronDown'}
                size={20}
                color="onSurfaceVariant"
              />
            </View>
          </Row>
          {/* One fact at most, so that the line keeps its height as the minutes pass. */}
          <Text variant="small" tone="muted">
            {dotted(count, dueWords || through || stands)}
          </Text>
        </View>
      </Touchable>
      {!isOpen && <GroupTimes departures={departures} destination={destination} board={board} />}
    </Card>
  );
};

export default memo(Group);
