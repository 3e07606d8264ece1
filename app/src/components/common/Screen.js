import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecoilValue } from 'recoil';

import ProgressBar from './ProgressBar';
import Text from './Text';
import { t } from '../../data/translate';
import { configState } from '../../state/atoms';
import { PAGE_WIDTH } from '../../styles/theme';
import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  underBar: { height: 8, marginHorizontal: 36 },
  samples: {
    padding: 3,
    textAlign: 'center',
    flexShrink: 0,
    backgroundColor: colors.cautionContainer,
  },
}));

/**
 * The frame of every screen: clear of notches and the keyboard, and no wider than reads well.
 * `progress` is true while something loads, or the share that has arrived.
 */
const Screen = ({ bar, progress, children }) => {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isDemo = useRecoilValue(configState)?.isDemo;
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}>
      <KeyboardAvoidingView behavior="padding" role="main" style={styles.column}>
        {bar}
        <View style={styles.underBar}>
          {Boolean(progress) && <ProgressBar share={progress === true ? undefined : progress} />}
        </View>
        {children}
      </KeyboardAvoidingView>
      {isDemo && (
        <Text variant="badge" tone="caution" maxFontSizeMultiplier={1.4} style={styles.samples}>
          {t('common.demo')}
        </Text>
      )}
    </View>
  );
};

export default Screen;
