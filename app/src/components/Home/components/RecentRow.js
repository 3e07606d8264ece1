import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { describeRecent } from './describeRecent';
import { dotted, searchTitle, sentence } from '../../../data/words';
import { useSavedAnswer } from '../../../state/hooks/useAnswer';
import PlaceAvatar from '../../Timetable/PlaceAvatar';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import ListRow from '../../common/ListRow';
import Row from '../../common/Row';
import Text from '../../common/Text';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingRight: 0, gap: 10 },
  facts: { rowGap: 0 },
});

const RecentRow = ({ recent, now, isFirst, isLast, onOpen, onMenu }) => {
  const answer = useSavedAnswer(recent);
  const isReadyOffline = answer.isStored && answer.legs.length > 0;
  const { time, left, spokenLeft, remarks } = describeRecent(answer, recent, now);
  // A typed name is shown as the timetable spells it, once that is known.
  const named = { from: answer.from ?? recent.from, to: answer.to ?? recent.to };
  const spokenTitle = searchTitle(named, 'to');

  return (
    <Card isFirst={isFirst} isLast={isLast} style={styles.card}>
      <ListRow
        testID="recent-search"
        label={sentence(
          spokenTitle,
          time,
          spokenLeft,
          ...remarks,
          isReadyOffline && 'available offline'
        )}
        left={
          <PlaceAvatar
            place={named.to ?? named.from}
            icon={named.to ? 'bus' : 'cityVariantOutline'}
          />
        }
        title={searchTitle(named)}
        right={isReadyOffline && <Icon name="checkCircleOutline" size={18} color="good" />}
        style={styles.row}
        onPress={() => onOpen(recent)}>
        <Row style={styles.facts}>
          {time && (
            <Text variant="strong" tone="accent">
              {dotted(time, left)}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {dotted(...remarks)}
          </Text>
        </Row>
      </ListRow>
      <IconButton
        icon="dotsVertical"
        color="onSurfaceVariant"
        label={`Options for ${spokenTitle}`}
        onPress={() => onMenu({ ...recent, ...named })}
      />
    </Card>
  );
};

export default memo(RecentRow);
