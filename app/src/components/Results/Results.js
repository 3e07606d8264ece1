import { createSearch, searchKey } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import NoBuses from '@/components/Timetable/NoBuses';
import useChosenTime from '@/components/Timetable/useChosenTime';
import useLinkedPlace from '@/components/Timetable/useLinkedPlace';
import Redirect from '@/components/common/Redirect';
import Screen from '@/components/common/Screen';
import { screenFor } from '@/links';
import { useAnswer } from '@/state/hooks/useAnswer';

import Journeys from './components/Journeys';
import OtherStops from './components/OtherStops';
import ResultChips from './components/ResultChips';
import ResultList from './components/ResultList';
import ResultsBar from './components/ResultsBar';

const Answer = ({ search }) => {
  const answer = useAnswer(search);
  const time = useChosenTime();
  return (
    <Screen progress={answer.isLoading} bar={<ResultsBar answer={answer} time={time} />}>
      {answer.legs.length > 0 ? (
        <>
          <ResultChips time={time} />
          <ResultList answer={answer} time={time} />
        </>
      ) : (
        <NoBuses answer={answer}>
          <OtherStops answer={answer} />
          <Journeys answer={answer} time={time} />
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
    <Answer key={searchKey(search)} search={search} />
  ) : (
    <Redirect to={search && screenFor(search)} />
  );
};

export default Results;
