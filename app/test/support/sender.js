import { routeBodySchema } from '@local-bus-timetable/rules';
import { renderHook } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { RecoilRoot, useRecoilValue } from 'recoil';

import { bus } from '../../../rules/test/support/bus';
import { changeOutbox } from '../../src/state/actions/outbox';
import { isOnlineState, outboxState } from '../../src/state/atoms';
import useAction from '../../src/state/hooks/useAction';
import useOutboxSender from '../../src/state/hooks/useOutboxSender';
import { nextWrite } from '../../src/state/outbox/queue';
import { timetableState } from '../../src/state/selectors';
import { inTurn } from '../../src/state/utilities/storage/disk';
import openStorage from '../../src/state/utilities/storage/openStorage';

const itself = (store) => store;

const useSendingStore = () => {
  useRecoilValue(timetableState);
  useOutboxSender();
  return useAction(itself);
};

export const until = async (isTrue) => {
  while (!(await isTrue())) await sleep(1);
};

/** The app's state and its sender, with no screens, launched from what is on the disk. */
export const launchSender = async () => {
  await openStorage();
  const { result, unmount } = renderHook(useSendingStore, { wrapper: RecoilRoot });
  const store = result.current();
  const outbox = () => store.get(outboxState);
  const whenStored = () => changeOutbox(store, itself);
  const isIdle = () => !store.get(isOnlineState) || !(nextWrite(outbox())?.dueAt <= Date.now());
  return {
    ...store,
    outbox,
    whenStored,
    /** Waits until nothing is due. */
    settle: () => whenStored().then(() => until(isIdle)),
    kill: async () => {
      unmount();
      await whenStored();
      await inTurn(() => {});
    },
  };
};

/** A route as the form hands it over. */
export const routeBody = (operatorName, stops = 'Dumka 07:00 > Deoghar 09:30') =>
  routeBodySchema.parse(JSON.parse(JSON.stringify(bus(stops, { operatorName }).body)));
