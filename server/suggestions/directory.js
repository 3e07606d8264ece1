// Every place that can be suggested: the gazetteer's towns, and the stored cities and stops that
// have buses. It lives in memory, and catches up with the database before each answer.

import { cityKey, cityTarget, createMatcher, suggestionsOfCity } from '@local-bus-timetable/rules';
import { setImmediate } from 'node:timers/promises';

import { followTable } from './changes.js';
import { readGazetteer } from './gazetteer.js';
import { oneAtATime } from './oneAtATime.js';

const CITIES_PER_TURN = 500;

const CITY_COLUMNS = ['name as city', 'state', 'routeCount', 'departureCount'];
const PLACE_COLUMNS = ['id', 'name', 'city', 'state', 'cityNumber', 'routeCount'];

const townWithoutBuses = (town) => ({ ...cityTarget(town), buses: 0 });

export const createDirectory = (db) => {
  const readCities = followTable(db, 'cities', CITY_COLUMNS);
  const readPlaces = followTable(db, 'places', PLACE_COLUMNS);
  const matcher = createMatcher();
  const cities = new Map();
  const stops = new Map();
  const changed = new Set();
  const departures = new Map();
  let towns = null;

  const changeCity = (number, { city, state }) => {
    if (!cities.has(number)) {
      cities.set(number, { city, state, buses: 0, departures: 0, stops: [], offered: [] });
    }
    changed.add(cities.get(number));
    return cities.get(number);
  };

  const noteCity = (row) => {
    const city = changeCity(row.number, row);
    city.buses = row.routeCount;
    city.departures = row.departureCount;
  };

  const notePlace = (row) => {
    const city = changeCity(row.cityNumber, row);
    if (!stops.has(row.number)) {
      stops.set(row.number, { id: row.id, name: row.name, buses: 0 });
      city.stops.push(stops.get(row.number));
    }
    stops.get(row.number).buses = row.routeCount;
  };

  const offer = (city) => {
    city.offered.forEach(matcher.remove);
    city.offered = suggestionsOfCity(city, city.stops);
    const town = towns.get(cityKey(city));
    if (town) matcher.put(townWithoutBuses(town));
    city.offered.forEach(matcher.put);
    departures.set(cityKey(city), city.departures);
  };

  const catchUp = oneAtATime(async () => {
    if (!towns) {
      towns = new Map(readGazetteer().map((town) => [cityKey(town), town]));
      towns.forEach((town) => matcher.put(townWithoutBuses(town)));
    }
    await readCities(noteCity);
    await readPlaces(notePlace);
    for (const city of changed) {
      offer(city);
      changed.delete(city);
      if (changed.size % CITIES_PER_TURN === 1) await setImmediate();
    }
  });

  const asBoard = (suggestion) => {
    const buses = suggestion.kind === 'city' && departures.get(cityKey(suggestion));
    return buses ? { ...suggestion, buses } : null;
  };

  const suggest = (view) => async (text, limit) => {
    await catchUp();
    return matcher.suggest(text, limit, view);
  };

  return { catchUp, suggestPlaces: suggest(), suggestBoards: suggest(asBoard) };
};
