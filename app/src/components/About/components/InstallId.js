import { useState } from 'react';

import { currentInstallId } from '../../../state/utilities/storage/install';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Text from '../../common/Text';

/** It works as a password, so it is on screen only on request. */
const InstallId = () => {
  const [isShown, setIsShown] = useState(false);
  return (
    <Card padded>
      <Text variant="small">
        Anyone who has it can act as you. Give it only to whoever runs this service, if you are to
        be a moderator.
      </Text>
      {isShown && (
        <Text selectable variant="title" testID="install-id">
          {currentInstallId()}
        </Text>
      )}
      <Button onPress={() => setIsShown(!isShown)}>
        {isShown ? 'Hide my install ID' : 'Show my install ID'}
      </Button>
    </Card>
  );
};

export default InstallId;
