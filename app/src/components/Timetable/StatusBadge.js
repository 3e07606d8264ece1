import { scoreLabel, statusLabel } from '../../data/words';
import Badge from '../common/Badge';

const StatusBadge = ({ route, withScore, style }) => (
  <Badge tone={route.status === 'verified' ? 'good' : 'caution'} style={style}>
    {withScore && !route.isWaiting
      ? `${statusLabel(route)} ${scoreLabel(route.score)}`
      : statusLabel(route)}
  </Badge>
);

export default StatusBadge;
