import { findNextBus, isVerified, lastBusMinute, scheduleFor } from '@local-bus-timetable/rules';
import { useMemo } from 'react';

import NextBusCard from './NextBusCard';
import OtherStops from './OtherStops';
import { dayName } from '../../../data/timeWords';
import { dotted } from '../../../data/words';
import { colorOfCity } from '../../../styles/theme';
import AnswerNotes from '../../Timetable/AnswerNotes';
import DepartureRow from '../../Timetable/DepartureRow';
import OtherSpelling from '../../Timetable/OtherSpelling';
import { endsOf } from '../../Timetable/describeDeparture';
import sectionItems from '../../Timetable/sectionItems';
import useChosenDay from '../../Timetable/useChosenDay';
import { useOpenDeparture } from '../../Timetable/useOpeners';
import Card from '../../common/Card';
import { Chip, ChipRow } from '../../common/Chips';
import LongList from '../../common/LongList';
import Note from '../../common/Note';
import SectionTitle from '../../common/SectionTitle';

/** Whether the buses use more than one stop at that end, so that each row has to name its own. */
const usesSeveralStops = (legs, end) =>
  new Set(
    legs.flatMap(({ route, boardings }) => boardings.map((each) => route.stops[each[end]].placeId))
  ).size > 1;

/** Unverified buses come below verified ones, under a title that explains why time starts again. */
const sectionsOf = ({ upcoming, earlier, otherDays }, day, today) =>
  [
    [day === today ? 'Upcoming' : dayName(day, today), upcoming],
    ['Earlier today', earlier],
    ['Other days', otherDays],
  ].flatMap(([title, departures]) => {
    const verified = departures.filter(isVerified);
    const others = departures.slice(verified.length);
    return [
      [title, verified],
      [verified.length > 0 ? `${title}, unverified` : title, others],
    ];
  });

const ResultList = ({ answer, linkedDay }) => {
  const { legs, placesById, isWhole } = answer;
  const { now, today, day, week, chooseDay } = useChosenDay(linkedDay);
  const isToday = day === today;
  const openDeparture = useOpenDeparture(!isToday);

  const schedule = useMemo(() => scheduleFor(legs, now, day), [legs, now, day]);
  const items = useMemo(
    () => sectionItems(sectionsOf(schedule, day, today)),
    [schedule, day, today]
  );
  const nextBus = findNextBus(legs, now);
  const lastBusAt = isWhole ? lastBusMinute(schedule.upcoming, day) : undefined;
  const [namesStand, namesAlighting] = ['board', 'alight'].map((end) =>
    usesSeveralStops(legs, end)
  );

  const renderItem = ({ item: { type, title, departure, isFirst, isLast } }) => {
    if (type === 'title') return <SectionTitle>{title}</SectionTitle>;
    const { boardAt, alightAt } = endsOf(departure, placesById);
    return (
      <Card isFirst={isFirst} isLast={isLast}>
        <DepartureRow
          departure={departure}
          placesById={placesById}
          now={now}
          day={day}
          color={colorOfCity(alightAt.city)}
          remark={departure.leavesAt === lastBusAt ? 'Last bus' : undefined}
          way={
            dotted(namesStand && `from ${boardAt.name}`, namesAlighting && `to ${alightAt.name}`) ||
            undefined
          }
          onPress={openDeparture}
        />
      </Card>
    );
  };

  const header = (
    <>
      <AnswerNotes answer={answer} partial="These are the saved buses. There may be more" />
      {isToday && (
        <NextBusCard
          nextBus={nextBus}
          placesById={placesById}
          now={now}
          isWhole={isWhole}
          isLastBus={nextBus.next.leavesAt === lastBusAt}
          onPress={openDeparture}
        />
      )}
      {!isToday && isWhole && schedule.upcoming.length === 0 && (
        <Note icon="informationOutline">{dayName(day, today)} has no buses</Note>
      )}
      <OtherStops answer={answer} />
      <OtherSpelling answer={answer} />
    </>
  );

  return (
    <>
      <ChipRow>
        {week.map((each) => (
          <Chip
            key={each}
            label={dayName(each, today)}
            isSelected={each === day}
            aria-current={each === day}
            onPress={() => chooseDay(each)}>
            {each > today + 1 ? dayName(each, today).slice(0, 3) : dayName(each, today)}
          </Chip>
        ))}
      </ChipRow>
      <LongList
        resetKey={day}
        data={items}
        renderItem={renderItem}
        header={header}
        onRefresh={answer.refresh}
      />
    </>
  );
};

export default ResultList;
