import { useEffect, useRef } from 'react';
import { useRecoilValue } from 'recoil';

import { t } from '@/data/translate';
import { checkKeptLists } from '@/state/actions/checks';
import { showToast } from '@/state/actions/toast';
import { isOnlineState, nowState } from '@/state/atoms';
import { isStorageFullState, keptQueriesState } from '@/state/selectors';
import { storeAgain } from '@/state/utilities/storage/ownData';

import useAction from './useAction';
import { useOnWakeUp } from './useWakeUps';

const keepUp = (store) => {
  checkKeptLists(store);
  if (store.get(isStorageFullState)) storeAgain();
};

/** Keeps the recent searches checked, and everything stored. The rider hears once of a full disk. */
const useTimetableUpkeep = () => {
  const kept = useRecoilValue(keptQueriesState);
  const now = useRecoilValue(nowState);
  const isOnline = useRecoilValue(isOnlineState);
  const lookOver = useAction(keepUp);
  useEffect(lookOver, [lookOver, kept, now, isOnline]);
  useOnWakeUp((moment) => moment === 'return' && lookOver());

  const isFull = useRecoilValue(isStorageFullState);
  const tell = useAction(showToast);
  const wasTold = useRef(false);
  useEffect(() => {
    if (isFull && !wasTold.current) tell(t('saved.storageFull'));
    wasTold.current ||= isFull;
  }, [isFull, tell]);
};

export default useTimetableUpkeep;
