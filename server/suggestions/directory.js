// Every place that can be suggested: the gazetteer's towns, and the stored cities and stops that
// have buses. It lives in memory, and catches up with the database before each answer.

import { cityKey, cityTarget, createMatcher, targetKey } from '@local-bus-timetable/rules';
import pLimit from 'p-limit';

import { readGazetteer } from './gazetteer.js';
import { createStopOffers } from './stops.js';
import { findBusiestTowns, findChangedCities, readTowns } from './towns.js';
import { chunksOf } from '../database/chunks.js';
import { lastChangeNumber } from '../database/write.js';
import { givingWay, runGivingWay } from '../giveWay.js';

const CITIES_PER_QUERY = 300;

function* eachOf(items, work) {
  for (const item of items) yield work(item);
}

const asBoard = (place) => (place.departures ? { ...place, buses: place.departures } : null);

const asSent = ({ departures, otherNames, ...suggestion }) => suggestion;

export const createDirectory = (db) => {
  const matcher = createMatcher();
  const catchUpStops = createStopOffers(db, matcher);
  const offeredByCity = new Map();
  let towns = null;
  let seen = 0;

  const offerTowns = async () => {
    const suggestions = readGazetteer().map((town) => ({ ...cityTarget(town), buses: 0 }));
    await runGivingWay(eachOf(suggestions, matcher.put));
    towns = new Map(suggestions.map((town) => [cityKey(town), town]));
  };

  /** A stored city takes the place of the gazetteer's town only while it has buses. */
  const withdraw = (cityNumber) => {
    for (const suggestion of offeredByCity.get(cityNumber) ?? []) {
      const town = towns.get(targetKey(suggestion));
      if (town) matcher.put(town);
      else matcher.remove(suggestion);
    }
    offeredByCity.delete(cityNumber);
  };

  const inTurn = pLimit(1);
  const catchUp = () =>
    inTurn(async () => {
      const latest = await lastChangeNumber(db);
      if (!towns) await offerTowns();
      if (latest === seen) return;
      const cityNumbers = await findChangedCities(db, seen);
      await catchUpStops(seen, cityNumbers);
      for await (const numbers of givingWay(chunksOf(cityNumbers, CITIES_PER_QUERY))) {
        const changed = await readTowns(db, numbers);
        numbers.forEach(withdraw);
        changed.forEach((suggestions, number) => offeredByCity.set(number, suggestions));
        await runGivingWay(eachOf([...changed.values()].flat(), matcher.put));
      }
      seen = latest;
    });

  const suggest = (view) => async (text, limit) => {
    await catchUp();
    return matcher.suggest(text, limit, view).map(asSent);
  };

  const busiestBoards = async (limit) => {
    await catchUp();
    // More than are wanted, since a town's spellings add up.
    return (await findBusiestTowns(db, 4 * limit))
      .flatMap((number) => offeredByCity.get(number)?.[0] ?? [])
      .sort((a, b) => b.departures - a.departures || (cityKey(a) < cityKey(b) ? -1 : 1))
      .slice(0, limit)
      .map((town) => asSent({ ...town, buses: town.departures }));
  };

  return { catchUp, suggestPlaces: suggest(), suggestBoards: suggest(asBoard), busiestBoards };
};
