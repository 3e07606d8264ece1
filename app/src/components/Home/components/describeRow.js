import {
  dayDue,
  dayOf,
  firstAndLastOn,
  isTimed,
  isVerified,
  signboardOf,
} from '@local-bus-timetable/rules';

import { dayAndWhen, justDueLabel, sharePartOfDay, timeLeft } from '../../../data/departureWords';
import { bareTime, clockTime, dayAndTime, dayName } from '../../../data/timeWords';
import { t } from '../../../data/translate';
import { twinBuses, twinTitle } from '../../../data/twinWords';
import { dotted, placeLabel } from '../../../data/words';

const whyNoBus = ({ search, choicesFor, isWhole, isOffline, hasEveryBus }) => {
  if (choicesFor) return t('home.row.choose', { name: search[choicesFor].name });
  if (isWhole) return hasEveryBus && t('home.row.none');
  return isOffline ? t('home.row.notSaved') : t('results.empty.looking');
};

/** "then 9:00, 9:50 · last 6:10 PM". No time is said twice. */
const describeLater = ({ next, following }, { legs, search, hasEveryBus }, now, { spoken }) => {
  const last = hasEveryBus ? firstAndLastOn(legs, dayDue(next, now)).last : null;
  const namesLast = search.isPinned && last > next.sortsAt;
  const later = following.filter((each) => isTimed(each) && (!namesLast || each.leavesAt < last));
  const times = later.map(({ leavesAt }, index) => {
    const before = (later[index - 1] ?? next).sortsAt;
    if (dayOf(leavesAt) !== dayOf(before)) return dayAndTime(leavesAt, now, { midSentence: true });
    return !spoken && sharePartOfDay(before, leavesAt) ? bareTime(leavesAt) : clockTime(leavesAt);
  });
  return [
    next.leavesAt === last && t('results.last'),
    times.length > 0 && t('home.row.then', { times: times.join(', ') }),
    namesLast && t('home.row.last', { time: clockTime(last) }),
  ];
};

const describeBoard = (next, { search: { goingTo }, stand, legs, placesById, isWhole }) => [
  stand && t('departure.from', { stand: stand.name }),
  goingTo && t('home.row.goingTo', { place: placeLabel(goingTo) }),
  next &&
    !goingTo &&
    t('home.row.to', { place: placeLabel(signboardOf(next, placesById).destination) }),
  next && isWhole && t('bus.count', { count: legs.length }),
];

/**
 * What a row on Home says: { time, day, left, isUnverified }, where it has a bus, and its `facts` and
 * `remarks`. A list that is not whole gets no countdown, since a sooner bus may be missing from it.
 */
const describeRow = (answer, nextBus, now, options = {}) => {
  const { search, placesById, isWhole, isStored, otherSpellings } = answer;
  const twins = otherSpellings.map((twin) =>
    dotted(twinTitle(twin, options.spoken), twinBuses(twin, now))
  );
  const board = search.to ? [] : describeBoard(nextBus?.next, answer);
  if (!nextBus) return { facts: dotted(...board, whyNoBus(answer)), remarks: twins };

  const { next, justDue, maybeSooner } = nextBus;
  const dueOn = dayDue(next, now);
  const destination = !search.to && justDue && signboardOf(justDue, placesById).destination;
  return {
    time: isTimed(next) && clockTime(next.leavesAt),
    day: isTimed(next) && dueOn > dayOf(now) && dayName(dueOn, dayOf(now)),
    left: isWhole && timeLeft(next, now, options),
    isUnverified: !isVerified(next),
    facts: dotted(
      !isTimed(next) && dayAndWhen(next, placesById, now),
      ...board,
      ...(search.to ? describeLater(nextBus, answer, now, options) : [])
    ),
    remarks: [
      justDue && justDueLabel(justDue, now, { destination, ...options }),
      maybeSooner && t('home.row.maybeSooner'),
      ...twins,
      !isWhole && t('home.row.partial'),
      isWhole && !isStored && t('home.row.notSaved'),
    ].filter(Boolean),
  };
};

export default describeRow;
