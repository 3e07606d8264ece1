import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import StatusBadge from '@/components/Timetable/StatusBadge';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { clockTime, daysLabel } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, operatorLabel, searchTitle } from '@/data/words';
import { castVote } from '@/state/actions/contributions';
import { ownRoutesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({ body: { paddingHorizontal: GUTTER, gap: 6 } });

/** Shows the listed bus that a new route seems to repeat. She can't vote for one of her own. */
const DoubleDialog = ({ departure, placesById, onAddAnyway, onChosen, onDismiss }) => {
  const { route, fromIndex, leavesAt } = departure;
  const places = route.stops.map(({ placeId }) => placesById.get(placeId));
  const ownRoutes = useRecoilValue(ownRoutesState);
  const isMine = route.isWaiting || ownRoutes.some((own) => own.route.id === route.id);
  const vote = useAction(castVote);
  const choose = () => {
    if (!isMine) vote({ route, places }, 1);
    onChosen(route.id);
  };

  return (
    <Dialog
      title={t(isMine ? 'form.double.yours' : 'form.double.listed')}
      dismissLabel={t('common.keepEditing')}
      onDismiss={onDismiss}>
      <View testID="double" style={styles.body}>
        <Text variant="time">{clockTime(leavesAt)}</Text>
        <Text>{searchTitle({ from: places[fromIndex], to: places.at(-1) })}</Text>
        <Row>
          <Text variant="small" tone="muted">
            {dotted(operatorLabel(route), daysLabel(route.daysOfService))}
          </Text>
          <StatusBadge withScore route={route} />
        </Row>
        <Button filled onPress={choose}>
          {t(isMine ? 'form.double.open' : 'form.double.vote')}
        </Button>
        <Button outlined onPress={onAddAnyway}>
          {t('form.double.addAnyway')}
        </Button>
      </View>
    </Dialog>
  );
};

export default DoubleDialog;
