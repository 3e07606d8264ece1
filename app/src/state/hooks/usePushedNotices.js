import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import useAction from './useAction';
import { receiveNotice } from '../actions/notices';
import { alertsState } from '../atoms';
import { canPush, listen } from '../utilities/push/push';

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
