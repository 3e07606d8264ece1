// How much room the saved lists may take, and which of them get it.

import { oncePerObject } from '@local-bus-timetable/rules';

const BUDGET_BYTES = 3_000_000;

const MOST_LISTS = 60;

const placeBytes = oncePerObject((places) => JSON.stringify(places).length);

const packBytes = ({ packs }) => packs.reduce((sum, { text }) => sum + text.length, 0);

export const listBytes = (list) => packBytes(list) + placeBytes(list.places);

/** The one rule of eviction: in their order, each list is kept whole if it fits, or not at all. */
export const withinBudget = (lists, bytesOf = listBytes) => {
  let room = BUDGET_BYTES;
  const fits = (list) => bytesOf(list) <= room && (room -= bytesOf(list)) >= 0;
  return lists.filter(fits).slice(0, MOST_LISTS);
};

/** Whether a list that is arriving could be stored once it is whole. */
export const willFit = ({ lists }, arriving) => {
  const isIt = ({ keys }) => keys[0] === arriving.keys[0];
  const expected = (packBytes(arriving) / arriving.buses) * arriving.total;
  return withinBudget(lists, (list) => (isIt(list) ? expected : listBytes(list))).some(isIt);
};
