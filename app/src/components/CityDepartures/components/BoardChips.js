import { useState } from 'react';

import { dayName } from '../../../data/timeWords';
import { count } from '../../../data/words';
import { Chip, ChipRow } from '../../common/Chips';
import MenuDialog from '../../common/MenuDialog';

const ALL_STANDS = 'All stands';

const BoardChips = ({ filters, placesById }) => {
  const { day, today, week, chooseDay, stands, standId, chooseStand, tidyText, setIsTyping } =
    filters;
  const [menu, setMenu] = useState(null);
  const standName = standId ? placesById.get(standId)?.name : ALL_STANDS;

  const dayMenu = () => ({
    title: 'Which day?',
    options: week.map((each) => ({
      title: dayName(each, today),
      isChosen: each === day,
      onPress: () => chooseDay(each),
    })),
  });
  const standMenu = () => ({
    title: 'Which stand?',
    options: [
      { title: ALL_STANDS, isChosen: !standId, onPress: () => chooseStand(null) },
      ...stands.map(({ placeId, buses }) => ({
        title: placesById.get(placeId).name,
        description: count(buses, 'bus'),
        isChosen: placeId === standId,
        onPress: () => chooseStand(placeId),
      })),
    ],
  });

  return (
    <>
      <ChipRow>
        <Chip
          opensMenu
          isSelected={day !== today}
          label={`Day: ${dayName(day, today)}`}
          onPress={() => setMenu(dayMenu())}>
          {dayName(day, today)}
        </Chip>
        {(stands.length > 1 || standId) && (
          <Chip
            opensMenu
            isSelected={Boolean(standId)}
            label={`Stand: ${standName}`}
            onPress={() => setMenu(standMenu())}>
            {standName}
          </Chip>
        )}
        <Chip isSelected={tidyText !== ''} onPress={() => setIsTyping(true)}>
          {tidyText ? `To “${tidyText}”` : 'Going to…'}
        </Chip>
      </ChipRow>
      {menu && <MenuDialog {...menu} onDismiss={() => setMenu(null)} />}
    </>
  );
};

export default BoardChips;
