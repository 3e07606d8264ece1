import { createSearch, searchKey } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import useLinkedPlace from '@/components/Timetable/useLinkedPlace';
import Redirect from '@/components/common/Redirect';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';
import { useAnswer } from '@/state/hooks/useAnswer';

import Board from './components/Board';
import NoDepartures from './components/NoDepartures';

const Answer = ({ search }) => {
  const answer = useAnswer(search);
  const title = t('board.title', { city: placeLabel(answer.from ?? search.from) });
  if (answer.legs.length > 0) return <Board answer={answer} />;
  return (
    <Screen bar={<TopBar title={title} />} progress={answer.isLoading}>
      <NoDepartures answer={answer} />
    </Screen>
  );
};

const CityDepartures = ({ route: { params } }) => {
  const from = useLinkedPlace(params.name, params.state, params.kind);
  const search = useMemo(() => from && createSearch(from), [from]);
  return search ? <Answer key={searchKey(search)} search={search} /> : <Redirect />;
};

export default CityDepartures;
