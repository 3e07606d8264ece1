import { cityKey, indiaMinute, minuteOfDay, toTime } from '@local-bus-timetable/rules';

import { libraryState } from '../atoms';
import { holdsPart, isWholeBoard } from '../utilities/library/boardParts';
import { findLists } from '../utilities/library/readAnswer';
import { saveSearch, saveWholeAnswer } from '../utilities/library/saveAnswers';
import {
  dropBoard,
  finishBoard,
  partId,
  savePartialBoard,
  startBoard,
  touchBoard,
  withPart,
} from '../utilities/library/saveBoards';
import { Unreachable } from '../utilities/network/errors';
import { whenNothingIsUrgent } from '../utilities/network/priority';
import { fetchBoardPart, fetchBoardStart } from '../utilities/request/fetchBoard';

/** Each round fetches only the parts that changed during the one before, so few are needed. */
const ROUNDS = 5;

/** Parts are named "<start>-<end>" in minutes of the day. Those still to come today go first. */
const soonestFirst = (parts, minute) => {
  const isOver = ({ name }) => parseInt(name.split('-')[1], 10) <= minuteOfDay(minute);
  return [...parts.filter((part) => !isOver(part)), ...parts.filter(isOver)];
};

export const downloadBoard = async ({ get, set }, search, { signal, isQuiet, current }) => {
  const update = (change) => set(libraryState, change);
  const now = indiaMinute(Date.now());
  const openedAt = isQuiet ? search.searchedAt : Date.now();
  const noteCity = (library, from, fetchedAt) =>
    saveSearch(library, search, { from, routeIds: [], fetchedAt });
  const ask = async (request) => {
    if (isQuiet) await whenNothingIsUrgent();
    return current(request());
  };

  let { board } = findLists(get(libraryState), search);
  const isLastOpened = [...get(libraryState).boards.values()].at(-1) === board;
  if (board && !isQuiet && !isLastOpened)
    update((library) => touchBoard(library, board.city, { openedAt }));

  for (let round = 0; round < ROUNDS; round += 1) {
    const heldEtag = board && isWholeBoard(board) ? board.etag : undefined;
    const { isUnchanged, reply, etag } = await ask(() =>
      fetchBoardStart(search.from, toTime(now), { etag: heldEtag, signal })
    );

    if (isUnchanged) {
      const fetchedAt = Date.now();
      return update((library) =>
        noteCity(touchBoard(library, board.city, { fetchedAt }), board.city, fetchedAt)
      );
    }
    if (!reply.from) {
      const answer = { ...reply, choicesFor: reply.choices && 'from' };
      return update((library) => {
        const saved = saveWholeAnswer(library, search, answer, etag, Date.now());
        return board && !reply.choices ? dropBoard(saved, board.city) : saved;
      });
    }

    const held = round === 0 ? get(libraryState).boards.get(cityKey(reply.from)) : board;
    board = { ...startBoard(held, reply, etag, Date.now()), openedAt };
    const missing = (reply.parts ?? []).filter((part) => !holdsPart(board, partId(part)));
    // Dated zero, the search stays due for a refresh until the last part is in.
    if (missing.length > 0)
      update((library) => noteCity(savePartialBoard(library, board), board.city, 0));

    for (const { name } of soonestFirst(missing, now)) {
      const part = await ask(() => fetchBoardPart(board.city, name, { signal }));
      board = withPart(board, partId({ name, tag: part.reply.tag }), part.reply);
      update((library) => savePartialBoard(library, board));
    }

    if (isWholeBoard(board)) {
      const fetchedAt = Date.now();
      return update((library) =>
        noteCity(finishBoard(library, board, fetchedAt), board.city, fetchedAt)
      );
    }
  }
  throw new Unreachable();
};
