import { cityKey, placeIdsOf } from '@local-bus-timetable/rules';

import { isWholeBoard, packPart, routesOfBoard } from './boardParts';
import { forgetEdited, forgetMissing } from './forget';
import { heldLegs } from './heldLegs';
import { BOARD_BYTES, byId, bytesOf, takeUpTo } from './library';
import { noteHours } from './partHours';

export const partId = ({ name, tag }) => `${name}@${tag}`;

const partName = (id) => id.split('@')[0];

/** A newer part takes the place of the one with its name. */
export const withPart = (board, id, { routes, places }) => ({
  ...board,
  places: [...byId([...board.places, ...places]).values()],
  parts: [
    ...board.parts.filter((part) => partName(part.id) !== partName(id)),
    { ...packPart(id, routes), hours: noteHours(routes, placeIdsOf(board.city, places)) },
  ],
});

/**
 * The board that a first reply describes, with all that is already held of it. A small board comes
 * whole; a large one brings only its next departures, and lists the parts to fetch.
 */
export const startBoard = (held, reply, etag, now) => {
  const firstId = partId({ name: 'first', tag: reply.version });
  const board = {
    places: [],
    parts: [],
    fetchedAt: now,
    ...held,
    city: reply.from,
    wanted: reply.parts?.map(partId) ?? [firstId],
    buses: reply.parts?.reduce((sum, part) => sum + part.buses, 0) ?? reply.routes.length,
    etag,
  };
  return withPart(board, firstId, reply);
};

const boardBytes = (board) =>
  board.parts.reduce((sum, part) => sum + bytesOf(part), bytesOf(board.places));

/** The least recently opened boards go once all pass the budget. The last opened always stays. */
export const putBoard = (library, board) => {
  const key = cityKey(board.city);
  const others = [...library.boards].filter(([other]) => other !== key);
  const newestFirst = [[key, board], ...others.reverse()].sort(
    ([, a], [, b]) => b.openedAt - a.openedAt
  );
  const fitting = takeUpTo(newestFirst, BOARD_BYTES, ([, each]) => boardBytes(each));
  const kept = newestFirst.slice(0, Math.max(1, fitting.length));
  return { ...library, boards: new Map(kept.reverse()) };
};

/** With every wanted part in hand, all else on the board is out of date. */
export const finishBoard = (library, board, fetchedAt) => {
  const parts = board.parts.filter(({ id }) => board.wanted.includes(id));
  const routes = routesOfBoard({ parts });
  const used = new Set(routes.flatMap(({ stops }) => stops.map(({ placeId }) => placeId)));
  const places = board.places.filter(({ id }) => used.has(id));
  const current = forgetMissing(library, heldLegs(library, board.city), routes);
  const whole = { ...board, parts, places, fetchedAt, isOutdated: false };
  return putBoard(forgetEdited(current, routes), whole);
};

/** Shows a board as it arrives, unless that would spoil a whole one that is already saved. */
export const savePartialBoard = (library, board) => {
  const held = library.boards.get(cityKey(board.city));
  return held && isWholeBoard(held) ? library : putBoard(library, board);
};

export const touchBoard = (library, city, changes) => {
  const held = library.boards.get(cityKey(city));
  return held ? putBoard(library, { ...held, ...changes }) : library;
};

export const dropBoard = (library, city) => ({
  ...library,
  boards: new Map([...library.boards].filter(([key]) => key !== cityKey(city))),
});
