import { cityKey, distinctBy, groupBy, townSound } from '@local-bus-timetable/rules';

import { inChunks } from '../database/chunks.js';
import { readGazetteer } from '../suggestions/gazetteer.js';
import { findCities } from '../timetable/places.js';

const soundInState = (town) => `${townSound(town)}|${town.state}`;

/** The places' towns that the database lacks, each with the names in its state that sound `alike`. */
export const findNewTowns = async (db, places) => {
  const known = await findCities(db, places);
  const towns = distinctBy(places, cityKey).filter((town) => !known.has(cityKey(town)));
  const stored = await inChunks(towns.map(townSound), (chunk) =>
    db.selectFrom('cities').select(['name as city', 'state']).where('sound', 'in', chunk)
  );
  const states = new Set(towns.map(({ state }) => state));
  const usual = readGazetteer().filter(({ state }) => states.has(state));
  const bySound = groupBy(distinctBy([...stored, ...usual, ...towns], cityKey), soundInState);
  return towns.map((town) => ({
    ...town,
    alike: bySound
      .get(soundInState(town))
      .filter((other) => cityKey(other) !== cityKey(town))
      .map(({ city }) => city),
  }));
};
