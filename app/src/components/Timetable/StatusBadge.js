import Badge from '@/components/common/Badge';
import { scoreLabel, statusLabel } from '@/data/words';

const StatusBadge = ({ route, withScore }) => (
  <Badge tone={route.status === 'verified' ? 'good' : 'caution'}>
    {withScore && !route.isWaiting
      ? `${statusLabel(route)} ${scoreLabel(route.score)}`
      : statusLabel(route)}
  </Badge>
);

export default StatusBadge;
