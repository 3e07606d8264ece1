import { dayOf } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';

import TimeChip from '@/components/Timetable/TimeChip';
import { Chip, ChipRow } from '@/components/common/Chips';
import { dayName } from '@/data/timeWords';
import { t } from '@/data/translate';

const ResultChips = ({ time }) => {
  const navigation = useNavigation();
  const today = dayOf(time.now);
  const isTomorrow = time.isWholeDay && time.day === today + 1;
  const chip = (words, isSelected, day) => (
    <Chip
      isSelected={isSelected}
      aria-current={isSelected}
      onPress={() => navigation.setParams({ day, after: undefined })}>
      {words}
    </Chip>
  );

  return (
    <ChipRow>
      {chip(t('departure.time.now'), time.isNow)}
      {chip(dayName(today + 1, today), isTomorrow, today + 1)}
      <TimeChip time={time} isOther={time.isNow || isTomorrow} />
    </ChipRow>
  );
};

export default ResultChips;
