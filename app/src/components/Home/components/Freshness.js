import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import OfflineTag from '@/components/Timetable/OfflineTag';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { age } from '@/data/timeWords';
import { t } from '@/data/translate';
import { checkHomeSearches } from '@/state/actions/checks';
import { nowState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import useFreshness from '@/state/hooks/useFreshness';

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  checked: { justifyContent: 'center', paddingHorizontal: 8, marginLeft: 'auto' },
  words: { fontSize: 12 },
});

/** When the rows were last checked, while that works. A tap checks them now. */
export const LastChecked = () => {
  // The age grows with each minute.
  useRecoilValue(nowState);
  const { fetchedAt, isChecking, isOffline } = useFreshness();
  const checkNow = useAction(checkHomeSearches);
  if (isOffline || !fetchedAt) return null;
  return (
    <Touchable
      accessibilityHint={t('home.check.now')}
      style={styles.checked}
      onPress={() => checkNow()}>
      <Text variant="small" tone="muted" style={styles.words}>
        {isChecking ? t('home.check.checking') : t('home.check.checked', { age: age(fetchedAt) })}
      </Text>
    </Touchable>
  );
};

/** The offline tag with the rows' age, while they can't be checked. A tap tries again. */
export const NotChecked = () => {
  const { fetchedAt, isOffline } = useFreshness();
  const checkNow = useAction(checkHomeSearches);
  if (!isOffline) return null;
  return (
    <Touchable
      accessibilityHint={t('home.check.now')}
      style={styles.target}
      onPress={() => checkNow()}>
      <OfflineTag fetchedAt={fetchedAt} />
    </Touchable>
  );
};
