import { busesByCity, findNextBus, lastBusMinute, scheduleFor } from '@local-bus-timetable/rules';
import { useMemo, useRef } from 'react';

import NextBusCard from './NextBusCard';
import OtherStops from './OtherStops';
import SoonerUnverified from './SoonerUnverified';
import resultSections from './resultSections';
import { dayName, hourName } from '../../../data/timeWords';
import { t } from '../../../data/translate';
import AnswerNotes from '../../Timetable/AnswerNotes';
import DepartureRow from '../../Timetable/DepartureRow';
import JustDue from '../../Timetable/JustDue';
import OtherSpellings from '../../Timetable/OtherSpellings';
import sectionItems from '../../Timetable/sectionItems';
import { useOpenDeparture } from '../../Timetable/useOpeners';
import LongList from '../../common/LongList';
import Note from '../../common/Note';
import SectionTitle from '../../common/SectionTitle';

/** Whether the buses use more than one stop at that end, so that each row has to name its own. */
const usesSeveralStops = (legs, end) =>
  new Set(
    legs.flatMap(({ route, boardings }) => boardings.map((each) => route.stops[each[end]].placeId))
  ).size > 1;

const describeNone = ({ day, today, after }) =>
  after === undefined
    ? t('results.noneOnDay', { day: dayName(day, today) })
    : t('results.noneAfter', { hour: hourName(after) });

const ResultList = ({ answer, time }) => {
  const { legs, placesById, isWhole, hasEveryBus } = answer;
  const { now, today, day, after, start, isNow } = time;
  const list = useRef(null);
  const openDeparture = useOpenDeparture(day !== today);

  const { busesAt, ...naming } = useMemo(
    () => ({
      busesAt: busesByCity(legs, placesById),
      namesStand: usesSeveralStops(legs, 'board'),
      namesArrival: usesSeveralStops(legs, 'alight'),
    }),
    [legs, placesById]
  );
  const schedule = useMemo(
    () => scheduleFor(legs, isNow || after !== undefined ? start : now, day),
    [legs, isNow, after, start, now, day]
  );
  const nextBus = useMemo(() => isNow && findNextBus(legs, now), [legs, now, isNow]);
  const sections = resultSections(schedule, time);
  const [[firstTitle, verified], [unverifiedTitle, unverified]] = sections;
  const lastBusAt = hasEveryBus ? lastBusMinute(schedule.upcoming, day) : null;
  const shared = { placesById, busesAt, now, onPress: openDeparture };

  const soonerUnverified = (
    <SoonerUnverified
      verified={verified}
      unverified={unverified.filter(({ route }) => route !== nextBus.next?.route)}
      placesById={placesById}
      onPress={() => list.current.scrollToKey(unverifiedTitle)}
    />
  );
  const renderItem = ({ item: { type, title, departure, isFirst, isLast } }) =>
    type === 'title' ? (
      <SectionTitle action={title === firstTitle && soonerUnverified}>{title}</SectionTitle>
    ) : (
      <DepartureRow
        departure={departure}
        day={day}
        remark={departure.leavesAt === lastBusAt && t('departure.lastListed')}
        isFirst={isFirst}
        isLast={isLast}
        {...naming}
        {...shared}
      />
    );

  const header = (
    <>
      <AnswerNotes answer={answer} />
      <JustDue departure={nextBus.justDue} now={now} />
      {nextBus && (
        <NextBusCard
          nextBus={nextBus}
          isWhole={isWhole}
          hasEveryBus={hasEveryBus}
          isLastBus={nextBus.next.leavesAt === lastBusAt}
          {...shared}
        />
      )}
      {!isNow && hasEveryBus && schedule.upcoming.length === 0 && (
        <Note icon="informationOutline">{describeNone(time)}</Note>
      )}
      <OtherSpellings answer={answer} />
      <OtherStops answer={answer} filters={time.params} />
    </>
  );

  return (
    <LongList
      ref={list}
      resetKey={`${day} ${after}`}
      data={sectionItems(sections)}
      renderItem={renderItem}
      header={header}
      onRefresh={answer.refresh}
    />
  );
};

export default ResultList;
