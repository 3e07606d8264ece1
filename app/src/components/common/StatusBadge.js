import Text from './Text';
import { scoreLabel, statusLabel } from '../../data/words';
import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  badge: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: 10, overflow: 'hidden' },
  good: { backgroundColor: colors.goodContainer },
  caution: { backgroundColor: colors.cautionContainer },
}));

const StatusBadge = ({ route, withScore, style }) => {
  const styles = useStyles();
  const tone = route.status === 'verified' ? 'good' : 'caution';
  return (
    <Text variant="badge" tone={tone} style={[styles.badge, styles[tone], style]}>
      {withScore && !route.isWaiting
        ? `${statusLabel(route)} ${scoreLabel(route.score)}`
        : statusLabel(route)}
    </Text>
  );
};

export default StatusBadge;
