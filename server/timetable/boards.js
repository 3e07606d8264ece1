import { cityTarget } from '@local-bus-timetable/rules';

import { emptyList, listOfBuses } from './listOf.js';
import { choicesOf, findMeanings } from './meanings.js';

/** The list of every bus that leaves a city. A stop means its whole city. */
export const findBoard = async (db, name, state) => {
  const meanings = await findMeanings(db, name, state);
  if (meanings.length === 0) return emptyList({ from: null });
  if (meanings.length > 1) {
    return emptyList({ from: null, choices: choicesOf(meanings, 'departureCount') });
  }
  const [from] = meanings;
  return listOfBuses(db, { from, fields: { from: cityTarget(from) } });
};
