import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';

import { sentence } from '@/data/words';
import { GUTTER, TOUCH_SIZE } from '@/styles/theme';

import Text from './Text';
import useGuardedPress from './useGuardedPress';

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 9,
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
  },
  parts: { alignItems: 'center', gap: GUTTER, marginVertical: 0 },
  words: { flex: 1, paddingLeft: 0 },
});

/** A row to tap: an avatar or icon, a title, and under it any children and a description. */
const ListRow = ({ label, left, right, title, titleVariant, description, children, ...props }) => (
  <List.Item
    role="button"
    aria-label={label ?? (description ? sentence(title, description) : title)}
    left={() => left}
    right={() => right}
    title={() => (
      <>
        <Text variant={titleVariant}>{title}</Text>
        {children}
      </>
    )}
    description={description}
    descriptionNumberOfLines={0}
    containerStyle={styles.parts}
    contentStyle={styles.words}
    {...props}
    onPress={useGuardedPress(props.onPress)}
    style={[styles.row, props.style]}
  />
);

export default ListRow;
