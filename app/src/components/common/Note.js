import { View } from 'react-native';

import { GUTTER, RADIUS } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import Icon from './Icon';
import Text from './Text';

const useStyles = themedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    gap: 8,
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingHorizontal: 10,
  },
  plain: {
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
  caution: { paddingVertical: 10, borderRadius: RADIUS, backgroundColor: colors.cautionContainer },
}));

/** A grey strip for a fact about the screen or, with `caution`, a pale amber box for advice. */
const Note = ({ icon, caution, style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.note, caution ? styles.caution : styles.plain, style]}>
      <Icon name={icon} size={caution ? 20 : 16} />
      <Text variant="small">{children}</Text>
    </View>
  );
};

export default Note;
