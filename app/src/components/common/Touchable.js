import { StyleSheet } from 'react-native';

import { Pressable } from './primitives';
import { TOUCH_SIZE } from '../../styles/theme';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});

/** Anything that is tapped: large enough for a thumb, and dimmed while pressed. */
const Touchable = ({ label, style, disabled, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    // Phones don't read `aria-current`.
    accessibilityState={{ selected: props['aria-current'] }}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;
