/** Remembers a function's result for as long as the object that it was given lives. */
export const oncePerObject = (compute) => {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
};

export const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** One item for each key: the last that has it, where the first stood. */
export const distinctBy = (items, keyOf) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** `byId`, made once for each array of places. */
export const placeLookup = oncePerObject(byId);

/** A reply's routes, each as { route, places } with a place for each stop. */
export const withTheirPlaces = (routes, places) =>
  routes.map((route) => ({
    route,
    places: route.stops.map(({ placeId }) => placeLookup(places).get(placeId)),
  }));

/** As `Map.groupBy`, which Hermes and Node 20 lack. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};
