const STOP =
  /^(?<name>.+?)(?:, (?<city>.+?))?(?: \[(?<state>.+)\])? (?<time>\d\d:\d\d|\?)(?<nextDay>\+1)?$/;

const toStop = (text) => {
  const { name, city = name, state = 'Jharkhand', time, nextDay } = text.match(STOP).groups;
  const place = { name, city, state };
  return time === '?' ? { place, isUntimed: true } : { place, time, dayOffset: nextDay ? 1 : 0 };
};

/**
 * A bus for any test to seed, from "Dumka 23:30 > Bus Stand, Deoghar 00:40+1 > Gaya [Bihar] 04:00+1".
 * An untimed stop is "Jama ?". The bus is verified and daily unless told otherwise.
 */
export const bus = (stops, { upVotes = 3, daysOfService = 127, operatorName = null } = {}) => ({
  body: { operatorName, daysOfService, stops: stops.split(' > ').map(toStop) },
  upVotes,
  downVotes: 0,
});

export const UNVERIFIED = { upVotes: 0 };
export const MONDAYS = { daysOfService: 1 };
export const SUNDAYS = { daysOfService: 64 };
export const WEEKDAYS_ONLY = { daysOfService: 31 };
