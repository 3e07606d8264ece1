import { View } from 'react-native';

import { colorOfCity } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  edge: {
    position: 'absolute',
    top: 9,
    bottom: 9,
    left: 10,
    width: 5,
    borderRadius: 3,
    backgroundColor: colors.outlineVariant,
  },
}));

/** The bar at the left of a row: in a city's colour or, without one, grey. */
const Edge = ({ city }) => (
  <View style={[useStyles().edge, city && { backgroundColor: colorOfCity(city) }]} />
);

export default Edge;
