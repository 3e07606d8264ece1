import { useState } from 'react';

import Button from '@/components/common/Button';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import { t } from '@/data/translate';

/** A button for a decision that is hard to take back. `name` picks its words. */
const AskingButton = ({ name, route, disabled, onConfirm }) => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button disabled={disabled} onPress={() => setIsAsking(true)}>
        {t(`moderation.ask.${name}.button`)}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={t(`moderation.ask.${name}.title`)}
          text={t(`moderation.ask.${name}.text`, { route })}
          confirmLabel={t(`moderation.ask.${name}.confirm`)}
          onConfirm={onConfirm}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default AskingButton;
