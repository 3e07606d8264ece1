import { typedPlace } from '@local-bus-timetable/rules';
import { act, renderHook } from '@testing-library/react-native';
import { RecoilRoot, useRecoilValue } from 'recoil';

import { recentSearchesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import { isStorageFullState, timetableState } from '@/state/selectors';
import readBuses from '@/state/timetable/readBuses';
import openStorage from '@/state/utilities/storage/openStorage';

import { diskIsIdle } from './disk';

const itself = (store) => store;

const useStore = () => {
  useRecoilValue(timetableState);
  useRecoilValue(isStorageFullState);
  useRecoilValue(recentSearchesState);
  return useAction(itself);
};

/** The app's state with no screens, launched from what is on the disk. */
export const launchStore = async () => {
  await openStorage();
  const { result, unmount } = renderHook(useStore, { wrapper: RecoilRoot });
  const store = result.current();
  const settle = () => act(diskIsIdle);
  return {
    ...store,
    /** Runs an action, and waits until the disk has caught up with it. */
    run: async (action, ...args) => {
      await act(async () => action(store, ...args));
      await settle();
    },
    answer: (search) => readBuses(store.get(timetableState), search),
    restart: () => {
      unmount();
      return launchStore();
    },
    quit: unmount,
  };
};

export const typed = (from, to) => ({ from: typedPlace(from), to: to ? typedPlace(to) : null });

export const routeIds = ({ legs }) => legs.map(({ route }) => route.id).sort();
