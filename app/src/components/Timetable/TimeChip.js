import { minuteOfDay } from '@local-bus-timetable/rules';
import { useState } from 'react';

import { Chip } from '@/components/common/Chips';
import { Choice, ChoiceGrid } from '@/components/common/ChoiceGrid';
import Dialog from '@/components/common/Dialog';
import { hourName, partOfDay } from '@/data/timeWords';
import { t } from '@/data/translate';

/** From 4 AM, when the first buses start. */
const HOURS = Array.from({ length: 24 }, (_, index) => minuteOfDay((index + 4) * 60));
const PART_STARTS = HOURS.filter(
  (minute) => minute > 0 && partOfDay(minute) !== partOfDay(minute - 1)
);

const HourDialog = ({ after, noHour, onChoose, onDismiss }) => {
  const choice = (minute, words, isChosen) => (
    <Choice key={words} isChosen={isChosen} onPress={() => onChoose(minute)}>
      {words}
    </Choice>
  );
  return (
    <Dialog title={t('departure.hour.question')} onDismiss={onDismiss}>
      <ChoiceGrid>{choice(undefined, noHour, after === undefined)}</ChoiceGrid>
      <ChoiceGrid>
        {PART_STARTS.map((minute) => choice(minute, t(`departure.partOfDay.${partOfDay(minute)}`)))}
      </ChoiceGrid>
      <ChoiceGrid>
        {HOURS.map((minute) => choice(minute, hourName(minute), minute === after))}
      </ChoiceGrid>
    </Dialog>
  );
};

/** Chooses the hour from which buses are listed. */
const TimeChip = ({ time: { today, day, after, chooseAfter } }) => {
  const [isOpen, setIsOpen] = useState(false);
  const noHour = day === today ? t('departure.hour.now') : t('departure.hour.allDay');
  const hour = after !== undefined && hourName(after);
  const choose = (minute) => {
    setIsOpen(false);
    chooseAfter(minute);
  };
  return (
    <>
      <Chip
        opensMenu
        isSelected={Boolean(hour)}
        label={t('departure.hour.label', { time: hour || noHour })}
        onPress={() => setIsOpen(true)}>
        {hour || t('departure.hour.chip')}
      </Chip>
      {isOpen && (
        <HourDialog
          after={after}
          noHour={noHour}
          onChoose={choose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default TimeChip;
