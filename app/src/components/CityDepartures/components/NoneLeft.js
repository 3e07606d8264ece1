import {
  filterBoard,
  findFirstToCome,
  findJustDue,
  isUpcoming,
  legsTo,
  nextDeparture,
} from '@local-bus-timetable/rules';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { dayAndWhen } from '@/data/departureWords';
import { t } from '@/data/translate';

const titleOf = ({ legs, hasEveryBus }) => {
  if (!hasEveryBus) return t('board.none.ofThese');
  return legs.length > 0 ? t('board.none.today') : t('board.none.match');
};

/** Says when no bus is left today, even a late one, or under the filters, and names the next with its day. */
const NoneLeft = ({ board, filters }) => {
  const { legs, allLegs, town, standId, placesById, isWhole, time } = board;
  const isComing = (leg) => isUpcoming(nextDeparture(leg, time.start), time.start);
  if (legs.some(isComing) || (time.isNow && findJustDue(legs, time.now))) return null;

  const fromStand = filterBoard(town ? legsTo(town) : allLegs, { standId });
  const next = findFirstToCome(fromStand, Math.max(time.start, time.now));
  const when = next && dayAndWhen(next, placesById, time.now, { midSentence: true });
  return (
    <Card padded aria-live="polite">
      <Text role="heading" aria-level={2} variant="title">
        {titleOf(board)}
      </Text>
      {next && isWhole && <Text variant="small">{t('board.none.next', { time: when })}</Text>}
      {isWhole && standId && filterBoard(allLegs, { standId }).length === 0 && (
        <Text variant="small">{t('board.none.fromStand')}</Text>
      )}
      {legs.length === 0 && (
        <ButtonRow>
          {!time.isNow && <Button onPress={filters.clearTime}>{t('board.none.fromNow')}</Button>}
          {standId && (
            <Button onPress={() => filters.chooseStand(undefined)}>
              {t('board.none.allStands')}
            </Button>
          )}
        </ButtonRow>
      )}
    </Card>
  );
};

export default NoneLeft;
