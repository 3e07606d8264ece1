import {
  EVERY_DAY,
  findState,
  isPlaceId,
  normalizeName,
  tidyName,
} from '@local-bus-timetable/rules';

export const emptyStop = (dayOffset = 0) => ({ place: undefined, time: '', dayOffset });

/** Stops go to the server by name, from which it finds the place or makes it. */
export const placeFields = ({ name, city, state }) => ({ name, city, state });

export const isWholeTown = ({ name, city }) =>
  Boolean(city) && normalizeName(name) === normalizeName(city);

/** A name without a city was only typed, unless it is a town that was picked for a recent search. */
const linkedPlace = (params, side, recentPlaces) => {
  const [name, city, state] = ['', 'City', 'State'].map((field) =>
    tidyName(String(params[side + field] ?? ''))
  );
  if (!name || isPlaceId(name)) return undefined;
  if (city && findState(state)) return { name, city, state: findState(state) };
  const town = recentPlaces.find(
    (place) => place.kind === 'city' && place.name === name && place.state === state
  );
  return town ? placeFields(town) : { name };
};

export const valuesOfLink = (params, recentPlaces) => ({
  operatorName: '',
  daysOfService: EVERY_DAY,
  stops: ['from', 'to'].map((side) => ({
    ...emptyStop(),
    place: linkedPlace(params, side, recentPlaces),
  })),
});

export const valuesOfRoute = ({ route, places }, { withTimes }) => ({
  operatorName: route.operatorName ?? '',
  daysOfService: route.daysOfService,
  stops: route.stops.map(({ time, dayOffset }, index) => ({
    ...(withTimes ? { time, dayOffset } : emptyStop()),
    place: placeFields(places[index]),
  })),
});
