import { FAB } from 'react-native-paper';

import useGuardedPress from '@/components/common/useGuardedPress';
import { t } from '@/data/translate';
import { GUTTER, TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

/** Lets the list's last row scroll out from under the button. */
export const CLEAR_OF_BUTTON = { paddingBottom: TOUCH_SIZE + GUTTER };

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.onSurface,
  },
}));

/** Keeps the jump by letter in reach of a thumb, far down a long board. */
const LetterButton = ({ onPress }) => (
  <FAB
    icon="sortAlphabeticalVariant"
    variant="secondary"
    customSize={TOUCH_SIZE}
    accessibilityLabel={t('board.jump.title')}
    style={useStyles().button}
    onPress={useGuardedPress(onPress)}
  />
);

export default LetterButton;
