import { daysAt, EVERY_DAY, isTimed, stopsOf } from '@local-bus-timetable/rules';
import { StyleSheet } from 'react-native';

import StatusBadge from '@/components/Timetable/StatusBadge';
import AmberBand from '@/components/common/AmberBand';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { whenLabel } from '@/data/departureWords';
import { clockTime, countdown, daysLabel } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, placeLabel } from '@/data/words';

const styles = StyleSheet.create({
  card: { flexShrink: 0 },
  underWay: { paddingHorizontal: 14, paddingVertical: 8 },
});

const describeUnderWay = (trip, placesById, now) =>
  t(trip.arrivesAt > now ? 'detail.dueAt' : 'detail.dueNow', {
    place: placeLabel(stopsOf(trip, placesById).alightAt),
    time: clockTime(trip.arrivesAt),
    countdown: countdown(trip.arrivesAt - now),
  });

/** Her own departure, with the bus's name and its days at her stop. It stays above the stops. */
const BusHeader = ({ departure, underWay, placesById, now, hasStatus }) => {
  const { route, fromIndex } = departure;
  const stop = route.stops[fromIndex];
  const place = placeLabel(placesById.get(stop.placeId));
  const time = whenLabel(departure, placesById);
  const days = daysLabel(daysAt(route, stop));
  const areDaysShifted = stop.dayOffset === 1 && route.daysOfService !== EVERY_DAY;
  return (
    <Card style={styles.card}>
      <AmberBand>
        <Text
          role="heading"
          aria-level={2}
          variant="time"
          tone="onAmber"
          maxFontSizeMultiplier={1.4}>
          {isTimed(departure) ? t('detail.timeFrom', { time, place }) : time}
        </Text>
        <Row spread>
          <Text variant="small" tone="onAmber" maxFontSizeMultiplier={1.4}>
            {dotted(
              route.operatorName,
              areDaysShifted ? t('detail.daysAt', { days, place }) : days
            )}
          </Text>
          {hasStatus && <StatusBadge route={route} />}
        </Row>
      </AmberBand>
      {underWay && (
        <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.underWay}>
          {describeUnderWay(underWay, placesById, now)}
        </Text>
      )}
    </Card>
  );
};

export default BusHeader;
