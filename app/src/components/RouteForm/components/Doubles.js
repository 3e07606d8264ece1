import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import StatusBadge from '@/components/Timetable/StatusBadge';
import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import { clockTime, daysLabel } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted, searchTitle } from '@/data/words';
import { castVote } from '@/state/actions/contributions';
import { ownRoutesState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER, gap: 8 } });

/** The listed buses that her routes seem to repeat. She can't vote for one of her own. */
const Doubles = ({ doubles, onSame, onDifferent }) => {
  const ownRoutes = useRecoilValue(ownRoutesState);
  const ofOthers = doubles.filter(
    ({ route }) => !route.isWaiting && !ownRoutes.some((own) => own.route.id === route.id)
  );
  const vote = useAction(castVote);
  const agree = () => {
    for (const double of ofOthers) vote(double, 1);
    onSame();
  };

  return (
    <View style={styles.list}>
      {doubles.map(({ route, places, fromIndex, leavesAt }) => (
        <View key={route.id} testID="double">
          <Row spread>
            <Text variant="time">{clockTime(leavesAt)}</Text>
            <StatusBadge withScore route={route} />
          </Row>
          <Text variant="small" tone="muted">
            {dotted(
              searchTitle({ from: places[fromIndex], to: places.at(-1) }),
              route.operatorName,
              daysLabel(route.daysOfService)
            )}
          </Text>
        </View>
      ))}
      <Button filled onPress={agree}>
        {t(ofOthers.length > 0 ? 'form.double.vote' : 'form.double.leaveOut', {
          count: doubles.length,
        })}
      </Button>
      <Button outlined onPress={onDifferent}>
        {t('form.double.addAnyway')}
      </Button>
    </View>
  );
};

export default Doubles;
