import { StyleSheet } from 'react-native';
import { useRecoilState } from 'recoil';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';
import { dismissedVersionState } from '@/state/atoms';

import UpdateButton from './UpdateButton';
import useVersions from './useVersions';

const styles = StyleSheet.create({ words: { paddingHorizontal: 14, paddingTop: 12 } });

/** Offers the latest version. Once dismissed, it stays away until there is another. */
const UpdateBanner = ({ isDismissible }) => {
  const { latest, isAvailable } = useVersions();
  const [dismissed, dismiss] = useRecoilState(dismissedVersionState);
  if (!isAvailable || (isDismissible && dismissed === latest)) return null;
  return (
    <Card>
      <Text style={styles.words}>{t('update.available', { latest })}</Text>
      <ButtonRow>
        {isDismissible && <Button onPress={() => dismiss(latest)}>{t('update.notNow')}</Button>}
        <UpdateButton />
      </ButtonRow>
    </Card>
  );
};

export default UpdateBanner;
