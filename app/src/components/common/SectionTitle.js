import { StyleSheet } from 'react-native';

import Line from './Line';
import Text from './Text';
import { GUTTER } from '../../styles/theme';

const styles = StyleSheet.create({
  line: { marginLeft: GUTTER + 8, marginRight: GUTTER },
  title: { paddingVertical: 6 },
});

const SectionTitle = ({ children, action }) => (
  <Line spread style={styles.line}>
    <Text role="heading" aria-level={2} variant="title" style={styles.title}>
      {children}
    </Text>
    {action}
  </Line>
);

export default SectionTitle;
