import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import fetchBlocks from '@/state/utilities/request/fetchBlocks';
import fetchQueue from '@/state/utilities/request/fetchQueue';

import useRefresh from './useRefresh';
import { useOnWakeUp } from './useWakeUps';

/** These lists hold riders' notes, so they are never saved, and are fetched on each return to them. */
const useModeratorList = (request) => {
  const navigation = useNavigation();
  const list = useRefresh(async () => (await request()).reply);
  const refresh = useEffectEvent(list.refresh);
  useEffect(() => navigation.addListener('focus', () => refresh()), [navigation]);
  useOnWakeUp((moment) => moment === 'return' && list.refresh());
  return list;
};

export const useQueue = () => useModeratorList(fetchQueue);

export const useBlocks = () => useModeratorList(fetchBlocks);
