import { hasGone, isJustDue } from '@local-bus-timetable/rules';

import DepartureRow from '@/components/Timetable/DepartureRow';
import { duration } from '@/data/timeWords';
import { t } from '@/data/translate';

const describeGone = (departure, now) =>
  isJustDue(departure, now)
    ? t('board.row.justDue', { duration: duration(now - departure.leavesAt) })
    : t('board.earlier');

/** A bus's full row. One that has gone says so, unless the heading above it does. */
const BoardRow = ({ item: { departure, isFirst, isLast, isUnderEarlier }, board, ...props }) => {
  const { placesById, busesAt, namesStand, time, openDeparture } = board;
  const saysGone = !isUnderEarlier && hasGone(departure, time.now);
  return (
    <DepartureRow
      departure={departure}
      placesById={placesById}
      busesAt={busesAt}
      now={time.now}
      day={time.day}
      namesStand={namesStand}
      remark={saysGone ? describeGone(departure, time.now) : undefined}
      isFirst={isFirst}
      isLast={isLast}
      onPress={openDeparture}
      {...props}
    />
  );
};

export default BoardRow;
