// What has changed among a trip's buses since a rider last looked. A sighting is [id, minute], with
// `true` after them if the stand is untimed. A corrected copy has the id of its original.

import { minuteOfDay } from './clock.js';
import { isTimed } from './departures.js';
import { distinctBy } from './lookups.js';

const idOf = ({ route }) => route.originalId ?? route.id;

const sightingOf = (leg) => {
  const stand = leg.boardings.find(isTimed) ?? leg.boardings[0];
  return [idOf(leg), minuteOfDay(stand.earliest), ...(isTimed(stand) ? [] : [true])];
};

/** The sightings, with one for each bus that they lack. */
export const withSightings = (seen, legs) => {
  const ids = new Set(seen.map(([id]) => id));
  const added = legs.filter((leg) => !ids.has(idOf(leg)));
  return added.length > 0 ? [...seen, ...added.map(sightingOf)] : seen;
};

/**
 * The times at which no bus leaves any more, as { was, now?, isUntimed }, in clock order. So a
 * double that is hidden is no change.
 */
export const changesSince = (seen, legs) => {
  const minutes = new Set(
    legs.flatMap(({ boardings }) => boardings.map(({ earliest }) => minuteOfDay(earliest)))
  );
  const current = new Map(legs.map(sightingOf));
  const changes = seen
    .filter(([, minute]) => !minutes.has(minute))
    .map(([id, was, isUntimed]) => ({ was, now: current.get(id), isUntimed }));
  return distinctBy(changes, ({ was }) => was).sort((a, b) => a.was - b.was);
};
