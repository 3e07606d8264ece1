import { StyleSheet } from 'react-native';

import { GUTTER } from '@/styles/theme';

import Row from './Row';
import Text from './Text';

const styles = StyleSheet.create({
  line: { marginLeft: GUTTER + 8, marginRight: GUTTER },
  title: { paddingVertical: 6 },
});

const SectionTitle = ({ children, action }) => (
  <Row spread style={styles.line}>
    <Text role="heading" aria-level={2} variant="title" style={styles.title}>
      {children}
    </Text>
    {action}
  </Row>
);

export default SectionTitle;
