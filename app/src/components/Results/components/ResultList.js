import {
  busesByCity,
  findNextBus,
  lastBusMinute,
  scheduleFor,
  sharedPlaces,
} from '@local-bus-timetable/rules';
import { useMemo, useRef } from 'react';

import AnswerNotes from '@/components/Timetable/AnswerNotes';
import DepartureRow from '@/components/Timetable/DepartureRow';
import JustDue from '@/components/Timetable/JustDue';
import OtherSpellings from '@/components/Timetable/OtherSpellings';
import { useOpenDeparture } from '@/components/Timetable/useOpeners';
import LongList from '@/components/common/LongList';
import Note from '@/components/common/Note';
import SectionTitle from '@/components/common/SectionTitle';
import { dayName, hourName } from '@/data/timeWords';
import { t } from '@/data/translate';

import Journeys from './Journeys';
import NextBusCard from './NextBusCard';
import OtherStops from './OtherStops';
import SharedPlaces from './SharedPlaces';
import SoonerUnverified from './SoonerUnverified';
import resultSections from './resultSections';
import sectionItems from './sectionItems';

const describeNone = ({ day, today, after }) =>
  after === undefined
    ? t('results.noneOnDay', { day: dayName(day, today) })
    : t('results.noneAfter', { hour: hourName(after) });

const ResultList = ({ answer, time }) => {
  const { legs, placesById, isWhole, hasEveryBus } = answer;
  const { now, today, day, after, start, isNow } = time;
  const list = useRef(null);
  const openDeparture = useOpenDeparture(day !== today);

  const busesAt = useMemo(() => busesByCity(legs, placesById), [legs, placesById]);
  const schedule = useMemo(
    () => scheduleFor(legs, isNow || after !== undefined ? start : now, day),
    [legs, isNow, after, start, now, day]
  );
  const shared = useMemo(
    () => sharedPlaces(Object.values(schedule).flat(), placesById, busesAt),
    [schedule, placesById, busesAt]
  );
  const nextBus = useMemo(() => isNow && findNextBus(legs, now), [legs, now, isNow]);
  const sections = resultSections(schedule, time);
  const items = sectionItems(sections);
  const [[firstTitle, verified], [unverifiedTitle, unverified]] = sections;
  const lastBusAt = hasEveryBus ? lastBusMinute(schedule.upcoming, day) : null;
  const busProps = { placesById, busesAt, now, onPress: openDeparture };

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
      <>
        <SectionTitle action={title === firstTitle && soonerUnverified}>{title}</SectionTitle>
        {title === items[0].title && <SharedPlaces {...shared} answer={answer} />}
      </>
    ) : (
      <DepartureRow
        departure={departure}
        day={day}
        remark={departure.leavesAt === lastBusAt && t('departure.lastListed')}
        isFirst={isFirst}
        isLast={isLast}
        namesStand={!shared.boardAt}
        namesArrival={!shared.alightAt}
        hidesVia={Boolean(shared.via)}
        {...busProps}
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
          {...busProps}
        />
      )}
      {!isNow && hasEveryBus && schedule.upcoming.length === 0 && (
        <Note icon="informationOutline">{describeNone(time)}</Note>
      )}
      <OtherSpellings answer={answer} />
      <OtherStops answer={answer} filters={time.params} />
      {schedule.upcoming.length === 0 && <Journeys answer={answer} time={time} />}
    </>
  );

  return (
    <LongList
      ref={list}
      resetKey={`${day} ${after}`}
      data={items}
      renderItem={renderItem}
      header={header}
      onRefresh={answer.refresh}
    />
  );
};

export default ResultList;
