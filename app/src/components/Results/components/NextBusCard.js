import { dayOf, isUpcoming } from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';

import { arrivalTime, clockTime, dayAndTime, dayName, duration } from '../../../data/timeWords';
import { dotted, operatorLabel, placeLabel, sentence, statusLabel } from '../../../data/words';
import StatusBadge from '../../Timetable/StatusBadge';
import { endsOf, timeLeft } from '../../Timetable/describeDeparture';
import AmberBand from '../../common/AmberBand';
import Card from '../../common/Card';
import Row from '../../common/Row';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';

const ARRIVE_EARLY_MINUTES = 10;

const styles = StyleSheet.create({ body: { paddingHorizontal: 14, paddingVertical: 10, gap: 2 } });

const NextBusCard = ({
  nextBus: { next, nextVerified },
  placesById,
  now,
  isWhole,
  isLastBus,
  onPress,
}) => {
  const { route, leavesAt, arrivesAt } = next;
  const heading = [
    isWhole && !isUpcoming(next, now) && 'No more buses today',
    isWhole ? 'Next bus' : 'Next saved bus',
    isLastBus && 'Last bus',
  ];
  const day = dayOf(leavesAt) !== dayOf(now) && dayName(dayOf(leavesAt), dayOf(now));
  const { boardAt, alightAt } = endsOf(next, placesById);
  const boarding = `Board at ${placeLabel(boardAt)}`;
  const arrival = `Arrives ${placeLabel(alightAt)} at ${arrivalTime(next)}`;
  const journey = `Arrives ${arrivalTime(next)} · takes ${duration(arrivesAt - leavesAt)}`;
  const beThereAt = leavesAt - ARRIVE_EARLY_MINUTES;
  const advice =
    beThereAt > now ? `Be at the stop by ${clockTime(beThereAt)}` : 'Be at the stop now';
  const surer =
    nextVerified &&
    `Next verified bus: ${dayAndTime(nextVerified.leavesAt, now, { midSentence: true })}`;
  const spoken = { spoken: true };

  return (
    <Card>
      <Touchable
        testID="next-bus"
        label={sentence(
          ...heading,
          day,
          clockTime(leavesAt),
          timeLeft(next, now, spoken),
          operatorLabel(route),
          statusLabel(route),
          boarding,
          arrival,
          `takes ${duration(arrivesAt - leavesAt, spoken)}`,
          advice,
          surer
        )}
        onPress={() => onPress(next)}>
        <AmberBand>
          <Text variant="small" tone="onAmber">
            {dotted(...heading)}
          </Text>
          <Row spread>
            <Text variant="hero" tone="onAmber" maxFontSizeMultiplier={2}>
              {clockTime(leavesAt)}
            </Text>
            <Text variant="title" tone="onAmber">
              {dotted(day, timeLeft(next, now))}
            </Text>
          </Row>
        </AmberBand>
        <View style={styles.body}>
          <Row>
            <Text>{operatorLabel(route)}</Text>
            <StatusBadge withScore route={route} />
          </Row>
          {[boarding, journey, advice].map((words) => (
            <Text key={words} variant="small" tone="muted">
              {words}
            </Text>
          ))}
          {surer && (
            <Text variant="strong" tone="good">
              {surer}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
};

export default NextBusCard;
