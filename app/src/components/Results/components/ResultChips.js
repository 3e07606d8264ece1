import { dayName } from '../../../data/timeWords';
import DayChip from '../../Timetable/DayChip';
import TimeChip from '../../Timetable/TimeChip';
import { Chip, ChipRow } from '../../common/Chips';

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
