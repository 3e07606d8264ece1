import { cityKey, cityTarget } from '@local-bus-timetable/rules';
import { useRecoilValue } from 'recoil';

import { t } from '../../../data/translate';
import { cityName } from '../../../data/words';
import { timetableState } from '../../../state/selectors';
import readAnswer from '../../../state/timetable/readAnswer';
import { useOpenSearch } from '../../Timetable/useOpeners';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';

/** When a single stop was chosen, offers the buses of the rest of its city. */
const OtherStops = ({ answer: { from, to, legs, moreFromOtherStops }, filters }) => {
  const timetable = useRecoilValue(timetableState);
  const openSearch = useOpenSearch();
  const stops = [from, to].filter((target) => target?.kind === 'stop');
  if (!from || !to || stops.length === 0 || cityKey(from) === cityKey(to)) return null;

  const wider = { from: cityTarget(from), to: cityTarget(to) };
  const more = moreFromOtherStops ?? readAnswer(timetable, wider).legs.length - legs.length;
  if (more <= 0) return null;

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
