// Makes the lists that `download` takes.

import { findChangedRoutes, findTripsAt, findTripsBetween } from './trips.js';
import { earlierVersion, findChangeNumber } from './versions.js';
import { shortHash } from '../hash.js';

/** For a name that has no one meaning. Its fields are all that there is to change. */
export const emptyList = (fields) => ({
  version: shortHash(JSON.stringify(fields)),
  fields,
  findTrips: async () => [],
});

/**
 * The buses from one meaning to another or, without `to`, to anywhere. A write to one of them gives
 * both ends a new version, so the list can't have changed after the earlier of the two.
 */
export const listOfBuses = (db, { from, to, fields, findMoreFields }) => {
  const meaning = `.${shortHash(JSON.stringify([fields, from.cityNumber, to?.cityNumber]))}`;
  const wholeCity = { cityNumber: from.cityNumber };
  const findChanges = async (since) => {
    if (!since.endsWith(meaning)) return null;
    const after = await findChangeNumber(db, since.slice(0, -meaning.length));
    if (after === undefined) return null;
    const routes = await findChangedRoutes(db, from, to ?? from, after);
    return routes.map(({ number, editNumber }) => ({ number, isEdited: editNumber > after }));
  };
  return {
    version: (to ? earlierVersion(from.version, to.arrivalVersion) : from.version) + meaning,
    fields,
    findTrips: () =>
      to ? findTripsBetween(db, from, to) : findTripsAt(db, 'from', { from: wholeCity }),
    findChanges,
    findMoreFields,
  };
};
