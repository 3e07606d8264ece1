// One journey beats another by leaving no earlier and arriving no later. Where a time is not
// known, it must be sure to.

import { MINUTES_PER_DAY } from '../clock.js';
import { isVerified } from '../departures.js';
import { daysLater } from '../serviceDays.js';

/** The fewest days after `b` that `a` can start, and leave no earlier. */
const fewestDays = ({ first: a }, { first: b }) =>
  a.route === b.route && a.fromIndex === b.fromIndex
    ? 0
    : Math.ceil((b.until - a.earliest) / MINUTES_PER_DAY);

/** The most days after `b` that `a` can start, and arrive no later. */
const mostDays = (a, b) => {
  const gap = b.secondDay - a.secondDay;
  if (a.second.route === b.second.route && a.second.toIndex === b.second.toIndex) return gap;
  const arrives = a.second.arrives ?? Infinity;
  return gap + Math.floor((b.second.arrivesAfter - arrives) / MINUTES_PER_DAY);
};

const trust = ({ first, second }) => isVerified(first) + isVerified(second);

const nameOf = ({ first, second }) =>
  [first.route.id, second.route.id, first.index, second.index].join();

/** Of two that leave and arrive together, the one that is likelier to work. */
const isSafer = (a, b) =>
  (trust(a) - trust(b) ||
    a.isAtOneStop - b.isAtOneStop ||
    a.wait - b.wait ||
    (nameOf(a) < nameOf(b) ? 1 : -1)) > 0;

/** The weekdays on which `b` is beaten by `a`. */
const daysBeaten = (a, b) => {
  let days = 0;
  const most = mostDays(a, b);
  for (let later = fewestDays(a, b); later <= most; later += 1) {
    const isTie = fewestDays(b, a) <= -later && -later <= mostDays(b, a);
    if (!isTie || isSafer(a, b)) days |= daysLater(a.days, -later);
  }
  return days;
};

/** Gives `unbeaten` with one more connection, each keeping only the days on which none beats it. */
export const addUnbeaten = (unbeaten, connection) => {
  for (const other of unbeaten) {
    connection.days &= ~daysBeaten(other, connection);
    if (connection.days === 0) return unbeaten;
  }
  for (const other of unbeaten) other.days &= ~daysBeaten(connection, other);
  return [connection, ...unbeaten.filter(({ days }) => days !== 0)];
};
