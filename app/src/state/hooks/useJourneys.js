import { findConnections, journeyEnds, journeysFrom } from '@local-bus-timetable/rules';
import { useDeferredValue, useMemo } from 'react';

import { journeysSearch } from '@/state/timetable/journeys';

import { useSavedAnswer } from './useAnswer';

/**
 * The journeys with one change for a search's answer, from the minute `start` on: the rules'
 * { upcoming, later }, with the fields of their own answer. Undefined unless there are any.
 * With `mayBePartial`, an offline phone that lacks their list makes do with its other buses.
 */
const useJourneys = (direct, start, { mayBePartial } = {}) => {
  const isUsable = (answer) => answer?.isWhole || (mayBePartial && answer?.isOffline);
  const { from, to } = isUsable(direct) ? direct : {};
  const search = useMemo(() => journeysSearch({ from, to }), [from, to]);
  // What is known of direct buses is drawn first.
  const isReady = useDeferredValue(Boolean(search), false);
  const answer = useSavedAnswer(isReady ? search : undefined);

  const { legs, placesById } = isUsable(answer) ? answer : {};
  const connections = useMemo(() => {
    if (!legs) return [];
    const routes = legs.map(({ route }) => route);
    return findConnections(routes, journeyEnds(from, to, [...placesById.values()]));
  }, [legs, placesById, from, to]);
  const journeys = useMemo(() => journeysFrom(connections, start), [connections, start]);
  return connections.length > 0 ? { ...answer, ...journeys } : undefined;
};

export default useJourneys;
