import { dayOf } from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { describeRoute } from '@/data/contributionWords';
import { clockTime } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, searchTitle } from '@/data/words';
import { castVote } from '@/state/actions/contributions';
import { closeQuestion } from '@/state/actions/question';
import { nowState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import { busInQuestionState } from '@/state/selectors';

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingTop: 6 },
  answers: { padding: 10, columnGap: 8 },
  grow: { flex: 1 },
});

/** Asks whether the bus that she went to catch did run. Nothing is sent unless she answers. */
const Question = ({ onReport }) => {
  const bus = useRecoilValue(busInQuestionState);
  const now = useRecoilValue(nowState);
  const [close, vote] = [useAction(closeQuestion), useAction(castVote)];
  if (!bus) return null;

  const { route, places, leavesAt } = bus;
  const [from, to] = [places[bus.fromIndex], places[bus.toIndex]];
  const answer = (words, send) => (
    <Button
      outlined
      style={styles.grow}
      onPress={() => {
        close();
        send();
      }}>
      {words}
    </Button>
  );

  return (
    <Card testID="question">
      <View style={styles.top}>
        <View style={styles.grow}>
          <Text>{t('home.question.title', { time: clockTime(leavesAt) })}</Text>
          <Text variant="small" tone="muted">
            {dotted(
              searchTitle({ from, to }),
              dayOf(leavesAt) !== dayOf(now) && t('home.question.yesterday')
            )}
          </Text>
        </View>
        <IconButton icon="close" label={t('common.dismiss')} onPress={() => close()} />
      </View>
      <Row style={styles.answers}>
        {answer(t('home.question.no'), () => onReport({ ...describeRoute(bus), placeId: from.id }))}
        {answer(t('home.question.yes'), () => vote({ route, places }, 1))}
      </Row>
    </Card>
  );
};

export default Question;
