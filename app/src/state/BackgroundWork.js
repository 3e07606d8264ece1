import { keepAlertsWorking } from './actions/alerts';
import { refreshConfig } from './actions/config';
import { refreshNotices } from './actions/notices';
import { alertsState } from './atoms';
import useAction from './hooks/useAction';
import usePushedNotices from './hooks/usePushedNotices';
import useTimetableUpkeep from './hooks/useTimetableUpkeep';
import { useOnWakeUp } from './hooks/useWakeUps';
import useSender from './outbox/useSender';

const catchUp = (store, moment) => {
  refreshConfig(store);
  refreshNotices(store).catch(() => {});
  if (moment === 'launch' || store.get(alertsState) !== 'on') keepAlertsWorking(store);
};

/** The work that goes on behind the screens. No screen waits for it. */
const BackgroundWork = () => {
  useOnWakeUp(useAction(catchUp));
  useSender();
  usePushedNotices();
  useTimetableUpkeep();
  return null;
};

export default BackgroundWork;
