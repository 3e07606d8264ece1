import { journeyKey } from '@local-bus-timetable/rules';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import ClockNotes from '@/components/Timetable/ClockNotes';
import OfflineTag from '@/components/Timetable/OfflineTag';
import { useOpenDeparture } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Note from '@/components/common/Note';
import Row from '@/components/common/Row';
import SectionTitle from '@/components/common/SectionTitle';
import Text from '@/components/common/Text';
import { justDueLabel } from '@/data/departureWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';
import useJourneys from '@/state/hooks/useJourneys';
import { GUTTER } from '@/styles/theme';

import JourneyRow from './JourneyRow';
import ResultChips from './ResultChips';

const SHOWN_AT_A_TIME = 5;

/** The screen's own offline tag speaks for the journeys too, unless they are older than this. */
const SAME_AGE_MS = 10 * 60_000;

const styles = StyleSheet.create({
  failure: { marginLeft: GUTTER + 8, marginRight: GUTTER },
  words: { flex: 1 },
});

const JourneyList = ({ journeys, placesById, time, hasDirect }) => {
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

          isNext={index === 0 && !hasDirect}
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

/** The ways to get there with one change, where no direct bus leaves soon. */
const Journeys = ({ buses, answer, time }) => {
  const { journeys, justDue, placesById, isLooking, hasFailed, isOffline, fetchedAt, refresh } =
    useJourneys(buses, answer, time);
  const hasDirect = Boolean(answer.next);
  const due = justDue.length > 0 && (
    <Note icon="history">
      {dotted(t('journeys.title'), justDueLabel(justDue, placesById, time.now))}
    </Note>
  );

  if (journeys.length === 0) {
    if (isLooking) return <Note icon="magnify">{t('journeys.looking')}</Note>;
    if (!hasFailed) return due;
    return (
      <Row spread style={styles.failure}>
        <Text variant="small" tone="muted" style={styles.words}>
          {t('journeys.failed')}
        </Text>
        <Button onPress={refresh}>{t('journeys.retry')}</Button>
      </Row>
    );
  }

  const isTagged = buses.isWhole && buses.isOffline && !(buses.fetchedAt - fetchedAt > SAME_AGE_MS);
  return (
    <>
      {/* Under the empty state, so that its button stays where it is when these arrive. */}
      {!hasDirect && <ResultChips time={time} />}
      {due}
      <SectionTitle>{t('journeys.title')}</SectionTitle>
      {isOffline && !isTagged && <OfflineTag fetchedAt={fetchedAt} />}
      {(isLooking || hasFailed) && <Note icon="alertCircleOutline">{t('journeys.mayBeMore')}</Note>}
      {!hasDirect && <ClockNotes />}
      <JourneyList
        key={JSON.stringify(time.params)}
        journeys={journeys}
        placesById={placesById}
        time={time}
        hasDirect={hasDirect}
      />
      <Note caution icon="informationOutline">
        {t('journeys.warning')}
      </Note>
    </>
  );
};

export default Journeys;
