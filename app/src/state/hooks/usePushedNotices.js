import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import { receiveNotice } from '@/state/actions/notices';
import { alertsState } from '@/state/atoms';
import { canPush, listen } from '@/state/utilities/push/push';

import useAction from './useAction';

/** While alerts are on, keeps each pushed notice, and opens Notices when one is tapped. */
const usePushedNotices = () => {
  const navigation = useNavigation();
  const isOn = useRecoilValue(alertsState) === 'on' && canPush();
  const onArrive = useAction(receiveNotice);
  useEffect(() => {
    if (!isOn) return undefined;
    const onTap = (notice) => {
      onArrive(notice);
      navigation.navigate('Notices');
    };
    return listen({ onArrive, onTap });
  }, [isOn, onArrive, navigation]);
};

export default usePushedNotices;
