import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '@/components/common/ConfirmDialog';
import Dialog from '@/components/common/Dialog';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';

import fullName from './fullName';

/** Asks before a change is made, or shows the routes that stand in its way. */
const PlanDialog = ({ plan, onConfirm, onDismiss }) => {
  const navigation = useNavigation();
  const words = { from: fullName(plan.from), to: fullName(plan.to), count: plan.buses };
  if (plan.repeatedOn.length === 0) {
    const kind = plan.isMerge ? 'merge' : 'rename';
    return (
      <ConfirmDialog
        title={t(`names.${kind}.question`, words)}
        text={t(`names.${kind}.effect`, words)}
        confirmLabel={t(`names.${kind}.confirm`)}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog title={t('names.cannotMerge')} text={t('names.repeatedStop')} onDismiss={onDismiss}>
      {plan.repeatedOn.map((id, index) => (
        <ListRow
          key={id}
          title={t('names.seeRoute', { number: index + 1 })}
          right={<Icon name="chevronRight" />}
          onPress={() => {
            onDismiss();
            navigation.navigate('RouteDetail', { id });
          }}
        />
      ))}
    </Dialog>
  );
};

export default PlanDialog;
