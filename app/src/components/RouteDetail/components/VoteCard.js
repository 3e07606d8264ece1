import { dayOf, dayOfMoment, votesNeeded } from '@local-bus-timetable/rules';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';

import WriteStatus from '@/components/Contributions/WriteStatus';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { calendarDate } from '@/data/timeWords';
import { t } from '@/data/translate';
import { scoreLabel } from '@/data/words';
import { castVote } from '@/state/actions/contributions';
import { nowState, outboxState, ownVotesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import themedStyles from '@/styles/themedStyles';

const useStyles = themedStyles((colors) => ({
  line: { paddingHorizontal: 14, paddingVertical: 10 },
  words: { flexGrow: 1, flexBasis: 110 },
  fact: { width: '100%' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  plain: { backgroundColor: colors.background },
  good: { backgroundColor: colors.goodContainer },
  caution: { backgroundColor: colors.cautionContainer },
}));

const SIDES = {
  1: { name: 'up', icon: 'thumbUp', tone: 'good' },
  [-1]: { name: 'down', icon: 'thumbDown', tone: 'caution' },
};

const whyNoVote = (route, isMine) => {
  if (route.status === 'hidden') return t('contributions.vote.hidden');
  return isMine ? t('contributions.vote.own') : undefined;
};

/** The score is always the server's, so a vote that waits is never counted twice. */
const VoteCard = ({ route, places, isMine }) => {
  const styles = useStyles();
  const vote = useAction(castVote);
  const unsent = useRecoilValue(outboxState).find(
    ({ kind, routeId }) => kind === 'vote' && routeId === route.id
  );
  const counted = useRecoilValue(ownVotesState).find(
    ({ routeId, revision }) => routeId === route.id && revision === route.revision
  );
  const myVote = (unsent && !unsent.refusal ? unsent.payload : counted)?.value;
  const reason = whyNoVote(route, isMine);
  const { confirmedOn } = route;
  const isConfirmedEarlier = dayOfMoment(confirmedOn) < dayOf(useRecoilValue(nowState));
  const canConfirmAgain = myVote === 1 && isConfirmedEarlier && !unsent && !reason;
  const facts = [
    confirmedOn &&
      (isConfirmedEarlier
        ? t('detail.lastConfirmed', { date: calendarDate(confirmedOn) })
        : t('detail.confirmedToday')),
    route.status === 'pending' &&
      !route.isWaiting &&
      t('detail.votesNeeded', { count: votesNeeded(route) }),
  ];

  const button = (value) => {
    const { name, icon, tone } = SIDES[value];
    const isChosen = value === myVote;
    return (
      <IconButton
        label={t(`contributions.vote.${name}`)}
        icon={isChosen ? icon : `${icon}Outline`}
        color={isChosen ? tone : undefined}
        aria-pressed={isChosen}
        accessibilityState={{ selected: isChosen }}
        disabled={Boolean(reason)}
        style={isChosen ? styles[tone] : styles.plain}
        onPress={() => (!isChosen || canConfirmAgain) && vote({ route, places }, value)}
      />
    );
  };

  return (
    <Card>
      <Row spread style={styles.line}>
        <View style={styles.words}>
          <Text variant={reason && 'small'} tone={reason && 'muted'}>
            {reason ?? t(canConfirmAgain ? 'detail.stillRight' : 'contributions.vote.question')}
          </Text>
        </View>
        <View style={styles.buttons}>
          {button(1)}
          <Text testID="score" variant="title" aria-live="polite">
            {scoreLabel(route.score)}
          </Text>
          {button(-1)}
        </View>
        {facts.filter(Boolean).map((fact) => (
          <Text key={fact} variant="small" tone="muted" style={styles.fact}>
            {fact}
          </Text>
        ))}
      </Row>
      {unsent && <WriteStatus write={unsent} />}
    </Card>
  );
};

export default VoteCard;
