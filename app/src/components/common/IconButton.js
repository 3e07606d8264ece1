import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { TOUCH_SIZE } from '../../styles/theme';

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_SIZE / 2 },
});

const IconButton = ({ icon, color, style, ...props }) => (
  <Touchable style={[styles.round, style]} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

export default memo(IconButton);
