import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import { refreshConfig } from '../../state/actions/config';
import { keepRecentsReady } from '../../state/actions/keepReady';
import { keepAlertsWorking } from '../../state/actions/notices';
import { alertsState } from '../../state/atoms';
import useAction from '../../state/hooks/useAction';
import useOutboxSender from '../../state/hooks/useOutboxSender';
import usePushedNotices from '../../state/hooks/usePushedNotices';
import { useOnWakeUp } from '../../state/hooks/useWakeUps';
import { outdatedListsState } from '../../state/selectors';

const catchUp = (store, moment) => {
  if (moment !== 'return') refreshConfig(store);
  if (moment === 'launch' || store.get(alertsState) !== 'on') keepAlertsWorking(store);
  keepRecentsReady(store);
};

/** The work that goes on behind the screens. No screen waits for it. */
const CatchUp = () => {
  useOnWakeUp(useAction(catchUp));
  useOutboxSender();
  usePushedNotices();

  const outdatedLists = useRecoilValue(outdatedListsState);
  const refreshRecents = useAction(keepRecentsReady);
  useEffect(() => {
    if (outdatedLists) refreshRecents();
  }, [outdatedLists, refreshRecents]);
  return null;
};

export default CatchUp;
