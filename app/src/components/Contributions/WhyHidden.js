import { StyleSheet } from 'react-native';

import { whyHidden } from '../../data/contributionWords';
import { GUTTER } from '../../styles/theme';
import Text from '../common/Text';

const styles = StyleSheet.create({ text: { paddingHorizontal: GUTTER, paddingVertical: 10 } });

const WhyHidden = ({ route }) =>
  route.status === 'hidden' && (
    <Text variant="small" tone="caution" style={styles.text}>
      {whyHidden(route)}
    </Text>
  );

export default WhyHidden;
