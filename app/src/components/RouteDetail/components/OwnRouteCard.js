import { parseTime } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';

import RouteActions from '@/components/Contributions/RouteActions';
import WhyHidden from '@/components/Contributions/WhyHidden';
import WriteStatus from '@/components/Contributions/WriteStatus';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';

const OfferedTime = ({ route, places, placeId, time }) => {
  const navigation = useNavigation();
  const place = places.find(({ id }) => id === placeId);
  if (!place) return null;
  const words = { place: placeLabel(place), time: clockTime(parseTime(time)) };
  return (
    <Card padded>
      <Text>{t('detail.ridersSay', words)}</Text>
      <Button
        filled
        onPress={() => navigation.navigate('RouteForm', { edit: route.id, placeId, time })}>
        {t('detail.changeTo', words)}
      </Button>
    </Card>
  );
};

/** What its author can do with a route. */
const OwnRouteCard = ({ route, places, write, rightTime }) => {
  const navigation = useNavigation();
  return (
    <>
      {rightTime && <OfferedTime route={route} places={places} {...rightTime} />}
      <Card>
        <WhyHidden route={route} />
        {(write?.refusal || write?.attempts > 0) && <WriteStatus write={write} />}
        <RouteActions route={route} places={places} write={write} onDeleted={navigation.goBack} />
      </Card>
    </>
  );
};

export default OwnRouteCard;
