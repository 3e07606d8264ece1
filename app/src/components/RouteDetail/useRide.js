import { byId, rideOn, stopsOf } from '@local-bus-timetable/rules';
import { useEffect, useEffectEvent } from 'react';

import useChosenTime from '@/components/Timetable/useChosenTime';
import { noteOpened } from '@/state/actions/question';
import useAction from '@/state/hooks/useAction';

/** The part of the route that the link says she rides or, if it says none, the whole of it. */
const useRide = ({ route, places }, params) => {
  const time = useChosenTime();
  const placesById = byId(places);
  const ride = rideOn(route, params, time);

  const note = useAction(noteOpened);
  const open = useEffectEvent(() => note(ride.departure));
  useEffect(() => open(), []);

  return {
    ...ride,
    now: time.now,
    placesById,
    destination: stopsOf(ride.departure, placesById).destination,
  };
};

export default useRide;
