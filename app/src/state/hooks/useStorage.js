import { useEffect, useState } from 'react';

import openStorage from '@/state/utilities/storage/openStorage';

/** Reads what the phone has stored. `status` is 'opening', 'open' or 'failed'. */
const useStorage = () => {
  const [status, setStatus] = useState('opening');
  useEffect(() => {
    if (status !== 'opening') return;
    openStorage().then(
      () => setStatus('open'),
      () => setStatus('failed')
    );
  }, [status]);
  return { status, retry: () => setStatus('opening') };
};

export default useStorage;
