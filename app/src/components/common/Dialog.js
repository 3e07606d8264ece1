import { useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { t } from '@/data/translate';
import { GUTTER, MAX_WIDTH, RADIUS } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import Button from './Button';
import ButtonRow from './ButtonRow';
import FullScreenModal from './FullScreenModal';
import Text from './Text';
import useGuardedPress from './useGuardedPress';

const useStyles = themedStyles((colors) => ({
  atFoot: { justifyContent: 'flex-end', alignItems: 'center', padding: GUTTER },
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH - 2 * GUTTER,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  content: { padding: 6 },
  words: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 6 },
}));

/**
 * A question at the foot of the screen, in reach of a thumb. Back and the backdrop dismiss it.
 * Paper draws it, and React Native's modal keeps a screen reader and the keyboard inside it.
 */
const Dialog = ({
  title,
  text,
  dismissLabel = t('common.cancel'),
  onDismiss,
  action,
  children,
}) => {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // While a field has the focus, any list around the dialog would spend its first tap on that.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullScreenModal transparent label={title} onBack={onDismiss}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.atFoot}
        contentContainerStyle={styles.panel}
        onDismiss={useGuardedPress(onDismiss)}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: 0.8 * height }}
          contentContainerStyle={styles.content}>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="time">
              {title}
            </Text>
            {text && <Text tone="muted">{text}</Text>}
          </View>
          {children}
          <ButtonRow>
            <Button onPress={onDismiss}>{dismissLabel}</Button>
            {action}
          </ButtonRow>
        </ScrollView>
      </Modal>
    </FullScreenModal>
  );
};

export default Dialog;
