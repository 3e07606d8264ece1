import { cityKey, cityTarget } from '@local-bus-timetable/rules';
import { useRecoilValue } from 'recoil';

import { timetableState } from '@/state/selectors';
import readBuses from '@/state/timetable/readBuses';

/** For a search with a single stop at an end: the `wider` one, city to city, if it has `more` buses. */
const useOtherStops = ({ from, to, legs, moreFromOtherStops }) => {
  const timetable = useRecoilValue(timetableState);
  if (!from || !to || cityKey(from) === cityKey(to)) return undefined;
  if (from.kind !== 'stop' && to.kind !== 'stop') return undefined;
  const wider = { from: cityTarget(from), to: cityTarget(to) };
  const more = moreFromOtherStops ?? readBuses(timetable, wider).legs.length - legs.length;
  return more > 0 ? { wider, more } : undefined;
};

export default useOtherStops;
