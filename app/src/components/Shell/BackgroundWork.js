import { keepAlertsWorking } from '../../state/actions/alerts';
import { refreshConfig } from '../../state/actions/config';
import { refreshNotices } from '../../state/actions/notices';
import { alertsState } from '../../state/atoms';
import useAction from '../../state/hooks/useAction';
import useOutboxSender from '../../state/hooks/useOutboxSender';
import usePushedNotices from '../../state/hooks/usePushedNotices';
import useTimetableUpkeep from '../../state/hooks/useTimetableUpkeep';
import { useOnWakeUp } from '../../state/hooks/useWakeUps';

const catchUp = (store, moment) => {
  refreshConfig(store);
  refreshNotices(store).catch(() => {});
  if (moment === 'launch' || store.get(alertsState) !== 'on') keepAlertsWorking(store);
};

/** The work that goes on behind the screens. No screen waits for it. */
const BackgroundWork = () => {
  useOnWakeUp(useAction(catchUp));
  useOutboxSender();
  usePushedNotices();
  useTimetableUpkeep();
  return null;
};

export default BackgroundWork;
