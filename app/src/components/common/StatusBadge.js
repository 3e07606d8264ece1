import Text from './Text';
import { statusLabel } from '../../data/words';
import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  badge: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: 10, overflow: 'hidden' },
  good: { backgroundColor: colors.goodContainer },
  caution: { backgroundColor: colors.cautionContainer },
}));

const StatusBadge = ({ route }) => {
  const styles = useStyles();
  const tone = route.status === 'verified' ? 'good' : 'caution';
  return (
    <Text variant="badge" tone={tone} style={[styles.badge, styles[tone]]}>
      {statusLabel(route)}
    </Text>
  );
};

export default StatusBadge;
