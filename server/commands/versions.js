import { isVersionBelow, VERSION_PATTERN } from '@local-bus-timetable/rules';

import { CommandError } from './commandError.js';
import { withDatabase } from './database.js';
import { findAppVersions, setAppVersions } from '../community/appVersions.js';

export const versions = async (options) => {
  for (const [name, version] of Object.entries(options)) {
    if (!VERSION_PATTERN.test(version)) {
      throw new CommandError(`--${name} must be three numbers, such as 1.4.0.`);
    }
  }
  await withDatabase(async (db) => {
    const current = await findAppVersions(db);
    const { min = current.minVersion, latest = current.latestVersion } = options;
    // Nobody could install a version that passes the minimum.
    if (isVersionBelow(latest, min)) {
      throw new CommandError(
        `The minimum, ${min}, is above the latest, ${latest}. Set --latest too.`
      );
    }
    await setAppVersions(db, { minVersion: min, latestVersion: latest });
    console.log(`The minimum version is ${min}, and the latest is ${latest}.`);
  });
};
