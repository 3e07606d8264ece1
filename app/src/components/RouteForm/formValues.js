import {
  EVERY_DAY,
  findState,
  hasTime,
  isNamedAsCity,
  isPlaceId,
  reverseStops,
  tidyName,
} from '@local-bus-timetable/rules';

export const emptyStop = (dayOffset = 0) => ({
  place: undefined,
  time: '',
  dayOffset,
  isUntimed: false,
});

/** The nearest stop before this one that has a time. */
export const timedBefore = (stops, index) => stops.slice(0, index).findLast(hasTime);

/** Stops go to the server by name, from which it finds the place or makes it. */
export const placeFields = ({ name, city, state }) => ({ name, city, state });

export const isWholeTown = (place) => Boolean(place.city) && isNamedAsCity(place);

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

export const valuesOfRoute = ({ route, places }) => ({
  operatorName: route.operatorName ?? '',
  daysOfService: route.daysOfService,
  stops: route.stops.map(({ time, dayOffset, isUntimed = false }, index) => ({
    place: placeFields(places[index]),
    // A stand-in time must not appear when the stop's switch is turned off.
    time: isUntimed ? '' : time,
    dayOffset,
    isUntimed,
  })),
});

/** For trips that are `like` a route or go `back`. Each takes these stops, moved to its own time. */
export const valuesOfTrips = (source, purpose) => {
  const { stops, ...values } = valuesOfRoute(source);
  return { ...values, times: '', stops: purpose === 'back' ? reverseStops(stops, '00:00') : stops };
};
