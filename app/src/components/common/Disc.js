import Icon from './Icon';
import Text from './Text';
import { View } from './primitives';
import { colorOfCity } from '../../styles/theme';
import themedStyles from '../../styles/themedStyles';

const SIZE = 36;

const useStyles = themedStyles((colors) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { color: colors.onDisc },
}));

// Two letters with their vowel signs: "De" or "देव".
const initials = (name) =>
  name
    .match(/[\p{L}\p{N}]\p{M}*/gu)
    ?.slice(0, 2)
    .join('');

/** A disc in the colour of the place's city, with an icon or the name's first letters. */
const Disc = ({ place, icon }) => {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: colorOfCity(place.city ?? place.name) }]}>
      {icon ? (
        <Icon name={icon} size={20} color="onDisc" />
      ) : (
        <Text variant="strong" allowFontScaling={false} style={styles.initials}>
          {initials(place.name)}
        </Text>
      )}
    </View>
  );
};

export default Disc;
