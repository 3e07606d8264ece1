import { dayOf, MINUTES_PER_DAY, parseTime, timeField, toTime } from '@local-bus-timetable/rules';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import { nowState } from '@/state/atoms';

/**
 * The day and the hour on show, which the screen's link holds. `after` is a minute of that day, and
 * `start` the minute from which buses are wanted. "Today" follows the clock, as does a day once it comes.
 */
const useChosenTime = () => {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const now = useRecoilValue(nowState);
  return useMemo(() => {
    const today = dayOf(now);
    const week = Array.from({ length: 7 }, (_, ahead) => today + ahead);
    const day = week.find((each) => each === Number(params.day)) ?? today;
    const linkedTime = timeField.safeParse(params.after).data;
    const after = linkedTime && parseTime(linkedTime);
    const isNow = day === today && after === undefined;
    return {
      now,
      today,
      week,
      day,
      after,
      isNow,
      start: isNow ? now : day * MINUTES_PER_DAY + (after ?? 0),
      /** What another list's link needs to show the same day and hour. */
      params: { ...(day > today && { day }), ...(linkedTime && { after: linkedTime }) },
      chooseDay: (chosen) => navigation.setParams({ day: chosen > today ? chosen : undefined }),
      chooseAfter: (minute) =>
        navigation.setParams({ after: minute === undefined ? undefined : toTime(minute) }),
    };
  }, [navigation, now, params.day, params.after]);
};

export default useChosenTime;
