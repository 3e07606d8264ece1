import { journeyKey } from '@local-bus-timetable/rules';
import { useCallback, useState } from 'react';

import ClockNotes from '@/components/Timetable/ClockNotes';
import OfflineTag from '@/components/Timetable/OfflineTag';
import { useOpenDeparture } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Note from '@/components/common/Note';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import useJourneys from '@/state/hooks/useJourneys';

import JourneyRow from './JourneyRow';
import ResultChips from './ResultChips';

const SHOWN_AT_A_TIME = 5;

/** The screen's own offline tag speaks for the journeys too, unless they are older than this. */
const SAME_AGE_MS = 10 * 60_000;

const JourneyList = ({ journeys, placesById, time }) => {
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const [openKeys, setOpenKeys] = useState([]);
  const open = useCallback((journey) => setOpenKeys((keys) => [...keys, journeyKey(journey)]), []);
  const openDeparture = useOpenDeparture(true);
  const rows = journeys.slice(0, shown);
  const isOpen = (index) => index === 0 || openKeys.includes(journeyKey(rows[index]));
  // An open journey is a card of its own, and the closed ones between share one.
  const isEdge = (index, neighbour) => !rows[neighbour] || isOpen(index) || isOpen(neighbour);
  const more = Math.min(journeys.length - shown, shown);
  return (
    <>
      {rows.map((journey, index) => (
        <JourneyRow
          key={journeyKey(journey)}
          journey={journey}
          placesById={placesById}
          now={time.now}
          day={time.day}
          isNext={index === 0}
          isOpen={isOpen(index)}
          isFirst={isEdge(index, index - 1)}
          isLast={isEdge(index, index + 1)}
          onOpen={open}
          onPress={openDeparture}
        />
      ))}
      {more > 0 && (
        <Button onPress={() => setShown(shown + more)}>
          {t('journeys.more', { count: more })}
        </Button>
      )}
    </>
  );
};

/** The ways to get there with one change, for a search with no direct bus, or none left that day. */
const Journeys = ({ answer, time }) => {
  const found = useJourneys(answer, time.start, { mayBePartial: true });
  const hasDirect = answer.legs.length > 0;
  if (!found || (hasDirect && found.upcoming.length === 0)) return null;
  const { upcoming, later, placesById, isWhole, isOffline, fetchedAt } = found;
  const isTagged = answer.isWhole && answer.isOffline && answer.fetchedAt - fetchedAt < SAME_AGE_MS;
  return (
    <>
      {/* Under the empty state, so that its button stays where it is when these arrive. */}
      {!hasDirect && <ResultChips time={time} />}
      <SectionTitle>{t('journeys.title')}</SectionTitle>
      {isOffline && !isTagged && <OfflineTag fetchedAt={fetchedAt} />}
      {!isWhole && <Note icon="alertCircleOutline">{t('journeys.mayBeMore')}</Note>}
      {isWhole && answer.hasEveryBus && later.length > 0 && (
        <Note icon="informationOutline">{t('journeys.noneLeft')}</Note>
      )}
      {!hasDirect && <ClockNotes />}
      <JourneyList
        key={`${time.day} ${time.after}`}
        journeys={[...upcoming, ...later]}
        placesById={placesById}
        time={time}
      />
      <Note caution icon="informationOutline">
        {t('journeys.warning')}
      </Note>
    </>
  );
};

export default Journeys;
