import { describeDays } from '@local-bus-timetable/rules';
import { ScrollView, StyleSheet, View } from 'react-native';

import StopLine from './components/StopLine';
import useRouteDetail from './useRouteDetail';
import { TIMING_WARNING } from '../../data/statements';
import { calendarDate } from '../../data/timeWords';
import { operatorLabel } from '../../data/words';
import AmberBand from '../common/AmberBand';
import Button from '../common/Button';
import Card from '../common/Card';
import IndiaTimeNote from '../common/IndiaTimeNote';
import Line from '../common/Line';
import Message from '../common/Message';
import Note from '../common/Note';
import OfflineTag from '../common/OfflineTag';
import PillBar from '../common/PillBar';
import Screen from '../common/Screen';
import StatusBadge from '../common/StatusBadge';
import Text from '../common/Text';

const styles = StyleSheet.create({
  operator: { flexShrink: 1 },
  footer: { marginLeft: 20, marginRight: 12, marginBottom: 12 },
});

const Missing = ({ isLoading, isGone, error, refresh }) => {
  if (isLoading) return <Message icon="bus" title="Looking for this bus…" />;
  if (isGone || !error) {
    return (
      <Message
        icon="bus"
        title="This bus is no longer listed"
        text="It was removed, or hidden after reports. Go back for other buses."
      />
    );
  }
  return (
    <Message icon="cloudOffOutline" title="This bus is not saved" text={error.message}>
      <Button filled onPress={refresh}>
        Try again
      </Button>
    </Message>
  );
};

const RouteDetail = ({ route: { params } }) => {
  const detail = useRouteDetail(params.id.toLowerCase());
  const { route, places, fetchedAt, isLoading, isOffline } = detail;
  if (!route) {
    return (
      <Screen bar={<PillBar title="Bus" />} progress={isLoading}>
        <Missing {...detail} />
      </Screen>
    );
  }

  const [first, last] = [places[0], places.at(-1)];
  const ends = first.city === last.city ? [first.name, last.name] : [first.city, last.city];
  return (
    <Screen
      bar={<PillBar title={ends.join(' → ')} spokenTitle={ends.join(' to ')} />}
      progress={isLoading}>
      <ScrollView>
        {isOffline && fetchedAt && <OfflineTag fetchedAt={fetchedAt} />}
        <IndiaTimeNote />
        <Card>
          <AmberBand>
            <Line spread>
              <View style={styles.operator}>
                <Text role="heading" aria-level={2} variant="time" tone="onAmber">
                  {operatorLabel(route)}
                </Text>
                <Text variant="small" tone="onAmber">
                  {describeDays(route.daysOfService)}
                </Text>
              </View>
              <StatusBadge route={route} />
            </Line>
          </AmberBand>
          <StopLine
            route={route}
            places={places}
            boardId={params.board}
            alightId={params.alight}
            day={Number(params.day)}
          />
        </Card>
        <Note caution icon="clockAlertOutline">
          {TIMING_WARNING}
        </Note>
        <Line spread style={styles.footer}>
          <Text variant="small" tone="muted">
            Updated {calendarDate(route.updatedAt)}
          </Text>
        </Line>
      </ScrollView>
    </Screen>
  );
};

export default RouteDetail;
