import { cityTarget, toTime } from '@local-bus-timetable/rules';

import { bus } from '../../../rules/test/support/bus';

export * from '../../../rules/test/support/bus';

/** Buses spread through the day, each with `stops` stops, enough of which make a board in parts. */
export const manyBuses = (length, from, to, stops = 2) =>
  Array.from({ length }, (_, index) => {
    const time = toTime(Math.floor((index * 1440) / length));
    const between = Array.from(
      { length: stops - 2 },
      (_, stop) => `Halt ${(index * 7 + stop) % 400}`
    );
    return bus([from, ...between, to].map((name) => `${name} ${time}`).join(' > '));
  });

export const town = (city) => cityTarget({ city, state: 'Jharkhand' });

export const stopIn = (city, name) => ({ ...town(city), kind: 'stop', name });
