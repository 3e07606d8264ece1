import { asTarget, createSearch } from '@local-bus-timetable/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import { rememberGoingTo } from '@/state/actions/recents';
import { recentSearchesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

/** Notes her "Going to" on the board's recent search, which is only made once the board is drawn. */
const useRememberTown = ({ city, town }) => {
  const remember = useAction(rememberGoingTo);
  const searches = useRecoilValue(recentSearchesState);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) remember(createSearch(city), town ? asTarget(town.target) : undefined);
  }, [remember, searches, isFocused, city, town]);
};

export default useRememberTown;
