import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from './Button';
import FullScreenModal from './FullScreenModal';
import Line from './Line';
import Text from './Text';
import { GUTTER, PAGE_WIDTH, RADIUS } from '../../styles/theme';
import themedStyles from '../../styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: GUTTER,
    backgroundColor: colors.backdrop,
  },
  panel: {
    width: '100%',
    maxWidth: PAGE_WIDTH - 2 * GUTTER,
    maxHeight: '85%',
    alignSelf: 'center',
    padding: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  words: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 6 },
  actions: { justifyContent: 'flex-end' },
}));

/** A question at the foot of the screen, in reach of a thumb. Back and the backdrop dismiss it. */
const Dialog = ({ title, text, dismissLabel = 'Cancel', onDismiss, action, children }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <FullScreenModal transparent label={title} onBack={onDismiss}>
      {/* Flattened, the backdrop would lie over the tap target that is behind the panel. */}
      <View collapsable={false} style={styles.backdrop}>
        <View style={[styles.panel, { marginBottom: bottom }]}>
          <ScrollView>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="time">
                {title}
              </Text>
              {text && <Text tone="muted">{text}</Text>}
            </View>
            {children}
            <Line style={styles.actions}>
              <Button onPress={onDismiss}>{dismissLabel}</Button>
              {action}
            </Line>
          </ScrollView>
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
        />
      </View>
    </FullScreenModal>
  );
};

export default Dialog;
