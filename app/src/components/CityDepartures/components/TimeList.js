import { answerFor, LATE_MINUTES, legsFound } from '@local-bus-timetable/rules';
import { useMemo, useState } from 'react';

import DepartureRow from '@/components/Timetable/DepartureRow';
import sectionItems from '@/components/Timetable/sectionItems';
import LongList from '@/components/common/LongList';
import Note from '@/components/common/Note';
import SectionTitle from '@/components/common/SectionTitle';
import { dayAndWhen, justDueLabel } from '@/data/departureWords';
import { chosenDay, earlierTitle } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';

/**
 * The time by which the list is put in order. It stays behind the clock while a bus that was due may
 * still come, so that a tick moves no row and sorts nothing. `backAt` changes after time away.
 */
const useSteadyTime = (time) => {
  const [last, setLast] = useState({ time, steady: time, backAt: 0 });
  if (last.time === time) return last;
  const isTick = time.now === last.time.now + 1 && time.isNow === last.time.isNow;
  const staysBehind =
    isTick && time.now - last.steady.now <= LATE_MINUTES && time.day === last.steady.day;
  const wasAway = Math.abs(time.now - last.time.now) > LATE_MINUTES;
  const next = {
    time,
    steady: staysBehind ? last.steady : time,
    backAt: wasAway ? time.now : last.backAt,
  };
  setLast(next);
  return next;
};

/** A row stands for the bus's next run, so midnight, which only changes its section, leaves her there. */
const keyedByRun = (item) => {
  if (!item.row) return item;
  const { departure, isUnderEarlier } = item.row;
  return {
    ...item,
    key: `${departure.route.id} ${departure.serviceDay + (isUnderEarlier ? 1 : 0)}`,
  };
};

/** Each bus once, in clock order: all the board's, or those that reach what "Going to" has `found`. */
const TimeList = ({ buses, found, rowProps, header, resetKey, ...listProps }) => {
  const { placesById, time } = rowProps;
  const { steady, backAt } = useSteadyTime(time);
  const legs = useMemo(
    () => (found ? legsFound(buses.legs, found) : buses.legs),
    [buses.legs, found]
  );
  const answer = useMemo(() => answerFor(legs, steady), [legs, steady]);
  const items = useMemo(
    () =>
      [
        ...sectionItems('upcoming', chosenDay(steady), answer.upcoming, {
          countsDown: buses.isWhole,
        }),
        ...sectionItems('earlier', earlierTitle(steady), answer.earlier, { isUnderEarlier: true }),
        ...sectionItems('otherDays', t('results.otherDays'), answer.otherDays),
      ].map(keyedByRun),
    [answer, steady, buses.isWhole]
  );

  // A bus that fell due since the list was put in order still has its row.
  const dueLegs = useMemo(
    () => legs.filter((leg) => answer.justDue.some(({ route }) => route === leg.route)),
    [legs, answer]
  );
  const due = justDueLabel(answerFor(dueLegs, time).justDue, placesById, time.now, {
    byDestination: true,
  });
  const isNoneLeft = buses.isWhole && answer.next && answer.upcoming.length === 0;
  const note =
    due ||
    (isNoneLeft &&
      dotted(
        t(time.isNow ? 'results.noneLeft' : 'results.noneThen'),
        t('board.next', { when: dayAndWhen(answer.next, placesById, time.now) })
      ));

  return (
    <LongList
      data={items}
      renderItem={({ item: { title, row } }) =>
        row ? (
          <DepartureRow {...row} {...rowProps} to={found?.exact?.target} />
        ) : (
          <SectionTitle>{title}</SectionTitle>
        )
      }
      header={
        <>
          {header}
          {note && <Note icon="history">{note}</Note>}
        </>
      }
      resetKey={`${resetKey} ${backAt}`}
      {...listProps}
    />
  );
};

export default TimeList;
