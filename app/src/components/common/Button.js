import { memo } from 'react';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { GUTTER, TOUCH_SIZE } from '../../styles/theme';
import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: TOUCH_SIZE / 2,
  },
  filled: { backgroundColor: colors.primary, paddingHorizontal: 2 * GUTTER },
}));

/** Paper's own button is under 48 dp, and cuts its label short when the text is large. */
const Button = ({ children, icon, filled, style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, filled && styles.filled, style]} {...props}>
      {icon && <Icon name={icon} size={20} color={filled ? 'onPrimary' : 'primary'} />}
      <Text variant={filled ? 'title' : 'strong'} tone={filled ? 'onAccent' : 'accent'}>
        {children}
      </Text>
    </Touchable>
  );
};

export default memo(Button);
