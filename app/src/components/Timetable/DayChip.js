import { useState } from 'react';

import { Chip } from '@/components/common/Chips';
import MenuDialog from '@/components/common/MenuDialog';
import { dayName } from '@/data/timeWords';
import { t } from '@/data/translate';

/** Chooses a day of this week. Those before `firstDay` have chips of their own. */
const DayChip = ({ time: { today, week, day, chooseDay }, firstDay = today }) => {
  const [isOpen, setIsOpen] = useState(false);
  const isNamed = day >= firstDay;
  return (
    <>
      <Chip
        opensMenu
        isSelected={isNamed && day > today}
        label={t('departure.day.label', { day: dayName(day, today) })}
        onPress={() => setIsOpen(true)}>
        {isNamed ? dayName(day, today) : t('departure.day.chip')}
      </Chip>
      {isOpen && (
        <MenuDialog
          title={t('departure.day.question')}
          onDismiss={() => setIsOpen(false)}
          options={week.map((each) => ({
            title: dayName(each, today),
            isChosen: each === day,
            onPress: () => chooseDay(each),
          }))}
        />
      )}
    </>
  );
};

export default DayChip;
