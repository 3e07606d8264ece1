import { useNavigation } from '@react-navigation/native';

import RouteActions from '@/components/Contributions/RouteActions';
import WhyHidden from '@/components/Contributions/WhyHidden';
import WriteStatus from '@/components/Contributions/WriteStatus';
import Card from '@/components/common/Card';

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
