import { View } from 'react-native';

import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.amber, paddingHorizontal: 14, paddingVertical: 10 },
}));

/** The top of a card, for what matters most on the screen. */
const AmberBand = ({ style, ...props }) => <View style={[useStyles().band, style]} {...props} />;

export default AmberBand;
