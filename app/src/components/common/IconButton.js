import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, useTheme } from 'react-native-paper';

import { TOUCH_SIZE } from '@/styles/theme';

import useGuardedPress from './useGuardedPress';

const styles = StyleSheet.create({
  round: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, borderRadius: TOUCH_SIZE / 2 },
});

const IconButton = ({ label, color = 'onSurface', style, ...props }) => (
  <PaperIconButton
    accessibilityLabel={label}
    iconColor={useTheme().colors[color]}
    hitSlop={0}
    style={[styles.round, style]}
    {...props}
    onPress={useGuardedPress(props.onPress)}
  />
);

export default IconButton;
