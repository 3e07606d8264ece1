import { openTimetable } from '@/state/timetable/persist';

import { readDisk } from './disk';
import { openInstall } from './install';

/** Reads everything before the first screen, so that no atom has to wait or to merge. */
const openStorage = async () => {
  await readDisk();
  openTimetable();
  await openInstall();
};

export default openStorage;
