import PinButton from '@/components/Timetable/PinButton';
import useNamesakes from '@/components/Timetable/useNamesakes';
import { useOpenSearch } from '@/components/Timetable/useOpeners';
import IconButton from '@/components/common/IconButton';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { dotted, searchTitle, takenForLabel } from '@/data/words';

const ResultsBar = ({ buses, answer: { count }, time }) => {
  const { search, isWhole } = buses;
  const openSearch = useOpenSearch('replace');
  const trip = { from: buses.from ?? search.from, to: buses.to ?? search.to };
  const titled = useNamesakes(trip);

  return (
    <TopBar
      title={searchTitle(titled)}
      spokenTitle={searchTitle(titled, true)}
      subtitle={dotted(isWhole && count > 0 && t('bus.count', { count }), takenForLabel(buses))}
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
