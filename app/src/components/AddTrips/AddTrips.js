import { useNavigation } from '@react-navigation/native';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';

/** The quick ways to enter the rest of a stand's board, starting from a listed route. */
const AddTrips = ({ route }) => {
  const navigation = useNavigation();
  const link = (purpose, icon) => (
    <ListRow
      left={<Icon name={icon} color="primary" />}
      title={t(`form.link.${purpose}`)}
      onPress={() => navigation.navigate('RouteForm', { [purpose]: route.id })}
    />
  );
  return (
    <Card>
      {link('like', 'plus')}
      {link('back', 'swapHorizontal')}
    </Card>
  );
};

export default AddTrips;
