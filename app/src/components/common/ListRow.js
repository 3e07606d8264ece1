import { StyleSheet } from 'react-native';

import Text from './Text';
import Touchable from './Touchable';
import { View } from './primitives';
import { sentence } from '../../data/words';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  words: { flex: 1 },
});

/** A row to tap: a disc or icon, a title, and under it a description or other children. */
const ListRow = ({ left, right, title, titleVariant, description, children, style, ...props }) => (
  <Touchable
    label={description ? sentence(title, description) : title}
    style={[styles.row, style]}
    {...props}>
    {left}
    <View style={styles.words}>
      <Text variant={titleVariant}>{title}</Text>
      {children}
      {description && (
        <Text variant="small" tone="muted">
          {description}
        </Text>
      )}
    </View>
    {right}
  </Touchable>
);

export default ListRow;
