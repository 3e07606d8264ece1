import {
  dayDue,
  dayOf,
  firstAndLastOn,
  isTimed,
  isVerified,
  signboardOf,
  stopsOf,
} from '@local-bus-timetable/rules';

import {
  dayAndWhen,
  justDueLabel,
  laterStandLabel,
  sharePartOfDay,
  timeLeft,
} from '@/data/departureWords';
import { journeyArrivalLabel } from '@/data/journeyWords';
import { bareTime, clockTime, dayAndTime, dayName } from '@/data/timeWords';
import { t } from '@/data/translate';
import { twinBuses, twinTitle } from '@/data/twinWords';
import { cityName, dotted, placeLabel, statusLabel } from '@/data/words';

const whyNoBus = ({ search, choicesFor, isWhole, isOffline, hasEveryBus }) => {
  if (choicesFor) return t('home.row.choose', { name: search[choicesFor].name });
  if (isWhole) return hasEveryBus && t('home.row.none');
  return isOffline ? t('home.row.notSaved') : t('results.empty.looking');
};

/** "then 9:00, 9:50 · last 6:10 PM". No time is said twice. */
const describeLater = ({ next, following }, { legs, search, hasEveryBus }, now, { spoken }) => {
  const last = hasEveryBus ? firstAndLastOn(legs, dayDue(next, now), now).last : null;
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

const describeBoard = (next, { goingTo, stand, legs, placesById, isWhole }) => [
  stand && t('departure.from', { stand: stand.name }),
  goingTo && t('home.row.goingTo', { place: placeLabel(goingTo) }),
  next &&
    !goingTo &&
    t('home.row.to', { place: placeLabel(signboardOf(next, placesById).destination) }),
  next && isWhole && t('bus.count', { count: legs.length }),
];

const describeTime = (departure, now, options) => {
  const dueOn = dayDue(departure, now);
  return {
    leavesAt: departure.leavesAt,
    time: isTimed(departure) && clockTime(departure.leavesAt),
    day: isTimed(departure) && dueOn > dayOf(now) && dayName(dueOn, dayOf(now)),
    left: timeLeft(departure, now, options),
  };
};

const unverifiedOf = (...departures) => departures.find((each) => !isVerified(each))?.route;

const townOfChange = ({ first }, placesById) => cityName(stopsOf(first, placesById).alightAt);

/** Stands in for the next bus where no direct one is listed. */
const describeJourney = ({ upcoming, later, placesById }, now, options) => {
  const journey = upcoming[0] ?? later[0];
  const { first, second } = journey;
  return {
    ...describeTime(first, now, options),
    unverified: unverifiedOf(first, second),
    facts: dotted(
      t('journeys.withChangeAt', { town: townOfChange(journey, placesById) }),
      !isTimed(first) && dayAndWhen(first, placesById, now),
      journeyArrivalLabel(journey)
    ),
  };
};

/** Goes under the next direct bus, once that is on another day. */
const describeSoonerJourney = ({ upcoming: [journey], placesById }, now) => {
  if (!journey) return undefined;
  const unverified = unverifiedOf(journey.first, journey.second);
  return dotted(
    t('journeys.sooner', {
      when: dayAndWhen(journey.first, placesById, now),
      town: townOfChange(journey, placesById),
    }),
    unverified && statusLabel(unverified)
  );
};

/**
 * What a row on Home says: its `facts` and `remarks` and, where it has a bus, { leavesAt, time, day,
 * left } and the route that is `unverified`. A list that is not whole gets no countdown, since a
 * sooner bus may be missing from it.
 */
const describeRow = (answer, nextBus, now, options = {}) => {
  const { search, placesById, isWhole, isStored, otherSpellings, twinTowns, journeys } = answer;
  const twins = [...twinTowns.map((twin) => ({ ...twin, placesById, isWhole })), ...otherSpellings]
    .slice(0, 1)
    .map((twin) => dotted(twinTitle(twin, options.spoken), twinBuses(twin, now)));
  const board = search.to ? [] : describeBoard(nextBus?.next, answer);
  if (!nextBus && journeys) return { ...describeJourney(journeys, now, options), remarks: twins };
  if (!nextBus) return { facts: dotted(...board, whyNoBus(answer)), remarks: twins };

  const { next, justDue, maybeSooner } = nextBus;
  const destination = !search.to && justDue && signboardOf(justDue, placesById).destination;
  return {
    ...describeTime(next, now, options),
    ...(!isWhole && { left: false }),
    unverified: unverifiedOf(next),
    facts: dotted(
      !isTimed(next) && dayAndWhen(next, placesById, now),
      laterStandLabel(next, answer.legs, placesById),
      ...board,
      ...(search.to ? describeLater(nextBus, answer, now, options) : [])
    ),
    remarks: [
      justDue && justDueLabel(justDue, now, { destination, ...options }),
      journeys && describeSoonerJourney(journeys, now),
      maybeSooner && t('results.maybeSooner', { when: dayAndWhen(maybeSooner, placesById, now) }),
      ...twins,
      !isWhole && t('home.row.partial'),
      isWhole && !isStored && t('home.row.notSaved'),
    ].filter(Boolean),
  };
};

export default describeRow;
