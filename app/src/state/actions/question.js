// Home's one question: whether a bus that she went to catch did run.

import { dayOf, isAboutToLeave } from '@local-bus-timetable/rules';

import { nowState, questionState } from '@/state/atoms';
import { busInQuestionState } from '@/state/selectors';

/** For a departure whose screen she has opened. */
export const noteOpened = ({ get, set }, departure) => {
  const { route, fromIndex, toIndex, leavesAt } = departure;
  const now = get(nowState);
  if (route.isWaiting || !isAboutToLeave(departure, now)) return;
  set(questionState, {
    bus: { routeId: route.id, revision: route.revision, fromIndex, toIndex, leavesAt },
    // A question that she passed over was still the day's one.
    askedOn: get(busInQuestionState) ? dayOf(now) : get(questionState).askedOn,
  });
};

export const closeQuestion = ({ get, set }) =>
  set(questionState, { askedOn: dayOf(get(nowState)) });
