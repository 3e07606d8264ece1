import { useNavigation } from '@react-navigation/native';

import PlaceAvatar from '@/components/Timetable/PlaceAvatar';
import StatusBadge from '@/components/Timetable/StatusBadge';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { routeTitle } from '@/data/contributionWords';
import { daysLabel } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, scoreLabel, sentence, statusLabel } from '@/data/words';

/** A whole route in one row, which opens it. */
const RouteRow = ({ route, places, remark }) => {
  const navigation = useNavigation();
  const facts = [
    route.operatorName,
    daysLabel(route.daysOfService),
    t('contributions.stops', { count: places.length }),
  ];
  const standing = route.isWaiting
    ? []
    : [statusLabel(route), t('contributions.score', { score: route.score })];
  return (
    <ListRow
      testID="route-row"
      label={sentence(
        routeTitle({ route, places }, { spoken: true }),
        ...facts,
        ...standing,
        remark
      )}
      title={routeTitle({ route, places })}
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
