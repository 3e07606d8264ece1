import { dayOf, LATE_MINUTES } from '@local-bus-timetable/rules';
import { useState } from 'react';

/**
 * The minute by which a list is put in order. It stays behind the clock while a bus that was due may
 * still come, so that a tick moves no row and sorts nothing. It catches up when she has been away.
 */
const useSteadyMinute = (now) => {
  const [last, setLast] = useState({ now, steady: now });
  if (last.now === now) return last.steady;

  const staysBehind =
    now === last.now + 1 && now - last.steady <= LATE_MINUTES && dayOf(now) === dayOf(last.steady);
  const steady = staysBehind ? last.steady : now;
  setLast({ now, steady });
  return steady;
};

export default useSteadyMinute;
