import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';
import { installIdState } from '@/state/atoms';

/** It works as a password, so it is on screen only on request. */
const InstallId = () => {
  const installId = useRecoilValue(installIdState);
  const [isShown, setIsShown] = useState(false);
  return (
    <Card padded>
      <Text variant="small">{t('about.idWarning')}</Text>
      {isShown && (
        <Text selectable variant="title" testID="install-id">
          {installId}
        </Text>
      )}
      <Button onPress={() => setIsShown(!isShown)}>
        {isShown ? t('about.hideId') : t('about.showId')}
      </Button>
    </Card>
  );
};

export default InstallId;
