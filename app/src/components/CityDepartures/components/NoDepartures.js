import { cityKey, isTyped } from '@local-bus-timetable/rules';

import NoBuses from '@/components/Timetable/NoBuses';
import { t } from '@/data/translate';
import { cityName } from '@/data/words';
import useSuggestions, { PLACES } from '@/state/hooks/useSuggestions';

/** An empty board. It tells a town where buses only end from one that no bus calls at. */
const NoDepartures = ({ buses }) => {
  const city = buses.isWhole && buses.from && !isTyped(buses.from) && buses.from;
  const { suggestions } = useSuggestions(city ? city.name : '', PLACES);
  const hasArrivals = (each) =>
    each.kind === 'city' &&
    cityKey(each) === cityKey(city) &&
    (each.isUncounted ? each.isSaved : each.buses > 0);
  const key = city && suggestions.some(hasArrivals) ? 'onlyArrivals' : 'noneLeaving';
  return (
    <NoBuses
      buses={buses}
      reason={city ? t(`board.empty.${key}`, { city: cityName(city) }) : t('board.empty.unknown')}
    />
  );
};

export default NoDepartures;
