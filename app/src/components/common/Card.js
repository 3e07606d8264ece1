import { View } from 'react-native';

import { GUTTER, RADIUS } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: GUTTER, backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, marginBottom: 10 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.background },
  padded: { padding: 14, gap: 4 },
}));

/** A white card. A long list draws one as slices, and says which are the first and the last. */
const Card = ({ isFirst = true, isLast = true, padded, style, ...props }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isFirst ? styles.first : styles.ruled,
        isLast && styles.last,
        padded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
};

export default Card;
