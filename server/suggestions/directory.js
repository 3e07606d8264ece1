// Every place that can be suggested: the gazetteer's towns, and the stored cities and stops that
// have buses. It lives in memory, and catches up with the database before each answer.

import {
  cityKey,
  cityTarget,
  createMatcher,
  suggestionsOfCity,
  targetKey,
} from '@local-bus-timetable/rules';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

import { findChangedCities, readCities } from './changes.js';
import { readGazetteer } from './gazetteer.js';
import { lastChangeNumber } from '../database/write.js';

const CITIES_PER_QUERY = 5000;
const ITEMS_PER_TURN = 500;

/** SQLite answers at once, so other requests get a turn only if they are given one. */
const inTurns = async (items, work) => {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_TURN === 0) await setImmediate();
    work(item);
  }
};

const asBoard = (place) => (place.departures ? { ...place, buses: place.departures } : null);

export const createDirectory = (db) => {
  const matcher = createMatcher();
  const offeredByCity = new Map();
  let towns = null;
  let seen = 0;

  const offerTowns = async () => {
    const suggestions = readGazetteer().map((town) => ({ ...cityTarget(town), buses: 0 }));
    await inTurns(suggestions, matcher.put);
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

  const offer = (cityNumber, city) => {
    const suggestions = suggestionsOfCity(city, city.stops);
    if (suggestions.length === 0) return;
    suggestions[0].departures = city.departures;
    suggestions.forEach(matcher.put);
    offeredByCity.set(cityNumber, suggestions);
  };

  const inTurn = pLimit(1);
  const catchUp = () =>
    inTurn(async () => {
      const latest = await lastChangeNumber(db);
      if (!towns) await offerTowns();
      if (latest === seen) return;
      const numbers = await findChangedCities(db, seen);
      for (let at = 0; at < numbers.length; at += CITIES_PER_QUERY) {
        const some = numbers.slice(at, at + CITIES_PER_QUERY);
        const cities = await readCities(db, some);
        await inTurns(some, (number) => {
          withdraw(number);
          if (cities.has(number)) offer(number, cities.get(number));
        });
      }
      seen = latest;
    });

  const suggest = (view) => async (text, limit) => {
    await catchUp();
    return matcher.suggest(text, limit, view).map(({ departures, ...suggestion }) => suggestion);
  };

  return { catchUp, suggestPlaces: suggest(), suggestBoards: suggest(asBoard) };
};
