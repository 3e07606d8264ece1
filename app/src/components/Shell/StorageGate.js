import { useEffect, useState } from 'react';

import ErrorScreen from './ErrorScreen';
import { t } from '../../data/translate';
import openStorage from '../../state/utilities/storage/openStorage';

/** Shows the app only once what the phone has stored has been read. */
const StorageGate = ({ children }) => {
  const [status, setStatus] = useState('opening');
  useEffect(() => {
    if (status !== 'opening') return;
    openStorage().then(
      () => setStatus('open'),
      () => setStatus('failed')
    );
  }, [status]);

  if (status === 'open') return children;
  return (
    status === 'failed' && (
      <ErrorScreen
        title={t('shell.storageFailed')}
        text={t('shell.freeSpace')}
        actionLabel={t('common.tryAgain')}
        onAction={() => setStatus('opening')}
      />
    )
  );
};

export default StorageGate;
