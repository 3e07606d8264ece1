import { dayOf } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import { nowState } from '../../state/atoms';

/** The day on show, from this week. "Today" follows the clock, and so does a day once it comes. */
const useChosenDay = (linkedDay) => {
  const now = useRecoilValue(nowState);
  const today = dayOf(now);
  const [chosen, chooseDay] = useState(Math.round(linkedDay));
  const day = chosen > today && chosen < today + 7 ? chosen : today;
  const week = Array.from({ length: 7 }, (_, ahead) => today + ahead);
  return { now, today, day, week, chooseDay };
};

export default useChosenDay;
