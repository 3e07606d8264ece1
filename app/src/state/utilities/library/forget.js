import { findInPart, packPart, routesOfPart } from './boardParts';
import { copiesOf } from './heldRoutes';

const mapValues = (map, change) => new Map([...map].map(([key, value]) => [key, change(value)]));

/**
 * Drops routes wherever they are held. They may only have been edited, so the lists that held them
 * stop counting as whole, and are due to be fetched again.
 */
export const forgetRoutes = (library, ids) => {
  if (ids.length === 0) return library;
  const gone = new Set(ids);
  const isKept = ({ id }) => !gone.has(id);

  const cleanSearch = (search) =>
    search.routeIds.some((id) => gone.has(id)) ? { ...search, isOutdated: true } : search;

  const cleanBoard = (board) => {
    const touched = board.parts.filter((part) => ids.some((id) => findInPart(part, id)));
    if (touched.length === 0) return board;
    // Under another id, the part is no longer the one that the server listed.
    const cleanPart = (part) => packPart(`${part.id}-`, routesOfPart(part).filter(isKept));
    const parts = board.parts.map((part) => (touched.includes(part) ? cleanPart(part) : part));
    return { ...board, parts, isOutdated: true };
  };

  return {
    ...library,
    routes: new Map([...library.routes].filter(([id]) => !gone.has(id))),
    searches: mapValues(library.searches, cleanSearch),
    boards: mapValues(library.boards, cleanBoard),
  };
};

/** Forgets the held copies that these fresh routes prove to be from before an edit. */
export const forgetEdited = (library, routes) => {
  const isEdited = ({ id, revision }) =>
    revision > 1 && copiesOf(library, id).some(({ route }) => route.revision < revision);
  return forgetRoutes(
    library,
    routes.filter(isEdited).map(({ id }) => id)
  );
};

/** Forgets the held legs that a complete answer should have had, and did not. */
export const forgetMissing = (library, legs, routes) => {
  const present = new Set(routes.map(({ id }) => id));
  return forgetRoutes(
    library,
    legs.map(({ route }) => route.id).filter((id) => !present.has(id))
  );
};
