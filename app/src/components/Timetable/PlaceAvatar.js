import { asShown } from '@local-bus-timetable/rules';
import { Avatar, useTheme } from 'react-native-paper';

import { colorOfCity } from '@/styles/theme';

/** An icon on a disc in the colour of the place's town. */
const PlaceAvatar = ({ place, icon }) => (
  <Avatar.Icon
    aria-hidden
    icon={icon}
    size={36}
    color={useTheme().colors.onCityColor}
    style={{ backgroundColor: colorOfCity(asShown(place).city ?? place.name) }}
  />
);

export default PlaceAvatar;
