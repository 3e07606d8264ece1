import { openTimetable } from '@/state/timetable/persist';

import { readDisk, removeKeys, storedAtLaunch } from './disk';
import { openInstall } from './install';

/** Reads everything before the first screen, so that no atom has to wait or to merge. */
const openStorage = async () => {
  await readDisk();
  openTimetable();
  await openInstall();
  // Release 1.1 kept some searches there, where clearing them would not reach.
  if (storedAtLaunch().own.has('pinOffers')) await removeKeys(['pinOffers']);
};

export default openStorage;
