import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRecoilValue } from 'recoil';

import { rememberSearch } from '@/state/actions/recents';
import { noteSightings } from '@/state/actions/sightings';
import { timetableDiskState } from '@/state/atoms';
import { timetableState } from '@/state/selectors';
import readBuses from '@/state/timetable/readBuses';

import useAction from './useAction';
import useCheck from './useCheck';

/** A search's saved buses at once, checked behind the screen. Undefined with no search. */
export const useSavedBuses = (search, options) => {
  const timetable = useRecoilValue(timetableState);
  const { unstoredKeys } = useRecoilValue(timetableDiskState);
  const saved = useMemo(() => search && readBuses(timetable, search), [timetable, search]);
  const check = useCheck(search, { ...options, isWhole: saved?.isWhole });
  if (!search) return undefined;
  return {
    ...saved,
    ...check,
    search,
    /** Whether they would all still be there after a restart with no network. */
    isStored: saved.wholeLists.some((key) => !unstoredKeys.includes(key)),
  };
};

const noteOpening = (store, search) => {
  rememberSearch(store, search);
  noteSightings(store, search);
};

/** The same for a search that she has opened, which becomes a recent one and is checked first. */
export const useBuses = (search) => {
  // Both redraw the screens, so they wait until the saved buses are drawn.
  const isDrawn = useDeferredValue(true, false);
  const buses = useSavedBuses(search, { isUrgent: true, isPaused: !isDrawn });
  const note = useAction(noteOpening);

  const open = useEffectEvent(() => {
    note(search);
    buses.refresh();
  });
  const [hadNone] = useState(buses.legs.length === 0);
  const mayCheck = isDrawn || hadNone;
  useEffect(() => {
    if (mayCheck) open();
  }, [mayCheck]);
  const leave = useEffectEvent(() => mayCheck || note(search));
  useEffect(() => () => leave(), []);

  return buses;
};
