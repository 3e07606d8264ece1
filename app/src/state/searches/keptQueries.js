import { cityKey, standIn } from '@local-bus-timetable/rules';

import { journeysQuery } from '@/state/timetable/journeys';
import { listsFor } from '@/state/timetable/lists';

/** The part that is wanted of a board that is too large: all of it, one stand, or none yet. */
export const partOfBoard = (city, stand, allStandsOf) => {
  if (stand) return { from: stand, to: null };
  return allStandsOf === cityKey(city) ? { kind: 'allStands', from: city, to: null } : undefined;
};

/** What a search on Home needs saved: its own list, and perhaps its stand's or its journeys'. */
export const queriesFor = ({ from, to, isPinned }, { timetable, boardChoices, allStandsOf }) => {
  const { fields = {}, buses } =
    listsFor(timetable, { from, to }).find(({ isWhole }) => isWhole) ?? {};
  const findPart = (city) => {
    const { stand } = boardChoices.find((each) => each.cityKey === cityKey(city)) ?? {};
    return partOfBoard(city, stand && standIn(city, stand), allStandsOf);
  };
  return [
    { from, to },
    fields.tooLarge && findPart(fields.from),
    (isPinned || buses === 0) && journeysQuery({ from, to }),
  ].filter(Boolean);
};
