// A place's id comes from its name, so a rename is a merge into a place that is made for it.

import { cityKey, normalizeName, PROBLEMS } from '@local-bus-timetable/rules';

import { planChange } from './plan.js';
import { respellCity, respellPlace } from './respell.js';
import { inChunks } from '../database/chunks.js';
import { conflict } from '../refusal.js';
import { markPlaces } from '../timetable/cityCalls.js';
import { noteNewPlaces, storeNewPlaces } from '../timetable/newPlaces.js';
import { findCities, findPlaces } from '../timetable/places.js';
import { replacePlaces } from '../timetable/replacePlaces.js';
import { renewEditVersion } from '../timetable/versions.js';

const IN_USE = { movedTo: null, isMended: 1 };

/** The row, and all that led to it, now lead to another. */
const redirect = ({ db }, table, from, to) =>
  db
    .updateTable(table)
    .set({ movedTo: to.number })
    .where((eb) => eb.or({ number: from.number, movedTo: from.number }))
    .execute();

const redirectPlace = async (change, from, to) => {
  await redirect(change, 'places', from, to);
  await change.db
    .updateTable('cities')
    .set({ movedToPlace: to.number })
    .where('movedToPlace', '=', from.number)
    .execute();
};

const makeStop = ({ db }, city, place) =>
  db
    .updateTable('cities')
    .set({ movedTo: null, movedToPlace: place.number })
    .where((eb) => eb.or({ number: city.number, movedTo: city.number }))
    .execute();

/** Stores the plan's places, or takes back their old rows, and gives them by id. */
const storePlaces = async (change, { to, places }) => {
  const { db } = change;
  await db
    .updateTable('cities')
    .set({ movedTo: null, movedToPlace: null })
    .where('normalizedName', '=', normalizeName(to.city))
    .where('state', '=', to.state)
    .execute();
  const stops = places.map((place) => ({ placeId: place.id, place }));
  const placesById = await findPlaces(db, stops);
  noteNewPlaces(stops, placesById);
  await storeNewPlaces(change, placesById, null);
  await inChunks([...placesById.keys()], (chunk) =>
    db.updateTable('places').set(IN_USE).where('id', 'in', chunk)
  );
  return placesById;
};

const finishCity = async (change, { city, to }) => {
  const stored = (await findCities(change.db, [to])).get(cityKey(to));
  await change.db.updateTable('cities').set(IN_USE).where('number', '=', stored.number).execute();
  if (stored.city !== to.city) await respellCity(change, stored.number, to);
  if (stored.number !== city.number) await redirect(change, 'cities', city, stored);
};

/** Renames a place or a city or, only if `isMerge` says that it is meant, merges it into another. */
export const changeName = async (change, request) => {
  const plan = await planChange(change.db, request);
  if (plan.repeatedOn.length > 0) throw conflict('repeated_stop', PROBLEMS.names.repeatedStop);
  if (plan.isMerge && !request.isMerge) throw conflict('is_merge', PROBLEMS.names.isMerge);

  const placesById = await storePlaces(change, plan);
  const moves = [];
  for (const [index, from] of plan.sources.entries()) {
    const { id, name } = plan.places[index];
    const to = placesById.get(id);
    if (to.name !== name) await respellPlace(change, to.number, name);
    if (to.id !== from.id) moves.push({ from, to });
  }
  await replacePlaces(change, moves);
  for (const { from, to } of moves) await redirectPlace(change, from, to);
  if (plan.city) await finishCity(change, plan);
  if (plan.townMadeStop) await makeStop(change, plan.townMadeStop, moves[0].to);
  // Each place of the city says what it was moved from.
  await markPlaces(change, 'cityNumber', [...new Set(moves.map(({ to }) => to.cityNumber))]);
  await renewEditVersion(change);
  return plan;
};
