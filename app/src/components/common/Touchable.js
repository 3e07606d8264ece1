import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TOUCH_SIZE } from '@/styles/theme';

import useGuardedPress from './useGuardedPress';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});

// Before Android 9, Paper's own borderless ripple takes the place of the view's background.
const RIPPLE = { borderless: false, foreground: true };

/** A tap target with a layout of its own. `label` is what a screen reader says of it. */
const Touchable = ({ label, style, children, ...props }) => (
  <TouchableRipple
    borderless
    background={RIPPLE}
    role="button"
    aria-label={label}
    style={[styles.target, style, props.disabled && styles.disabled]}
    {...props}
    onPress={useGuardedPress(props.onPress)}>
    <>{children}</>
  </TouchableRipple>
);

export default Touchable;
