import { useEffect, useState } from 'react';

import ErrorScreen from './ErrorScreen';
import openStorage from '../../state/utilities/storage/openStorage';

/** Holds the app back for the moment that it takes to read what the phone has stored. */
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
        title="Can't use this phone's storage"
        text="Nothing has been lost. Free some space, then try again."
        actionLabel="Try again"
        onAction={() => setStatus('opening')}
      />
    )
  );
};

export default StorageGate;
