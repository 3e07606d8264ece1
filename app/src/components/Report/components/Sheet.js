import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useResetRecoilState } from 'recoil';

import useCloseOnBack from '@/components/common/useCloseOnBack';
import useGuardedPress from '@/components/common/useGuardedPress';
import { toastState } from '@/state/atoms';
import { MAX_WIDTH, RADIUS } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  paper: {
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center', paddingHorizontal: 18 },
}));

// The library's own background and handle tell a screen reader that they are sliders.
const Paper = ({ style }) => <View style={[style, useStyles().paper]} />;
const Grip = () => <View style={useStyles().grip} />;

/** A sheet over the screen. Back and the backdrop ask it to close, and so may a swipe. */
const Sheet = ({ label, canSwipeAway, showsEnd, onClose, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useCloseOnBack(true, onClose);
  const pressBackdrop = useGuardedPress(onClose);
  // An earlier toast would lie over the sheet's buttons.
  const clearToast = useResetRecoilState(toastState);
  useEffect(() => clearToast(), [clearToast]);
  const scroller = useRef(null);
  const showEnd = () => showsEnd && scroller.current?.scrollToEnd({ animated: false });
  return (
    <GestureHandlerRootView
      role="dialog"
      aria-modal
      aria-label={label}
      style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={pressBackdrop}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Paper}
        handleComponent={Grip}
        topInset={top}
        keyboardBlurBehavior="restore"
        enablePanDownToClose={canSwipeAway}
        enableContentPanningGesture={false}
        onChange={showEnd}
        onClose={onClose}>
        <BottomSheetScrollView
          ref={scroller}
          onContentSizeChange={showEnd}
          keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + 12 }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

export default Sheet;
