import { TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

/** The look that all of a form's fields share. */
const useFieldStyles = themedStyles((colors) => ({
  field: { gap: 4, marginBottom: 8 },
  box: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colors.outline,
  },
  inRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  typed: { fontSize: 16, color: colors.onSurface },
  hint: { color: colors.onSurfaceVariant },
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: 10 },
  // Paper's fixed height would clip large text.
  oneLine: { height: 'auto', minHeight: TOUCH_SIZE, paddingVertical: 10 },
  tall: { minHeight: 2 * TOUCH_SIZE, paddingTop: 10, paddingBottom: 10 },
  wrong: { borderColor: colors.error },
}));

export default useFieldStyles;
