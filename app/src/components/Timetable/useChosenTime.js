import { chosenTime, timeField } from '@local-bus-timetable/rules';
import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import { nowState } from '@/state/atoms';

/** The rules' `chosenTime` for the screen's link, with the `params` that show another list from then. */
const useChosenTime = () => {
  const { day, after: linked } = useRoute().params ?? {};
  const now = useRecoilValue(nowState);

  return useMemo(() => {
    const after = timeField.safeParse(linked).data;
    const time = chosenTime(now, { day: Number(day), after });
    return { ...time, params: time.isNow ? {} : { day, after } };
  }, [now, day, linked]);
};

export default useChosenTime;
