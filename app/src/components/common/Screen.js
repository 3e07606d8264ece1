import { KeyboardAvoidingView, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecoilValue } from 'recoil';

import { t } from '@/data/translate';
import { configState } from '@/state/atoms';
import { MAX_WIDTH } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import Text from './Text';

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  underBar: { height: 8, marginHorizontal: 36 },
  progress: { height: 2 },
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
        {/* Paper's bar animates for ever if it is removed before it is measured, so it stays. */}
        <View aria-hidden={!progress} style={styles.underBar}>
          <ProgressBar
            aria-label={t('common.loading')}
            visible={Boolean(progress)}
            indeterminate={progress === true}
            progress={Number(progress) || 0}
            style={styles.progress}
          />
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
