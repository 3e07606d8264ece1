import RouteDecisions from './components/RouteDecisions';
import useDecision from './components/useDecision';
import Card from '../common/Card';

/** A moderator's buttons on a route's own screen. */
const ModeratorCard = ({ route, places, isMine, onChange }) => (
  <Card>
    <RouteDecisions
      route={{ ...route, hasAuthor: !isMine }}
      places={places}
      {...useDecision(onChange)}
    />
  </Card>
);

export default ModeratorCard;
