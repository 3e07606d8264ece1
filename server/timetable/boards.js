import { cityTarget } from '@local-bus-timetable/rules';

import { choicesOf, findMeanings } from './meanings.js';
import { findTwinBoards } from '../names/twins.js';

/** The ends of the list of every bus that leaves a city. A stop means its whole city. */
export const findBoard = async (db, text, { state, kind }) => {
  const meanings = await findMeanings(db, text, state, kind);
  if (meanings.length > 1) {
    return { fields: { from: null, choices: choicesOf(meanings, 'departureCount') } };
  }
  const from = meanings[0] && { ...meanings[0], target: cityTarget(meanings[0]) };
  const twins = await findTwinBoards(db, { text, state, meaning: from });
  return { from, fields: { from: from?.target ?? null, ...twins } };
};
