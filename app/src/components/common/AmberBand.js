import { View } from 'react-native';

import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.amber, paddingHorizontal: 14, paddingVertical: 10 },
}));

/** The top of a card, for what matters most on the screen. */
const AmberBand = (props) => <View style={useStyles().band} {...props} />;

export default AmberBand;
