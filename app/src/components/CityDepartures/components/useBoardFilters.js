import { filterBoard, placesOnward, standsOf, tidyName } from '@local-bus-timetable/rules';
import { useEffect, useMemo, useState } from 'react';

import useChosenDay from '../../Timetable/useChosenDay';

/** The rider's filters, and the legs that they leave. */
const useBoardFilters = ({ legs, placesById }) => {
  const chosenDay = useChosenDay();
  const { day, today, chooseDay } = chosenDay;
  const [standId, chooseStand] = useState(null);
  const [goingTo, setGoingTo] = useState('');
  const [isTyping, setIsTyping] = useState(false);

  const onward = useMemo(() => placesOnward(legs, placesById), [legs, placesById]);
  // Indexing while the keyboard rises keeps the first keystroke quick.
  useEffect(() => {
    if (isTyping) onward.prepare();
  }, [isTyping, onward]);
  const text = tidyName(goingTo);
  const found = useMemo(() => (text ? onward.find(text) : undefined), [onward, text]);

  const dayFilter = day === today ? undefined : day;
  const shownLegs = useMemo(
    () => filterBoard(legs, { standId, toIds: found?.placeIds, day: dayFilter }),
    [legs, standId, found, dayFilter]
  );

  return {
    ...chosenDay,
    stands: standsOf(legs),
    standId,
    chooseStand,
    goingTo,
    setGoingTo,
    tidyText: text,
    goingToTargets: found?.targets,
    isTyping,
    setIsTyping,
    shownLegs,
    isFiltered: Boolean(standId || text || dayFilter),
    clear: () => {
      chooseDay(today);
      chooseStand(null);
      setGoingTo('');
      setIsTyping(false);
    },
  };
};

export default useBoardFilters;
