import { GUTTER, TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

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
  boxed: { paddingHorizontal: 18, borderWidth: 1, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));

/** Paper's own button keeps its label to one line, which cuts it short at 200% text. */
const Button = ({ children, icon, filled, outlined, style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, (filled || outlined) && styles.boxed, filled && styles.filled, style]}
      {...props}>
      {icon && <Icon name={icon} size={20} color={filled ? 'onPrimary' : 'primary'} />}
      <Text variant={filled || outlined ? 'title' : 'strong'} tone={filled ? 'onAccent' : 'accent'}>
        {children}
      </Text>
    </Touchable>
  );
};

export default Button;
