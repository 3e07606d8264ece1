import DayChip from '@/components/Timetable/DayChip';
import TimeChip from '@/components/Timetable/TimeChip';
import { Chip, ChipRow } from '@/components/common/Chips';
import { dayName } from '@/data/timeWords';

const ResultChips = ({ time }) => {
  const { today, day, chooseDay } = time;
  return (
    <ChipRow>
      {[today, today + 1].map((each) => (
        <Chip
          key={each}
          isSelected={each === day}
          aria-current={each === day}
          onPress={() => chooseDay(each)}>
          {dayName(each, today)}
        </Chip>
      ))}
      <DayChip time={time} firstDay={today + 2} />
      <TimeChip time={time} />
    </ChipRow>
  );
};

export default ResultChips;
