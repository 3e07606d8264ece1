import { findState } from '@local-bus-timetable/rules';

import { readDays } from './days.js';
import { quoted } from './problems.js';

const BETWEEN_STOPS = /[,;|→]|-?>| [-–/] /;

/** After a comma these are towns, as in "ISBT, Delhi". */
const TOWN_STATES = ['Chandigarh', 'Delhi', 'Puducherry'];

/** The names in a cell, each as a town. A state's name belongs to the town before it. */
const townsIn = (text, separator, state) => {
  const towns = [];
  for (const name of text.split(separator).filter((part) => part.trim())) {
    const named = findState(name);
    if (named && towns.length > 0 && !TOWN_STATES.includes(named)) towns.at(-1).state = named;
    else towns.push({ name, city: name, state });
  }
  return towns;
};

/** "Dumka", or "Bus Stand, Dumka". */
const placeIn = (text, state) => {
  const parts = townsIn(text, ',', state);
  const town = parts.pop();
  return parts.length > 0 ? { ...town, name: parts.map(({ name }) => name).join() } : town;
};

/** A row with its times read, as a route's `input`, or a `problem`. */
export const readTrip = (row, usualState) => {
  if (row.problem) return { problem: row.problem };
  const state = row.state || usualState;
  if (!state) return { problem: 'State: It is empty. Fill it in, or give --state.' };
  const daysOfService = readDays(row.days);
  if (!daysOfService) {
    return {
      problem: `Days: ${quoted(row.days)} can't be read. Write Daily, Mon-Sat or "Tue, Fri".`,
    };
  }
  const [from, to] = [row.from, row.to].map((text) => placeIn(text, state));
  if (!from || !to) return { problem: `${from ? 'To' : 'From'}: It is empty. Name a town.` };

  const stops = [
    { place: from, ...row.departure },
    ...townsIn(row.via, BETWEEN_STOPS, state).map((place) => ({ place, isUntimed: true })),
    { place: to, ...row.arrival },
  ];
  /** The column that a field of the route came from. */
  const columnAt = ([field, index, ...rest]) => {
    if (field === 'operatorName') return row.operator ? 'Operator' : 'Bus name';
    if (rest.includes('state')) return 'State';
    return { 0: 'From', [stops.length - 1]: 'To' }[index] ?? 'Via';
  };
  return { input: { operatorName: row.operator || row.busName, daysOfService, stops }, columnAt };
};
