import { describeDays } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';

import { routeSubject } from '../../../data/contributionWords';
import {
  count,
  dotted,
  operatorLabel,
  scoreLabel,
  sentence,
  statusLabel,
} from '../../../data/words';
import PlaceAvatar from '../../Timetable/PlaceAvatar';
import StatusBadge from '../../Timetable/StatusBadge';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Row from '../../common/Row';
import Text from '../../common/Text';

/** A whole route in one row, which opens it. */
const RouteRow = ({ route, places, remark }) => {
  const navigation = useNavigation();
  const title = routeSubject(route.stops, places);
  const facts = [
    operatorLabel(route),
    describeDays(route.daysOfService),
    count(places.length, 'stop'),
  ];
  const standing = route.isWaiting ? [] : [statusLabel(route), `score ${route.score}`];
  return (
    <ListRow
      testID="route-row"
      label={sentence(title.replace('→', 'to'), ...facts, ...standing, remark)}
      title={title}
      titleVariant="title"
      left={<PlaceAvatar place={places.at(-1)} icon="bus" />}
      right={<Icon name="chevronRight" color="onSurfaceVariant" />}
      onPress={() => navigation.navigate('RouteDetail', { id: route.id })}>
      <Text variant="small" tone="muted">
        {dotted(...facts)}
      </Text>
      {!route.isWaiting && (
        <Row>
          <StatusBadge route={route} />
          <Text variant="small" tone="muted">
            {dotted(scoreLabel(route.score), remark)}
          </Text>
        </Row>
      )}
    </ListRow>
  );
};

export default RouteRow;
