import { Text as NativeText, StyleSheet } from 'react-native';

import { TYPE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

const styles = StyleSheet.create({
  ...TYPE,
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});

const useTones = themedStyles((colors) => ({
  plain: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  accent: { color: colors.primary },
  good: { color: colors.good },
  caution: { color: colors.caution },
  onAmber: { color: colors.onAmber },
  onAccent: { color: colors.onPrimary },
}));

/** `variant` is one of the theme's sizes, and `tone` a colour. */
const Text = ({ variant = 'body', tone = 'plain', style, ...props }) => (
  <NativeText style={[styles.shrink, styles[variant], useTones()[tone], style]} {...props} />
);

export default Text;
