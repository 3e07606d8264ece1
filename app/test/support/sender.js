import { routeBodySchema } from '@local-bus-timetable/rules';
import { renderHook } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { RecoilRoot, useRecoilValue } from 'recoil';

import { changeOutbox } from '@/state/actions/outbox';
import { isOnlineState, outboxState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import { nextWrite } from '@/state/outbox/queue';
import useSender from '@/state/outbox/useSender';
import { timetableState } from '@/state/selectors';
import { inTurn } from '@/state/utilities/storage/disk';
import openStorage from '@/state/utilities/storage/openStorage';

import { bus } from '../../../rules/test/support/bus';

const itself = (store) => store;

const useSendingStore = () => {
  useRecoilValue(timetableState);
  useSender();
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
