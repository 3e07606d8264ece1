import { useTheme } from 'react-native-paper';

import Glyph from './Glyph';
import iconPath from '../../data/iconPath';

/** `color` is the name of one of the theme's colours, or a colour. */
const Icon = ({ name, size = 24, color = 'onSurface' }) => (
  <Glyph path={iconPath(name)} size={size} color={useTheme().colors[color] ?? color} />
);

export default Icon;
