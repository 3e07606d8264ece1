import { createSearch, searchKey } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import useLinkedPlace from '@/components/Timetable/useLinkedPlace';
import Redirect from '@/components/common/Redirect';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';
import { useBuses } from '@/state/hooks/useBuses';

import Board from './components/Board';
import NoDepartures from './components/NoDepartures';

const City = ({ search }) => {
  const buses = useBuses(search);
  if (buses.legs.length > 0 || buses.tooLarge) return <Board all={buses} />;

  const title = t('board.title', { city: placeLabel(buses.from ?? search.from) });
  return (
    <Screen bar={<TopBar title={title} />} progress={buses.isLoading}>
      <NoDepartures buses={buses} />
    </Screen>
  );
};

const CityDepartures = ({ route: { params } }) => {
  const from = useLinkedPlace(params.name, params.state, params.kind);
  const search = useMemo(() => from && createSearch(from), [from]);
  return search ? <City key={searchKey(search)} search={search} /> : <Redirect />;
};

export default CityDepartures;
