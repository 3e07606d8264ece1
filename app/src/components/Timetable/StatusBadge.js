import Badge from '@/components/common/Badge';
import { t } from '@/data/translate';
import { isTrusted, scoreLabel, statusLabel } from '@/data/words';

const StatusBadge = ({ route, withScore }) => (
  <Badge tone={isTrusted(route) ? 'good' : 'caution'}>
    {withScore && !route.isWaiting
      ? t('bus.badge', { status: statusLabel(route), score: scoreLabel(route.score) })
      : statusLabel(route)}
  </Badge>
);

export default StatusBadge;
