import { createSearch, searchKey } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import Board from './components/Board';
import { placeLabel } from '../../data/words';
import { useAnswer } from '../../state/hooks/useAnswer';
import NoBuses from '../Timetable/NoBuses';
import useLinkedPlace from '../Timetable/useLinkedPlace';
import Redirect from '../common/Redirect';
import Screen from '../common/Screen';
import TopBar from '../common/TopBar';

const Answer = ({ search }) => {
  const answer = useAnswer(search);
  const title = `Buses from ${placeLabel(answer.from ?? search.from)}`;
  if (answer.legs.length > 0) return <Board answer={answer} title={title} />;
  return (
    <Screen bar={<TopBar title={title} />} progress={answer.isLoading}>
      <NoBuses answer={answer} />
    </Screen>
  );
};

const CityDepartures = ({ route: { params } }) => {
  const from = useLinkedPlace(params.name, params.state, params.kind);
  const search = useMemo(() => from && createSearch(from), [from]);
  return search ? <Answer key={searchKey(search)} search={search} /> : <Redirect />;
};

export default CityDepartures;
