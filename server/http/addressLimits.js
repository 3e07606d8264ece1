// Installs cost nothing to make up, so an address has daily limits too. They are counted in memory,
// and no address is ever stored.

import {
  ADDRESS_LIMITS,
  dayOf,
  indiaMinute,
  minuteOfDay,
  MINUTES_PER_DAY,
  PROBLEMS,
} from '@local-bus-timetable/rules';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';

import { isModerator } from '../community/moderators.js';
import { nextNumber } from '../database/write.js';
import { writeRoutes } from '../names/spellings.js';
import { Refusal } from '../refusal.js';

/** Nothing for the machine's own. One IPv6 subscriber has a whole /64 to choose from. */
const addressOf = ({ ip, socket }) => {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.range() === 'loopback' || ip === socket.localAddress) return undefined;
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
};

/** `kind` is the limit of its install that the write counted towards. */
const costOf = (kind, body, newPlaces) => ({
  routes: Number(kind === 'route'),
  places: newPlaces,
  votes: Number(kind === 'vote'),
  objections: Number(kind === 'report' || (kind === 'vote' && body.value === -1)),
});

/** Gives `contribute(request, work)`: a rider's write, which is undone if her address can't afford it. */
export const createContribute = (store, { isLimited }) => {
  const spending = new LRUCache({ max: 100_000 });

  const spend = (key, cost) => {
    const spent = { ...spending.get(key) };
    for (const [name, limit] of Object.entries(ADDRESS_LIMITS)) {
      spent[name] = (spent[name] ?? 0) + cost[name];
      if (spent[name] > limit) return false;
    }
    spending.set(key, spent);
    return true;
  };

  return (request, work) => {
    const address = isLimited && addressOf(request);
    if (!address) return writeRoutes(store, work);
    return writeRoutes(store, async (change) => {
      const firstNewPlace = await nextNumber(change, 'places');
      const result = await work(change);
      if (!change.countedAs || (await isModerator(change.db, request.installId))) return result;

      const newPlaces = Math.max(0, (await nextNumber(change, 'places')) - firstNewPlace);
      const now = indiaMinute(change.now);
      if (spend(`${dayOf(now)} ${address}`, costOf(change.countedAs, request.body, newPlaces))) {
        return result;
      }
      const retryAfter = (MINUTES_PER_DAY - minuteOfDay(now)) * 60;
      throw Object.assign(new Refusal(429, 'busy', PROBLEMS.dailyLimit.address), { retryAfter });
    });
  };
};
