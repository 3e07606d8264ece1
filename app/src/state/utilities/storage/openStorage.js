import { readDisk } from './disk';
import { openInstall } from './install';
import { openMirror } from './libraryMirror';

/** Reads everything before the first screen, so that no atom has to wait or to merge. */
const openStorage = async () => {
  await readDisk();
  openMirror();
  await openInstall();
};

export default openStorage;
