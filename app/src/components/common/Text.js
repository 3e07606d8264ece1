import { memo } from 'react';

import { Text as BareText } from './primitives';
import themedStyles from '../../styles/themedStyles';

// No line heights are set, so that lines grow with the text and Devanagari is never cut.
const useStyles = themedStyles((colors) => ({
  hero: { fontSize: 30, fontWeight: '700' },
  time: { fontSize: 18, fontWeight: '700' },
  title: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  strong: { fontSize: 14, fontWeight: '700' },
  small: { fontSize: 14 },
  badge: { fontSize: 12, fontWeight: '700' },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },

  plain: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  accent: { color: colors.primary },
  good: { color: colors.good },
  caution: { color: colors.caution },
  onAmber: { color: colors.onAmber },
  onAccent: { color: colors.onPrimary },
  inverse: { color: colors.surface },
}));

const Text = ({ variant = 'body', tone = 'plain', style, ...props }) => {
  const styles = useStyles();
  return <BareText style={[styles.shrink, styles[variant], styles[tone], style]} {...props} />;
};

export default memo(Text);
