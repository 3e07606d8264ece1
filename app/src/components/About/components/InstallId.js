import { useState } from 'react';

import { t } from '../../../data/translate';
import { currentInstallId } from '../../../state/utilities/storage/install';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Text from '../../common/Text';

/** It works as a password, so it is on screen only on request. */
const InstallId = () => {
  const [isShown, setIsShown] = useState(false);
  return (
    <Card padded>
      <Text variant="small">{t('about.idWarning')}</Text>
      {isShown && (
        <Text selectable variant="title" testID="install-id">
          {currentInstallId()}
        </Text>
      )}
      <Button onPress={() => setIsShown(!isShown)}>
        {isShown ? t('about.hideId') : t('about.showId')}
      </Button>
    </Card>
  );
};

export default InstallId;
