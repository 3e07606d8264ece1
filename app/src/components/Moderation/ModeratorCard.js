import Card from '@/components/common/Card';
import { routeTitle } from '@/data/contributionWords';
import { t } from '@/data/translate';

import CardLines from './components/CardLines';
import DecisionRow from './components/DecisionRow';
import { routeDecisions } from './components/decisions';

/** A moderator's buttons on a route's own screen. */
const ModeratorCard = ({ route, places, blockable, refresh }) => (
  <Card>
    <CardLines text={t('moderation.onlyModerators')} />
    <DecisionRow
      {...routeDecisions(route, [], blockable)}
      subject={routeTitle({ route, places })}
      isQuiet
      onChange={refresh}
    />
  </Card>
);

export default ModeratorCard;
