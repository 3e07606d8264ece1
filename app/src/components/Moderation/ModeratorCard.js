import Card from '@/components/common/Card';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';

import RouteDecisions from './components/RouteDecisions';
import useDecision from './components/useDecision';

/** A moderator's buttons on a route's own screen. */
const ModeratorCard = ({ route, places, isMine, onChange }) => (
  <>
    <SectionTitle>{t('moderation.onlyModerators')}</SectionTitle>
    <Card>
      <RouteDecisions
        route={{ ...route, hasAuthor: !isMine }}
        places={places}
        {...useDecision(onChange)}
      />
    </Card>
  </>
);

export default ModeratorCard;
