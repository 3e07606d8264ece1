import { cityKey, legsFromStand, meaningsOf, standIn } from '@local-bus-timetable/rules';
import { useMemo } from 'react';
import { useRecoilState, useRecoilValue } from 'recoil';

import { allStandsOfState, boardChoicesState } from '@/state/atoms';
import { partOfBoard } from '@/state/searches/keptQueries';

import { useSavedBuses } from './useBuses';

const REMEMBERED_CITIES = 30;

/** What she last chose on a city's board, and a function that remembers more. */
export const useBoardChoice = (city) => {
  const [choices, setChoices] = useRecoilState(boardChoicesState);
  const chosen = city && choices.find((each) => each.cityKey === cityKey(city));
  const remember = (choice) =>
    setChoices(
      [
        { ...chosen, ...choice, cityKey: cityKey(city) },
        ...choices.filter((each) => each !== chosen),
      ].slice(0, REMEMBERED_CITIES)
    );
  return [chosen ?? {}, remember];
};

/** A stand leaves the board's places with its last bus, and a board that is too large has no places. */
const findStand = (id, city, placesById, known) =>
  meaningsOf(id, undefined, [...placesById.values()])[0] ??
  standIn(city, known.find((each) => each?.id === id) ?? { id, name: id });

/**
 * A board's buses from its `stand`: the one with `linkedId`, else the one that she last chose. Of a
 * board that is too large only that stand's are fetched, and until she has chosen, it `needsStand`.
 */
export const useStandBuses = (board, { linkedId, isUrgent } = {}) => {
  const { search, legs, placesById, tooLarge } = board;
  const city = search.to ? undefined : board.from;
  const [{ stand: remembered }] = useBoardChoice(city);
  const id = city && (linkedId ?? remembered?.id);
  const stand = useMemo(
    () => id && findStand(id, city, placesById, [remembered, ...(tooLarge?.stands ?? [])]),
    [id, city, placesById, remembered, tooLarge]
  );

  const allStandsOf = useRecoilValue(allStandsOfState);
  const query = useMemo(
    () => tooLarge && partOfBoard(city, stand, allStandsOf),
    [tooLarge, city, stand, allStandsOf]
  );
  const part = useSavedBuses(query, { isUrgent });
  const fromStand = useMemo(() => {
    if (tooLarge) return [];
    return stand ? legsFromStand(legs, placesById, stand) : legs;
  }, [tooLarge, legs, placesById, stand]);

  return part
    ? { ...part, from: city, stand, tooLarge }
    : { ...board, legs: fromStand, stand, needsStand: Boolean(tooLarge) };
};
