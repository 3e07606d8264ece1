import { View } from 'react-native';

import themedStyles from '@/styles/themedStyles';

import Text from './Text';
import Touchable from './Touchable';

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginHorizontal: 6, marginBottom: 10 },
  choice: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 12,
    backgroundColor: colors.background,
  },

  chosen: { backgroundColor: colors.amber },
}));

/** Short answers in a dialog: four to a line. */
export const ChoiceGrid = ({ children }) => <View style={useStyles().grid}>{children}</View>;

export const Choice = ({ isChosen, children, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      label={children}
      aria-current={isChosen}
      style={[styles.choice, isChosen && styles.chosen]}
      {...props}>
      <Text variant="strong" tone={isChosen ? 'onAmber' : 'plain'}>
        {children}
      </Text>
    </Touchable>
  );
};
