import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { t } from '@/data/translate';
import { GUTTER } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import IconButton from './IconButton';
import Text from './Text';

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginTop: 8,
    padding: 2,
    borderRadius: 27,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  subtitle: { fontSize: 12 },
  middle: { flex: 1, paddingHorizontal: 4 },
}));

const BackButton = ({ onPress }) => {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrowLeft" label={t('common.back')} onPress={onPress ?? navigation.goBack} />
  );
};

/** The bar on top of every screen. Children take the title's place, and `left` that of Back. */
const TopBar = ({ title, spokenTitle, subtitle, left, right, onBack, style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      {left ?? <BackButton onPress={onBack} />}
      <View style={styles.middle}>
        {children ?? (
          <Text
            role="heading"
            aria-level={1}
            aria-label={spokenTitle}
            variant="title"
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.4} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
};

export default TopBar;
