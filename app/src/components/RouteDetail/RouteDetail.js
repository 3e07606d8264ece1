import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import AddTrips from '@/components/AddTrips/AddTrips';
import ModeratorCard from '@/components/Moderation/ModeratorCard';
import WithReportSheet from '@/components/Report/WithReportSheet';
import ClockNotes from '@/components/Timetable/ClockNotes';
import OfflineTag from '@/components/Timetable/OfflineTag';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Note from '@/components/common/Note';
import Row from '@/components/common/Row';
import Screen from '@/components/common/Screen';
import Text from '@/components/common/Text';
import TopBar from '@/components/common/TopBar';
import { describeRoute } from '@/data/contributionWords';
import { calendarDate } from '@/data/timeWords';
import { t } from '@/data/translate';
import { doubtLabels, placeLabel } from '@/data/words';
import { configState } from '@/state/atoms';
import useRouteDetail from '@/state/hooks/useRouteDetail';

import Missing from './Missing';
import BusHeader from './components/BusHeader';
import OwnRouteCard from './components/OwnRouteCard';
import StopLine from './components/StopLine';
import VoteCard from './components/VoteCard';
import useRide from './useRide';

/** A boarding stop further down the line than this is scrolled to. */
const BOARDING_IN_VIEW = 260;

const styles = StyleSheet.create({
  // With long names and large text, the header would leave no room for the stops.
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  footer: { marginLeft: 20, marginRight: 12, marginBottom: 72 },
});

const Detail = ({ detail, params, onReport }) => {
  const { route, places, write, isMine, fetchedAt, isLoading, isOffline } = detail;
  const ride = useRide(detail, params);
  const { placeId } = route.stops[ride.departure.fromIndex];
  const isModerator = useRecoilValue(configState)?.isModerator;
  const scroller = useRef(null);
  const wasScrolled = useRef(false);
  const showBoarding = ({ nativeEvent: { layout } }) => {
    if (!wasScrolled.current && layout.y > BOARDING_IN_VIEW)
      scroller.current.scrollTo({ y: layout.y, animated: false });
    wasScrolled.current = true;
  };

  return (
    <Screen
      progress={isLoading}
      bar={<TopBar title={t('departure.busTo', { place: placeLabel(ride.destination) })} />}>
      <ScrollView style={styles.header}>
        <BusHeader {...ride} hasStatus={!(route.isWaiting && write?.refusal)} />
        {route.doubts && (
          <Note caution icon="alertOutline">
            {doubtLabels(route).join('\n')}
          </Note>
        )}
      </ScrollView>
      {isOffline && fetchedAt && <OfflineTag fetchedAt={fetchedAt} />}
      <ScrollView ref={scroller}>
        <ClockNotes />
        <Card>
          <StopLine ride={ride} places={places} onBoardingLaidOut={showBoarding} />
        </Card>
        {isMine && <OwnRouteCard {...detail} />}
        <VoteCard route={route} places={places} isMine={isMine} />
        <Note icon="clockOutline">{t('detail.warning')}</Note>
        {route.status !== 'hidden' && <AddTrips route={route} />}
        {isModerator && !route.isWaiting && <ModeratorCard {...detail} />}
        <Row spread style={styles.footer}>
          <Text variant="small" tone="muted">
            {t('detail.updated', { date: calendarDate(route.updatedAt) })}
          </Text>
          {!route.isWaiting && (
            <Button onPress={() => onReport({ ...describeRoute(detail), placeId })}>
              {t('detail.report')}
            </Button>
          )}
        </Row>
      </ScrollView>
    </Screen>
  );
};

const DetailAndSheet = ({ params }) => {
  const detail = useRouteDetail(params.id.toLowerCase());
  // Kept out here, so that a half-written note is not lost if the route is hidden meanwhile.
  const [reported, setReported] = useState(null);
  return (
    <WithReportSheet report={reported} onClose={() => setReported(null)}>
      {detail.route ? (
        <Detail detail={detail} params={params} onReport={setReported} />
      ) : (
        <Screen bar={<TopBar title={t('detail.title')} />} progress={detail.isLoading}>
          <Missing {...detail} />
        </Screen>
      )}
    </WithReportSheet>
  );
};

const RouteDetail = ({ route: { params } }) => <DetailAndSheet key={params.id} params={params} />;

export default RouteDetail;
