import { Badge as PaperBadge } from 'react-native-paper';

import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  // Paper's fixed height would clip large text.
  badge: {
    height: null,
    lineHeight: null,
    alignSelf: 'auto',
    paddingHorizontal: 7,
    paddingVertical: 1,
    fontSize: 12,
    fontWeight: '700',
  },
  good: { color: colors.good, backgroundColor: colors.goodContainer },
  caution: { color: colors.caution, backgroundColor: colors.cautionContainer },
}));

/** `tone` is 'good' or 'caution'. */
const Badge = ({ tone, ...props }) => {
  const styles = useStyles();
  return <PaperBadge numberOfLines={0} style={[styles.badge, styles[tone]]} {...props} />;
};

export default Badge;
