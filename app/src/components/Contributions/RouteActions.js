import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import { describeRoute, routeTitle } from '@/data/contributionWords';
import { t } from '@/data/translate';
import { removeRoute } from '@/state/actions/contributions';
import useAction from '@/state/hooks/useAction';
import useWriteProgress from '@/state/hooks/useWriteProgress';

/** Edit and Delete, for as long as one's own route is pending. */
const RouteActions = ({ route, places, write, onDeleted }) => {
  const navigation = useNavigation();
  const remove = useAction(removeRoute);
  const [isDeleting, setIsDeleting] = useState(false);
  const isPending = route.status === 'pending';
  // Its status already offers to discard it.
  const isStuckAdd = useWriteProgress(write).isStuck && write.action === 'add';

  const confirm = () => {
    remove(describeRoute({ route, places }));
    onDeleted?.();
  };

  return (
    <ButtonRow>
      {isPending && !isStuckAdd && (
        <Button onPress={() => setIsDeleting(true)}>{t('contributions.delete')}</Button>
      )}
      {/* What was typed for a refused change stays readable, whatever became of the route. */}
      {(isPending || write?.payload) && (
        <Button onPress={() => navigation.navigate('RouteForm', { edit: route.id })}>
          {t('contributions.edit')}
        </Button>
      )}
      {isDeleting && (
        <ConfirmDialog
          title={t('contributions.deleteTitle')}
          text={t('contributions.deleteText', { route: routeTitle({ route, places }) })}
          confirmLabel={t('contributions.deleteConfirm')}
          onConfirm={confirm}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </ButtonRow>
  );
};

export default RouteActions;
