import { createSearch, searchKey } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import OtherStops from './components/OtherStops';
import ResultList from './components/ResultList';
import { count, placeLabel } from '../../data/words';
import { screenFor } from '../../links';
import { useAnswer } from '../../state/hooks/useAnswer';
import NoBuses from '../Timetable/NoBuses';
import useLinkedPlace from '../Timetable/useLinkedPlace';
import { useOpenSearch } from '../Timetable/useOpeners';
import IconButton from '../common/IconButton';
import Redirect from '../common/Redirect';
import Screen from '../common/Screen';
import TopBar from '../common/TopBar';

const Answer = ({ search, linkedDay }) => {
  const answer = useAnswer(search);
  const openSearch = useOpenSearch('replace');
  const [from, to] = [answer.from ?? search.from, answer.to ?? search.to];
  const names = [from, to].map(placeLabel);

  return (
    <Screen
      progress={answer.isLoading}
      bar={
        <TopBar
          title={names.join(' → ')}
          subtitle={answer.isWhole && answer.legs.length > 0 && count(answer.legs.length, 'bus')}
          spokenTitle={names.join(' to ')}
          right={
            <IconButton
              icon="swapHorizontal"
              label="Reverse the trip"
              onPress={() => openSearch({ from: to, to: from })}
            />
          }
        />
      }>
      {answer.legs.length > 0 ? (
        <ResultList answer={answer} linkedDay={linkedDay} />
      ) : (
        <NoBuses answer={answer}>
          <OtherStops answer={answer} />
        </NoBuses>
      )}
    </Screen>
  );
};

const Results = ({ route: { params = {} } }) => {
  const from = useLinkedPlace(params.from, params.fromState);
  const to = useLinkedPlace(params.to, params.toState);
  const search = useMemo(() => from && createSearch(from, to), [from, to]);
  return search?.to ? (
    <Answer key={searchKey(search)} search={search} linkedDay={Number(params.day)} />
  ) : (
    <Redirect to={search && screenFor(search)} />
  );
};

export default Results;
