import { View } from 'react-native';

import { GUTTER, TOUCH_SIZE } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import Text from './Text';
import Touchable from './Touchable';

const useStyles = themedStyles((colors) => ({
  tabs: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginBottom: 6,
    borderWidth: 1,
    borderRadius: TOUCH_SIZE / 2,
    borderColor: colors.outlineVariant,
    overflow: 'hidden',
  },
  tab: { flex: 1, justifyContent: 'center', borderBottomWidth: 3, borderColor: 'transparent' },
  chosen: { backgroundColor: colors.surface, borderColor: colors.primary },
  label: { textAlign: 'center' },
}));

/**
 * A tab for each value in `labels`, an object from values to words. Paper's segmented buttons are
 * under 48 dp, and cut their labels short at 200% text.
 */
const Tabs = ({ labels, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(labels).map(([each, title]) => (
        <Touchable
          key={each}
          role="tab"
          aria-selected={each === value}
          style={[styles.tab, each === value && styles.chosen]}
          onPress={() => onChange(each)}>
          <Text
            variant="strong"
            tone={each === value ? 'plain' : 'muted'}
            maxFontSizeMultiplier={1.5}
            style={styles.label}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

export default Tabs;
