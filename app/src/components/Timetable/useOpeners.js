import { dayOf } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { screenFor } from '@/links';
import { rememberSearch } from '@/state/actions/recents';
import useAction from '@/state/hooks/useAction';

/** `how` is 'push', or 'replace' to leave no step for Back. */
export const useOpenSearch = (how = 'push') => {
  const navigation = useNavigation();
  const remember = useAction(rememberSearch);
  return useCallback(
    (search, inPlaceOf) => {
      // A link holds only a stop's id; the screen finds its name among the recent searches.
      remember(search, inPlaceOf);
      navigation[how](...screenFor(search));
    },
    [navigation, how, remember]
  );
};

/** Opens Route Detail with the departure's stops marked, and its day if one was chosen. */
export const useOpenDeparture = (isDayChosen) => {
  const navigation = useNavigation();
  return useCallback(
    ({ route, fromIndex, toIndex, sortsAt }) =>
      navigation.navigate('RouteDetail', {
        id: route.id,
        board: route.stops[fromIndex].placeId,
        alight: route.stops[toIndex].placeId,

        ...(isDayChosen && { day: dayOf(sortsAt) }),
      }),
    [navigation, isDayChosen]
  );
};
