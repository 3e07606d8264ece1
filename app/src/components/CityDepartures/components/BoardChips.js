import { standsOf } from '@local-bus-timetable/rules';

import DayChip from '@/components/Timetable/DayChip';
import TimeChip from '@/components/Timetable/TimeChip';
import { Chip, ChipRow } from '@/components/common/Chips';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';

const BoardChips = ({ board, filters: { time, to, standName }, onTown, onStand }) => {
  const townName = to && placeLabel(board.town?.target ?? to);
  return (
    <ChipRow>
      <Chip
        isSelected={Boolean(townName)}
        label={townName ? t('board.goingTo.chosen', { place: townName }) : undefined}
        onPress={onTown}>
        {townName ?? t('board.goingTo.chip')}
      </Chip>
      <DayChip time={time} />
      <TimeChip time={time} />
      {(standName || standsOf(board.allLegs).length > 1) && (
        <Chip
          opensMenu
          isSelected={Boolean(standName)}
          label={t('board.stand.label', { stand: standName ?? t('board.stand.all') })}
          onPress={onStand}>
          {standName ?? t('board.stand.chip')}
        </Chip>
      )}
    </ChipRow>
  );
};

export default BoardChips;
