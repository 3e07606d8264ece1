import { noteNewPlaces, storeNewPlaces } from './newPlaces.js';
import { checkStops, resolveStops } from './places.js';
import { insertRoutes } from './routeStore.js';
import { inChunks } from '../database/chunks.js';

/** The bodies with the stops that their names lead to, as `drafts`, and the stored `placesById`. */
export const resolveRoutes = async (db, bodies) => {
  const { stops, placesById } = await resolveStops(
    db,
    bodies.flatMap((body) => body.stops)
  );
  let end = 0;
  const drafts = bodies.map((body) => ({
    ...body,
    stops: stops.slice(end, (end += body.stops.length)),
  }));
  return { drafts, placesById };
};

/**
 * What adding validated route bodies, each with an id, would come to. The `outcomes` are in order:
 * { draft }, { refusal }, or { isKnown: true } where a route already has the id.
 */
export const planRoutes = async (db, bodies) => {
  const ids = bodies.map(({ id }) => id);
  const known = await inChunks(ids, (chunk) =>
    db.selectFrom('routes').select('id').where('id', 'in', chunk)
  );
  const takenIds = new Set(known.map(({ id }) => id));
  const { drafts, placesById } = await resolveRoutes(
    db,
    bodies.map((body) => (takenIds.has(body.id) ? { ...body, stops: [] } : body))
  );
  const outcomes = drafts.map((draft) => {
    if (takenIds.has(draft.id)) return { isKnown: true };
    const refusal = checkStops(draft.stops, placesById);
    if (refusal) return { refusal };
    noteNewPlaces(draft.stops, placesById);
    takenIds.add(draft.id);
    return { draft };
  });
  return { outcomes, placesById };
};

/** Stores the routes and their new places. Gives `planRoutes`' outcomes, with { route } for a draft. */
export const addRoutes = async (change, bodies, installId = null) => {
  const { outcomes, placesById } = await planRoutes(change.db, bodies);
  const drafts = outcomes.flatMap(({ draft }) => (draft ? { createdBy: installId, ...draft } : []));
  await storeNewPlaces(change, placesById, installId);
  const routes = (await insertRoutes(change, drafts, placesById)).values();
  return outcomes.map((outcome) => (outcome.draft ? { route: routes.next().value } : outcome));
};
