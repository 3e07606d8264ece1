import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useRecoilState } from 'recoil';

import { toastState } from '../../state/atoms';
import { PAGE_WIDTH, TOUCH_SIZE } from '../../styles/theme';

const styles = StyleSheet.create({
  wrapper: { maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  action: { minHeight: TOUCH_SIZE },
});

const Toast = () => {
  const [toast, setToast] = useRecoilState(toastState);
  if (!toast) return null;
  return (
    // The key gives each toast its full time on screen.
    <Snackbar
      key={toast.id}
      visible
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      onDismiss={() => setToast((shown) => (shown === toast ? null : shown))}>
      {toast.message}
    </Snackbar>
  );
};

export default Toast;
