import { ScrollView } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { View } from './primitives';
import { GUTTER } from '../../styles/theme';
import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: 6 },
  row: { gap: 6, paddingHorizontal: GUTTER },
  target: { justifyContent: 'center', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: 40,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.25)',
  },
  withMenu: { paddingRight: 6 },
  selected: { backgroundColor: colors.onSurface },
}));

export const ChipRow = ({ children }) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
};

export const Chip = ({ children, isSelected, opensMenu, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.chip, opensMenu && styles.withMenu, isSelected && styles.selected]}>
        <Text variant="strong" tone={isSelected ? 'inverse' : 'plain'}>
          {children}
        </Text>
        {opensMenu && (
          <Icon name="menuDown" size={20} color={isSelected ? 'surface' : 'onSurface'} />
        )}
      </View>
    </Touchable>
  );
};
