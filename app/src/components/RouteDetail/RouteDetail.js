import { describeDays } from '@local-bus-timetable/rules';
import { createElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Missing from './components/Missing';
import OwnRouteCard from './components/OwnRouteCard';
import StopLine from './components/StopLine';
import VoteCard from './components/VoteCard';
import useRouteDetail from './useRouteDetail';
import { describeRoute, routeEnds } from '../../data/contributionWords';
import { TIMING_WARNING } from '../../data/statements';
import { calendarDate } from '../../data/timeWords';
import { operatorLabel } from '../../data/words';
import IndiaTimeNote from '../Timetable/IndiaTimeNote';
import OfflineTag from '../Timetable/OfflineTag';
import StatusBadge from '../Timetable/StatusBadge';
import AmberBand from '../common/AmberBand';
import Button from '../common/Button';
import Card from '../common/Card';
import Note from '../common/Note';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Text from '../common/Text';
import TopBar from '../common/TopBar';

/** A boarding stop further down the line than this is scrolled to. */
const BOARDING_IN_VIEW = 260;

const styles = StyleSheet.create({
  page: { flex: 1 },
  operator: { flexShrink: 1 },
  footer: { marginLeft: 20, marginRight: 12, marginBottom: 72 },
});

// Loaded on first use, since the sheet brings the animation and gesture libraries with it.
const ReportSheet = (props) => createElement(require('../Report/ReportSheet').default, props);

const Detail = ({ detail, params, onReport }) => {
  const { route, places, write, isMine, fetchedAt, isLoading, isOffline } = detail;
  const scroller = useRef(null);
  const wasScrolled = useRef(false);
  const showBoarding = ({ nativeEvent: { layout } }) => {
    if (!wasScrolled.current && layout.y > BOARDING_IN_VIEW)
      scroller.current.scrollTo({ y: layout.y, animated: false });
    wasScrolled.current = true;
  };
  if (!route) {
    return (
      <Screen bar={<TopBar title="Bus" />} progress={isLoading}>
        <Missing {...detail} />
      </Screen>
    );
  }

  const ends = routeEnds(places);
  return (
    <Screen
      bar={<TopBar title={ends.join(' → ')} spokenTitle={ends.join(' to ')} />}
      progress={isLoading}>
      <ScrollView ref={scroller}>
        {isOffline && fetchedAt && <OfflineTag fetchedAt={fetchedAt} />}
        <IndiaTimeNote />
        <Card>
          <AmberBand>
            <Row spread>
              <View style={styles.operator}>
                <Text role="heading" aria-level={2} variant="time" tone="onAmber">
                  {operatorLabel(route)}
                </Text>
                <Text variant="small" tone="onAmber">
                  {describeDays(route.daysOfService)}
                </Text>
              </View>
              {!(route.isWaiting && write?.refusal) && <StatusBadge route={route} />}
            </Row>
          </AmberBand>
          <StopLine
            route={route}
            places={places}
            boardId={params.board}
            alightId={params.alight}
            onBoardingLaidOut={showBoarding}
            day={Number(params.day)}
          />
        </Card>
        <Note caution icon="clockAlertOutline">
          {TIMING_WARNING}
        </Note>
        <VoteCard route={route} places={places} isMine={isMine} />
        {isMine && <OwnRouteCard route={route} places={places} write={write} />}
        <Row spread style={styles.footer}>
          <Text variant="small" tone="muted">
            Updated {calendarDate(route.updatedAt)}
          </Text>
          {!route.isWaiting && (
            <Button onPress={() => onReport(describeRoute(detail))}>Report wrong info</Button>
          )}
        </Row>
      </ScrollView>
    </Screen>
  );
};

const DetailAndSheet = ({ params }) => {
  const detail = useRouteDetail(params.id.toLowerCase());
  // Held apart from the detail, so that a half-written note outlasts the route's being hidden.
  const [reported, setReported] = useState(null);
  const isCovered = Boolean(reported);
  return (
    <>
      <View aria-hidden={isCovered} inert={isCovered} style={styles.page}>
        <Detail detail={detail} params={params} onReport={setReported} />
      </View>
      {reported && <ReportSheet {...reported} onClose={() => setReported(null)} />}
    </>
  );
};

const RouteDetail = ({ route: { params } }) => <DetailAndSheet key={params.id} params={params} />;

export default RouteDetail;
