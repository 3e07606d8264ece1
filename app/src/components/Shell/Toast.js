import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useRecoilState } from 'recoil';

import useGuardedPress from '@/components/common/useGuardedPress';
import { toastState } from '@/state/atoms';
import { MAX_WIDTH, TOUCH_SIZE } from '@/styles/theme';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  wrapper: { maxWidth: MAX_WIDTH, alignSelf: 'center' },
  action: { minHeight: TOUCH_SIZE },
});

const Toast = () => {
  const [toast, setToast] = useRecoilState(toastState);
  const onPress = useGuardedPress(toast?.action?.onPress);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={styles.aboveKeyboard}>
        {toast && (
          // The key gives each toast its full time on screen.
          <Snackbar
            key={toast.id}
            visible
            action={toast.action && { ...toast.action, onPress, contentStyle: styles.action }}
            wrapperStyle={styles.wrapper}
            onDismiss={() => setToast((shown) => (shown === toast ? null : shown))}>
            {toast.message}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

export default Toast;
