import { useNavigation } from '@react-navigation/native';

import { isStuck } from '../../../state/utilities/outbox/queue';
import RouteActions from '../../Contributions/components/RouteActions';
import WriteStatus from '../../Contributions/components/WriteStatus';
import Button from '../../common/Button';
import Card from '../../common/Card';

/** What its author can do with a route. */
const OwnRouteCard = ({ route, places, write }) => {
  const navigation = useNavigation();
  return (
    <Card>
      {write && isStuck(write) && <WriteStatus write={write} />}
      <RouteActions route={route} places={places} write={write} onDeleted={navigation.goBack}>
        <Button onPress={() => navigation.navigate('RouteForm', { like: route.id })}>
          Add another trip
        </Button>
      </RouteActions>
    </Card>
  );
};

export default OwnRouteCard;
