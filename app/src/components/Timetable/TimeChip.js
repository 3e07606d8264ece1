import { dayOf, linkedTime, weekAhead } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Chip } from '@/components/common/Chips';
import { Choice, ChoiceGrid } from '@/components/common/ChoiceGrid';
import Dialog from '@/components/common/Dialog';
import { dayName, hourName, laterDay } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';

const TimeDialog = ({ time: { now, start, day, isNow, isWholeDay }, onDismiss }) => {
  const navigation = useNavigation();
  const [shownDay, setShownDay] = useState(day);
  const week = weekAhead(now);
  const shown = week.find((each) => each.day === shownDay) ?? week[0];
  const choice = (words, isChosen, params) => (
    <Choice
      key={`${params.day} ${params.after}`}
      isChosen={isChosen}
      onPress={() => {
        onDismiss();
        navigation.setParams({ day: undefined, after: undefined, ...params });
      }}>
      {words}
    </Choice>
  );

  return (
    <Dialog title={t('departure.time.question')} onDismiss={onDismiss}>
      <ChoiceGrid>
        {week.map((each) => (
          <Choice key={each.day} isChosen={each === shown} onPress={() => setShownDay(each.day)}>
            {dayName(each.day, dayOf(now))}
          </Choice>
        ))}
      </ChoiceGrid>
      <ChoiceGrid>
        {shown === week[0]
          ? choice(t('departure.time.now'), isNow, {})
          : choice(t('departure.time.allDay'), isWholeDay && shown.day === day, { day: shown.day })}
      </ChoiceGrid>
      <ChoiceGrid>
        {shown.hours.map((minute) =>
          choice(hourName(minute), minute === start && !isWholeDay, linkedTime(minute, now))
        )}
      </ChoiceGrid>
    </Dialog>
  );
};

/** Chooses the day and the hour. With `isOther`, the present choice has a chip of its own. */
const TimeChip = ({ time, isOther }) => {
  const { now, start, day, isNow, isWholeDay } = time;
  const [isOpen, setIsOpen] = useState(false);
  const later = isWholeDay
    ? dayName(day, dayOf(now))
    : dotted(laterDay(start, now), hourName(start));
  const chosen = isNow ? t('departure.time.now') : later;

  return (
    <>
      <Chip
        opensMenu
        isSelected={!isNow && !isOther}
        label={isOther ? undefined : t('departure.time.label', { time: chosen })}
        onPress={() => setIsOpen(true)}>
        {isOther ? t('departure.time.other') : chosen}
      </Chip>
      {isOpen && <TimeDialog time={time} onDismiss={() => setIsOpen(false)} />}
    </>
  );
};

export default TimeChip;
