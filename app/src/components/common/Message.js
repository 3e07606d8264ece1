import { StyleSheet } from 'react-native';

import Card from './Card';
import Icon from './Icon';
import Text from './Text';

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingHorizontal: 20, paddingVertical: 24 },
  centred: { textAlign: 'center' },
});

/** What stands in place of a list that is loading, is empty or failed to load. Children are buttons. */
const Message = ({ icon, title, text, children }) => (
  <Card style={styles.card} aria-live="polite">
    <Icon name={icon} size={40} color="onSurfaceVariant" />
    <Text role="heading" aria-level={2} variant="time" style={styles.centred}>
      {title}
    </Text>
    {text && (
      <Text variant="small" tone="muted" style={styles.centred}>
        {text}
      </Text>
    )}
    {children}
  </Card>
);

export default Message;
