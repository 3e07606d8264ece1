import { t } from '@/data/translate';
import useStorage from '@/state/hooks/useStorage';

import ErrorScreen from './ErrorScreen';

/** Shows the app only once what the phone has stored has been read. */
const StorageGate = ({ children }) => {
  const { status, retry } = useStorage();

  if (status === 'open') return children;
  return (
    status === 'failed' && (
      <ErrorScreen
        title={t('shell.storageFailed')}
        text={t('shell.freeSpace')}
        actionLabel={t('common.tryAgain')}
        onAction={retry}
      />
    )
  );
};

export default StorageGate;
