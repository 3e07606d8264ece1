import { useNavigation } from '@react-navigation/native';

import RouteActions from '../../Contributions/RouteActions';
import WhyHidden from '../../Contributions/WhyHidden';
import WriteStatus from '../../Contributions/WriteStatus';
import Card from '../../common/Card';

/** What its author can do with a route. */
const OwnRouteCard = ({ route, places, write }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <WhyHidden route={route} />
      {(write?.refusal || write?.attempts > 0) && <WriteStatus write={write} />}
      <RouteActions route={route} places={places} write={write} onDeleted={navigation.goBack} />
    </Card>
  );
};

export default OwnRouteCard;
