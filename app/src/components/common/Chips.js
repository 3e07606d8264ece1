import { ScrollView } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { GUTTER, TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import useGuardedPress from './useGuardedPress';

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: 6 },
  row: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 2 },
  chip: {
    minWidth: 56,
    borderRadius: TOUCH_SIZE,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  // A chip is as high as its label, so these add up to a thumb's height.
  label: {
    flexGrow: 1,
    textAlign: 'center',
    lineHeight: 24,
    marginVertical: 12,
    marginLeft: 9,
    marginRight: 9,
    fontWeight: '700',
    color: colors.onSurface,
  },
  selected: { backgroundColor: colors.onSurface },
  selectedLabel: { color: colors.surface },
}));

/** A chip's label never wraps, so chips go in this row, which scrolls sideways. */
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

export const Chip = ({ children, label = children, isSelected, opensMenu, ...props }) => {
  const styles = useStyles();
  return (
    <PaperChip
      mode="outlined"
      accessibilityLabel={label}
      selected={isSelected}
      showSelectedCheck={false}
      style={[styles.chip, isSelected && styles.selected]}
      textStyle={[styles.label, isSelected && styles.selectedLabel]}
      {...props}
      onPress={useGuardedPress(props.onPress)}>
      {opensMenu ? `${children} ▾` : children}
    </PaperChip>
  );
};
