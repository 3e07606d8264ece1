import {
  dayOf,
  destinationOf,
  findNextBus,
  isUpcoming,
  isVerified,
} from '@local-bus-timetable/rules';

import { clockTime, dayAndTime } from '../../../data/timeWords';
import { placeLabel, statusLabel } from '../../../data/words';
import { timeLeft } from '../../Timetable/describeDeparture';

const whyNoBus = ({ choicesFor, isWhole }, search) => {
  if (choicesFor) return `Tap to choose which ${search[choicesFor].name}`;
  return isWhole ? 'No buses found yet' : 'Not saved: needs a connection';
};

const describeNextBus = ({ next, following: [after], nextVerified }, answer, search, now) => {
  const timeOf = ({ leavesAt }) =>
    dayOf(leavesAt) === dayOf(next.leavesAt)
      ? clockTime(leavesAt)
      : dayAndTime(leavesAt, now, { midSentence: true });
  // The bus after is only labelled where it differs from the next.
  const afterStatus =
    !after || isVerified(after) === isVerified(next)
      ? ''
      : ` (${statusLabel(after.route).toLowerCase()})`;
  const laterBuses = [
    after && `then ${timeOf(after)}${afterStatus}`,
    nextVerified && nextVerified !== after && `next verified ${timeOf(nextVerified)}`,
  ];
  // Of part of an answer, a bus that is many hours away is unlikely to be the next.
  const isWorthCounting = answer.isWhole || isUpcoming(next, now);
  return {
    time: dayAndTime(next.leavesAt, now),
    left: isWorthCounting && timeLeft(next, now),
    spokenLeft: isWorthCounting && timeLeft(next, now, { spoken: true }),
    remarks: [
      !answer.isWhole && 'Only partly saved',
      !search.to &&
        `to ${placeLabel(destinationOf(answer.placesById.get(next.route.stops.at(-1).placeId), answer.from))}`,
      !isVerified(next) && statusLabel(next.route),
      ...(search.to ? laterBuses : []),
    ],
  };
};

/** What a recent search's row says: { time, left, spokenLeft, remarks }, or only remarks. */
export const describeRecent = (answer, search, now) => {
  const nextBus = findNextBus(answer.legs, now);
  return nextBus
    ? describeNextBus(nextBus, answer, search, now)
    : { remarks: [whyNoBus(answer, search)] };
};
