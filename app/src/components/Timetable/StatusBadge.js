import { Badge } from 'react-native-paper';

import { t } from '@/data/translate';
import { isTrusted, scoreLabel, statusLabel } from '@/data/words';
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

const StatusBadge = ({ route, withScore }) => {
  const styles = useStyles();
  return (
    <Badge
      numberOfLines={0}
      style={[styles.badge, isTrusted(route) ? styles.good : styles.caution]}>
      {withScore && !route.isWaiting
        ? t('bus.badge', { status: statusLabel(route), score: scoreLabel(route.score) })
        : statusLabel(route)}
    </Badge>
  );
};

export default StatusBadge;
