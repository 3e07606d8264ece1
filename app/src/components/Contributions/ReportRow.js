import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { subjectText } from '@/data/contributionWords';
import { calendarDate } from '@/data/timeWords';
import { dotted, sentence } from '@/data/words';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER },
  words: { flex: 1, gap: 2 },
});

/** What a report, a vote or a block says and is about. With a `routeId`, it opens that bus. */
const ReportRow = ({ title, status, subject, createdAt, note, routeId }) => {
  const navigation = useNavigation();
  const date = calendarDate(createdAt);
  const words = (
    <View style={styles.words}>
      <Row spread>
        <Text variant="title">{title}</Text>
        {status && (
          <Text variant="strong" tone="muted">
            {status}
          </Text>
        )}
      </Row>
      <Text variant="small" tone="muted">
        {dotted(subjectText(subject), date)}
      </Text>
      {Boolean(note) && <Text selectable={!routeId}>{note}</Text>}
    </View>
  );

  return routeId ? (
    <Touchable
      label={sentence(title, status, subjectText(subject, { spoken: true }), date, note)}
      style={styles.row}
      onPress={() => navigation.navigate('RouteDetail', { id: routeId })}>
      {words}
      <Icon name="chevronRight" color="onSurfaceVariant" />
    </Touchable>
  ) : (
    <View style={styles.row}>{words}</View>
  );
};

export default ReportRow;
