// What a moderator's change of name would do. `from` and `to` are { kind, name, city, state }.

import { cityKey, cityTarget, inCity, PROBLEMS, stopTarget } from '@local-bus-timetable/rules';

import { notFound } from '../refusal.js';
import { findCities, PLACE_COLUMNS, placeIdOf, resolveStops } from '../timetable/places.js';

/** Enough to show the moderator what is in the way. */
const MAX_REPEATS = 5;

/** Where a name leads now: a stored place, or a new one in the city that its city leads to. */
const followPlaces = async (db, places) => {
  const asStops = places.map((place) => ({ place }));
  const { stops, placesById } = await resolveStops(db, asStops);
  return stops.map(({ placeId, place }) => placesById.get(placeId) ?? { ...place, id: placeId });
};

const findCity = async (db, place) => (await findCities(db, [place])).get(cityKey(place));

const findStopsOf = (db, city) =>
  db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('cityNumber', '=', city.number)
    .where('movedTo', 'is', null)
    .execute();

const asNew = (place) => ({ ...place, id: placeIdOf(place) });

/** A name that leads to what is being moved is a respelling, or an old name taken back. */
const findDestinations = async (db, named, sources) => {
  const ids = new Set(sources.map(({ id }) => id));
  const places = await followPlaces(db, named);
  return places.map((place, at) => (place.number && !ids.has(place.id) ? place : asNew(named[at])));
};

/** A whole city goes into another, or under a new name, and its stops keep theirs. */
const planForCity = async (db, from, to) => {
  const city = await findCity(db, from);
  if (!city) throw notFound(PROBLEMS.names.unknown);
  const other = await findCity(db, to);
  const isMerge = Boolean(other) && other.number !== city.number;
  const destination = cityTarget(isMerge ? other : to);
  const sources = await findStopsOf(db, city);
  if (sources.length === 0) throw notFound(PROBLEMS.names.unknown);
  const named = sources.map((place) => inCity(place, destination));
  const places = isMerge ? await findDestinations(db, named, sources) : named.map(asNew);
  return { isMerge, from: cityTarget(city), to: destination, city, sources, places };
};

/** A stop, or all of a town that is really one stop, becomes another stop. */
const planForStop = async (db, from, to) => {
  const city = from.kind === 'city' && (await findCity(db, from));
  const ofCity = city ? await findStopsOf(db, city) : [];
  const sources = ofCity.length > 0 ? ofCity : await followPlaces(db, [from]);
  if (!sources[0].number) throw notFound(PROBLEMS.names.unknown);

  const toCity = (await findCity(db, to)) ?? to;
  const name = to.kind === 'city' ? toCity.city : to.name;
  const named = { name, city: toCity.city, state: toCity.state };
  const [place] = await findDestinations(db, [named], sources);
  return {
    isMerge: Boolean(place.number),
    from: ofCity.length > 0 ? cityTarget(city) : stopTarget(sources[0]),
    to: stopTarget(place),
    townMadeStop: ofCity.length > 0 && cityKey(place) !== cityKey(city) ? city : undefined,
    sources,
    places: sources.map(() => place),
  };
};

const selectCalls = (db, placeNumbers) =>
  db
    .selectFrom('routeStops')
    .innerJoin('routes', 'routes.number', 'routeNumber')
    .where('placeNumber', 'in', placeNumbers)
    .where('status', '<>', 'hidden');

const countBuses = async (db, { from, sources: [source] }) => {
  const [table, number] =
    from.kind === 'city' ? ['cities', source.cityNumber] : ['places', source.number];
  return (
    await db.selectFrom(table).select('routeCount').where('number', '=', number).executeTakeFirst()
  ).routeCount;
};

/** The numbers of the stored places that would become one, in groups. */
const joinedPlaces = ({ sources, places }) => {
  const groups = new Map(places.map(({ id, number }) => [id, number ? [number] : []]));
  sources.forEach(({ number }, index) => groups.get(places[index].id).push(number));
  return [...groups.values()].filter((group) => group.length > 1);
};

const findRepeats = async (db, groups) => {
  const ids = new Set();
  for (const group of groups) {
    const routes = await selectCalls(db, group)
      .select('id')
      .groupBy('id')
      .having(({ fn }) => fn.countAll(), '>', 1)
      .orderBy('id')
      .limit(MAX_REPEATS)
      .execute();
    routes.forEach(({ id }) => ids.add(id));
  }
  return [...ids].slice(0, MAX_REPEATS);
};

/**
 * { isMerge, from, to, buses, repeatedOn }, as the moderator is told, with the stored `sources`,
 * the `places` that they become, in the same order, and the `city` if all of one moves, or the
 * `townMadeStop`.
 */
export const planChange = async (db, { from, to }) => {
  const isOfCities = from.kind === 'city' && to.kind === 'city';
  const plan = await (isOfCities ? planForCity : planForStop)(db, from, to);
  const groups = joinedPlaces(plan);
  return {
    ...plan,
    isMerge: plan.isMerge || groups.length > 0,
    buses: await countBuses(db, plan),
    repeatedOn: await findRepeats(db, groups),
  };
};
