import { Avatar, useTheme } from 'react-native-paper';

import { placeName } from '@/data/words';
import { colorOfCity } from '@/styles/theme';

const SIZE = 36;
const LETTERS = { fontSize: 14, fontWeight: '700', lineHeight: null };

// Two letters with their vowel signs: "De" or "देव".
const initials = (name) =>
  name
    .match(/[\p{L}\p{N}]\p{M}*/gu)
    ?.slice(0, 2)
    .join('');

/** A disc in the colour of the place's city, with an icon or the name's first letters. */
const PlaceAvatar = ({ place, icon }) => {
  const disc = {
    'aria-hidden': true,
    size: SIZE,
    color: useTheme().colors.onCityColor,
    style: { backgroundColor: colorOfCity(place.city ?? place.name) },
  };
  return icon ? (
    <Avatar.Icon icon={icon} {...disc} />
  ) : (
    <Avatar.Text
      label={initials(placeName(place))}
      labelStyle={LETTERS}
      maxFontSizeMultiplier={1}
      {...disc}
    />
  );
};

export default PlaceAvatar;
