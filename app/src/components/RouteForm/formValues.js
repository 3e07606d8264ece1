import {
  EVERY_DAY,
  findState,
  isNamedAsCity,
  isPlaceId,
  reverseStops,
  shiftStops,
  tidyName,
  timeField,
} from '@local-bus-timetable/rules';

export const emptyStop = (dayOffset = 0) => ({
  place: undefined,
  time: '',
  dayOffset,
  isUntimed: false,
});

export const hasTime = (stop) => !stop.isUntimed && timeField.safeParse(stop.time).success;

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

const anotherTrip = (stops, time) =>
  hasTime({ time })
    ? shiftStops(stops, time)
    : stops.map((stop, index) => ({ ...stop, time: index === 0 ? time : '', dayOffset: 0 }));

/** A trip that is `like` a route, or that goes `back`, and leaves at a `time` that may be half typed. */
export const valuesOfTrip = (source, purpose, time) => {
  const { stops, ...values } = valuesOfRoute(source);
  return {
    ...values,
    stops: purpose === 'back' ? reverseStops(stops, time) : anotherTrip(stops, time),
  };
};
