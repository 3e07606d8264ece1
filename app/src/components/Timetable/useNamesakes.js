import { normalizeName } from '@local-bus-timetable/rules';
import { useRecoilValue } from 'recoil';

import { recentPlacesState } from '@/state/selectors';

/** The search, with `namesState` on each place whose name she has also looked up in another state. */
const useNamesakes = ({ from, to }) => {
  const others = useRecoilValue(recentPlacesState);
  const hasNamesake = ({ city, state }) =>
    others.some(
      (other) => other.state !== state && normalizeName(other.city) === normalizeName(city)
    );
  const marked = (place) =>
    place?.city && hasNamesake(place) ? { ...place, namesState: true } : place;
  return { from: marked(from), to: marked(to) };
};

export default useNamesakes;
