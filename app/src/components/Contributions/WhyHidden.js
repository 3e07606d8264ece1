import { StyleSheet } from 'react-native';

import Text from '@/components/common/Text';
import { whyHidden } from '@/data/contributionWords';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({ text: { paddingHorizontal: GUTTER, paddingVertical: 10 } });

const WhyHidden = ({ route }) =>
  route.status === 'hidden' && (
    <Text variant="small" tone="caution" style={styles.text}>
      {whyHidden(route)}
    </Text>
  );

export default WhyHidden;
