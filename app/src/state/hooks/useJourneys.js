import { findConnections, journeyEnds, journeysFrom } from '@local-bus-timetable/rules';
import { useDeferredValue, useMemo } from 'react';

import { useSavedAnswer } from './useAnswer';
import { journeysSearch } from '../timetable/journeys';

/**
 * The journeys with one change for the answer to a search, from the minute `start` on: the rules'
 * { upcoming, later }, with the fields of their own answer. Undefined unless there are any to show.
 */
const useJourneys = (direct, start) => {
  const { from, to } = direct;
  const isKnown = direct.isWhole || direct.isOffline;
  const wanted = useMemo(
    () => (isKnown ? journeysSearch({ from, to }) : undefined),
    [isKnown, from, to]
  );
  // What is known of direct buses is drawn first.
  const search = useDeferredValue(wanted, null);
  const answer = useSavedAnswer((wanted && search) ?? undefined);

  const { legs, placesById } = answer?.isWhole || answer?.isOffline ? answer : {};
  const connections = useMemo(() => {
    if (!legs || !wanted) return [];
    const ends = journeyEnds(wanted.from, wanted.to, [...placesById.values()]);
    return findConnections(
      legs.map(({ route }) => route),
      ends
    );
  }, [legs, placesById, wanted]);
  const journeys = useMemo(() => journeysFrom(connections, start), [connections, start]);
  return connections.length > 0 ? { ...answer, ...journeys } : undefined;
};

export default useJourneys;
