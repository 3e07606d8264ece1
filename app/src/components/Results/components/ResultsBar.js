import { firstAndLastOn } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import PinButton from '@/components/Timetable/PinButton';
import useNamesakes from '@/components/Timetable/useNamesakes';
import { useOpenSearch } from '@/components/Timetable/useOpeners';
import IconButton from '@/components/common/IconButton';
import TopBar from '@/components/common/TopBar';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, searchTitle } from '@/data/words';

const ResultsBar = ({ answer, time }) => {
  const { search, legs, isWhole, hasEveryBus } = answer;
  const openSearch = useOpenSearch('replace');
  const trip = { from: answer.from ?? search.from, to: answer.to ?? search.to };
  const titled = useNamesakes(trip);
  const { first, last } = useMemo(
    () => firstAndLastOn(legs, time.day, time.start),
    [legs, time.day, time.start]
  );
  const hasSpan = hasEveryBus && first !== null && last > first;
  const summary = dotted(
    t('bus.count', { count: legs.length }),
    hasSpan && t('results.span', { first: clockTime(first), last: clockTime(last) })
  );
  return (
    <TopBar
      title={searchTitle(titled)}
      spokenTitle={searchTitle(titled, true)}
      subtitle={isWhole && legs.length > 0 && summary}
      right={
        <>
          <PinButton search={trip} />
          <IconButton
            icon="swapHorizontal"
            label={t('results.reverse')}
            onPress={() => openSearch({ from: trip.to, to: trip.from, filters: time.params })}
          />
        </>
      }
    />
  );
};

export default ResultsBar;
