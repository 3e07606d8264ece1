import { dayDue, hasGone, isTimed, isVerified } from '@local-bus-timetable/rules';

import { laterStandLabel, timeLeft, whenLabel } from '@/data/departureWords';
import { dayName } from '@/data/timeWords';
import { statusLabel } from '@/data/words';

/** A departure where there is no room for its row: the time, and what must be known beside it. */
const describeTime = (departure, { allLegs, placesById, time, namesStand, marksUnverified }) => {
  const day = dayDue(departure, time.start);
  const when = whenLabel(departure, placesById);
  const otherDay = day > time.day && dayName(day, time.today);
  const laterStand = namesStand && laterStandLabel(departure, allLegs, placesById);
  const status = statusLabel(departure.route);
  const isMarked = !isVerified(departure) && (marksUnverified || departure.route.isWaiting);
  const left = time.isNow && !otherDay && timeLeft(departure, time.now, { spoken: true });
  return {
    when,
    isTimed: isTimed(departure),
    otherDay,
    laterStand,
    warning: isMarked && status,
    tone: hasGone(departure, time.now) ? 'muted' : 'plain',
    spokenDetails: [otherDay, left, laterStand, status],
  };
};

export default describeTime;
