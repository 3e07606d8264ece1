import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { t } from '../../data/translate';
import themedStyles from '../../styles/themedStyles';

const SWEEP_MS = 900;

const useStyles = themedStyles((colors) => ({
  track: { height: 2, backgroundColor: colors.surfaceVariant },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
}));

/**
 * A thin progress bar, filled to `share` or else sweeping. Paper's goes on animating for ever if it
 * is removed before it is measured, as it is each time that a refresh fails at once.
 */
const ProgressBar = ({ share }) => {
  const styles = useStyles();
  const [filled] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const moveTo = (toValue, duration) =>
      Animated.timing(filled, { toValue, duration, useNativeDriver: true, isInteraction: false });
    const animation =
      share === undefined
        ? Animated.loop(Animated.sequence([moveTo(1, SWEEP_MS), moveTo(0, SWEEP_MS)]))
        : moveTo(share, 200);
    animation.start();
    return () => animation.stop();
  }, [filled, share]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={share === undefined ? undefined : Math.round(share * 100)}
      style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX: filled }] }]} />
    </View>
  );
};

export default ProgressBar;
