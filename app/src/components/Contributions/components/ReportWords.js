import { StyleSheet, View } from 'react-native';

import { calendarDate } from '../../../data/timeWords';
import { dotted } from '../../../data/words';
import Row from '../../common/Row';
import Text from '../../common/Text';

const styles = StyleSheet.create({ words: { paddingHorizontal: 14, paddingVertical: 10, gap: 2 } });

/** What a report, or a vote, says and is about. */
const ReportWords = ({ title, status, subject, createdAt, note }) => (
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
      {dotted(subject, calendarDate(createdAt))}
    </Text>
    {Boolean(note) && <Text selectable>{note}</Text>}
  </View>
);

export default ReportWords;
