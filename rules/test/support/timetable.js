import fc from 'fast-check';

import {
  findLegs,
  indiaMinute,
  meaningsOf,
  placeIdsOf,
  placeKey,
  routeBodySchema,
  statusAfterVote,
  toTime,
} from '../../src/index.js';

/** "2027-01-06 06:50" as a minute on India's clock. That day is a Wednesday. */
export const at = (time) => indiaMinute(Date.parse(`${time.replace(' ', 'T')}:00+05:30`));

/** Buses made by `bus`, as the server would list them. Their ids are "bus-0" and so on. */
export const timetable = (...buses) => {
  const placesById = new Map();
  const toStop = ({ place, ...timing }) => {
    const id = placeKey(place);
    if (!placesById.has(id)) placesById.set(id, { id, ...place });
    return { placeId: id, ...timing };
  };
  const routes = buses.map(({ body, upVotes }, index) => {
    const { stops, ...route } = routeBodySchema.parse(body);
    const status = statusAfterVote('pending', upVotes);
    return { ...route, id: `bus-${index}`, status, stops: stops.map(toStop) };
  });
  const places = [...placesById.values()];
  const idsOf = (name) => {
    const [target] = meaningsOf(name, undefined, places);
    return target ? placeIdsOf(target, places) : new Set();
  };
  const legs = (from, to) => findLegs(routes, idsOf(from), to && idsOf(to));
  return { routes, places, placesById, legs };
};

export const RANDOM_PLACES = [
  ['Dumka', 'Dumka'],
  ['Bus Stand', 'Dumka'],
  ['Khadgarha', 'Ranchi'],
  ['Booty More', 'Ranchi'],
  ['Namkum', 'Ranchi'],
  ['Deoghar', 'Deoghar'],
  ['Jama', 'Jama'],
].map(([name, city]) => ({ name, city, state: 'Jharkhand' }));

export const randomName = fc.constantFrom(
  'Dumka',
  'Ranchi',
  'Deoghar',
  'Jama',
  'Khadgarha',
  'Namkum'
);

/** Any bus between those places, as `bus` would make it. Many run past midnight. */
export const randomBus = fc
  .record({
    places: fc.shuffledSubarray(RANDOM_PLACES, { minLength: 2, maxLength: 5 }),
    start: fc.integer({ min: 0, max: 1439 }),
    gaps: fc.array(fc.integer({ min: 0, max: 300 }), { minLength: 5, maxLength: 5 }),
    daysOfService: fc.integer({ min: 1, max: 127 }),
    upVotes: fc.constantFrom(0, 3),
  })
  .map(({ places, start, gaps, daysOfService, upVotes }) => {
    const stops = places.map((place, index) => {
      const minute = gaps.slice(0, index).reduce((sum, gap) => sum + gap, start);
      return { place, time: toTime(minute), dayOffset: minute < 1440 ? 0 : 1 };
    });
    return { body: { operatorName: null, daysOfService, stops }, upVotes, downVotes: 0 };
  });

export const randomMinute = fc.integer({
  min: at('2027-01-04 00:00'),
  max: at('2027-01-11 00:00'),
});

/** The same, with about half of the stops after the first untimed. */
export const randomPartlyTimedBus = fc
  .tuple(randomBus, fc.array(fc.boolean(), { minLength: 5, maxLength: 5 }))
  .map(([bus, untimed]) => {
    const stops = bus.body.stops.map((stop, index) =>
      index > 0 && untimed[index] ? { place: stop.place, isUntimed: true } : stop
    );
    return { ...bus, body: { ...bus.body, stops } };
  });
