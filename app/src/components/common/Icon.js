import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import * as icons from './icons';

const ICONS = { ...icons };

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

/** `color` is the name of one of the theme's colours, or a colour. */
const Icon = ({ name, size = 24, color = 'onSurface' }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
    <Path d={ICONS[name].body.match(/ d="([^"]+)"/)[1]} fill={useTheme().colors[color] ?? color} />
  </Svg>
);

export default memo(Icon);
