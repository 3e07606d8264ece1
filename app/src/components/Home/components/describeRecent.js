import { dayOf, destinationOf, findNextBus, isVerified } from '@local-bus-timetable/rules';

import { clockTime, dayAndTime } from '../../../data/timeWords';
import { placeLabel } from '../../../data/words';
import { timeLeft } from '../../Timetable/describeDeparture';

export const recentTitle = ({ from, to }, joiner = '→') =>
  to ? `${placeLabel(from)} ${joiner} ${placeLabel(to)}` : `All buses from ${placeLabel(from)}`;

const whyNoBus = ({ choicesFor, isWhole }, search) => {
  if (choicesFor) return `Tap to choose which ${search[choicesFor].name}`;
  return isWhole ? 'No buses found yet' : 'Not saved: needs a connection';
};

const describeNextBus = ({ next, after }, answer, search, now) => {
  const lastStop = answer.placesById.get(next.route.stops.at(-1).placeId);
  const isSameDay = dayOf(after.leavesAt) === dayOf(next.leavesAt);
  const afterTime = isSameDay
    ? clockTime(after.leavesAt)
    : dayAndTime(after.leavesAt, now, { midSentence: true });
  return {
    time: dayAndTime(next.leavesAt, now),
    left: timeLeft(next, now),
    spokenLeft: timeLeft(next, now, { spoken: true }),
    remarks: [
      !search.to && `to ${destinationOf(lastStop, answer.from).name}`,
      !isVerified(next) && 'Unverified',
      search.to && `then ${afterTime}${isVerified(after) ? '' : ' (unverified)'}`,
      !answer.isWhole && 'there may be more',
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
