import { noteNewPlaces, storeNewPlaces } from './newPlaces.js';
import { checkStops, resolveStops } from './places.js';
import { insertRoutes } from './routeStore.js';
import { inChunks } from '../database/chunks.js';

/**
 * Stores validated route bodies, each with an id, and their new places. Says what became of each,
 * in order: { route }, { refusal }, or { isKnown: true } where a route already has the id.
 */
export const addRoutes = async (change, bodies, installId = null) => {
  const ids = bodies.map(({ id }) => id);
  const known = await inChunks(ids, (chunk) =>
    change.db.selectFrom('routes').select('id').where('id', 'in', chunk)
  );
  const takenIds = new Set(known.map(({ id }) => id));
  const stopsOf = ({ id, stops }) => (takenIds.has(id) ? [] : stops);
  const { stops, placesById } = await resolveStops(change.db, bodies.flatMap(stopsOf));
  const drafts = bodies.map((body) => ({
    ...body,
    stops: stops.splice(0, stopsOf(body).length),
    createdBy: installId,
  }));

  const accepted = [];
  const setAside = drafts.map((draft) => {
    if (takenIds.has(draft.id)) return { isKnown: true };
    const refusal = checkStops(draft.stops, placesById);
    if (refusal) return { refusal };
    noteNewPlaces(draft.stops, placesById);
    takenIds.add(draft.id);
    accepted.push(draft);
    return null;
  });

  await storeNewPlaces(change, placesById, installId);
  const routes = (await insertRoutes(change, accepted, placesById)).values();
  return setAside.map((outcome) => outcome ?? { route: routes.next().value });
};
