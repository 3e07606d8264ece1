import { answerFor, createSearch, searchKey } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import NoBuses from '@/components/Timetable/NoBuses';
import SavedNote from '@/components/Timetable/SavedNote';
import useChosenTime from '@/components/Timetable/useChosenTime';
import useLinkedPlace from '@/components/Timetable/useLinkedPlace';
import Redirect from '@/components/common/Redirect';
import Screen from '@/components/common/Screen';
import { screenFor } from '@/links';
import { useBuses } from '@/state/hooks/useBuses';

import Journeys from './components/Journeys';
import OtherStops from './components/OtherStops';
import ResultChips from './components/ResultChips';
import ResultList from './components/ResultList';
import ResultsBar from './components/ResultsBar';

const Trip = ({ search }) => {
  const buses = useBuses(search);
  const time = useChosenTime();
  const answer = useMemo(() => answerFor(buses.legs, time), [buses.legs, time]);
  const shared = { buses, answer, time };

  return (
    <Screen progress={buses.isLoading} bar={<ResultsBar {...shared} />}>
      {answer.next ? (
        <>
          <ResultChips time={time} />
          <SavedNote buses={buses} />
          <ResultList {...shared} />
        </>
      ) : (
        <NoBuses buses={buses}>
          <OtherStops buses={buses} />
          <Journeys {...shared} />
        </NoBuses>
      )}
    </Screen>
  );
};

const Results = ({ route: { params = {} } }) => {
  const from = useLinkedPlace(params.from, params.fromState, params.fromKind);
  const to = useLinkedPlace(params.to, params.toState, params.toKind);
  const search = useMemo(() => from && createSearch(from, to), [from, to]);
  return search?.to ? (
    <Trip key={searchKey(search)} search={search} />
  ) : (
    <Redirect to={search && screenFor(search)} />
  );
};

export default Results;
