import { useOpenSearch } from '@/components/Timetable/useOpeners';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';
import { cityName } from '@/data/words';
import useOtherStops from '@/state/hooks/useOtherStops';

/** When a single stop was chosen, offers the buses of the rest of its city. */
const OtherStops = ({ buses, filters }) => {
  const { wider, more } = useOtherStops(buses) ?? {};
  const openSearch = useOpenSearch();
  if (!wider) return null;

  const { from, to } = buses;
  const stops = [from, to].filter(({ kind }) => kind === 'stop');

  const cities = [...new Set(stops.map(cityName))].join(', ');
  return (
    <Card>
      <ListRow
        left={<Icon name="busStop" />}
        title={t(from.kind === 'stop' ? 'results.moreFromStops' : 'results.moreToStops', {
          count: more,
          cities,
        })}
        right={<Icon name="chevronRight" />}
        onPress={() => openSearch({ ...wider, filters })}
      />
    </Card>
  );
};

export default OtherStops;
